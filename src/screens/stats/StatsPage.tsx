import { useRef, type ReactNode } from 'react';
import { monthOf, type IsoDate } from '../../../domain/common/calendar';
import { EmptyState, Loaded, Page, type PageScroller } from '../../components';
import {
  useOfflineBanner,
  useStudent,
  useStudentStats,
  type Period,
} from '../../hooks';
import { useWords } from '../../i18n';
import { ChildSwitcher } from '../home/ChildSwitcher';
import { AttendanceCalendar } from './AttendanceCalendar';
import { CorrectButton } from './CorrectButton';
import { DayStats } from './DayStats';
import { PeriodStepper } from './PeriodControls';
import { WeekStats } from './WeekStats';

export function StatsPage({
  period,
  header,
}: {
  period: Period;
  header: ReactNode;
}) {
  const { t } = useWords();
  const student = useStudent();
  const stats = useStudentStats(period.date);
  const scroll = useRef<PageScroller>(null);

  function openDay(date: IsoDate) {
    period.openDay(date);
    scroll.current?.scrollTo({ y: 0 });
  }

  return (
    <Page header={header} banner={useOfflineBanner(stats)} scrollRef={scroll}>
      <ChildSwitcher />
      {student.hasAttended ? (
        <>
          <PeriodStepper period={period} />
          <Loaded source={stats}>
            {days =>
              period.unit === 'day' ? (
                <DayStats
                  date={period.date}
                  day={days.find(({ date }) => date === period.date)}
                  now={stats.now}
                />
              ) : (
                <WeekStats
                  dates={period.dates}
                  days={days}
                  lastWeek={stats.lastWeek}
                  now={stats.now}
                  onOpenDay={openDay}
                />
              )
            }
          </Loaded>
          <AttendanceCalendar
            key={monthOf(period.date)}
            period={period}
            known={[...stats.lastWeek, ...(stats.data ?? [])]}
            onOpenDay={openDay}
          />
        </>
      ) : (
        <EmptyState
          icon="chart-column"
          title={t('stats.empty')}
          hint={t('stats.emptyHint')}
        >
          <CorrectButton date={period.date} />
        </EmptyState>
      )}
    </Page>
  );
}
