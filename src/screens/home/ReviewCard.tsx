import { useNavigation } from '@react-navigation/native';
import { LinkCard } from '../../components';
import { useReview } from '../../hooks';
import { useWords } from '../../i18n';

/** Shows while records need a teacher's look. */
export function ReviewCard() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { data = [], hasMore } = useReview();
  return (
    data.length > 0 && (
      <LinkCard
        edge="warning"
        title={t(hasMore ? 'review.atLeast' : 'review.count', {
          count: data.length,
        })}
        onPress={() => navigate('Review')}
      />
    )
  );
}
