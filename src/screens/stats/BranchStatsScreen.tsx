import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import {
  lateOrAbsent,
  type DayDigest,
} from '../../../domain/attendance/branch-stats';
import type { Attendance } from '../../../domain/attendance/model';
import { clockTimeAt } from '../../../domain/common/calendar';
import {
  AttendanceMark,
  EmptyState,
  ListPage,
  PersonRow,
  TabHeader,
} from '../../components';
import {
  useBranch,
  useBranchStats,
  useOfflineBanner,
  usePeriod,
} from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';
import { BranchFigures } from './BranchFigures';
import { PeriodStepper, UnitSwitch } from './PeriodControls';

export function BranchStatsScreen() {
  const { t, date } = useWords();
  const { navigate } = useNavigation();
  const period = usePeriod();
  const stats = useBranchStats(period.dates);
  const { timezone } = useBranch();
  const when = (day: DayDigest) =>
    period.unit === 'week'
      ? date(day.date, 'weekday')
      : day.arrivedAt && clockTimeAt(day.arrivedAt, timezone);
  const marked = (mark: Attendance, days: DayDigest[]) =>
    days.length > 0 &&
    compact([t(`attendance.${mark}`), days.map(when).join(', ')]).join(': ');
  return (
    <ListPage
      header={
        <TabHeader title={t('tabs.Stats')}>
          <UnitSwitch period={period} />
        </TabHeader>
      }
      banner={useOfflineBanner(stats)}
      top={
        <>
          <PeriodStepper period={period} />
          {stats.data && (
            <BranchFigures days={stats.data} period={period} now={stats.now} />
          )}
        </>
      }
      source={stats}
      items={stats.data && lateOrAbsent(stats.data)}
      empty={
        <EmptyState icon="circle-check" title={t('stats.nobodyMissing')} />
      }
      renderItem={({ item: { id, name, late, absent } }) => (
        <PersonRow
          name={name}
          detail={dotted(marked('absent', absent), marked('late', late))}
          onPress={() =>
            navigate('StudentStats', {
              studentId: id,
              date: (absent[0] ?? late[0])?.date,
            })
          }
        >
          <AttendanceMark attendance={absent.length > 0 ? 'absent' : 'late'} />
        </PersonRow>
      )}
    />
  );
}
