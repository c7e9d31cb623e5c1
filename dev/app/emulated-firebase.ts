import { connectAuthEmulator, getAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { startFirebase } from '../../src/services';
import { API_KEY, PORTS, PROJECT_ID } from '../addresses';

export function startEmulatedFirebase(host: string, persistence: Persistence) {
  const { auth, firestore, functions } = startFirebase(
    { apiKey: API_KEY, projectId: PROJECT_ID },
    persistence,
  );
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, host, PORTS.firestore);
  connectFunctionsEmulator(functions, host, PORTS.functions);
}

export const signedInId = () => getAuth().currentUser?.uid ?? '';
