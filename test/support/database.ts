import { getFirestore } from 'firebase-admin/firestore';
import { originOf, PROJECT_ID } from '../../dev/addresses';
import { connectAdmin } from '../../dev/functions/in-process';
import { collection, list } from '../../functions/src/common/store';

/** The database that the emulated functions use, with their triggers. */
export function withSharedDatabase() {
  connectAdmin();
  afterAll(() => getFirestore().terminate());
}

/** An empty database for each test, which no trigger watches: jobs may run at any date there. */
export function withOwnDatabase(when = beforeEach) {
  const projectId = `${PROJECT_ID}-${process.env.JEST_WORKER_ID}`;
  withSharedDatabase();
  getFirestore().settings({ projectId });
  when(() =>
    fetch(
      `${originOf('firestore')}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
      { method: 'DELETE' },
    ),
  );
}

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

/** The whole database as text. */
export async function everythingStored() {
  const names = (await getFirestore().listCollections()).map(({ id }) => id);
  return JSON.stringify(
    await Promise.all(names.map(name => list(collection(name)))),
  );
}
