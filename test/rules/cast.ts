import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { HOST, PORTS } from '../../dev/addresses';

const SIGNED_IN_AT = 1000;

const member = (role, studentIds, branchId = 'here', rest = {}) => ({
  name: 'Name',
  role,
  studentIds,
  branchId,
  branchIds: [branchId],
  manager: false,
  active: true,
  login: 'login',
  validSince: 0,
  ...rest,
});

/** The records in these tests are about the student `self`, of the branch `here`. */
export const USERS = {
  self: member('student', ['self']),
  otherStudent: member('student', ['otherStudent']),
  linkedParent: member('parent', ['self']),
  unlinkedParent: member('parent', ['otherStudent']),
  teacher: member('teacher', []),
  manager: member('teacher', [], 'here', { manager: true }),
  otherTeacher: member('teacher', [], 'there', { manager: true }),
  removed: member('teacher', ['self'], 'here', {
    manager: true,
    active: false,
  }),
  deletedSignIn: member('student', ['self'], 'here', { login: null }),
  oldSignIn: member('teacher', ['self'], 'here', {
    manager: true,
    validSince: SIGNED_IN_AT + 1,
  }),
};

const CALLERS = ['signedOut', 'uninvited', ...Object.keys(USERS)];

/** A project with the real rules and one caller of each kind. */
export function withCast(projectId) {
  let environment;
  const databases = {};

  const put = documents =>
    environment.withSecurityRulesDisabled(context => {
      const db = context.firestore();
      return Promise.all(
        Object.entries(documents).map(([path, data]) =>
          setDoc(doc(db, path), data),
        ),
      );
    });

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: {
        host: HOST,
        port: PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    await environment.clearFirestore();
    await put(
      Object.fromEntries(
        Object.entries(USERS).map(([id, user]) => [`users/${id}`, user]),
      ),
    );
    // Everyone's token claims the most; only their own document may count.
    const claims = {
      auth_time: SIGNED_IN_AT,
      role: 'teacher',
      branchId: 'here',
    };
    for (const caller of CALLERS) {
      databases[caller] = (
        caller === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(caller, claims)
      ).firestore();
    }
  });
  afterAll(() => environment.cleanup());

  const may = (caller, operation) =>
    operation(databases[caller], caller).then(
      () => true,
      error =>
        error.code === 'permission-denied' ? false : Promise.reject(error),
    );

  /** Tries an operation as every caller, and gives those who may. */
  async function whoMay(operation) {
    const allowed = await Promise.all(
      CALLERS.map(caller => may(caller, operation)),
    );
    return CALLERS.filter((_, index) => allowed[index]);
  }

  return { put, may, whoMay };
}
