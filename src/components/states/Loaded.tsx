import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useWords } from '../../i18n';
import { space, useColors } from '../../themes';
import { LinkButton } from '../buttons/LinkButton';
import { EmptyState } from './EmptyState';

export interface Loadable<T> {
  data: T | undefined;
  error: unknown;
  offline?: boolean;
  retry(): void;
}

function Spinner() {
  const { t } = useWords();
  return (
    <ActivityIndicator
      size="large"
      color={useColors().accent}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  );
}

interface LoadedProps<T> {
  source: Loadable<T>;
  children(data: T): ReactNode;
}

/** Its content once the data is there, and until then the reason why not. */
export function Loaded<T>({
  source: { data, error, offline, retry },
  children,
}: LoadedProps<T>) {
  const { t, failure } = useWords();
  if (error) {
    return (
      <EmptyState
        icon="circle-alert"
        title={t('common.loadFailed')}
        hint={failure(error)}
      >
        <LinkButton label={t('common.tryAgain')} onPress={retry} />
      </EmptyState>
    );
  }
  if (data !== undefined) {
    return children(data);
  }
  return offline ? (
    <EmptyState
      icon="wifi-off"
      title={t('offline.nothingSaved')}
      hint={t('offline.willLoad')}
    />
  ) : (
    <Spinner />
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });
