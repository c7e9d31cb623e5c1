import { range } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import { writeMessage } from '../../dev/functions/owners-writes';
import { codeIn } from '../../domain/auth/credentials';
import { deskOf } from '../../domain/chat/model';
import { MINUTE } from '../../domain/common/calendar';
import { finishChores } from '../../functions/src/chores';
import { doc } from '../../functions/src/common/store';
import { openBranch, PASSWORD, stored, storedWhere } from '../support/branch';
import {
  everythingStored,
  verdictOf,
  withOwnDatabase,
} from '../support/database';
import { captureLogs } from '../support/logs';
import { holdWebhooks } from '../support/payments';
import { withStandIns } from '../support/stand-ins';
import { seoul, TUESDAY } from '../support/times';
import { triggering } from '../support/triggers';

withOwnDatabase();
const desk = withStandIns();

let branch, student, parent;
beforeEach(async () => {
  branch = await openBranch({ now: seoul('10:00'), providers: desk.providers });
  ({ student, parent } = await branch.family({ phone: '010-1234-5678' }));
  desk.mailbox.letters.length = 0;
});

const ask = login =>
  triggering('resetCodes', branch, () =>
    branch.call(null, 'sendResetCode', { login }),
  );
const sentCode = () => codeIn(desk.mailbox.letters.at(-1).text);
const reset = (code, { login } = student) =>
  verdictOf(
    branch.call(null, 'redeemResetCode', {
      login,
      code,
      newPassword: 'a-new-password',
    }),
  );
const signIn = ({ login }, password = PASSWORD) =>
  verdictOf(branch.call(null, 'signInWithId', { login, password }));
const leave = (member, password = PASSWORD) =>
  verdictOf(
    triggering('messages', branch, () =>
      branch.call(member, 'deleteAccount', { password }),
    ),
  );

describe('a forgotten password', () => {
  test("is reset once, by a code to the member's own phone, and other phones lose their pushes", async () => {
    await desk.register(student);
    await ask(student.login);
    expect(desk.mailbox.letters).toMatchObject([{ to: '+821012345678' }]);
    expect([
      await reset(sentCode(), parent),
      await reset(sentCode()),
      await reset(sentCode()),
    ]).toEqual(['resetCodeWrong', 'allowed', 'resetCodeWrong']);
    expect([
      await signIn(student),
      await signIn(student, 'a-new-password'),
    ]).toEqual(['wrongPassword', 'allowed']);
    expect(await storedWhere('deviceTokens', 'userId', student.id)).toEqual([]);
  });

  test('a known and an unknown login get the same answers, and few tries', async () => {
    for (const login of [student.login, 'nobody']) {
      const answers = [];
      for (const tries of range(6)) {
        answers.push([
          await verdictOf(ask(login)),
          await reset(`AAAAAAA${tries}`, { login }),
        ]);
      }
      expect(answers).toEqual(
        range(6).map(tries => [
          tries < 3 ? 'allowed' : 'tooManyTries',
          tries < 5 ? 'resetCodeWrong' : 'tooManyTries',
        ]),
      );
    }
  });

  test('a code lasts 15 minutes', async () => {
    await ask(student.login);
    branch.now += 15 * MINUTE;
    expect(await reset(sentCode())).toBe('resetCodeWrong');
  });

  test("a manager's code for a student is recorded, and there is none for a parent", async () => {
    await Promise.all(range(5).map(() => reset('AAAAAAAA')));
    const { code } = await branch.call(
      branch.manager,
      'issueResetCode',
      student,
    );
    await ask(student.login);
    expect([
      await reset(code),
      await verdictOf(
        branch.call(branch.manager, 'issueResetCode', { studentId: parent.id }),
      ),
    ]).toEqual(['allowed', 'notFound']);
    expect((await stored('students', student.id)).resets).toEqual([
      { byName: 'Eunji Han', at: branch.now },
    ]);
  });
});

describe('deleting an account', () => {
  test("leaves nothing of a parent's but the payment, also when the media store is down at first", async () => {
    captureLogs();
    await branch.menu(TUESDAY);
    const orderId = await holdWebhooks(desk, branch).buy(parent, student, [
      TUESDAY,
    ]);
    const room = await branch.call(parent, 'openRoom', {
      otherId: deskOf(branch.id),
    });
    await triggering('messages', branch, () =>
      writeMessage(
        { ...room, senderId: parent.id, text: 'Confidential' },
        branch.now,
      ),
    );
    desk.media.files.set('photo', { uploaderId: parent.id });
    desk.outages.add('/media');
    expect([
      await leave(parent, 'wrong'),
      await leave(parent),
      await signIn(parent),
    ]).toEqual(['notYourPassword', 'allowed', 'wrongPassword']);
    desk.outages.clear();
    await finishChores({ ...branch.context(), now: seoul('10:05') });
    expect(await everythingStored()).not.toMatch(
      new RegExp(`Hana|Confidential|${parent.login}`),
    );
    expect([
      desk.media.files.size,
      (await stored('mealOrders', orderId)).status,
      await verdictOf(getAuth().getUser(parent.id)),
    ]).toEqual([0, 'paid', 'auth/user-not-found']);
  });

  test("leaves a student's enrollment and attendance with the branch", async () => {
    await branch.tap(student, 'in 08:50');
    await branch.request(student);
    expect(await leave(student)).toBe('allowed');
    expect(await everythingStored()).not.toMatch(/Maths|12345678/);
    expect(await branch.tap(student, 'out 09:50')).toEqual([
      { outcome: 'accepted' },
    ]);
    expect((await stored('users', parent.id)).studentIds).toEqual([student.id]);
  });

  test('cannot leave a branch without a manager, even when two try at once', async () => {
    const second = await branch.teacher();
    expect(await leave(branch.manager)).toBe('lastManager');
    await doc('users', second.id).update({ manager: true });
    expect(
      (await Promise.all([leave(branch.manager), leave(second)])).sort(),
    ).toEqual(['allowed', 'lastManager']);
  });
});
