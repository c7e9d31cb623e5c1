import {
  MemberSession,
  OutboxSender,
  useRememberedMember,
  useTidyPhone,
} from '../hooks';
import {
  InvitationScreen,
  PrivacyScreen,
  RecoveryScreen,
  SignInScreen,
} from '../screens';
import { ChildlessStack, MemberStack } from './MemberStack';
import { Screen, ScreenStack } from './stack';

export function RootNavigator() {
  const member = useRememberedMember();
  useTidyPhone();
  return member ? (
    <MemberSession member={member}>
      {member.role === 'teacher' || member.studentIds.length > 0 ? (
        <MemberStack />
      ) : (
        <ChildlessStack />
      )}
      <OutboxSender />
    </MemberSession>
  ) : (
    <ScreenStack>
      <Screen name="SignIn" component={SignInScreen} />
      <Screen name="Invitation" component={InvitationScreen} />
      <Screen name="Recovery" component={RecoveryScreen} />
      <Screen name="Privacy" component={PrivacyScreen} />
    </ScreenStack>
  );
}
