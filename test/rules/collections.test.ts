import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { USERS, withCast } from './cast';

const { put, may, whoMay } = withCast('demo-rules-collections');

const STAFF = ['teacher', 'manager'];
const FAMILY_AND_STAFF = ['self', 'linkedParent', ...STAFF];
const BRANCH = [
  'self',
  'otherStudent',
  'linkedParent',
  'unlinkedParent',
  ...STAFF,
];
const OF_BRANCH = { branchId: 'here' };
const OF_STUDENT = { studentId: 'self', branchId: 'here' };

/** For each collection: a document's id, its fields, and who may read it. owners.test.ts has the writes that are allowed. */
const TABLE = {
  users: ['self', USERS.self, ['self', ...STAFF]],
  parentLinks: [
    'one',
    { ...OF_STUDENT, parentId: 'linkedParent' },
    FAMILY_AND_STAFF,
  ],
  invitations: ['one', { ...OF_STUDENT, issuedBy: 'teacher' }, ['teacher']],
  logins: ['one', { userId: 'self' }, []],
  attempts: ['one', { count: 1 }, []],
  branches: ['here', { name: 'Here' }, BRANCH],
  students: ['self', OF_BRANCH, FAMILY_AND_STAFF],
  seats: ['one', OF_STUDENT, STAFF],
  badges: ['one', OF_BRANCH, []],
  terminals: ['one', OF_BRANCH, ['manager']],
  terminalEvents: ['one', OF_STUDENT, STAFF],
  attendanceSessions: ['one', OF_STUDENT, FAMILY_AND_STAFF],
  dailyStats: ['one', OF_STUDENT, FAMILY_AND_STAFF],
  announcements: ['one', { ...OF_BRANCH, authorId: 'someone' }, BRANCH],
  announcementMarks: ['self', {}, ['self']],
  chatRooms: [
    'desk:here_self',
    { memberIds: ['desk:here', 'self'] },
    ['self', ...STAFF],
  ],
  messages: ['one', { roomId: 'self_teacher' }, ['self', 'teacher']],
  readMarks: ['one', { userId: 'self' }, []],
  deviceTokens: ['one', { userId: 'self' }, []],
  notificationPrefs: ['self', {}, ['self']],
  mealMenus: ['one', OF_BRANCH, BRANCH],
  mealOrders: [
    'one',
    { ...OF_STUDENT, payerId: 'linkedParent', status: 'paid' },
    FAMILY_AND_STAFF,
  ],
  paymentEvents: ['one', OF_STUDENT, []],
  chores: ['one', OF_STUDENT, []],
  sessionRequests: ['one', OF_STUDENT, FAMILY_AND_STAFF],
  resetCodes: ['one', { userId: 'self' }, []],
  pushRoutes: ['self', {}, []],
  unheardOf: ['one', OF_STUDENT, []],
};

test('the table has every collection in the data model and in the rules', () => {
  const named = (file, pattern) =>
    [...readFileSync(file, 'utf8').matchAll(pattern)].map(match => match[1]);
  const modelled = named('domain/collections.ts', /^ {2}(\w+): \w+;$/gm);
  expect(Object.keys(TABLE).sort()).toEqual([...modelled, 'unheardOf'].sort());
  expect(modelled).toEqual(
    expect.arrayContaining(named('firestore.rules', /^ {4}match \/(\w+)/gm)),
  );
});

describe.each(Object.entries(TABLE))('%s', (name, [id, data, readers]) => {
  beforeAll(() => put({ [`${name}/${id}`]: data }));

  test(`is read by ${readers.join(', ') || 'nobody'}`, async () => {
    expect(await whoMay(db => getDoc(doc(db, name, id)))).toEqual(readers);
  });

  test.each([
    ['listed whole', db => getDocs(collection(db, name))],
    ['created', (db, caller) => setDoc(doc(db, name, caller), data)],
    ['updated', db => updateDoc(doc(db, name, id), data)],
    ['deleted', db => deleteDoc(doc(db, name, id))],
  ])('is %s by nobody', async (_, operation) => {
    expect(await whoMay(operation)).toEqual([]);
  });
});

test.each([
  ['dailyStats', ['studentId', '==', 'self'], ['self', 'linkedParent']],
  ['dailyStats', ['branchId', '==', 'here'], STAFF],
  ['students', ['branchId', '==', 'here'], STAFF],
  ['users', ['branchIds', 'array-contains', 'here'], STAFF],
  ['parentLinks', ['studentId', '==', 'self'], ['self']],
  ['invitations', ['branchId', '==', 'here'], []],
  ['announcements', ['branchId', '==', 'here'], BRANCH],
  [
    'chatRooms',
    ['memberIds', 'array-contains-any', ['teacher', 'desk:here']],
    ['teacher'],
  ],
  ['chatRooms', ['memberIds', 'array-contains-any', ['self', 'desk:here']], []],
  ['chatRooms', ['unreadBy', 'array-contains', 'self'], ['self']],
  ['messages', ['roomId', '==', 'desk:here_self'], ['self', ...STAFF]],
  ['messages', ['senderId', '==', 'self'], []],
])('%s where %j is listed by %j', async (name, filter, readers) => {
  expect(
    await whoMay(db => getDocs(query(collection(db, name), where(...filter)))),
  ).toEqual(readers);
});

test("a parent learns nothing of the other parent's other child", async () => {
  await put({
    'users/secondParent': {
      ...USERS.linkedParent,
      studentIds: ['self', 'otherStudent'],
    },
    'parentLinks/second': {
      parentId: 'secondParent',
      studentId: 'otherStudent',
      branchId: 'here',
    },
    'students/otherStudent': OF_BRANCH,
  });
  for (const path of [
    'users/secondParent',
    'parentLinks/second',
    'students/otherStudent',
  ]) {
    const read = db => getDoc(doc(db, path));
    expect([
      await may('linkedParent', read),
      await may('teacher', read),
    ]).toEqual([false, true]);
  }
});
