import { unique } from '../support/branch';
import { LONG } from './scenes';

// Each role's way through every screen and sheet. A step names a control by its
// string's key or by text in the data, or is one of the following.

export const LEAVING = {
  '<': 'common.back',
  x: 'common.close',
  discard: 'leaving.typing.action',
};

const ROSTER = `Name,Badge,Seat,Parent phone,School
Wolfgang Schlegelsteinhausenbergerdorff 독고,7001,B-01,010-1234-5678,${LONG}
박지후,7002,WINDOW-120,,
이서준,,,,`;

export const GESTURES = {
  start() {},
  offline: app => app.goOffline(),
  typeLogin: (app, say) => app.enter({ [say('auth.login')]: unique() }),
  pickRoster: async (app, say) => {
    await app.pick(say('files.document'), {
      name: `${LONG}.csv`,
      buffer: Buffer.from(ROSTER),
    });
    await app.shows(say('import.another'));
  },
  closeTheTenth: app => app.press(/ 10[ 일]/, 'checkbox'),
  async sendMessage(app, say) {
    await app.enter({ [say('chat.message')]: LONG });
    await app.press(say('chat.send'));
  },
};

const SETTINGS =
  'account.profile, account.editContact, x, account.passwordTitle, <, account.delete, <, <, notifications.title, <, settings.appearance, <, privacy.title, <';
const FAMILY =
  'tabs.Stats, stats.week, tabs.Meals, meals.orders, <, tabs.Chat, chat.new, <, tabs.More, announcements.title, <, mentoring.title, <';
const STAFF =
  'roster.asGrid, roster.asList, tabs.Stats, stats.week, tabs.Meals, tabs.Chat, chat.new, <, tabs.More, announcements.title, <, mentoring.title, <, members.title, members.groups.newcomers, <, seats.title, <';

/** With no data, the screens that need none. */
export const EMPTY_TOURS = {
  guest:
    'auth.signIn, auth.enterCode, auth.join, privacy.title, <, <, recovery.link, typeLogin, recovery.send',
  student: `${FAMILY}, account.linkedParents`,
  parent: FAMILY,
  teacher: STAFF,
  manager: `${STAFF}, terminals.title, terminals.add, x, <, members.title, members.groups.removed, members.groups.teacher, members.inviteTeacher`,
};

export const FULL_TOURS = {
  student: `tabs.Stats, tabs.Meals, next.month, meals.selectAll, tabs.More, mentoring.title, mentoring.new, <, <, account.linkedParents, <, ${SETTINGS}, settings.signOut`,
  parent: [
    'announcements.latest, Timetable, <, <, meals.underWay, <, meals.orders, meals.status.paid, meals.cancelAll, x, <, <',
    FAMILY,
    'account.linkedStudents, auth.addChild, <, <, tabs.Chat, Maximilian, files.openPhoto, <, offline, sendMessage, <, tabs.Home',
  ].join(', '),
  teacher: [
    'members.enroll, <, review.count_other, attendance.noExit, corrections.add, x, review.assign, Alexandria, x, <',
    'Alexandria, tabs.Stats, <, <, tabs.Meals, next.month, kitchen.add, <, tabs.Home',
    STAFF,
    'announcements.title, announcements.new, files.attach, x, <, <, mentoring.title, mentoring.propose, x, mentoring.decline',
  ].join(', '),
  manager: [
    'tabs.Meals, next.month, 불고기, kitchen.refund, x, <, tabs.More, members.title, Alexandria, common.edit, x, members.transfer, x, members.inviteParent, <',
    'members.code.unsent, members.showCode, <, <, members.groups.teacher, Maximilian, members.remove, x, <',
    'seats.title, seats.add, x, Alexandria, x, <, import.title, pickRoster, import.start_one, <, reports.title, <',
    'branch.settings, next.month, closeTheTenth, common.save, x, <, discard, terminals.title, terminals.replace, terminals.replace',
  ].join(', '),
};
