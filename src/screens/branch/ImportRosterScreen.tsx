import { countBy, sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { ImportRow } from '../../../domain/branch/roster';
import { Refusal } from '../../../domain/common/refusal';
import {
  Card,
  CountTile,
  EmptyState,
  LinkButton,
  ListPage,
  Notice,
  Page,
  PillButton,
  Row,
  Stack,
  Tag,
  Text,
  TextCard,
  TitleBar,
} from '../../components';
import { useRosterImport } from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { dotted } from '../../utils';

const TONES = { new: 'accent', enrolled: 'muted', problem: 'danger' } as const;

function PreviewRow({ row, name, entry, verdict }: ImportRow) {
  const { t, failure } = useWords();
  return (
    <Card edge={TONES[verdict.result]}>
      <Stack accessible>
        <Row spread wrap>
          <Text weight="medium">{dotted(t('import.row', { row }), name)}</Text>
          <Tag
            label={t(`import.result.${verdict.result}`)}
            tone={TONES[verdict.result]}
          />
        </Row>
        <Text size="small" tone="muted">
          {verdict.result === 'problem'
            ? failure(new Refusal(verdict.reason, verdict.facts))
            : [
                dotted(
                  entry?.badge,
                  verdict.result === 'new'
                    ? entry?.seat
                    : t('import.unchanged'),
                ),
                ...verdict.invites.map(person =>
                  dotted(
                    t('members.codeFor', { name: person.name }),
                    person.email ?? person.phone,
                  ),
                ),
              ].join('\n')}
        </Text>
      </Stack>
    </Card>
  );
}

export function ImportRosterScreen({
  navigation,
}: ScreenProps<'ImportRoster'>) {
  const { t, failure } = useWords();
  const { preview, progress, total, ...work } = useRosterImport();
  const rows = useMemo(
    () =>
      sortBy(preview?.rows ?? [], [({ entry }) => entry !== null]).map(row => ({
        ...row,
        id: String(row.row),
      })),
    [preview],
  );
  const counts = countBy(rows, ({ verdict }) => verdict.result);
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
    <ListPage
      spaced
      header={header}
      top={
        <>
          <Row spread>
            <Text weight="medium" numberOfLines={1} fill>
              {preview.fileName}
            </Text>
            <LinkButton
              label={t('import.another')}
              disabled={work.saving}
              onPress={work.pickFile}
            />
          </Row>
          <Row gap="md">
            {(['new', 'enrolled', 'problem'] as const).map(result => (
              <CountTile
                key={result}
                label={t(`import.result.${result}`)}
                count={counts[result] ?? 0}
                tone={TONES[result]}
              />
            ))}
          </Row>
          {counts.problem > 0 && (
            <Notice tone="warning" text={t('import.problemsLeftOut')} />
          )}
          {preview.unusedColumns.length > 0 && (
            <Notice
              text={t('import.unused', {
                columns: preview.unusedColumns.join(', '),
              })}
            />
          )}
        </>
      }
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
      source={{ data: rows, error: null, retry: work.pickFile }}
      items={rows}
      empty={<EmptyState icon="users" title={t('import.noRows')} />}
      renderItem={({ item }) => <PreviewRow {...item} />}
    />
  );
}
