import { cloneDeep, pick } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';
import { writeAnnouncement } from '../../dev/functions/owners-writes';
import { operatorResetCode } from '../../functions/src/auth/reset';
import { openBranch, PASSWORD, storedWhere, unique } from './branch';
import { allDocuments, clearDatabase, withOwnDatabase } from './database';
import { holdWebhooks } from './payments';
import { withStandIns } from './stand-ins';
import { MONDAY, seoul, TUESDAY, USUAL_HOURS } from './times';

const WEDNESDAY = '2027-03-10';

/** A branch with one of everything, and for each callable who may call it and an input that works. */
async function buildWorld(desk) {
  const opening = { now: seoul('12:00'), providers: desk.providers };
  const [branch, other] = [
    await openBranch(opening),
    await openBranch(opening),
  ];
  const [{ student, parent }, neighbors] = [
    await branch.family({ seat: 'A-01' }),
    await branch.family(),
  ];
  const [teacher, removed] = [await branch.teacher(), await branch.teacher()];
  const newcomer = await branch.enroll();
  const bank = holdWebhooks(desk, branch);
  await branch.call(branch.manager, 'removeMember', { memberId: removed.id });
  await Promise.all([
    branch.menu(TUESDAY),
    branch.menu(WEDNESDAY),
    branch.tap({ badge: '77' }, 'in 09:00'),
  ]);
  const orderId = await bank.buy(parent, student, [TUESDAY]);
  const [{ id: eventId }] = await storedWhere(
    'terminalEvents',
    'needsLook',
    true,
  );
  const request = await branch.request(student);
  const slot = { date: TUESDAY, time: '18:00' };
  await branch.call(teacher, 'proposeTime', { ...request, ...slot });
  const announcementId = await writeAnnouncement(
    { authorId: teacher.id, title: 'Title', body: 'Body' },
    branch.now,
  );

  const callers = {
    signedOut: null,
    uninvited: { id: 'uninvited' },
    removed,
    student,
    parent,
    otherStudent: neighbors.student,
    otherParent: neighbors.parent,
    teacher,
    manager: branch.manager,
    otherManager: other.manager,
  };
  const ANYONE = Object.keys(callers);
  const MEMBERS = ANYONE.slice(3);
  const [STAFF, MANAGER] = [['teacher', 'manager'], ['manager']];
  // These name no record, and so act on the caller's own branch.
  const [ANY_STAFF, ANY_MANAGER] = [
    [...STAFF, 'otherManager'],
    [...MANAGER, 'otherManager'],
  ];
  const [studentId, password, reason, { terminalId }] = [
    student.id,
    PASSWORD,
    'Because',
    branch,
  ];
  const settings = {
    ...pick(USUAL_HOURS, ['openTime', 'lateAfter', 'closeTime']),
    name: 'Riverside',
    closedWeekdays: [7],
    closedDates: [TUESDAY],
  };
  const person = {
    name: 'Sua Yoon',
    email: 'sua@example.com',
    phone: '010-1234-5678',
  };
  const month = { month: '2027-03', language: 'ko' };

  const table = {
    redeemInvitation: [
      ANYONE,
      { code: newcomer.code, login: unique(), password },
    ],
    signInWithId: [ANYONE, { login: teacher.login, password }],
    sendResetCode: [ANYONE, { login: teacher.login }],
    redeemResetCode: [
      ANYONE,
      {
        login: parent.login,
        code: await operatorResetCode(parent, branch.now),
        newPassword: password,
      },
    ],
    addChild: [
      ['parent', 'otherParent'],
      pick(await branch.inviteParent(newcomer), ['code']),
    ],
    issueResetCode: [MANAGER, { studentId }],
    saveContact: [MEMBERS, { ...person, password }],
    replacePassword: [MEMBERS, { password, newPassword: password }],
    deleteAccount: [MEMBERS, { password }],
    enrollStudent: [
      ANY_STAFF,
      {
        ...person,
        badge: '5',
        seat: 'B-1',
        enrolledOn: MONDAY,
        requestId: 'form',
      },
    ],
    inviteParent: [STAFF, { ...person, studentId }],
    inviteTeacher: [ANY_MANAGER, person],
    addTerminal: [ANY_MANAGER, { name: 'Back door' }],
    replaceTerminalKey: [MANAGER, { terminalId }],
    switchTerminal: [MANAGER, { terminalId, enabled: false }],
    previewSettings: [ANY_MANAGER, settings],
    saveSettings: [ANY_MANAGER, settings],
    listInvitations: [ANY_STAFF, { studentId: newcomer.id }],
    resendInvitation: [STAFF, { ...person, memberId: newcomer.id }],
    cancelInvitation: [STAFF, { memberId: newcomer.id }],
    saveStudent: [STAFF, { studentId, name: 'New', badge: '6', seat: 'B-2' }],
    assignHeldBadge: [STAFF, { studentId, eventId }],
    setManager: [MANAGER, { memberId: teacher.id, manager: true }],
    unlinkParent: [MANAGER, { studentId, parentId: parent.id }],
    removeMember: [MANAGER, { memberId: studentId }],
    eraseMember: [MANAGER, { memberId: removed.id }],
    listBranches: [ANY_MANAGER, {}],
    transferStudent: [MANAGER, { studentId, branchId: other.id }],
    addSeats: [ANY_STAFF, { from: 'A-01', to: 'A-04' }],
    assignSeat: [STAFF, { seat: 'A-02', studentId }],
    removeSeat: [ANY_STAFF, { seat: 'A-02' }],
    previewRoster: [
      ANY_STAFF,
      { fileName: 'a.csv', base64: btoa('name,badge\nA,1'), language: 'en' },
    ],
    importRoster: [
      ANY_STAFF,
      { entries: [{ ...person, badge: '9', seat: 'C-1', parents: [person] }] },
    ],
    attendanceReport: [ANY_STAFF, month],
    mealsReport: [ANY_MANAGER, month],
    correctDay: [
      STAFF,
      {
        studentId,
        date: MONDAY,
        kind: 'add',
        inTime: '09:00',
        outTime: '10:00',
        reason,
      },
    ],
    dismissHeldEvents: [STAFF, { eventIds: [eventId] }],
    takeDownAnnouncement: [MANAGER, { announcementId }],
    openRoom: [['parent', ...STAFF], { otherId: studentId }],
    saveMenu: [
      ANY_STAFF,
      {
        date: WEDNESDAY,
        items: 'Udon',
        price: 6000,
        deadlineDate: TUESDAY,
        deadlineTime: '18:00',
      },
    ],
    withdrawMenu: [STAFF, { date: TUESDAY }],
    orderMeals: [
      ['student', 'parent'],
      { studentId, meals: [{ date: WEDNESDAY, price: 5000 }] },
    ],
    abandonOrder: [['parent'], { orderId }],
    cancelOwnMeals: [['parent'], { orderId, dates: [TUESDAY] }],
    refundMeal: [MANAGER, { orderId, date: TUESDAY, reason }],
    requestSession: [
      ['student', 'otherStudent'],
      {
        type: 'clinic',
        subject: 'Maths',
        slots: [slot],
        note: 'Note',
        requestId: 'form',
      },
    ],
    answerProposal: [
      ['student'],
      { ...request, at: seoul('18:00', TUESDAY), accept: true },
    ],
    cancelSession: [['student'], request],
    confirmSession: [STAFF, { ...request, at: seoul('16:00', TUESDAY) }],
    proposeTime: [STAFF, { ...request, ...slot }],
    declineSession: [STAFF, { ...request, reason }],
  };

  const documents = await allDocuments();
  const payments = cloneDeep([...desk.gateway.payments]);
  return {
    branch,
    other,
    bank,
    callers,
    table,
    /** Makes a call as the first who may. */
    perform: (name, input = table[name][1]) =>
      branch.call(callers[table[name][0][0]], name, input),
    async restore() {
      await clearDatabase();
      await documents
        .reduce(
          (batch, one) => batch.set(one.ref, one.data()),
          getFirestore().batch(),
        )
        .commit();
      desk.gateway.payments.clear();
      cloneDeep(payments).forEach(entry => desk.gateway.payments.set(...entry));
      branch.now = opening.now;
    },
  };
}

/** One world for a file, put back as it was before each test. */
export function withWorld() {
  withOwnDatabase(beforeAll);
  const desk = withStandIns(beforeAll, afterAll);
  const world = { desk };
  beforeAll(async () => Object.assign(world, await buildWorld(desk)));
  beforeEach(() => world.restore());
  return world;
}
