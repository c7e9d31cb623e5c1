import {
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { MEGABYTE, MIME_TYPES } from '../../domain/media/attachments';
import { PUSH_CATEGORIES } from '../../domain/push/model';
import { withCast } from './cast';

const { put, may, whoMay } = withCast('demo-rules-owners');

const NOW = serverTimestamp();
const FILE = {
  key: 'k'.repeat(20),
  name: '성적표.hwpx',
  mime: 'application/hwp+zip',
  sizeBytes: 20 * MEGABYTE,
};
const BAD_FILES = [
  { sizeBytes: 20 * MEGABYTE + 1 },
  { sizeBytes: -1 },
  { mime: 'application/x-msdownload' },
  { key: '../../../../secrets' },
  { url: 'extra' },
].map(change => ({ ...FILE, ...change }));
const TOKEN = 't'.repeat(40);
const MESSAGE = {
  roomId: 'self_teacher',
  senderId: 'self',
  senderName: 'Name',
  sideId: 'self',
  text: '가'.repeat(2000),
  attachment: FILE,
  sentAt: NOW,
  readAt: null,
};
const ANNOUNCEMENT = {
  branchId: 'here',
  authorId: 'teacher',
  authorName: 'Name',
  title: 'T'.repeat(100),
  body: 'B'.repeat(5000),
  pinned: false,
  attachments: Array(5).fill(FILE),
  publishedAt: NOW,
  editedAt: null,
};

let made = 0;
const write = (name, id, data) => db =>
  setDoc(doc(db, name, id ?? `new${made++}`), data);

beforeAll(() =>
  put(
    Object.fromEntries(
      [
        'self_teacher',
        'desk:here_self',
        'desk:there_self',
        'linkedParent_self',
        'self_unlinkedParent',
        'removed_self',
        'otherTeacher_self',
        'otherStudent_self',
      ].map(id => [`chatRooms/${id}`, {}]),
    ),
  ),
);

describe.each([
  [
    'messages',
    null,
    'self',
    MESSAGE,
    [
      { senderId: 'teacher' },
      { sideId: 'teacher' },
      { senderName: 'Principal' },
      { sentAt: new Date(0) },
      { readAt: NOW },
      { text: 'x'.repeat(2001) },
      { text: '' },
      { text: null, attachment: null },
      { roomId: 'manager_self' },
      ...BAD_FILES.map(attachment => ({ attachment })),
    ],
  ],
  [
    'announcements',
    null,
    'teacher',
    ANNOUNCEMENT,
    [
      { authorId: 'manager' },
      { authorName: 'Principal' },
      { branchId: 'there' },
      { publishedAt: new Date(0) },
      { title: 'T'.repeat(101) },
      { body: 'B'.repeat(5001) },
      { pinned: 'yes' },
      { attachments: Array(6).fill(FILE) },
      ...BAD_FILES.map(file => ({
        attachments: [FILE, FILE, FILE, FILE, file],
      })),
    ],
  ],
  [
    'readMarks',
    'self_self_teacher',
    'self',
    {
      userId: 'self',
      roomId: 'self_teacher',
      upToAt: new Date(5000),
      updatedAt: NOW,
    },
    [
      { userId: 'teacher' },
      { roomId: 'linkedParent_self' },
      { upToAt: new Date(4000) },
      { upToAt: new Date('2999') },
      { updatedAt: new Date(0) },
    ],
  ],
  [
    'announcementMarks',
    'self',
    'self',
    { readIds: ['one'] },
    [
      { readIds: Array(201).fill('one') },
      { readIds: ['x'.repeat(9000)] },
      { readIds: 'one' },
    ],
  ],
  [
    'deviceTokens',
    `self_${TOKEN}`,
    'self',
    {
      userId: 'self',
      token: TOKEN,
      platform: 'ios',
      language: 'ko',
      updatedAt: NOW,
    },
    [
      { userId: 'teacher' },
      { token: 'u'.repeat(40) },
      { language: 'fr' },
      { updatedAt: new Date('2999') },
    ],
  ],
  [
    'notificationPrefs',
    'self',
    'self',
    Object.fromEntries(PUSH_CATEGORIES.map(category => [category, false])),
    [{ chat: 'no' }],
  ],
])('%s', (name, id, owner, data, forgeries) => {
  test('is written by its owner alone', async () => {
    expect(await whoMay(write(name, id, data))).toEqual([owner]);
  });

  test('takes no forged, oversized or extra field', async () => {
    for (const change of [...forgeries, { extra: true }]) {
      expect([
        change,
        await may(owner, write(name, id, { ...data, ...change })),
      ]).toEqual([change, false]);
    }
  });
});

test('the rules take every type that the app attaches', async () => {
  for (const mime of MIME_TYPES.values()) {
    expect(
      await may(
        'self',
        write('messages', null, { ...MESSAGE, attachment: { ...FILE, mime } }),
      ),
    ).toBe(true);
  }
});

test.each([
  ['desk:here_self', 'desk:here', ['teacher', 'manager']],
  ['desk:here_self', 'self', ['self']],
  ['linkedParent_self', 'linkedParent', ['linkedParent']],
  ['linkedParent_self', 'self', ['self']],
  ['desk:there_self', 'desk:there', []],
  ['desk:there_self', 'self', []],
  ['self_unlinkedParent', 'unlinkedParent', []],
  ['otherTeacher_self', 'otherTeacher', []],
  ['otherStudent_self', 'self', []],
  ['removed_self', 'self', []],
])('in %s, those who write as %s are %j', async (roomId, sideId, senders) => {
  expect(
    await whoMay((db, senderId) =>
      write('messages', null, { ...MESSAGE, roomId, sideId, senderId })(db),
    ),
  ).toEqual(senders);
});

test('a sent message is changed by nobody', async () => {
  expect(await may('self', write('messages', 'sent', MESSAGE))).toBe(true);
  expect(await whoMay(write('messages', 'sent', MESSAGE))).toEqual([]);
  expect(
    await whoMay(db => updateDoc(doc(db, 'messages/sent'), { readAt: NOW })),
  ).toEqual([]);
});

test('only teachers publish, and only the author edits or deletes', async () => {
  expect(
    await whoMay((db, authorId) =>
      write('announcements', null, { ...ANNOUNCEMENT, authorId })(db),
    ),
  ).toEqual(['teacher', 'manager']);
  await put({ 'announcements/old': ANNOUNCEMENT });
  const edit = change => db =>
    updateDoc(doc(db, 'announcements/old'), { editedAt: NOW, ...change });
  expect(await whoMay(edit({ title: 'New' }))).toEqual(['teacher']);
  expect(await whoMay(edit({ publishedAt: NOW }))).toEqual([]);
  expect(await whoMay(edit({ authorId: 'manager' }))).toEqual([]);
  expect(await whoMay(db => deleteDoc(doc(db, 'announcements/old')))).toEqual([
    'teacher',
  ]);
});

test('a token is removed by its owner alone', async () => {
  expect(
    await whoMay(db => deleteDoc(doc(db, 'deviceTokens', `self_${TOKEN}`))),
  ).toEqual(['self']);
});
