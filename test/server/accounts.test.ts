import { range } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import { CODE_ALPHABET } from '../../domain/auth/credentials';
import { DAY, MINUTE } from '../../domain/common/calendar';
import {
  openBranch,
  PASSWORD,
  stored,
  storedWhere,
  unique,
} from '../support/branch';
import { verdictOf, verdictsOf, withOwnDatabase } from '../support/database';
import { captureLogs } from '../support/logs';
import { seoul } from '../support/times';

withOwnDatabase();

let branch, student;
beforeEach(async () => {
  branch = await openBranch({ now: seoul('10:00') });
  student = await branch.enroll({ badge: '0012', seat: 'a-12' });
});

const redeem = (code, login = unique()) =>
  branch.call(null, 'redeemInvitation', { code, login, password: PASSWORD });
const signIn = (login, password = PASSWORD) =>
  branch.call(null, 'signInWithId', { login, password });

describe('enrolling', () => {
  test('a badge and a seat have one student at a time', async () => {
    expect(await verdictOf(branch.enroll({ badge: '0012' }))).toBe(
      'badgeTaken',
    );
    expect(await verdictOf(branch.enroll({ seat: 'A-12' }))).toBe('seatTaken');
    expect(await verdictOf(branch.enroll({ badge: '12' }))).toBe('allowed');
    expect((await branch.enroll()).badge).toMatch(/^\d{6}$/);
  });

  test('the same request again gives the same student and code', async () => {
    const input = { name: 'Sua Yoon', requestId: 'form1' };
    expect(await branch.enroll(input)).toEqual(await branch.enroll(input));
    expect(await storedWhere('students', 'name', 'Sua Yoon')).toHaveLength(1);
  });
});

describe('sending a code', () => {
  const contact = { email: 'Hana@Example.com', phone: '010-1234-5678' };

  test('goes by e-mail, or by SMS when the mail fails, and logs neither', async () => {
    const logs = captureLogs();
    const [mail, sms] = [{ send: jest.fn() }, { send: jest.fn() }];
    branch.providers = { mail, sms };
    const first = await branch.inviteParent(student, contact);
    expect(mail.send.mock.calls).toMatchObject([
      [{ to: 'hana@example.com', text: expect.stringContaining(first.code) }],
    ]);

    mail.send.mockRejectedValue(new Error('hana@example.com bounced'));
    const second = await branch.inviteParent(student, contact);
    expect([first.delivery, second.delivery]).toEqual(['email', 'sms']);
    expect(sms.send.mock.calls).toMatchObject([[{ to: '+821012345678' }]]);
    expect(logs()).not.toMatch(/hana/i);
  });

  test('with no provider, the code is given for sharing by hand', async () => {
    branch.providers = { mail: undefined, sms: undefined };
    const { code, delivery } = await branch.inviteParent(student, contact);
    expect([delivery, await verdictOf(redeem(code))]).toEqual([
      'notSetUp',
      'allowed',
    ]);
  });
});

describe('redeeming', () => {
  test('binds role, branch and link, however the code is typed', async () => {
    const { code } = await branch.inviteParent(student);
    const parent = await branch.join({
      code: ` ${code.slice(0, 4).toLowerCase()} – ${code.slice(4)}\n`,
    });
    expect((await getAuth().getUser(parent.id)).customClaims).toEqual({
      role: 'parent',
      branchId: branch.id,
    });
    expect(await stored('users', parent.id)).toMatchObject({
      role: 'parent',
      manager: false,
      studentIds: [student.id],
    });
    expect(
      await storedWhere('parentLinks', 'studentId', student.id),
    ).toMatchObject([{ parentName: 'Hana Lee', invitedByName: 'Eunji Han' }]);
  });

  test('a taken ID leaves the code good for a free one', async () => {
    expect(
      await verdictOf(redeem(student.code, branch.manager.login.toUpperCase())),
    ).toBe('loginTaken');
    expect(await verdictOf(redeem(student.code))).toBe('allowed');
    expect(await verdictOf(redeem(student.code))).toBe('codeUsed');
  });

  test('two people at once make exactly one account', async () => {
    const { code } = await branch.inviteParent(student);
    const emails = range(2).map(() => `${unique()}@example.com`);
    expect(await verdictsOf(emails.map(email => redeem(code, email)))).toEqual([
      'allowed',
      'codeUsed',
    ]);
    expect(
      (await getAuth().getUsers(emails.map(email => ({ email })))).users,
    ).toHaveLength(1);
    expect(await storedWhere('users', 'role', 'parent')).toHaveLength(1);
  });

  test('a redemption that died halfway can be done again', async () => {
    const email = `${unique()}@example.com`;
    jest
      .spyOn(getAuth(), 'setCustomUserClaims')
      .mockRejectedValueOnce(new Error('died'));
    await expect(redeem(student.code, email)).rejects.toThrow('died');
    branch.now += 2 * MINUTE;
    expect(await verdictOf(redeem(student.code, email))).toBe('allowed');
  });

  test('a code lasts seven days, and inviting again cancels it', async () => {
    const [first, second] = [
      await branch.inviteParent(student),
      await branch.inviteParent(student),
    ];
    expect(await verdictOf(redeem(first.code))).toBe('codeUnknown');
    branch.now += 7 * DAY;
    expect(await verdictOf(redeem(second.code))).toBe('codeExpired');
  });

  test('two teachers of one name each keep their code', async () => {
    const invite = email =>
      branch.call(branch.manager, 'inviteTeacher', { name: '김민지', email });
    const codes = [
      await invite('a@example.com'),
      await invite('b@example.com'),
    ];
    expect(await verdictsOf(codes.map(({ code }) => redeem(code)))).toEqual([
      'allowed',
      'allowed',
    ]);
  });

  test("a parent adds a child of another branch, but not with a student's code", async () => {
    const parent = await branch.parentOf(student);
    const other = await openBranch({ now: branch.now });
    const sibling = await other.enroll();
    expect(await verdictOf(branch.call(parent, 'addChild', sibling))).toBe(
      'codeNotForParent',
    );
    await other.link(parent, sibling);
    expect(await stored('users', parent.id)).toMatchObject({
      branchIds: [branch.id, other.id],
      studentIds: [student.id, sibling.id],
    });
    expect(await verdictOf(other.link(parent, sibling))).toBe('alreadyLinked');
  });
});

describe('guessing', () => {
  test('wrong passwords lock one ID for a while, and nobody else at that address', async () => {
    const { login } = await branch.join(student);
    for (let tries = 0; tries < 8; tries++) {
      expect(await verdictOf(signIn(login, 'wrong'))).toBe('wrongPassword');
    }
    expect(await verdictOf(signIn(login))).toBe('tooManyTries');
    expect(await verdictOf(signIn(branch.manager.login))).toBe('allowed');
    branch.now += 30 * MINUTE;
    expect(await verdictOf(signIn(login))).toBe('allowed');
  });

  test('an unknown ID is refused like a wrong password', async () => {
    expect(await verdictOf(signIn('nobody'))).toBe('wrongPassword');
  });

  test("wrong codes are limited, and a neighbor's own code still works", async () => {
    const start = [...CODE_ALPHABET].find(letter => letter !== student.code[0]);
    const verdicts = [];
    for (const digit of range(2, 8)) {
      verdicts.push(await verdictOf(redeem(`${start}AAAAAA${digit}`)));
    }
    expect(verdicts).toEqual([...Array(5).fill('codeUnknown'), 'tooManyTries']);
    expect(await verdictOf(redeem(student.code))).toBe('allowed');
  });
});
