import type { DailyStat } from '../../../domain/attendance/model';
import { lacksExit } from '../../../domain/attendance/presence';
import { hourlyMinutes } from '../../../domain/attendance/stats';
import {
  gapsBetween,
  sessionsUpTo,
  totalsOf,
} from '../../../domain/attendance/totals';
import { frameOf } from '../../../domain/branch/hours';
import { clockTimeAt, type IsoDate } from '../../../domain/common/calendar';
import {
  Card,
  DayTags,
  DayTimeline,
  FactRow,
  Figure,
  MinutesChart,
  Row,
  SectionTitle,
  Tag,
  Text,
} from '../../components';
import { useBranch } from '../../hooks';
import { useWords } from '../../i18n';
import { CorrectButton } from './CorrectButton';
import { CorrectionNote } from './CorrectionNote';
import { EngagementCard } from './EngagementCard';

interface DayStatsProps {
  date: IsoDate;
  /** Missing when nothing was recorded. */
  day: DailyStat | undefined;
  now: number;
}

export function DayStats({ date, day, now }: DayStatsProps) {
  const { t, duration, timeSpan } = useWords();
  const branch = useBranch();
  const { timezone } = branch;
  const record = day ?? { frame: frameOf(branch, date), sessions: [] };
  const sessions = sessionsUpTo(record, now);
  const totals = totalsOf(sessions);
  const gaps = gapsBetween(sessions);
  const hours = hourlyMinutes(record, now, timezone).map(({ at, minutes }) => ({
    label: clockTimeAt(at, timezone).slice(0, 2),
    value: minutes,
    spoken: `${clockTimeAt(at, timezone)} ${t('common.minutes', { minutes })}`,
  }));
  return (
    <>
      <Card>
        <Row spread wrap>
          <Figure
            size="title"
            label={t('stats.studyTime')}
            value={duration(totals.studyMinutes)}
          />
          {totals.studyMinutes >= 60 && (
            <Text tone="muted">
              {t('common.minutes', { minutes: totals.studyMinutes })}
            </Text>
          )}
        </Row>
        <Row wrap>
          {day && <DayTags {...day} noExit={lacksExit(day, now)} />}
          {record.frame.closed && (
            <Tag label={t('stats.closed')} tone="muted" />
          )}
        </Row>
        <MinutesChart title={t('stats.byHour')} points={hours} />
      </Card>
      {sessions.length > 0 && (
        <EngagementCard totals={totals}>
          <DayTimeline
            sessions={sessions}
            frame={record.frame}
            timezone={timezone}
          />
          <SectionTitle>{t('stats.inRoom')}</SectionTitle>
          {record.sessions.map(({ inAt, outAt }, index) => (
            <FactRow
              key={index}
              label={timeSpan(inAt, outAt, timezone)}
              value={duration(sessions[index]!.minutes)}
            />
          ))}
          {gaps.length > 0 && (
            <SectionTitle>{t('stats.outOfRoom')}</SectionTitle>
          )}
          {gaps.map(({ from, to, minutes }) => (
            <FactRow
              key={from}
              label={timeSpan(from, to, timezone)}
              value={duration(minutes)}
            />
          ))}
        </EngagementCard>
      )}
      {day?.corrections.map((correction, index) => (
        <CorrectionNote key={index} correction={correction} />
      ))}
      <CorrectButton date={date} day={day} />
    </>
  );
}
