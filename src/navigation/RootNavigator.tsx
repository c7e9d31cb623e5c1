import { MemberSession, useRememberedMember } from '../hooks';
import { InvitationScreen, SignInScreen } from '../screens';
import { ChildlessStack, MemberStack } from './MemberStack';
import { Screen, ScreenStack } from './stack';

export function RootNavigator() {
  const member = useRememberedMember();
  return member ? (
    <MemberSession member={member}>
      {member.branchIds.length > 0 ? <MemberStack /> : <ChildlessStack />}
    </MemberSession>
  ) : (
    <ScreenStack>
      <Screen name="SignIn" component={SignInScreen} />
      <Screen name="Invitation" component={InvitationScreen} />
    </ScreenStack>
  );
}
