import { useMember } from '../hooks';
import { HomeScreen, MoreScreen, RosterScreen } from '../screens';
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
          name: 'More',
          position: 'RIGHT',
          icon: 'ellipsis',
          component: MoreScreen,
        },
      ]}
    />
  );
}
