import type { Announcement, AnnouncementMarks } from './announcements/model';
import type {
  AttendanceSession,
  DailyStat,
  TerminalEvent,
} from './attendance/model';
import type {
  Attempts,
  Invitation,
  Login,
  ParentLink,
  ResetCode,
  User,
} from './auth/model';
import type { Badge, Branch, Seat, Student, Terminal } from './branch/model';
import type { ChatRoom, Message, ReadMark } from './chat/model';
import type { Chore } from './common/chore';
import type { MealMenu, MealOrder, PaymentEvent } from './meals/model';
import type { SessionRequest } from './mentoring/model';
import type { DeviceToken, NotificationPref, PushRoute } from './push/model';

/** Every Firestore collection, with the type of its documents. */
export interface Collections {
  users: User;
  parentLinks: ParentLink;
  invitations: Invitation;
  logins: Login;
  attempts: Attempts;
  branches: Branch;
  students: Student;
  seats: Seat;
  badges: Badge;
  terminals: Terminal;
  terminalEvents: TerminalEvent;
  attendanceSessions: AttendanceSession;
  dailyStats: DailyStat;
  announcements: Announcement;
  announcementMarks: AnnouncementMarks;
  chatRooms: ChatRoom;
  messages: Message;
  readMarks: ReadMark;
  deviceTokens: DeviceToken;
  pushRoutes: PushRoute;
  notificationPrefs: NotificationPref;
  mealMenus: MealMenu;
  mealOrders: MealOrder;
  paymentEvents: PaymentEvent;
  sessionRequests: SessionRequest;
  resetCodes: ResetCode;
  chores: Chore;
}

export type CollectionName = keyof Collections;
