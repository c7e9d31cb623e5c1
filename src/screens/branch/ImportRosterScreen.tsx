import {
  EmptyState,
  Notice,
  Page,
  PillButton,
  TextCard,
  TitleBar,
} from '../../components';
import { useRosterImport } from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { ImportPreview } from './ImportPreview';

export function ImportRosterScreen({
  navigation,
}: ScreenProps<'ImportRoster'>) {
  const { t, failure } = useWords();
  const { preview, progress, total, ...work } = useRosterImport();

  const header = <TitleBar title={t('import.title')} />;
  const trouble = work.error && (
    <Notice tone="danger" text={failure(work.error)} />
  );

  if (work.saved) {
    return (
      <Page
        header={header}
        footer={
          <PillButton label={t('common.done')} onPress={navigation.goBack} />
        }
      >
        <EmptyState
          icon="circle-check"
          tone="accent"
          title={t('import.enrolled', { count: progress.enrolled })}
          hint={t('import.codesSent', { number: progress.codesSent })}
        />
        {progress.codesUnsent > 0 && (
          <Notice
            text={t('import.codesUnsent', { number: progress.codesUnsent })}
          />
        )}
        {progress.refused > 0 && (
          <Notice
            tone="warning"
            text={t('import.refused', { number: progress.refused })}
          />
        )}
      </Page>
    );
  }
  if (!preview) {
    return (
      <Page
        header={header}
        footer={
          <>
            {trouble}
            <PillButton
              icon="file-up"
              label={t('files.document')}
              busy={work.reading}
              onPress={work.pickFile}
            />
          </>
        }
      >
        <TextCard title={t('import.fileTitle')} text={t('import.fileText')} />
        <TextCard title={t('import.againTitle')} text={t('import.againText')} />
      </Page>
    );
  }
  return (
    <ImportPreview
      header={header}
      preview={preview}
      saving={work.saving}
      onPickAnother={work.pickFile}
      footer={
        <>
          {trouble}
          <PillButton
            label={
              work.saving
                ? t('import.progress', { done: progress.done, total })
                : t('import.start', { count: total })
            }
            busy={work.saving}
            disabled={total === 0}
            onPress={work.save}
          />
        </>
      }
    />
  );
}
