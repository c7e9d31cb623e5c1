import { Linking, Platform } from 'react-native';
import InAppBrowser from 'react-native-inappbrowser-reborn';
import { PAYMENT_RETURN_URL } from '../../../domain/meals/model';

export async function openPaymentWindow(url: string) {
  try {
    if (Platform.OS === 'ios') {
      await InAppBrowser.openAuth(url, PAYMENT_RETURN_URL, {
        ephemeralWebSession: true,
      });
    } else {
      // Here `openAuth` waits for the app to become active, even if it already has. The return link closes the tab without it.
      await InAppBrowser.open(url, {
        forceCloseOnRedirection: false,
        showInRecents: true,
      });
    }
  } catch {
    // Some phones have no in-app browser. The order is followed in Firestore, so the system's serves too.
    await Linking.openURL(url);
  }
}
