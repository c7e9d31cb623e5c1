import { countBy, sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { ImportRow, RosterPreview } from '../../../domain/branch/roster';
import { Refusal } from '../../../domain/common/refusal';
import {
  Card,
  CountTile,
  EmptyState,
  LinkButton,
  ListPage,
  Notice,
  Row,
  Stack,
  Tag,
  Text,
  type PageFrameProps,
} from '../../components';
import { useWords } from '../../i18n';
import { contactText, dotted } from '../../utils';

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
                    contactText(person.email ?? person.phone),
                  ),
                ),
              ].join('\n')}
        </Text>
      </Stack>
    </Card>
  );
}

interface ImportPreviewProps extends Pick<PageFrameProps, 'header' | 'footer'> {
  preview: RosterPreview & { fileName: string };
  saving: boolean;
  onPickAnother(): void;
}

/** What each row of a file will do, with the problems first. */
export function ImportPreview({
  preview,
  saving,
  onPickAnother,
  ...frame
}: ImportPreviewProps) {
  const { t } = useWords();
  const rows = useMemo(
    () =>
      sortBy(preview.rows, [({ entry }) => entry !== null]).map(row => ({
        ...row,
        id: String(row.row),
      })),
    [preview],
  );
  const counts = countBy(rows, ({ verdict }) => verdict.result);
  return (
    <ListPage
      {...frame}
      spaced
      top={
        <>
          <Row spread>
            <Text weight="medium" numberOfLines={1} fill>
              {preview.fileName}
            </Text>
            <LinkButton
              label={t('import.another')}
              disabled={saving}
              onPress={onPickAnother}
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
      source={{ data: rows, error: null, retry: onPickAnother }}
      items={rows}
      empty={<EmptyState icon="users" title={t('import.noRows')} />}
      renderItem={({ item }) => <PreviewRow {...item} />}
    />
  );
}
