import type { ReactNode } from 'react';
import { useWords } from '../../i18n';
import { TitleBar } from '../headers/TitleBar';
import { Page } from '../layout/Page';
import { Stack } from '../layout/Stack';
import { EmptyState } from './EmptyState';
import { Loaded, type Loadable } from './Loaded';

interface FoundProps<T> {
  source: Loadable<T | null>;
  children(record: T): ReactNode;
}

/** A screen about one record. Until the record is there, a page with a way back says why not. */
export function Found<T>({ source, children }: FoundProps<T>) {
  const { t } = useWords();
  return source.data ? (
    children(source.data)
  ) : (
    <Page
      header={
        <TitleBar>
          <Stack fill />
        </TitleBar>
      }
    >
      <Loaded source={source}>
        {() => <EmptyState icon="circle-alert" title={t('errors.notFound')} />}
      </Loaded>
    </Page>
  );
}
