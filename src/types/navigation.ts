import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Announcement } from '../../domain/announcements/model';
import type { IssuedCode, Newcomer } from '../../domain/auth/model';
import type { Person } from '../../domain/branch/model';
import type { IsoDate } from '../../domain/common/calendar';
import type { Attachment, LocalFile } from '../../domain/media/attachments';

export type TabRoutes = {
  Home: undefined;
  Stats: undefined;
  Chat: undefined;
  Meals: { retry: { studentId: string; dates: IsoDate[] } } | undefined;
  More: undefined;
};

export type Routes = {
  SignIn: undefined;
  Invitation: undefined;

  Tabs: NavigatorScreenParams<TabRoutes>;
  NoChild: undefined;
  AddChild: undefined;
  Appearance: undefined;

  StudentHome: { studentId: string };
  StudentStats: { studentId: string; date?: IsoDate };
  Review: undefined;
  Announcements: undefined;
  Announcement: { id: string };
  WriteAnnouncement: { existing?: Announcement };
  NewChat: undefined;
  ChatRoom: { id: string };
  File: { file: Attachment | LocalFile };
  Notifications: undefined;
  Members: undefined;
  StudentRecord: { studentId: string };
  Newcomer: { newcomer: Newcomer };
  Seats: undefined;
  ImportRoster: undefined;
  Reports: undefined;
  Terminals: undefined;
  TerminalKey: { terminalKey: string };
  BranchSettings: undefined;
  Mentoring: undefined;
  NewRequest: undefined;
  Recovery: { login: string; stay: boolean };
  Profile: undefined;
  Password: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  LinkedStudents: undefined;
  LinkedParents: undefined;
  MealOrders: undefined;
  MealOrder: { id: string };
  HeadCount: { date: IsoDate };
  EditMenu: { date: IsoDate };
  EnrollStudent: undefined;
  /** A parent of the student, or with no student a teacher. */
  Invite: { student?: Person };
  IssuedCode: {
    name: string;
    issued: IssuedCode;
    student?: Person & { badge: string };
  };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
