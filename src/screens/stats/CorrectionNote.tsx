import { compact } from 'es-toolkit';
import type { Correction } from '../../../domain/attendance/model';
import { Card, Stack, Text } from '../../components';
import { useBranch } from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';

/** What a teacher did to a day, and why. */
export function CorrectionNote({
  correction: { kind, before, after, reason, authorName, at },
}: {
  correction: Correction;
}) {
  const { t, timeSpan, dateAndTime } = useWords();
  const { timezone } = useBranch();
  const spans = compact([before, after]).map(({ inAt, outAt }) =>
    timeSpan(inAt, outAt, timezone),
  );
  return (
    <Card edge="muted">
      <Stack accessible>
        <Text weight="medium">
          {dotted(t(`corrections.done.${kind}`), spans.join(' → '))}
        </Text>
        {reason ? <Text>{reason}</Text> : null}
        <Text size="small" tone="muted">
          {dotted(authorName, dateAndTime(at, timezone))}
        </Text>
      </Stack>
    </Card>
  );
}
