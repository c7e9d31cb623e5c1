import type { CallName } from '../../domain/calls';
import { takeDownAnnouncement } from './announcements/take-down';
import { correctDay, dismissHeldEvents } from './attendance/corrections';
import {
  deleteAccount,
  replacePassword,
  saveContact,
} from './auth/own-account';
import { addChild, redeemInvitation } from './auth/redeem';
import { issueResetCode, redeemResetCode, sendResetCode } from './auth/reset';
import { signInWithId } from './auth/sign-in';
import { assignHeldBadge, saveStudent } from './branch/edit-student';
import { enrollStudent } from './branch/enroll';
import { inviteParent, inviteTeacher } from './branch/invite';
import {
  eraseMember,
  removeMember,
  setManager,
  unlinkParent,
} from './branch/members';
import {
  cancelInvitation,
  listInvitations,
  resendInvitation,
} from './branch/open-invitations';
import { addSeats, assignSeat, removeSeat } from './branch/seating';
import { previewSettings, saveSettings } from './branch/settings';
import {
  addTerminal,
  replaceTerminalKey,
  switchTerminal,
} from './branch/terminals';
import { listBranches, transferStudent } from './branch/transfer';
import { openRoom } from './chat/open-room';
import type { Handler } from './common/context';
import { abandonOrder, cancelOwnMeals, refundMeal } from './meals/cancel';
import { saveMenu, withdrawMenu } from './meals/menus';
import { orderMeals } from './meals/place-order';
import {
  answerProposal,
  cancelSession,
  requestSession,
} from './mentoring/student-steps';
import {
  confirmSession,
  declineSession,
  proposeTime,
} from './mentoring/teacher-steps';
import { attendanceReport } from './reports/attendance-report';
import { mealsReport } from './reports/meals-report';
import { importRoster, previewRoster } from './roster/import-roster';

export const handlers: { [N in CallName]: Handler<N> } = {
  redeemInvitation,
  signInWithId,
  addChild,
  enrollStudent,
  inviteParent,
  inviteTeacher,
  addTerminal,
  correctDay,
  dismissHeldEvents,
  takeDownAnnouncement,
  openRoom,
  saveMenu,
  withdrawMenu,
  orderMeals,
  abandonOrder,
  cancelOwnMeals,
  refundMeal,
  requestSession,
  answerProposal,
  cancelSession,
  confirmSession,
  proposeTime,
  declineSession,
  sendResetCode,
  redeemResetCode,
  issueResetCode,
  replacePassword,
  saveContact,
  deleteAccount,
  replaceTerminalKey,
  switchTerminal,
  previewSettings,
  saveSettings,
  listInvitations,
  resendInvitation,
  cancelInvitation,
  saveStudent,
  assignHeldBadge,
  setManager,
  unlinkParent,
  removeMember,
  eraseMember,
  listBranches,
  transferStudent,
  addSeats,
  assignSeat,
  removeSeat,
  previewRoster,
  importRoster,
  attendanceReport,
  mealsReport,
};
