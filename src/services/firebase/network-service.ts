import NetInfo from '@react-native-community/netinfo';
import {
  disableNetwork,
  enableNetwork,
  getFirestore,
} from 'firebase/firestore';
import { AppState } from 'react-native';

// By default netinfo polls an outside host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Tells whether the phone has a network, and keeps Firestore in step. Left
 * alone, Firestore takes up to 40 s to notice an outage and 90 s to reconnect.
 */
export function watchNetwork(onChange: (connected: boolean) => void) {
  const firestore = getFirestore();
  let connected = true;
  let wasInBackground = false;

  function reconnect() {
    disableNetwork(firestore);
    if (connected) {
      enableNetwork(firestore);
    }
  }

  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (connected !== (isConnected ?? true)) {
      connected = !connected;
      reconnect();
    }
    onChange(connected);
  });
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active' && wasInBackground) {
      reconnect();
    }
    wasInBackground =
      state === 'background' || (wasInBackground && state !== 'active');
  });

  return () => {
    stopNetInfo();
    appState.remove();
    if (!connected) {
      enableNetwork(firestore);
    }
  };
}
