import { HOST, PORTS, PROJECT_ID } from '../addresses';

/** Stops Google's libraries from probing for a cloud metadata server. */
export const NO_CLOUD = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${HOST}:9`,
};

/** Points the Admin SDK at the emulators. */
export const EMULATED = {
  ...NO_CLOUD,
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
};
