import { compact, sortBy } from 'es-toolkit';
import type { User } from '../../../domain/auth/model';
import { startOf } from '../../../domain/mentoring/model';
import {
  showToast,
  useConfirm,
  type IconName,
  type MenuRowProps,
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
  const { timezone } = useBranch();
  const requests =
    useLive(ongoingRequestsFeed(['branchId', '==', useBranch().id])).data ?? [];
  const done = () => showToast(t('common.saved'));
  const [remove, erase, promote] = [
    useCall('removeMember', done),
    useCall('eraseMember', done),
    useCall('setManager', done),
  ];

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
    const asking = (
      icon: IconName,
      label: string,
      body: string,
      onConfirm: () => void,
    ) => ({
      icon,
      label,
      danger: icon !== 'shield',
      onPress: () =>
        confirm({
          title: name,
          body,
          action: label,
          safe: icon === 'shield',
          onConfirm,
        }),
    });
    if (!active) {
      return [
        asking(
          'trash',
          t('members.erase'),
          t(`members.eraseBody.${role === 'student' ? role : 'teacher'}`),
          () => erase.run({ memberId }),
        ),
      ];
    }
    const sessions = sortBy(
      requests.filter(({ teacherId }) => teacherId === memberId),
      [startOf],
    ).map(request =>
      dotted(
        dateAndTime(startOf(request), timezone),
        request.studentName,
        request.subject,
      ),
    );
    const rank = manager ? 'demote' : 'promote';
    return compact([
      role === 'teacher' &&
        asking('shield', t(`members.${rank}`), t('members.managerBody'), () =>
          promote.run({ memberId, manager: !manager }),
        ),
      asking(
        'user-minus',
        t('members.remove'),
        [t(`members.removeBody.${role}`), ...sessions].join('\n'),
        () => remove.run({ memberId }),
      ),
    ]);
  };
}
