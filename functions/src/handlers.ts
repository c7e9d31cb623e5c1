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
import { enrollStudent } from './branch/enroll';
import { inviteParent, inviteTeacher } from './branch/invite';
import { addTerminal } from './branch/terminals';
import { openRoom } from './chat/open-room';
import type { Handler } from './common/context';
import { abandonOrder, cancelMeal, refundMeal } from './meals/cancel';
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
  cancelMeal,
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
};
