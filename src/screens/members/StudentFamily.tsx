import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { newcomersAmong } from '../../../domain/auth/model';
import {
  LinkButton,
  Loaded,
  MenuRow,
  PersonRow,
  SectionTitle,
  Stack,
  useConfirm,
} from '../../components';
import {
  together,
  useAsked,
  useCall,
  useLinks,
  useMember,
  useStudent,
  useStudentAccount,
} from '../../hooks';
import { useWords } from '../../i18n';
import { InvitationRow } from './InvitationRow';

/** The linked parents of the student in scope, and who of the family has yet to join. */
export function StudentFamily() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const confirm = useConfirm();
  const { manager } = useMember();
  const { id: studentId, name, active } = useStudent();
  const unlinking = useCall('unlinkParent', () => invitations.retry());
  const [links, account, invitations] = [
    useLinks(),
    useStudentAccount(),
    useAsked('listInvitations', { studentId }),
  ] as const;
  return (
    <Loaded
      source={together([links, account, invitations], () =>
        newcomersAmong(compact([account.data]), invitations.data!),
      )}
    >
      {newcomers => (
        <Stack>
          <SectionTitle>{t('account.linkedParents')}</SectionTitle>
          {links.data!.map(({ id, parentId, parentName, invitedByName }) => (
            <PersonRow
              key={id}
              name={parentName}
              detail={t('members.invitedBy', { name: invitedByName })}
            >
              {manager && (
                <LinkButton
                  tone="danger"
                  label={t('members.unlink')}
                  spoken={`${t('members.unlink')} ${parentName}`}
                  onPress={() =>
                    confirm({
                      title: parentName,
                      body: t('members.unlinkBody', { name }),
                      action: t('members.unlink'),
                      onConfirm: () => unlinking.run({ parentId, studentId }),
                    })
                  }
                />
              )}
            </PersonRow>
          ))}
          {active && (
            <MenuRow
              icon="user-plus"
              label={t('members.inviteParent')}
              onPress={() =>
                navigate('Invite', { student: { id: studentId, name } })
              }
            />
          )}
          {newcomers.length > 0 && (
            <SectionTitle>{t('members.groups.newcomers')}</SectionTitle>
          )}
          {newcomers.map(newcomer => (
            <InvitationRow key={newcomer.memberId} newcomer={newcomer} />
          ))}
        </Stack>
      )}
    </Loaded>
  );
}
