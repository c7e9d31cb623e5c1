// Each role's way through every screen and sheet. A step names a button by its
// string's key, or by text in the data; "<" goes back and "x" closes a sheet.

const SETTINGS =
  'account.profile, account.editContact, x, account.passwordTitle, <, account.delete, <, <, notifications.title, <, settings.appearance, <, privacy.title, <';
const FAMILY =
  'tabs.Stats, stats.week, tabs.Meals, meals.orders, <, tabs.Chat, chat.new, <, tabs.More, announcements.title, <, mentoring.title, <';
const STAFF =
  'roster.asGrid, roster.asList, tabs.Stats, stats.week, tabs.Meals, tabs.Chat, chat.new, <, tabs.More, announcements.title, <, mentoring.title, <, members.title, members.groups.newcomers, <, seats.title, <';

/** With no data, the screens that need none. */
export const EMPTY_TOURS = {
  guest: 'auth.enterCode, <, recovery.link, recovery.haveCode',
  student: `${FAMILY}, account.linkedParents`,
  parent: FAMILY,
  teacher: STAFF,
  manager: `${STAFF}, terminals.title`,
};

export const FULL_TOURS = {
  student: `tabs.Stats, tabs.Meals, next.month, meals.selectAll, tabs.More, mentoring.title, mentoring.new, <, <, account.linkedParents, <, ${SETTINGS}`,
  parent: `announcements.latest, <, meals.underWay, <, meals.orders, meals.status.paid, <, <, tabs.Chat, Maximilian, <, ${FAMILY}, account.linkedStudents, auth.addChild`,
  teacher: [
    'members.enroll, <, review.count_other, attendance.noExit, corrections.add, x, review.assign, Alexandria, x, <',
    'Alexandria, tabs.Stats, <, <, tabs.Meals, next.month, kitchen.add, <, tabs.Home',
    STAFF,
    'announcements.title, announcements.new, files.attach, x, <, <, mentoring.title, mentoring.propose, x, mentoring.decline',
  ].join(', '),
  manager: [
    'tabs.Meals, next.month, 불고기, kitchen.refund, x, <, tabs.More, members.title, Alexandria, common.edit, x, members.transfer, x, members.inviteParent, <',
    'members.code.unsent, members.showCode, <, <, members.groups.teacher, Maximilian, members.remove, x, <',
    'seats.title, seats.add, x, Alexandria, x, <, import.title, <, reports.title, <, branch.settings, <, terminals.title, terminals.replace, terminals.replace',
  ].join(', '),
};
