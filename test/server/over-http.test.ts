import { delay } from 'es-toolkit';
import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
} from 'firebase/auth';
import { SECOND } from '../../domain/common/calendar';
import { operatorResetCode } from '../../functions/src/auth/reset';
import { openBranch, PASSWORD, storedWhere, unique } from '../support/branch';
import { closeClients, connectClient, postEvents } from '../support/client';
import { verdictOf, withSharedDatabase } from '../support/database';
import { runBranchCreate } from '../support/operator';
import { noonZone } from '../support/times';

withSharedDatabase();
afterAll(closeClients);

let branch, student, event;
beforeAll(async () => {
  branch = await openBranch({ timezone: noonZone() });
  student = await branch.enroll();
  [event] = branch.events(student, 'in 08:50');
});

describe('terminalEvents', () => {
  test('a wrong key gets 401, also one that names another branch', async () => {
    const other = await openBranch();
    const keys = [
      '',
      'wrong',
      branch.key.replace(/.{8}$/, '00000000'),
      branch.key.replace(branch.id, other.id),
    ];
    for (const key of keys) {
      expect((await postEvents(key, { events: [event] })).status).toBe(401);
    }
  });

  test.each([
    [400, 'events', () => ({})],
    [
      400,
      'events[0].direction',
      () => ({ events: [{ ...event, direction: 'up' }] }),
    ],
    [400, 'events[0].badge', () => ({ events: [{ ...event, badge: 12 }] })],
    [
      400,
      'events[0].at',
      () => ({ events: [{ ...event, at: '2027-03-08T08:50:00' }] }),
    ],
    [413, 'events', () => ({ events: Array(501).fill(event) })],
  ])('answers %i and names %s', async (status, field, body) => {
    const response = await postEvents(branch.key, body());
    expect([response.status, (await response.json()).field]).toEqual([
      status,
      field,
    ]);
  });

  test('a malformed event does not cost the others in its batch', async () => {
    const response = await postEvents(branch.key, {
      events: [{ ...event, at: 'noon' }, event, null],
    });
    expect((await response.json()).results).toMatchObject([
      { outcome: 'invalid', field: 'events[0].at' },
      { outcome: 'accepted' },
      { outcome: 'invalid', field: 'events[2]' },
    ]);
    expect(
      await storedWhere('attendanceSessions', 'studentId', student.id),
    ).toHaveLength(1);
  });
});

describe('branch:create', () => {
  test('ends with a code that makes a manager', async () => {
    const { code } = runBranchCreate('Asia/Seoul');
    const client = await connectClient();
    const { token } = await client.call('redeemInvitation', {
      code,
      login: unique(),
      password: PASSWORD,
    });
    const { user } = await signInWithCustomToken(client.auth, token);
    const { branchId, manager } = await client.read('users', user.uid);
    expect(manager).toBe(true);
    expect(await client.read('branches', branchId)).toMatchObject({
      name: 'Lakeside',
      closeTime: '23:59',
      currency: 'KRW',
    });
  });

  test('names a bad flag', () => {
    expect(runBranchCreate('Mars/Olympus')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('--timezone: Invalid'),
    });
  });
});

test('an Auth account made without a code reads nothing and calls nothing', async () => {
  const client = await connectClient();
  await createUserWithEmailAndPassword(
    client.auth,
    `${unique()}@example.com`,
    PASSWORD,
  );
  expect(await verdictOf(client.read('branches', branch.id))).toBe(
    'permission-denied',
  );
  expect(await verdictOf(client.call('enrollStudent', { name: 'X' }))).toBe(
    'signedOut',
  );
});

test.each([
  [
    'a removed teacher',
    () => branch.teacher(),
    ({ id }) => branch.call(branch.manager, 'removeMember', { memberId: id }),
    'signedOut',
  ],
  [
    'an unlinked parent',
    () => branch.parentOf(student),
    ({ id }) =>
      branch.call(branch.manager, 'unlinkParent', { ...student, parentId: id }),
    'cannotChat',
  ],
  [
    'a member whose password was reset',
    () => branch.parentOf(student),
    async ({ login }) => {
      await delay(SECOND);
      await branch.call(null, 'redeemResetCode', {
        login,
        code: await operatorResetCode({ login }, Date.now()),
        newPassword: PASSWORD,
      });
    },
    'signedOut',
  ],
])(
  'the fresh token of %s is refused at the next read and the next call',
  async (_, newMember, end, refusal) => {
    const member = await newMember();
    const client = await connectClient(member);
    const verdicts = async () => [
      await verdictOf(client.read('students', student.id)),
      await verdictOf(client.call('openRoom', { otherId: branch.manager.id })),
    ];
    expect(await verdicts()).toEqual(['allowed', 'allowed']);
    await end(member);
    expect(await verdicts()).toEqual(['permission-denied', refusal]);
  },
);
