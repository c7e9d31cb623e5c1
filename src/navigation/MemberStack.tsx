import { LinkButton, Loaded, Page } from '../components';
import { ScopeContext, useLiveScope, useMember, useSignOut } from '../hooks';
import { useWords } from '../i18n';
import * as screens from '../screens';
import { MemberTabs } from './MemberTabs';
import { PushRouter } from './PushRouter';
import { Screen, ScreenStack } from './stack';

const accountScreens = (
  <>
    <Screen name="Profile" component={screens.ProfileScreen} />
    <Screen name="Password" component={screens.PasswordScreen} />
    <Screen name="DeleteAccount" component={screens.DeleteAccountScreen} />
    <Screen name="Privacy" component={screens.PrivacyScreen} />
    <Screen name="AddChild" component={screens.AddChildScreen} />
    <Screen name="Appearance" component={screens.AppearanceScreen} />
  </>
);

/** Another record gets a screen of its own, with none of the last one's state. */
const byRecord = ({ params }: { params: { id: string } }) => params.id;

const memberScreens = (
  <>
    <Screen name="Announcements" component={screens.AnnouncementsScreen} />
    <Screen
      name="Announcement"
      component={screens.AnnouncementScreen}
      getId={byRecord}
    />
    <Screen name="NewChat" component={screens.NewChatScreen} />
    <Screen
      name="ChatRoom"
      component={screens.ChatRoomScreen}
      getId={byRecord}
    />
    <Screen name="MealOrders" component={screens.MealOrdersScreen} />
    <Screen
      name="MealOrder"
      component={screens.MealOrderScreen}
      getId={byRecord}
    />
    <Screen name="Mentoring" component={screens.MentoringScreen} />
    <Screen name="NewRequest" component={screens.NewRequestScreen} />
    <Screen name="LinkedStudents" component={screens.LinkedStudentsScreen} />
    <Screen name="LinkedParents" component={screens.LinkedParentsScreen} />
    <Screen name="File" component={screens.FileScreen} />
    <Screen name="Notifications" component={screens.NotificationsScreen} />
  </>
);

const teacherScreens = (
  <>
    <Screen
      name="WriteAnnouncement"
      component={screens.WriteAnnouncementScreen}
    />
    <Screen name="EnrollStudent" component={screens.EnrollStudentScreen} />
    <Screen name="StudentHome" component={screens.StudentHomeScreen} />
    <Screen name="StudentStats" component={screens.StudentStatsScreen} />
    <Screen name="HeadCount" component={screens.HeadCountScreen} />
    <Screen name="EditMenu" component={screens.EditMenuScreen} />
    <Screen name="Members" component={screens.MembersScreen} />
    <Screen name="StudentRecord" component={screens.StudentRecordScreen} />
    <Screen name="Newcomer" component={screens.NewcomerScreen} />
    <Screen name="Seats" component={screens.SeatsScreen} />
    <Screen name="ImportRoster" component={screens.ImportRosterScreen} />
    <Screen name="Reports" component={screens.ReportsScreen} />
    <Screen name="Terminals" component={screens.TerminalsScreen} />
    <Screen name="TerminalKey" component={screens.TerminalKeyScreen} />
    <Screen name="BranchSettings" component={screens.BranchSettingsScreen} />
    <Screen name="Review" component={screens.ReviewScreen} />
    <Screen name="Invite" component={screens.InviteScreen} />
    <Screen name="IssuedCode" component={screens.IssuedCodeScreen} />
  </>
);

/** For a parent whose last child was unlinked, and who so has no branch. */
export function ChildlessStack() {
  return (
    <ScreenStack>
      <Screen name="NoChild" component={screens.NoChildScreen} />
      {accountScreens}
    </ScreenStack>
  );
}

export function MemberStack() {
  const { t } = useWords();
  const { role } = useMember();
  const scope = useLiveScope();
  const signOut = useSignOut();
  if (!scope.data) {
    return (
      <Page centered>
        <Loaded source={scope}>{() => null}</Loaded>
        {(scope.offline || Boolean(scope.error)) && (
          <LinkButton label={t('settings.signOut')} onPress={signOut} />
        )}
      </Page>
    );
  }
  return (
    <ScopeContext value={scope.data}>
      <ScreenStack beside={<PushRouter />}>
        <Screen name="Tabs" component={MemberTabs} />
        {memberScreens}
        {accountScreens}
        {role === 'teacher' && teacherScreens}
      </ScreenStack>
    </ScopeContext>
  );
}
