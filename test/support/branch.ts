import { randomUUID } from 'node:crypto';
import { callAs, contextAt, join } from '../../dev/functions/in-process';
import {
  addDays,
  calendarDateAt,
  instantAt,
} from '../../domain/common/calendar';
import { answerTerminal } from '../../functions/src/attendance/terminal-endpoint';
import { createBranch } from '../../functions/src/branch/create-branch';
import { collection, doc, list, read } from '../../functions/src/common/store';
import { USUAL_HOURS } from './times';

export const PASSWORD = 'correct-horse';

export const unique = (prefix = 'id') =>
  `${prefix}-${randomUUID().slice(0, 13)}`;

export const stored = (name, id) => read(doc(name, id));

export const storedWhere = (name, field, value) =>
  list(collection(name).where(field, '==', value));

/**
 * A branch with a manager and a terminal, made and driven by the real server
 * code in this process. Its clock is `branch.now`, or the real one without it.
 */
export async function openBranch({ now, providers, ...settings } = {}) {
  const branch = {
    ...USUAL_HOURS,
    name: 'Riverside branch',
    ...settings,
    now,
    providers,
  };

  branch.context = () => {
    const context = contextAt(branch.now ?? Date.now());
    return {
      ...context,
      providers: { ...context.providers, ...branch.providers },
    };
  };
  branch.call = (member, name, input = {}) =>
    callAs(member?.id ?? null, name, input, branch.context());
  branch.today = () => calendarDateAt(branch.context().now, branch.timezone);
  branch.at = (time, date = branch.today()) =>
    instantAt(date, time, branch.timezone);

  branch.join = async ({ code }, login = unique()) => ({
    id: await join({ code, login, password: PASSWORD }, branch.context()),
    login,
  });
  branch.enroll = async input => {
    const enrolled = await branch.call(branch.manager, 'enrollStudent', {
      name: 'Minjun Kim',
      ...input,
    });
    return { ...enrolled, id: enrolled.studentId };
  };
  branch.student = async input => {
    const student = await branch.enroll(input);
    return { ...student, ...(await branch.join(student)) };
  };
  branch.inviteParent = (student, input) =>
    branch.call(branch.manager, 'inviteParent', {
      studentId: student.id,
      name: 'Hana Lee',
      ...input,
    });
  branch.parentOf = async (student, input) =>
    branch.join(await branch.inviteParent(student, input));
  branch.link = async (parent, student) =>
    branch.call(parent, 'addChild', await branch.inviteParent(student));
  branch.family = async input => {
    const student = await branch.student(input);
    return { student, parent: await branch.parentOf(student) };
  };
  branch.teacher = async (name = 'Jiho Park') =>
    branch.join(await branch.call(branch.manager, 'inviteTeacher', { name }));

  /** A menu whose orders close at 18:00 the day before. */
  branch.menu = (date, rest) =>
    branch.call(branch.manager, 'saveMenu', {
      date,
      items: 'Bulgogi, rice',
      price: 5000,
      deadlineDate: addDays(date, -1),
      deadlineTime: '18:00',
      ...rest,
    });
  branch.order = (payer, student, dates, price = 5000) =>
    branch.call(payer, 'orderMeals', {
      studentId: student.id,
      meals: dates.map(date => ({ date, price })),
    });

  branch.request = (
    student,
    times = ['16:00'],
    date = addDays(branch.today(), 1),
  ) =>
    branch.call(student, 'requestSession', {
      type: 'mentoring',
      subject: 'Maths',
      slots: times.map(time => ({ date, time })),
    });
  branch.session = async (
    student,
    teacher,
    time = '16:00',
    date = addDays(branch.today(), 1),
  ) => {
    const request = await branch.request(student, [time], date);
    await branch.call(teacher, 'confirmSession', {
      ...request,
      at: branch.at(time, date),
    });
    return request;
  };

  /** "in 08:50, out 2027-03-09 00:40" as a terminal would send it. */
  branch.events = ({ badge }, text, date) =>
    text.split(', ').map(tap => {
      const [direction, ...when] = tap.split(' ');
      const time = when.pop();
      return {
        badge,
        direction,
        at: new Date(branch.at(time, when[0] ?? date)).toISOString(),
      };
    });
  branch.upload = events =>
    answerTerminal(
      { headers: { authorization: `Bearer ${branch.key}` }, body: { events } },
      branch.context(),
    );
  branch.tap = async (...taps) =>
    (await branch.upload(branch.events(...taps))).body.results;

  const created = await createBranch(
    { ...branch, manager: 'Eunji Han' },
    branch.context().now,
  );
  branch.id = created.branchId;
  branch.manager = await branch.join(created);
  return Object.assign(
    branch,
    await branch.call(branch.manager, 'addTerminal', { name: 'Front door' }),
  );
}
