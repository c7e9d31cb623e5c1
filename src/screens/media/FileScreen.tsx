import { useState } from 'react';
import { isPhoto } from '../../../domain/media/attachments';
import {
  EmptyState,
  Loaded,
  PageFrame,
  Photo,
  TitleBar,
  Zoomable,
} from '../../components';
import { useDevice } from '../../device';
import { useFileUri } from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';

/** A photo or a PDF on the whole screen. */
export function FileScreen({
  route: {
    params: { file },
  },
}: ScreenProps<'File'>) {
  const { t } = useWords();
  const { PdfView } = useDevice();
  const [broken, setBroken] = useState(false);
  const pdf = (uri: string) =>
    broken ? (
      <EmptyState icon="circle-alert" title={t('files.broken')} />
    ) : (
      <PdfView uri={uri} title={file.name} onError={() => setBroken(true)} />
    );
  return (
    <PageFrame
      header={<TitleBar title={isPhoto(file) ? t('files.photo') : file.name} />}
    >
      <Loaded source={useFileUri(file)}>
        {uri =>
          isPhoto(file) ? (
            <Zoomable>
              <Photo uri={uri} contentFit="contain" />
            </Zoomable>
          ) : (
            pdf(uri)
          )
        }
      </Loaded>
    </PageFrame>
  );
}
