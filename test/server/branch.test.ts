import { keyBy, mapValues, sortBy } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import { createBranch } from '../../functions/src/branch/create-branch';
import { finishChores } from '../../functions/src/chores';
import { openBranch, stored, storedWhere } from '../support/branch';
import {
  everythingStored,
  verdictOf,
  withOwnDatabase,
} from '../support/database';
import { holdWebhooks } from '../support/payments';
import { withStandIns } from '../support/stand-ins';
import { MONDAY, seoul, TUESDAY, USUAL_HOURS } from '../support/times';
import { triggering } from '../support/triggers';

withOwnDatabase();
const desk = withStandIns();

const WEDNESDAY = '2027-03-10';

let branch, student, parent, teacher, bank;
beforeEach(async () => {
  branch = await openBranch({ now: seoul('10:20'), providers: desk.providers });
  teacher = await branch.teacher();
  ({ student, parent } = await branch.family({
    badge: '0012',
    seat: 'A-12',
    homeroomTeacherId: teacher.id,
  }));
  bank = holdWebhooks(desk, branch);
});

const manage = (name, input) => branch.call(branch.manager, name, input);
const settings = change => ({ ...USUAL_HOURS, name: 'Riverside', ...change });
const day = (date = MONDAY, { id } = student) =>
  stored('dailyStats', `${id}_${date}`);
const seats = async () =>
  mapValues(
    keyBy(
      await storedWhere('seats', 'branchId', branch.id),
      seat => seat.label,
    ),
    seat => seat.studentId,
  );

async function withPlans() {
  await Promise.all([branch.menu(TUESDAY), branch.menu(WEDNESDAY)]);
  await bank.buy(parent, student, [TUESDAY, WEDNESDAY]);
  const { requestId } = await branch.session(student, teacher);
  return async () => [
    bank.moneyHeld(),
    (await stored('sessionRequests', requestId)).endedBy,
  ];
}

describe('settings', () => {
  test('new hours start the next day, also for an upload that comes late', async () => {
    await manage('saveSettings', settings({ lateAfter: '08:40' }));
    await manage(
      'saveSettings',
      settings({
        lateAfter: '08:30',
        closeTime: '20:00',
        closedDates: ['2027-03-07'],
      }),
    );
    branch.now = seoul('21:00', TUESDAY);
    await branch.tap(student, `in ${MONDAY} 08:50, in 08:50`);
    expect([await day(), await day(TUESDAY)]).toMatchObject([
      { attendance: 'onTime', studyMinutes: 790 },
      { attendance: 'late', studyMinutes: 670 },
    ]);
    expect((await stored('branches', branch.id)).closedDates).toEqual([]);
  });

  test('closing a date first shows its meals and sessions, then refunds and cancels them', async () => {
    const state = await withPlans();
    const closing = settings({ closedDates: [TUESDAY] });
    expect(await manage('previewSettings', closing)).toEqual({
      meals: [{ date: TUESDAY, orders: 1 }],
      sessions: [
        {
          at: seoul('16:00', TUESDAY),
          studentName: 'Minjun Kim',
          subject: 'Maths',
        },
      ],
    });
    expect(await state()).toEqual([10000, null]);
    await desk.register(student);
    await triggering('sessionRequests', branch, () =>
      manage('saveSettings', closing),
    );
    expect([...(await state()), ...desk.shownTo(student)]).toEqual([
      5000,
      'branchClosed',
      'Minjun Kim: Maths was cancelled',
    ]);
  });
});

