import { useNavigation } from '@react-navigation/native';
import { wasSent, type Newcomer } from '../../../domain/auth/model';
import { PersonRow, Tag } from '../../components';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';

export function InvitationRow({
  newcomer,
  about,
}: {
  newcomer: Newcomer;
  about?: string;
}) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { name, role, expiresAt, delivery = null } = newcomer;
  const state = !expiresAt
    ? 'none'
    : expiresAt < Date.now()
      ? 'expired'
      : wasSent(delivery)
        ? 'sent'
        : 'unsent';
  return (
    <PersonRow
      name={name}
      detail={dotted(t(`roles.${role}`), about)}
      onPress={() => navigate('Newcomer', { newcomer })}
    >
      <Tag
        label={t(`members.code.${state}`)}
        tone={state === 'sent' ? 'muted' : 'warning'}
      />
    </PersonRow>
  );
}
