import { useNavigation } from '@react-navigation/native';
import { weekRange } from '../../../domain/common/calendar';
import { Icon, LinkCard, Row, ShortcutTile, TabHeader } from '../../components';
import {
  useAnnouncementNews,
  useOngoingRequests,
  useStudentDays,
  useToday,
} from '../../hooks';
import { useWords } from '../../i18n';
import { PendingOrders } from '../meals/PendingOrders';
import { NextSessionCard } from '../mentoring/NextSessionCard';
import { StatusPage } from './StatusPage';

export function HomeScreen() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { latest, unread } = useAnnouncementNews();
  // Stats then opens at once, and offline too, before its first visit.
  useStudentDays(weekRange(useToday()));
  return (
    <StatusPage Header={TabHeader}>
      <Row>
        <ShortcutTile
          icon="megaphone"
          label={t('announcements.title')}
          unread={unread}
          onPress={() => navigate('Announcements')}
        />
        <ShortcutTile
          icon="graduation-cap"
          label={t('mentoring.types.mentoring')}
          unread={useOngoingRequests().waiting}
          onPress={() => navigate('Mentoring')}
        />
        <ShortcutTile
          icon="utensils"
          label={t('meals.orders')}
          onPress={() => navigate('MealOrders')}
        />
      </Row>
      <PendingOrders />
      <NextSessionCard />
      {latest && (
        <LinkCard
          caption={t('announcements.latest')}
          title={latest.title}
          onPress={() => navigate('Announcement', { id: latest.id })}
        >
          <Icon name={latest.pinned ? 'pin' : 'megaphone'} tone="accent" />
        </LinkCard>
      )}
    </StatusPage>
  );
}
