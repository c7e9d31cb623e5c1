import type { DailyStat } from '../../../domain/attendance/model';
import { lacksExit } from '../../../domain/attendance/presence';
import { gapsBetween, totalsUpTo } from '../../../domain/attendance/totals';
import { ATTENDANCE_TONE, DayCard, DayTags, Row } from '../../components';
import { useBranch } from '../../hooks';
import { useWords } from '../../i18n';

export function WeekDayCard({
  day,
  now,
  onPress,
}: {
  day: DailyStat;
  now: number;
  onPress(): void;
}) {
  const { t, duration, timeSpan } = useWords();
  const { timezone } = useBranch();
  const { attendance, corrected } = day;
  const noExit = lacksExit(day, now);
  const times = gapsBetween(day.sessions)
    .map(({ from, to }) => timeSpan(from, to, timezone))
    .join(', ');
  const noGaps =
    attendance === 'absent' ? t('home.emptyTimeline') : t('stats.neverOut');
  return (
    attendance && (
      <DayCard
        date={day.date}
        title={duration(totalsUpTo(day, now).studyMinutes)}
        detail={times ? t('stats.outAt', { times }) : noExit ? '' : noGaps}
        tag={{
          label: t(`attendance.${attendance}`),
          tone: ATTENDANCE_TONE[attendance],
        }}
        onPress={onPress}
      >
        {(noExit || corrected) && (
          <Row wrap>
            <DayTags attendance={null} noExit={noExit} corrected={corrected} />
          </Row>
        )}
      </DayCard>
    )
  );
}
