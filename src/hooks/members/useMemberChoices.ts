import { compact, sortBy } from 'es-toolkit';
import type { User } from '../../../domain/auth/model';
import { startOf } from '../../../domain/mentoring/model';
import {
  showToast,
  useConfirm,
  type IconName,
  type MenuRowProps,
  type Question,
} from '../../components';
import { useWords } from '../../i18n';
import { ongoingRequestsFeed } from '../../services';
import { dotted } from '../../utils';
import { useBranch } from '../branch/useScope';
import { useCall } from '../common/useAction';
import { useLive } from '../data/useLive';

/** What a manager can do to a member. Each asks first, and says what follows. */
export function useMemberChoices() {
  const { t, dateAndTime } = useWords();
  const confirm = useConfirm();
  const { id: branchId, timezone } = useBranch();
  const requests =
    useLive(ongoingRequestsFeed(['branchId', '==', branchId])).data ?? [];
  const done = () => showToast(t('common.saved'));
  const remove = useCall('removeMember', done);
  const erase = useCall('eraseMember', done);
  const promote = useCall('setManager', done);

  const sessionsOf = (memberId: string) =>
    sortBy(
      requests.filter(({ teacherId }) => teacherId === memberId),
      [startOf],
    ).map(request =>
      dotted(
        dateAndTime(startOf(request), timezone),
        request.studentName,
        request.subject,
      ),
    );

  return ({
    id: memberId,
    name,
    role,
    active,
    manager,
  }: Pick<
    User,
    'id' | 'name' | 'role' | 'active' | 'manager'
  >): MenuRowProps[] => {
    const asking = (icon: IconName, question: Omit<Question, 'title'>) => ({
      icon,
      label: question.action,
      danger: !question.safe,
      onPress: () => confirm({ ...question, title: name }),
    });
    if (!active) {
      return [
        asking('trash', {
          action: t('members.erase'),
          body: t(`members.eraseBody.${role === 'student' ? role : 'teacher'}`),
          onConfirm: () => erase.run({ memberId }),
        }),
      ];
    }
    return compact([
      role === 'teacher' &&
        asking('shield', {
          action: t(manager ? 'members.demote' : 'members.promote'),
          body: t('members.managerBody'),
          safe: true,
          onConfirm: () => promote.run({ memberId, manager: !manager }),
        }),
      asking('user-minus', {
        action: t('members.remove'),
        body: [t(`members.removeBody.${role}`), ...sessionsOf(memberId)].join(
          '\n',
        ),
        onConfirm: () => remove.run({ memberId }),
      }),
    ]);
  };
}
