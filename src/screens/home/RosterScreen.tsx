import { useNavigation } from '@react-navigation/native';
import { clockTimeAt } from '../../../domain/common/calendar';
import {
  CountTile,
  EmptyState,
  IconButton,
  Identity,
  ListPage,
  NoMatch,
  Row,
  SearchField,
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
  const hours = frame.closed
    ? t('home.closedToday')
    : t('roster.openUntil', {
        time: clockTimeAt(frame.closesAt, branch.timezone),
      });
  return (
    <ListPage
      header={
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
      }
      banner={useOfflineBanner(roster)}
      top={
        <>
          <Row gap="md">
            {COUNTED.map(([where, tone]) => (
              <CountTile
                key={where}
                label={t(
                  `roster.counts.${where === 'notArrived' && !view.expected ? 'notDue' : where}`,
                )}
                count={view.counts[where] ?? 0}
                tone={tone === 'danger' && !view.expected ? 'muted' : tone}
                checked={view.filter === where}
                onPress={() => view.toggleFilter(where)}
              />
            ))}
          </Row>
          <ReviewCard />
          <SearchField
            label={t('roster.search')}
            value={view.search}
            onChange={view.setSearch}
          />
        </>
      }
      source={roster}
      items={view.shown}
      empty={
        roster.data?.length ? (
          <NoMatch />
        ) : (
          <EmptyState
            icon="users"
            title={t('roster.empty')}
            hint={t('roster.emptyHint')}
          />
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
