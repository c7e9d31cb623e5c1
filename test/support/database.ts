import { getFirestore } from 'firebase-admin/firestore';
import { originOf, PROJECT_ID } from '../../dev/addresses';
import { connectAdmin } from '../../dev/functions/in-process';
import { missingIndexes } from './indexes';

let projectId = PROJECT_ID;

/** Turns this process to a database that no trigger watches. Jobs may run at any date there. */
export function chooseOwnDatabase(name) {
  projectId = `${PROJECT_ID}-${name}`;
  getFirestore().settings({ projectId });
}

export const clearDatabase = () =>
  fetch(
    `${originOf('firestore')}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    { method: 'DELETE' },
  );

/** The database that the emulated functions use, with their triggers. */
export function withSharedDatabase() {
  connectAdmin();
  afterEach(async () => expect(await missingIndexes(projectId)).toEqual([]));
  afterAll(() => getFirestore().terminate());
}

/** An empty database for each test. */
export function withOwnDatabase(when = beforeEach) {
  withSharedDatabase();
  chooseOwnDatabase(process.env.JEST_WORKER_ID);
  when(clearDatabase);
}

export async function allDocuments() {
  const snapshots = await Promise.all(
    (await getFirestore().listCollections()).map(one => one.get()),
  );
  return snapshots.flatMap(({ docs }) => docs);
}

/** The whole database as text. */
export const everythingStored = async () =>
  JSON.stringify((await allDocuments()).map(one => [one.ref.path, one.data()]));

/** The reason that a call was refused for, or "allowed". */
export const verdictOf = promise =>
  promise.then(
    () => 'allowed',
    error =>
      error.reason ??
      error.details?.reason ??
      error.code ??
      Promise.reject(error),
  );

export const verdictsOf = async promises =>
  (await Promise.all(promises.map(verdictOf))).sort();
