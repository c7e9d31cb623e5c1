import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import app from '../../../app.json';
import {
  Avatar,
  Divider,
  MenuRow,
  Page,
  SectionTitle,
  Stack,
  Text,
} from '../../components';
import {
  useAnnouncementNews,
  useMember,
  useOngoingRequests,
  useScope,
  useSignOut,
} from '../../hooks';
import { useWords } from '../../i18n';
import { space } from '../../themes';
import { dotted, givenName } from '../../utils';
import { BranchMenu } from '../branch/BranchMenu';

export function MoreScreen() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { name, role, manager } = useMember();
  const { branch, students } = useScope();
  const signOut = useSignOut();
  return (
    <Page>
      <Stack gap="md" style={styles.profile}>
        <Avatar large name={name} />
        <Stack>
          <Text role="heading" size="title" weight="bold" centered>
            {name}
          </Text>
          <Text size="small" tone="muted" centered>
            {role === 'parent'
              ? t('settings.parentOf', {
                  names: students
                    .map(student => givenName(student.name))
                    .join(', '),
                })
              : dotted(t(`roles.${manager ? 'manager' : role}`), branch.name)}
          </Text>
        </Stack>
      </Stack>
      <Stack>
        <MenuRow
          icon="megaphone"
          label={t('announcements.title')}
          unread={useAnnouncementNews().allUnread}
          onPress={() => navigate('Announcements')}
        />
        <MenuRow
          icon="graduation-cap"
          label={t('mentoring.title')}
          unread={useOngoingRequests().waiting}
          onPress={() => navigate('Mentoring')}
        />
      </Stack>
      {role === 'teacher' && <BranchMenu />}
      <Divider />
      <Stack>
        <SectionTitle>{t('settings.title')}</SectionTitle>
        <MenuRow
          icon="user"
          label={t('account.profile')}
          onPress={() => navigate('Profile')}
        />
        {role === 'parent' && (
          <MenuRow
            icon="users"
            label={t('account.linkedStudents')}
            value={String(students.length)}
            onPress={() => navigate('LinkedStudents')}
          />
        )}
        {role === 'student' && (
          <MenuRow
            icon="users"
            label={t('account.linkedParents')}
            onPress={() => navigate('LinkedParents')}
          />
        )}
        <MenuRow
          icon="bell"
          label={t('notifications.title')}
          onPress={() => navigate('Notifications')}
        />
        <MenuRow
          icon="languages"
          label={t('settings.appearance')}
          onPress={() => navigate('Appearance')}
        />
        <MenuRow
          icon="shield"
          label={t('privacy.title')}
          onPress={() => navigate('Privacy')}
        />
        <MenuRow
          icon="log-out"
          label={t('settings.signOut')}
          danger
          onPress={signOut}
        />
      </Stack>
      <Text size="small" tone="muted" centered>
        {t('settings.version', { version: app.version })}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({
  profile: { paddingTop: space.xxl, paddingBottom: space.sm },
});