describe('members', () => {
  test('removing a teacher ends their sessions, homerooms and unused codes', async () => {
    const state = await withPlans();
    const invited = await branch.call(teacher, 'inviteParent', {
      ...student,
      name: 'Accomplice',
    });
    await manage('removeMember', { memberId: teacher.id });
    expect([
      ...(await state()),
      await verdictOf(branch.join(invited)),
      (await stored('students', student.id)).homeroomTeacherId,
    ]).toEqual([10000, 'teacherLeft', 'codeUnknown', null]);
    expect(
      await verdictOf(
        manage('setManager', { memberId: branch.manager.id, manager: false }),
      ),
    ).toBe('lastManager');
  });

  test("removing a parent unlinks only this branch's children, and cancels the codes that lead to them", async () => {
    const other = await openBranch({ now: branch.now });
    const sibling = await other.enroll();
    await other.link(parent, sibling);
    const spare = await branch.inviteParent(student);
    await triggering('users', branch, () =>
      manage('removeMember', { memberId: parent.id }),
    );
    expect(await stored('users', parent.id)).toMatchObject({
      active: true,
      studentIds: [sibling.id],
      branchIds: [other.id],
    });
    expect([
      (await getAuth().getUser(parent.id)).customClaims.branchId,
      await verdictOf(branch.call(parent, 'addChild', spare)),
    ]).toEqual([other.id, 'codeUnknown']);
  });

  test('only the issuer sees a code; reissuing cancels it, and is refused once the member has joined', async () => {
    const newcomer = await branch.enroll();
    expect([
      await manage('listInvitations', newcomer),
      await branch.call(teacher, 'listInvitations', newcomer),
    ]).toMatchObject([[{ code: newcomer.code }], [{ code: null }]]);
    const resend = () =>
      branch.call(teacher, 'resendInvitation', { memberId: newcomer.id });
    const again = await resend();
    expect([
      await verdictOf(branch.join(newcomer)),
      await verdictOf(branch.join(again)),
      await verdictOf(resend()),
    ]).toEqual(['codeUnknown', 'allowed', 'alreadyJoined']);
  });

  test('a removed student leaves seat, badge, meals and requests, and the badge moves no past attendance', async () => {
    const state = await withPlans();
    await branch.tap(student, 'in 08:50');
    await manage('removeMember', { memberId: student.id });
    expect([await state(), await seats(), (await day()).studyMinutes]).toEqual([
      [0, 'studentLeft'],
      { 'A-12': null },
      90,
    ]);
    expect(await stored('users', parent.id)).toMatchObject({
      studentIds: [student.id],
      branchIds: [],
      formerBranchIds: [branch.id],
    });
    const heir = await branch.enroll({
      badge: '0012',
      seat: 'A-12',
      enrolledOn: '2027-03-01',
    });
    branch.now = seoul('13:00');
    await branch.tap(heir, 'in 08:00, out 08:10, in 11:00, out 12:00');
    expect([
      (await day()).studyMinutes,
      (await day(MONDAY, heir)).studyMinutes,
    ]).toEqual([100, 60]);
  });

  test.each([
    ['out 09:20', 30],
    ['out 09:20, in 10:00', 50],
  ])(
    '"%s", uploaded after a removal at 10:20, gives %i minutes',
    async (taps, minutes) => {
      await branch.tap(student, 'in 08:50');
      await manage('removeMember', { memberId: student.id });
      branch.now = seoul('23:00');
      await branch.tap(student, taps);
      expect((await day()).studyMinutes).toBe(minutes);
    },
  );

  test('erasing a removed student leaves only the payment, without their name', async () => {
    await withPlans();
    await branch.tap(student, 'in 08:50');
    const member = { memberId: student.id };
    expect(await verdictOf(manage('eraseMember', member))).toBe('notRemoved');
    await manage('removeMember', member);
    await manage('eraseMember', member);
    expect(await branch.tap(student, 'in 08:50')).toEqual([
      { outcome: 'held', reason: 'unknownBadge' },
    ]);
    expect(await everythingStored()).not.toContain('Minjun');
    expect(
      await storedWhere('mealOrders', 'studentId', student.id),
    ).toMatchObject([{ refundedAmount: 10000 }]);
  });

  test('a transfer starts the next day, even if the job is late, and each branch keeps its own days', async () => {
    const state = await withPlans();
    const other = await openBranch({
      now: seoul('09:00', TUESDAY),
      providers: desk.providers,
    });
    await manage('transferStudent', { ...student, branchId: other.id });
    await branch.tap(student, 'in 08:50');
    expect([
      ...(await state()),
      await verdictOf(branch.order(parent, student, [TUESDAY])),
    ]).toEqual([0, 'studentLeft', 'notEnrolledThen']);
    branch.now = other.now;
    expect([
      await branch.tap(student, 'in 08:40'),
      await other.tap(student, 'in 08:55'),
    ]).toMatchObject([[{ outcome: 'held' }], [{ outcome: 'accepted' }]]);
    await finishChores(other.context());
    expect([await day(), await day(TUESDAY)]).toMatchObject([
      { branchId: branch.id, studyMinutes: 790 },
      { branchId: other.id },
    ]);
    expect(await stored('students', student.id)).toMatchObject({
      branchId: other.id,
      seat: null,
      live: { date: TUESDAY },
    });
    expect([
      (await stored('users', parent.id)).branchIds,
      await seats(),
    ]).toEqual([[other.id], { 'A-12': null }]);
  });
});

describe('seats, badges and terminals', () => {
  test('a range adds only what is missing, and assigning a taken seat swaps', async () => {
    await manage('addSeats', { from: 'a-09', to: 'A-12' });
    const other = await branch.enroll({ seat: 'A-09' });
    const swap = { seat: 'A-12', studentId: other.id, occupantId: student.id };
    await manage('assignSeat', swap);
    expect(await seats()).toEqual({
      'A-09': student.id,
      'A-10': null,
      'A-11': null,
      'A-12': other.id,
    });
    expect([
      (await stored('students', student.id)).seat,
      await verdictOf(manage('assignSeat', swap)),
      await verdictOf(manage('addSeats', { from: 'A-1', to: 'B-4' })),
    ]).toEqual(['A-09', 'seatChanged', 'invalid']);
  });

  test.each([false, true])(
    'a badge assigned from a held event counts from there on (typed in first: %s)',
    async typedFirst => {
      await branch.tap(
        { badge: '77' },
        'in 08:00, out 08:10, in 08:50, out 10:00',
      );
      if (typedFirst) {
        await manage('saveStudent', {
          ...student,
          name: 'Minjun Kim',
          badge: '77',
        });
      }
      const { id } = sortBy(
        await storedWhere('terminalEvents', 'badge', '77'),
        ['at'],
      )[2];
      await manage('assignHeldBadge', { ...student, eventId: id });
      expect([
        (await day()).studyMinutes,
        (await stored('students', student.id)).badge,
        await verdictOf(branch.enroll({ badge: '0012' })),
      ]).toEqual([70, '77', 'allowed']);
    },
  );

  test('a replaced or disabled key is refused at once', async () => {
    const status = async () => (await branch.upload([])).status;
    const { key } = await manage('replaceTerminalKey', branch);
    expect(await status()).toBe(401);
    branch.key = key;
    expect([
      await status(),
      (await stored('terminals', branch.terminalId)).lastSeenAt,
    ]).toEqual([200, branch.now]);
    await manage('switchTerminal', { ...branch, enabled: false });
    expect(await status()).toBe(401);
  });
});

test('a branch that no manager has joined takes no transfer', async () => {
  const { branchId } = await createBranch(
    { ...USUAL_HOURS, name: 'Empty', manager: 'Nobody' },
    branch.now,
  );
  expect([
    await manage('listBranches'),
    await verdictOf(manage('transferStudent', { ...student, branchId })),
  ]).toEqual([[], 'invalid']);
});
