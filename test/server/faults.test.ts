import { pick } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { DAY, MINUTE } from '../../domain/common/calendar';
import { logFailure } from '../../functions/src/common/failures';
import { collection, list } from '../../functions/src/common/store';
import { jobs } from '../../functions/src/jobs';
import { stored, storedWhere } from '../support/branch';
import { allDocuments, everythingStored, verdictOf } from '../support/database';
import { captureLogs } from '../support/logs';
import { seoul } from '../support/times';
import { withWorld } from '../support/world';

const world = withWorld();

const runJobs = async () => {
  for (const { run } of Object.values(jobs)) {
    await run(world.branch.context());
  }
};

/** Kills a request at a point: 0 is before its first commit, 1 after it, 2 before its second. Says whether it got that far. */
async function dyingAt(point, act) {
  const firestore = getFirestore();
  const request = firestore.request.bind(firestore);
  let passed = 0;
  const pass = () =>
    passed++ < point ? undefined : Promise.reject(new Error('died'));
  const spy = jest
    .spyOn(firestore, 'request')
    .mockImplementation(async (method, ...rest) => {
      if (method !== 'commit') {
        return request(method, ...rest);
      }
      await pass()?.catch(async error => {
        await (rest[0].transaction &&
          request(
            'rollback',
            pick(rest[0], ['database', 'transaction']),
            rest[1],
          ));
        throw error;
      });
      const answer = await request(method, ...rest);
      await pass();
      return answer;
    });
  await act().catch(() => {});
  spy.mockRestore();
  return passed > point;
}

/** What a person could notice, without the ids and codes that differ from run to run. */
async function outcome() {
  const telling = [
    'status',
    'studyMinutes',
    'refundedAmount',
    'heldDates',
    'active',
    'seat',
    'login',
    'held',
    'branchId',
    'branchIds',
    'closedDates',
  ];
  const records = (await allDocuments()).filter(
    ({ ref }) => ref.parent.id !== 'attempts',
  );
  const logins = await list(collection('logins'));
  const { notFound } = await getAuth().getUsers(
    logins
      .filter(
        ({ userId }) =>
          !Object.values(world.callers).some(caller => caller?.id === userId),
      )
      .map(({ authEmail }) => ({ email: authEmail })),
  );
  expect(notFound).toEqual([]);
  return [
    world.bank.moneyHeld(),
    records
      .map(one =>
        JSON.stringify([one.ref.parent.id, pick(one.data(), telling)]),
      )
      .sort(),
  ];
}

const REQUESTS = {
  ...Object.fromEntries(
    [
      'redeemInvitation',
      'enrollStudent',
      'inviteParent',
      'importRoster',
      'correctDay',
      'assignHeldBadge',
      'orderMeals',
      'cancelOwnMeals',
      'withdrawMenu',
      'requestSession',
      'saveSettings',
      'transferStudent',
      'removeMember',
    ].map(name => [name, () => () => world.perform(name)]),
  ),
  'a door upload': () => () =>
    world.branch.tap(world.callers.student, 'in 08:50, out 10:20'),
  async 'a webhook'() {
    world.desk.gateway.decide(
      (await world.perform('orderMeals')).orderId,
      'approve',
    );
    const paid = world.bank.webhooks.pop();
    return () => world.bank.deliver(paid);
  },
};

test.each(Object.keys(REQUESTS))(
  '%s that dies around any commit, and is sent again, ends as if it had not',
  async name => {
    captureLogs();
    const outcomes = [];
    for (let point = 0, died = true; died; point++) {
      await world.restore();
      const act = await REQUESTS[name]();
      died = await dyingAt(point, act);
      world.branch.now += 3 * MINUTE;
      await (died && verdictOf(act()));
      await runJobs();
      world.branch.now += DAY;
      await runJobs();
      outcomes.push(await outcome());
    }
    expect(outcomes.length).toBeGreaterThan(2);
    outcomes.forEach(one => expect(one).toEqual(outcomes.at(-1)));
  },
);

test('jobs that missed two days catch up, and running them again changes nothing', async () => {
  const { branch, callers } = world;
  await branch.tap(callers.student, 'in 08:50');
  await world.perform('confirmSession');
  const { orderId } = await world.perform('orderMeals');
  await world.perform('transferStudent', {
    studentId: callers.otherStudent.id,
    branchId: world.other.id,
  });
  branch.now = seoul('12:00', '2027-03-10');
  await Promise.all([runJobs(), runJobs()]);
  const once = await everythingStored();
  await runJobs();
  expect(await everythingStored()).toBe(once);
  expect(
    await storedWhere('dailyStats', 'studentId', callers.student.id),
  ).toMatchObject([{ studyMinutes: 790 }, { attendance: 'absent' }]);
  expect([
    await stored('mealOrders', orderId),
    ...(await list(collection('sessionRequests'))),
    await stored('students', callers.otherStudent.id),
  ]).toMatchObject([
    { status: 'cancelled' },
    { status: 'done' },
    { branchId: world.other.id },
  ]);
});

test("a failure's log has its place and kind, and none of its words", () => {
  const logs = captureLogs();
  logFailure(
    'Sending',
    new TypeError(
      'Hana Lee <hana@example.com> AB23CD45\n    at home with 010:1234',
    ),
  );
  expect(logs()).toMatch(/TypeError.*faults\.test/);
  expect(logs()).not.toMatch(/Hana|AB23|010:/);
});
