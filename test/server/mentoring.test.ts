import { doc } from '../../functions/src/common/store';
import { endPastRequests } from '../../functions/src/mentoring/lapses';
import { openBranch, stored, storedWhere } from '../support/branch';
import { verdictOf, verdictsOf, withOwnDatabase } from '../support/database';
import { withStandIns } from '../support/stand-ins';
import { MONDAY, seoul, TUESDAY } from '../support/times';
import { triggering } from '../support/triggers';

withOwnDatabase();
const desk = withStandIns();

let branch, student, parent, teacher;
beforeEach(async () => {
  branch = await openBranch({ now: seoul('10:00'), providers: desk.providers });
  ({ student, parent } = await branch.family());
  teacher = await branch.teacher();
});

const at = time => seoul(time, TUESDAY);
const state = ({ requestId }) => stored('sessionRequests', requestId);
const confirm = (request, time, by = teacher) =>
  branch.call(by, 'confirmSession', { ...request, at: at(time) });
const propose = (request, time) =>
  branch.call(teacher, 'proposeTime', { ...request, date: TUESDAY, time });
const accept = (request, time) =>
  branch.call(student, 'answerProposal', {
    ...request,
    at: at(time),
    accept: true,
  });

test('a student with 2 open requests sends 2 more at once, and one is accepted', async () => {
  await branch.request(student);
  await branch.request(student);
  expect(
    await verdictsOf([branch.request(student), branch.request(student)]),
  ).toEqual(['allowed', 'tooManyRequests']);
});

test('a time that is past, or when the branch is closed, is refused', async () => {
  await doc('branches', branch.id).update({ closedDates: ['2027-03-10'] });
  for (const [time, date, verdict] of [
    ['10:00', MONDAY, 'pastTime'],
    ['07:59', TUESDAY, 'outsideHours'],
    ['21:31', TUESDAY, 'outsideHours'],
    ['16:00', '2027-03-10', 'closedThen'],
    ['21:30', TUESDAY, 'allowed'],
  ]) {
    expect(await verdictOf(branch.request(student, [time], date))).toBe(
      verdict,
    );
  }
});

test('a teacher confirms 16:00 and 16:15 at once, and one stays requested', async () => {
  const requests = [
    await branch.request(student),
    await branch.request(await branch.student(), ['16:15']),
  ];
  expect(
    await verdictsOf([
      confirm(requests[0], '16:00'),
      confirm(requests[1], '16:15'),
    ]),
  ).toEqual(['allowed', 'teacherBusy']);
  expect(
    await storedWhere('sessionRequests', 'status', 'requested'),
  ).toHaveLength(1);
});

test('a student has one session at a time, and only a preferred time can be confirmed', async () => {
  await branch.session(student, teacher);
  const request = await branch.request(student, ['16:29', '16:30']);
  for (const [time, verdict] of [
    ['16:29', 'studentBusy'],
    ['17:00', 'requestChanged'],
    ['16:30', 'allowed'],
  ]) {
    expect(await verdictOf(confirm(request, time, branch.manager))).toBe(
      verdict,
    );
  }
});

test('a proposal changes nothing until that very time is accepted, and each step tells the other side', async () => {
  await Promise.all([parent, teacher].map(member => desk.register(member)));
  const step = act => triggering('sessionRequests', branch, act);
  const request = await step(() => branch.request(student));
  await step(() => confirm(request, '16:00'));
  await propose(request, '18:00');
  await step(() => propose(request, '19:30'));
  expect(await verdictOf(accept(request, '18:00'))).toBe('requestChanged');
  expect(await state(request)).toMatchObject({
    status: 'confirmed',
    confirmedAt: at('16:00'),
  });
  await step(() => accept(request, '19:30'));
  expect([teacher, parent].map(desk.shownTo)).toEqual([
    [
      'Minjun Kim: Maths: a new request',
      'Minjun Kim: Maths is confirmed for Tue, Mar 9 19:30',
    ],
    [
      'Minjun Kim: Maths is confirmed for Tue, Mar 9 16:00',
      'Minjun Kim: Maths: Tue, Mar 9 19:30 is proposed',
    ],
  ]);
});

test('a teacher is told when a colleague replaces their proposal', async () => {
  await Promise.all(
    [teacher, branch.manager].map(member => desk.register(member)),
  );
  const request = await branch.request(student);
  await propose(request, '18:00');
  await triggering('sessionRequests', branch, () =>
    confirm(request, '16:00', branch.manager),
  );
  expect([teacher, branch.manager].map(desk.shownTo)).toEqual([
    ['Minjun Kim: Maths is confirmed for Tue, Mar 9 16:00'],
    [],
  ]);
});

test('a 16:00 session can be cancelled until 14:00:00, and an open request always', async () => {
  const [session, open] = [
    await branch.session(student, teacher),
    await branch.request(student),
  ];
  const cancelAt = (time, request) => {
    branch.now = at(time);
    return verdictOf(branch.call(student, 'cancelSession', request));
  };
  expect([
    await cancelAt('14:00:01', session),
    await cancelAt('14:00:00', session),
    await cancelAt('15:59', open),
  ]).toEqual(['tooLateToCancel', 'allowed', 'allowed']);
  expect(await verdictOf(propose(session, '19:00'))).toBe('requestChanged');
});

test('the job marks finished sessions done, and declines a request once its proposed time has passed too', async () => {
  const requests = [
    await branch.session(student, teacher),
    await branch.request(student, ['12:00']),
  ];
  await propose(requests[1], '18:00');
  const statusesAt = async time => {
    await endPastRequests({ now: at(time) });
    return (await Promise.all(requests.map(state)))
      .map(({ status }) => status)
      .join();
  };
  expect([
    await statusesAt('16:29'),
    await statusesAt('16:30'),
    await statusesAt('18:00'),
  ]).toEqual(['confirmed,requested', 'done,requested', 'done,declined']);
});

test('a session that is being moved outlasts its old time, and a passed proposal is dropped', async () => {
  const [moved, open] = [
    await branch.session(student, teacher),
    await branch.request(student, ['21:00']),
  ];
  await propose(moved, '19:00');
  await propose(open, '10:00');
  branch.now = at('17:00');
  await endPastRequests(branch.context());
  await accept(moved, '19:00');
  expect([await state(moved), await state(open)]).toMatchObject([
    { confirmedAt: at('19:00') },
    { status: 'requested', proposal: null },
  ]);
});

test("a manager can cancel an absent teacher's session, and a held one is never cancelled", async () => {
  const [held, later] = [
    await branch.session(student, teacher),
    await branch.session(student, teacher, '20:00'),
  ];
  branch.now = at('16:32');
  await branch.call(branch.manager, 'declineSession', {
    ...later,
    reason: 'Ill',
  });
  await branch.call(branch.manager, 'removeMember', { memberId: teacher.id });
  expect([await state(held), await state(later)]).toMatchObject([
    { status: 'done' },
    { status: 'cancelled', declineReason: 'Ill' },
  ]);
});
