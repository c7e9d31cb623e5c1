import { useNavigation } from '@react-navigation/native';
import {
  lateOrAbsent,
  summarize,
  type DayDigest,
} from '../../../domain/attendance/branch-stats';
import { ATTENDANCES, type Attendance } from '../../../domain/attendance/model';
import { datesIn, type IsoDate } from '../../../domain/common/calendar';
import {
  ATTENDANCE_TONE,
  AttendanceMark,
  Card,
  CountTile,
  EmptyState,
  Figure,
  ListPage,
  MinutesChart,
  PersonRow,
  Row,
  SectionTitle,
  TabHeader,
  Tag,
  Text,
} from '../../components';
import {
  useBranchStats,
  useOfflineBanner,
  usePeriod,
  type Period,
} from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';
import { PeriodStepper, UnitSwitch } from './PeriodControls';

function BranchFigures({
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
