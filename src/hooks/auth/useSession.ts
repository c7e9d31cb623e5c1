import { createContext, useContext } from 'react';
import { useDispatch } from 'react-redux';
import type { User } from '../../../domain/auth/model';
import type { CallInput } from '../../../domain/calls';
import { useDevice } from '../../device';
import { signedIn, usePhoneState } from '../../redux';
import { call, signInMember, type Credentials } from '../../services';

export const MemberContext = createContext<User | null>(null);

/** The signed-in member, on any screen past sign-in. */
export const useMember = () => useContext(MemberContext)!;

/** Who the phone remembers. Launch goes by this, and never waits for Auth. */
export const useRememberedMember = () =>
  usePhoneState(({ session }) => session.member);

type CodeCall = 'redeemInvitation' | 'redeemResetCode';

export function useSignIn() {
  const dispatch = useDispatch();
  const { signInPersistence } = useDevice();

  async function signIn(credentials: Credentials, stay: boolean) {
    const member = await signInMember(
      credentials,
      stay ? signInPersistence : null,
    );
    dispatch(signedIn({ member, stay }));
  }

  return {
    expired: usePhoneState(({ session }) => session.expired),
    signIn,
    signInByCode: async <N extends CodeCall>(
      name: N,
      input: CallInput<N>,
      stay: boolean,
    ) => signIn(await call<CodeCall>(name, input), stay),
  };
}
