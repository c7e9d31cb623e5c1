import { useNavigation } from '@react-navigation/native';
import { calendarDateAt, clockTimeAt } from '../../../domain/common/calendar';
import { endOf, startOf } from '../../../domain/mentoring/model';
import { DateBlock, LinkCard } from '../../components';
import {
  useBranch,
  useClock,
  useOngoingRequests,
  useStudent,
} from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';

export function NextSessionCard() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { timezone } = useBranch();
  const { id } = useStudent();
  const { confirmed } = useOngoingRequests();
  const next =
    confirmed[
      useClock(now =>
        confirmed.findIndex(
          request => request.studentId === id && now < endOf(request),
        ),
      )
    ];
  return (
    next && (
      <LinkCard
        edge="accent"
        caption={t(`mentoring.next.${next.type}`)}
        onPress={() => navigate('Mentoring')}
        title={dotted(
          next.subject,
          t('mentoring.timeWith', {
            time: clockTimeAt(startOf(next), timezone),
            name: next.teacherName,
          }),
        )}
      >
        <DateBlock date={calendarDateAt(startOf(next), timezone)} />
      </LinkCard>
    )
  );
}
