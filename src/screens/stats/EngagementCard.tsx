import type { ReactNode } from 'react';
import type { Totals } from '../../../domain/attendance/model';
import { Card, Figure, Row, Stack, Text } from '../../components';
import { useWords } from '../../i18n';

export function EngagementCard({
  totals,
  children,
}: {
  totals: Totals;
  children: ReactNode;
}) {
  const { t, duration } = useWords();
  return (
    <Card>
      <Row>
        <Stack fill>
          <Figure
            label={t('stats.engagement')}
            value={`${totals.engagement}%`}
          />
        </Stack>
        <Stack fill>
          <Figure
            label={t('stats.timesOut', { count: totals.absenceCount })}
            value={duration(totals.absenceMinutes)}
          />
        </Stack>
      </Row>
      {children}
      <Text size="small" tone="muted">
        {t('stats.engagementMeans')}
      </Text>
    </Card>
  );
}
