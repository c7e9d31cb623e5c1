import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInWithCustomToken,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  getDocFromServer,
  getFirestore,
} from 'firebase/firestore';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import {
  API_KEY,
  functionUrl,
  HOST,
  originOf,
  PORTS,
  PROJECT_ID,
} from '../../dev/addresses';
import { FUNCTIONS_REGION } from '../../domain/calls';
import { signInToken } from '../../functions/src/auth/accounts';
import { unique } from './branch';

const apps = [];

export const closeClients = () => Promise.all(apps.splice(0).map(deleteApp));

/** The client SDK against the emulators, as one phone would use it. */
export async function connectClient(member) {
  const app = initializeApp(
    { apiKey: API_KEY, projectId: PROJECT_ID },
    unique(),
  );
  apps.push(app);
  const [auth, firestore, functions] = [
    getAuth(app),
    getFirestore(app),
    getFunctions(app, FUNCTIONS_REGION),
  ];
  connectAuthEmulator(auth, originOf('auth'), { disableWarnings: true });
  connectFirestoreEmulator(firestore, HOST, PORTS.firestore);
  connectFunctionsEmulator(functions, HOST, PORTS.functions);
  if (member) {
    await signInWithCustomToken(auth, (await signInToken(member.id)).token);
  }
  return {
    auth,
    firestore,
    call: async (name, input) =>
      (await httpsCallable(functions, name)(input)).data,
    read: async (...path) =>
      (await getDocFromServer(doc(firestore, ...path))).data(),
  };
}

/** Posts to the deployed door function, as a terminal does. */
export const postEvents = (key, body) =>
  fetch(functionUrl('terminalEvents'), {
    method: 'POST',
    headers: {
      authorization: `Bearer ${key}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(body),
  });
