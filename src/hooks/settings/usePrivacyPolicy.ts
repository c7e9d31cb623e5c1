import { createContext, useContext } from 'react';
import { Linking } from 'react-native';
import { useAction } from '../common/useAction';

/** The address of the operator's privacy policy, if the build has one. */
export const PrivacyPolicyContext = createContext<string | undefined>(
  undefined,
);

/** Gives a function that opens the policy, or null where there is none. */
export function usePrivacyPolicy() {
  const url = useContext(PrivacyPolicyContext);
  const open = useAction((address: string) => Linking.openURL(address));
  return url ? () => open.run(url) : null;
}
