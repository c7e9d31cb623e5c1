import type { LiveStatus } from '../../../domain/attendance/model';
import type { User } from '../../../domain/auth/model';
import { frameOf } from '../../../domain/branch/hours';
import type { Branch, Student } from '../../../domain/branch/model';
import type { ChatRoom } from '../../../domain/chat/model';
import type { PushMessage } from '../../../domain/push/model';

export const parent: User = {
  id: 'p1',
  role: 'parent',
  name: 'Jiyoung Kim',
  email: 'jiyoung@example.com',
  phone: '+821055550100',
  branchId: 'b1',
  branchIds: ['b1'],
  formerBranchIds: [],
  studentIds: ['s1'],
  manager: false,
  active: true,
  login: 'jiyoung',
  validSince: 0,
  createdAt: 0,
};

export const teacher: User = {
  ...parent,
  id: 't1',
  role: 'teacher',
  name: 'Sora Lee',
  studentIds: [],
  manager: true,
  login: 'sora',
};

export const branch: Branch = {
  id: 'b1',
  name: 'Daechi',
  timezone: 'Asia/Seoul',
  currency: 'KRW',
  openTime: '08:00',
  lateAfter: '09:00',
  closeTime: '22:00',
  closedWeekdays: [],
  closedDates: [],
  pastHours: [],
  teachers: [{ id: teacher.id, name: teacher.name }],
  closedThrough: '2026-03-01',
  nextClosingAt: 0,
};

const TODAY = '2027-03-08';
const at = (time: string) => Date.parse(`${TODAY}T${time}+09:00`);
export const NOON = at('12:00');

export const today: LiveStatus = {
  date: TODAY,
  frame: frameOf(branch, TODAY),
  sessions: [
    {
      inAt: at('08:50'),
      outAt: at('10:20'),
      minutes: 90,
      source: 'terminal',
      status: 'closed',
    },
  ],
  attendance: 'onTime',
  doubts: [],
  corrected: false,
};

export const student: Student = {
  id: 's1',
  name: 'Minjun Kim',
  branchId: 'b1',
  badge: '0012',
  seat: 'A-12',
  homeroomTeacherId: null,
  enrolledOn: '2026-03-02',
  active: true,
  transfer: null,
  resets: [],
  hasAttended: true,
  live: today,
};

export const room: ChatRoom = {
  id: 'p1_t1',
  memberIds: ['p1', 't1'],
  sides: [parent, teacher].map(({ id, name, role }) => ({ id, name, role })),
  open: true,
  lastMessageAt: Date.UTC(2026, 2, 2),
  lastMessage: { text: 'See you at four', attachment: null },
  unread: {},
  unreadBy: [],
};

export const pushWithId = (id: string): PushMessage => ({
  id,
  token: 'installation',
  userId: parent.id,
  category: 'chat',
  title: teacher.name,
  body: 'Scores <80 & retests',
  target: { screen: 'ChatRoom', id: room.id },
});

/** A push as notifee reports it once it has been shown. */
export const notificationOf = (message: PushMessage) => ({
  id: `${message.target.id} ${message.id}`,
  data: { message: JSON.stringify(message) },
});
