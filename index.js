import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { App, UnconfiguredApp } from './App';
import { name } from './app.json';
import { phone, startCrashReports } from './src/device/phone';
import { showPushes, startFirebase } from './src/services';

const REQUIRED = ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'FIREBASE_APP_ID'];
const missing = REQUIRED.filter(setting => !Config[setting]);

// Adapters for `push` and `media` are handed in here; docs/releasing.md says how.
const vendors = {};

startCrashReports(Config.SENTRY_DSN);
if (missing.length === 0) {
  startFirebase(
    {
      apiKey: Config.FIREBASE_API_KEY,
      projectId: Config.FIREBASE_PROJECT_ID,
      appId: Config.FIREBASE_APP_ID,
    },
    phone.signInPersistence,
  );
  showPushes(vendors.push, phone.notifications);
}

const Seatglow = () =>
  missing.length === 0 ? (
    <App
      device={phone}
      vendors={vendors}
      privacyPolicyUrl={Config.PRIVACY_POLICY_URL}
    />
  ) : (
    <UnconfiguredApp device={phone} missing={missing} />
  );

AppRegistry.registerComponent(name, () => Seatglow);
