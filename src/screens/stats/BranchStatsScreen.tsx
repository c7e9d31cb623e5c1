import { useNavigation } from '@react-navigation/native';
import { lateOrAbsent } from '../../../domain/attendance/branch-stats';
import { type Attendance } from '../../../domain/attendance/model';
import { type IsoDate } from '../../../domain/common/calendar';
import {
  AttendanceMark,
  EmptyState,
  ListPage,
  PersonRow,
  TabHeader,
} from '../../components';
import { useBranchStats, useOfflineBanner, usePeriod } from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';
import { BranchFigures } from './BranchFigures';
import { PeriodStepper, UnitSwitch } from './PeriodControls';

export function BranchStatsScreen() {
  const { t, date } = useWords();
  const { navigate } = useNavigation();
  const period = usePeriod();
  const stats = useBranchStats(period.dates);
  const marked = (mark: Attendance, days: IsoDate[]) =>
    days.length > 0 &&
    `${t(`attendance.${mark}`)}: ${days.map(day => date(day, 'weekday')).join(', ')}`;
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
              date: absent[0] ?? late[0],
            })
          }
        >
          <AttendanceMark attendance={absent.length > 0 ? 'absent' : 'late'} />
        </PersonRow>
      )}
    />
  );
}
