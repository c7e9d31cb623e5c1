import {
  summarize,
  type DayDigest,
} from '../../../domain/attendance/branch-stats';
import { ATTENDANCES } from '../../../domain/attendance/model';
import { datesIn } from '../../../domain/common/calendar';
import {
  ATTENDANCE_TONE,
  Card,
  CountTile,
  Figure,
  MinutesChart,
  Row,
  SectionTitle,
  Tag,
  Text,
} from '../../components';
import type { Period } from '../../hooks';
import { useWords } from '../../i18n';

export function BranchFigures({
  days,
  period,
  now,
}: {
  days: DayDigest[];
  period: Period;
  now: number;
}) {
  const { t, date, duration } = useWords();
  const whole = summarize(days, now);
  const points = datesIn(period.dates).map(day => {
    const value = summarize(
      days.filter(one => one.date === day),
      now,
    ).averageMinutes;
    return {
      label: date(day, 'weekday'),
      value,
      spoken: `${date(day)} ${duration(value)}`,
    };
  });
  return (
    <>
      <Row gap="md">
        {ATTENDANCES.map(mark => (
          <CountTile
            key={mark}
            label={t(`attendance.${mark}`)}
            count={whole[mark]}
            tone={ATTENDANCE_TONE[mark]}
          />
        ))}
      </Row>
      {period.isCurrent && (
        <Text size="small" tone="muted">
          {t('stats.absentAtClosing')}
        </Text>
      )}
      <Card>
        <Row spread wrap>
          <Figure
            label={t('stats.average')}
            value={duration(whole.averageMinutes)}
          />
          <Figure
            label={t('stats.total')}
            value={duration(whole.studyMinutes)}
          />
          {whole.noExit && (
            <Tag label={t('attendance.noExit')} tone="warning" />
          )}
        </Row>
        {period.unit === 'week' && (
          <MinutesChart title={t('stats.average')} points={points} />
        )}
      </Card>
      <SectionTitle>{t('stats.lateOrAbsent')}</SectionTitle>
    </>
  );
}
