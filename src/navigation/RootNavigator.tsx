import {
  MemberSession,
  OutboxSender,
  useRememberedMember,
  useTidyPhone,
} from '../hooks';
import { InvitationScreen, SignInScreen } from '../screens';
import { ChildlessStack, MemberStack } from './MemberStack';
import { Screen, ScreenStack } from './stack';

export function RootNavigator() {
  const member = useRememberedMember();
  useTidyPhone();
  return member ? (
    <MemberSession member={member}>
      {member.branchIds.length > 0 ? <MemberStack /> : <ChildlessStack />}
      <OutboxSender />
    </MemberSession>
  ) : (
    <ScreenStack>
      <Screen name="SignIn" component={SignInScreen} />
      <Screen name="Invitation" component={InvitationScreen} />
    </ScreenStack>
  );
}
