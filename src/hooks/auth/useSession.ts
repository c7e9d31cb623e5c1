import { createContext, useContext, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import type { User } from '../../../domain/auth/model';
import { useDevice } from '../../device';
import { signedIn, usePhoneState } from '../../redux';
import { forgetSignIn, signInMember, type Credentials } from '../../services';

export const MemberContext = createContext<User | null>(null);

/** The signed-in member, on any screen past sign-in. */
export const useMember = () => useContext(MemberContext)!;

/** Who the phone remembers. Launch goes by this, and never waits for Auth. */
export function useRememberedMember() {
  const { reportCrash } = useDevice();
  const member = usePhoneState(({ session }) => session.member);
  const nobody = member === null;
  // This also clears a sign-in that the iOS keychain kept through a reinstall.
  useEffect(() => {
    if (nobody) {
      forgetSignIn().catch(reportCrash);
    }
  }, [nobody, reportCrash]);
  return member;
}

export function useSignIn() {
  const dispatch = useDispatch();
  const { signInPersistence } = useDevice();
  return {
    expired: usePhoneState(({ session }) => session.expired),
    async signIn(credentials: Credentials, stay: boolean) {
      const member = await signInMember(
        credentials,
        stay ? signInPersistence : null,
      );
      dispatch(signedIn({ member, stay }));
    },
  };
}
