import { writeMessage } from '../../dev/functions/owners-writes';
import { deskOf, readMarkId } from '../../domain/chat/model';
import { SECOND } from '../../domain/common/calendar';
import { doc } from '../../functions/src/common/store';
import { triggers } from '../../functions/src/triggers';
import { openBranch, stored } from '../support/branch';
import { verdictOf, withOwnDatabase } from '../support/database';
import { withStandIns } from '../support/stand-ins';
import { seoul } from '../support/times';
import { triggering } from '../support/triggers';

withOwnDatabase();
const desk = withStandIns();

let branch, student, parent, teacher;
beforeEach(async () => {
  branch = await openBranch({ now: seoul('08:00'), providers: desk.providers });
  ({ student, parent } = await branch.family());
  teacher = await branch.teacher();
});

const open = async (member, otherId) =>
  (await branch.call(member, 'openRoom', { otherId })).roomId;
const say = (roomId, sender, text) =>
  triggering('messages', branch, () =>
    writeMessage({ roomId, senderId: sender.id, text }, (branch.now += SECOND)),
  );
const markRead = (roomId, { id: userId }, upToAt) =>
  triggering('readMarks', branch, () =>
    doc('readMarks', readMarkId(userId, roomId)).set({
      userId,
      roomId,
      upToAt,
      updatedAt: (branch.now += SECOND),
    }),
  );

test('rooms join only those who may talk, and a pair has one', async () => {
  const [stranger, other] = [await branch.student(), await openBranch()];
  const sibling = await branch.enroll();
  await branch.link(parent, sibling);
  for (const [member, otherId, verdict] of [
    [parent, student.id, 'allowed'],
    [student, teacher.id, 'allowed'],
    [teacher, branch.manager.id, 'allowed'],
    [parent, deskOf(branch.id), 'allowed'],
    [parent, sibling.id, 'childNotJoined'],
    [parent, stranger.id, 'cannotChat'],
    [student, stranger.id, 'cannotChat'],
    [student, student.id, 'cannotChat'],
    [other.manager, parent.id, 'cannotChat'],
    [parent, deskOf(other.id), 'cannotChat'],
    [teacher, deskOf(branch.id), 'cannotChat'],
    [parent, 'desk:', 'cannotChat'],
  ]) {
    expect(await verdictOf(open(member, otherId))).toBe(verdict);
  }
  expect(await open(student, parent.id)).toBe(await open(parent, student.id));
});

test('at the desk each teacher has their own count, and the first to read sets readAt', async () => {
  await desk.register(teacher);
  const roomId = await open(parent, deskOf(branch.id));
  const [first, second] = [
    await say(roomId, parent, 'Hello'),
    await say(roomId, parent, 'Minjun is ill'),
  ];
  expect(await stored('chatRooms', roomId)).toMatchObject({
    lastMessage: { text: 'Minjun is ill' },
    sides: expect.arrayContaining([
      expect.objectContaining({ about: 'Minjun Kim' }),
    ]),
    unread: { [teacher.id]: 2, [branch.manager.id]: 2 },
  });
  expect(desk.shownTo(teacher)).toEqual([
    'Hana Lee · Riverside branch: Hello',
    'Hana Lee · Riverside branch: Minjun is ill',
  ]);
  await markRead(roomId, teacher, first.sentAt);
  const firstReadAt = branch.now;
  await markRead(roomId, branch.manager, second.sentAt);
  // The first message's trigger comes again, late.
  await triggers.messages({ after: first }, branch.context());
  const room = await stored('chatRooms', roomId);
  expect([room.unread, room.lastMessageAt]).toEqual([
    { [teacher.id]: 1 },
    second.sentAt,
  ]);
  expect([
    (await stored('messages', first.id)).readAt,
    (await stored('messages', second.id)).readAt,
  ]).toEqual([firstReadAt, branch.now]);
});

test('a room closes when the link ends', async () => {
  const roomId = await open(parent, student.id);
  await triggering('users', branch, () =>
    doc('users', parent.id).update({ studentIds: [] }),
  );
  expect((await stored('chatRooms', roomId)).open).toBe(false);
});
