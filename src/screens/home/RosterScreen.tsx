import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Student } from '../../../domain/branch/model';
import { clockTimeAt } from '../../../domain/common/calendar';
import {
  CountTile,
  EmptyState,
  IconButton,
  Identity,
  LinkButton,
  ListPage,
  NoMatch,
  Row,
  SearchField,
  Stack,
  TabHeader,
} from '../../components';
import {
  useBranch,
  useMember,
  useOfflineBanner,
  useRosterView,
} from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';
import { SeatGrid } from '../branch/SeatGrid';
import { ReviewCard } from './ReviewCard';
import { RosterRow } from './RosterRow';

const COUNTED = [
  ['in', 'accent'],
  ['out', 'text'],
  ['notArrived', 'danger'],
] as const;

export function RosterScreen() {
  const { t, date } = useWords();
  const { navigate } = useNavigation();
  const branch = useBranch();
  const { roster, today, frame, ...view } = useRosterView();
  const [asGrid, setAsGrid] = useState(false);
  const openSeat = useCallback(
    (_: string, student?: Student) =>
      student
        ? navigate('StudentHome', { studentId: student.id })
        : navigate('Seats'),
    [navigate],
  );
  const hours = frame.closed
    ? t('home.closedToday')
    : t('roster.openUntil', {
        time: clockTimeAt(frame.closesAt, branch.timezone),
      });
  const page = {
    header: (
      <TabHeader>
        <Identity
          heading
          name={useMember().name}
          title={branch.name}
          detail={dotted(date(today), hours)}
        />
        <IconButton
          icon="plus"
          label={t('members.enroll')}
          onPress={() => navigate('EnrollStudent')}
        />
      </TabHeader>
    ),
    banner: useOfflineBanner(roster),
    top: (
      <>
        <Row gap="md">
          {COUNTED.map(([where, tone]) => {
            const excused = where === 'notArrived' && !view.expected;
            return (
              <CountTile
                key={where}
                label={t(`roster.counts.${excused ? 'notDue' : where}`)}
                count={view.counts[where] ?? 0}
                tone={excused ? 'muted' : tone}
                checked={view.filter === where}
                onPress={() => view.toggleFilter(where)}
              />
            );
          })}
        </Row>
        <ReviewCard />
        <Row>
          <Stack fill>
            <SearchField
              label={t('roster.search')}
              value={view.search}
              onChange={view.setSearch}
            />
          </Stack>
          <IconButton
            icon={asGrid ? 'list' : 'layout-grid'}
            label={t(asGrid ? 'roster.asList' : 'roster.asGrid')}
            onPress={() => setAsGrid(!asGrid)}
          />
        </Row>
      </>
    ),
  };
  return asGrid ? (
    <SeatGrid
      {...page}
      only={({ student, label }) => view.shows(student, label)}
      onPress={openSeat}
      whenEmpty={
        <LinkButton label={t('seats.add')} onPress={() => navigate('Seats')} />
      }
    />
  ) : (
    <ListPage
      {...page}
      source={roster}
      items={roster.data?.filter(student => view.shows(student, student.seat))}
      empty={
        roster.data?.length ? (
          <NoMatch />
        ) : (
          <EmptyState
            icon="users"
            title={t('roster.empty')}
            hint={t('roster.emptyHint')}
          >
            <LinkButton
              label={t('import.title')}
              onPress={() => navigate('ImportRoster')}
            />
          </EmptyState>
        )
      }
      renderItem={({ item }) => (
        <RosterRow
          student={item}
          today={today}
          staleSince={roster.staleSince}
        />
      )}
    />
  );
}
