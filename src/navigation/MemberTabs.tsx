import {
  useAnnouncementNews,
  useMember,
  useOngoingRequests,
  useUnreadMessages,
} from '../hooks';
import {
  BranchStatsScreen,
  ChatsScreen,
  HomeScreen,
  KitchenScreen,
  MealsScreen,
  MoreScreen,
  RosterScreen,
  StatsScreen,
} from '../screens';
import { CurvedTabs } from './CurvedTabs';

export function MemberTabs() {
  const teaches = useMember().role === 'teacher';
  return (
    <CurvedTabs
      tabs={[
        {
          name: 'Home',
          position: 'LEFT',
          icon: 'house',
          component: teaches ? RosterScreen : HomeScreen,
        },
        {
          name: 'Stats',
          position: 'LEFT',
          icon: 'chart-column',
          component: teaches ? BranchStatsScreen : StatsScreen,
        },
        {
          name: 'Chat',
          position: 'CIRCLE',
          icon: 'message-circle',
          component: ChatsScreen,
          unread: useUnreadMessages(),
        },
        {
          name: 'Meals',
          position: 'RIGHT',
          icon: 'utensils',
          component: teaches ? KitchenScreen : MealsScreen,
        },
        {
          name: 'More',
          unread:
            useAnnouncementNews().allUnread + useOngoingRequests().waiting,
          position: 'RIGHT',
          icon: 'ellipsis',
          component: MoreScreen,
        },
      ]}
    />
  );
}
