import { partition } from 'es-toolkit';
import type { DailyStat, Totals } from '../../../domain/attendance/model';
import { lacksExit } from '../../../domain/attendance/presence';
import {
  changeFromLastWeek,
  sumTotals,
} from '../../../domain/attendance/stats';
import { gapsBetween, totalsUpTo } from '../../../domain/attendance/totals';
import {
  datesIn,
  isWithin,
  type DateRange,
  type IsoDate,
} from '../../../domain/common/calendar';
import {
  ATTENDANCE_TONE,
  Card,
  DayCard,
  Figure,
  MinutesChart,
  PercentChart,
  Row,
  Tag,
  Text,
} from '../../components';
import { useBranch, useToday } from '../../hooks';
import { useWords } from '../../i18n';
import { EngagementCard } from './EngagementCard';

interface WeekStatsProps {
  dates: DateRange;
  /** This week's and last week's. */
  days: DailyStat[];
  now: number;
  onOpenDay(date: IsoDate): void;
}

export function WeekStats({ dates, days, now, onOpenDay }: WeekStatsProps) {
  const { t, date, duration, timeSpan } = useWords();
  const { timezone } = useBranch();
  const underWay = useToday() <= dates.to;
  const [week, lastWeek] = partition(
    days.map(day => ({ ...day, ...totalsUpTo(day, now) })),
    day => isWithin(day.date, dates),
  );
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
      {attended.map(day => {
        const times = gapsBetween(day.sessions)
          .map(({ from, to }) => timeSpan(from, to, timezone))
          .join(', ');
        return (
          <DayCard
            key={day.id}
            date={day.date}
            title={duration(day.studyMinutes)}
            detail={times ? t('stats.outAt', { times }) : t('stats.neverOut')}
            tag={
              lacksExit(day, now)
                ? { label: t('attendance.noExit'), tone: 'warning' }
                : {
                    label: t(`attendance.${day.attendance!}`),
                    tone: ATTENDANCE_TONE[day.attendance!],
                  }
            }
            onPress={() => onOpenDay(day.date)}
          />
        );
      })}
    </>
  );
}
