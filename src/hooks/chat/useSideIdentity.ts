import type { Side } from '../../../domain/chat/model';
import type { IdentityProps } from '../../components';
import { useWords } from '../../i18n';
import { dotted, givenName } from '../../utils';
import { useMember } from '../auth/useSession';
import { useScope } from '../branch/useScope';

/** Gives how a room's other side is named and described to the member. */
export function useSideIdentity() {
  const { t } = useWords();
  const { students } = useScope();
  const isParent = useMember().role === 'parent';
  return ({ id, name, role, about }: Side): IdentityProps => {
    if (role === 'desk') {
      return { name, icon: 'building', detail: t('chat.desk') };
    }
    if (!name) {
      return { name: t('chat.formerMember'), icon: 'user' };
    }
    const pupil = students.find(
      ({ homeroomTeacherId }) => homeroomTeacherId === id,
    );
    const homeroom =
      pupil &&
      (isParent
        ? t('chat.homeroomOf', { name: givenName(pupil.name) })
        : t('members.homeroom'));
    return { name, detail: homeroom ?? dotted(t(`roles.${role}`), about) };
  };
}
