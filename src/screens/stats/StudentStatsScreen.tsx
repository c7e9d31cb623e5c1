import { TitleBar } from '../../components';
import { usePeriod } from '../../hooks';
import type { ScreenProps } from '../../types';
import { AboutStudent } from '../home/AboutStudent';
import { UnitSwitch } from './PeriodControls';
import { StatsPage } from './StatsPage';

/** A student's stats, for a teacher. */
export function StudentStatsScreen({ route }: ScreenProps<'StudentStats'>) {
  const period = usePeriod(route.params.date);
  return (
    <AboutStudent studentId={route.params.studentId}>
      {({ name }) => (
        <StatsPage
          period={period}
          header={
            <TitleBar title={name} action={<UnitSwitch period={period} />} />
          }
        />
      )}
    </AboutStudent>
  );
}
