import type { DailyStat, Totals } from '../../../domain/attendance/model';
import { lacksExit } from '../../../domain/attendance/presence';
import {
  changeFromLastWeek,
  sumTotals,
} from '../../../domain/attendance/stats';
import { totalsUpTo } from '../../../domain/attendance/totals';
import {
  datesIn,
  type DateRange,
  type IsoDate,
} from '../../../domain/common/calendar';
import {
  Card,
  Figure,
  MinutesChart,
  PercentChart,
  Row,
  Tag,
  Text,
} from '../../components';
import { useToday } from '../../hooks';
import { useWords } from '../../i18n';
import { EngagementCard } from './EngagementCard';
import { WeekDayCard } from './WeekDayCard';

interface WeekStatsProps {
  dates: DateRange;
  days: DailyStat[];
  lastWeek: DailyStat[];
  now: number;
  onOpenDay(date: IsoDate): void;
}

export function WeekStats({
  dates,
  days,
  lastWeek,
  now,
  onOpenDay,
}: WeekStatsProps) {
  const { t, date, duration } = useWords();
  const underWay = useToday() <= dates.to;
  const week = days.map(day => ({ ...day, ...totalsUpTo(day, now) }));
  const totals = sumTotals(week);
  const change = changeFromLastWeek(week, lastWeek, now);
  const attended = week.filter(({ sessions }) => sessions.length > 0);
  const points = (figure: keyof Totals, inWords: (value: number) => string) =>
    datesIn(dates).map(day => {
      const value = attended.find(one => one.date === day)?.[figure] ?? null;
      return {
        label: date(day, 'weekday'),
        value,
        spoken: `${date(day)} ${inWords(value ?? 0)}`,
      };
    });
  return (
    <>
      <Card>
        <Row spread wrap>
          <Figure
            size="title"
            label={t('stats.studyTime')}
            value={duration(totals.studyMinutes)}
          />
          {lastWeek.length > 0 && (
            <Text size="small" tone={change < 0 ? 'warning' : 'accent'}>
              {t(underWay ? 'stats.changeSoFar' : 'stats.change', {
                change: `${change < 0 ? '−' : '+'}${duration(Math.abs(change))}`,
              })}
            </Text>
          )}
          {week.some(day => lacksExit(day, now)) && (
            <Tag label={t('attendance.noExit')} tone="warning" />
          )}
        </Row>
        <MinutesChart
          title={t('stats.byDay')}
          points={points('studyMinutes', duration)}
        />
      </Card>
      <EngagementCard totals={totals}>
        <PercentChart
          title={t('stats.engagementByDay')}
          points={points('engagement', percent => `${percent}%`)}
        />
      </EngagementCard>
      {days.map(day => (
        <WeekDayCard
          key={day.id}
          day={day}
          now={now}
          onPress={() => onOpenDay(day.date)}
        />
      ))}
    </>
  );
}
