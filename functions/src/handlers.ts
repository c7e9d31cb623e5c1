import type { CallName } from '../../domain/calls';
import { takeDownAnnouncement } from './announcements/take-down';
import { correctDay, dismissHeldEvents } from './attendance/corrections';
import { addChild, redeemInvitation } from './auth/redeem';
import { signInWithId } from './auth/sign-in';
import { enrollStudent } from './branch/enroll';
import { inviteParent, inviteTeacher } from './branch/invite';
import { addTerminal } from './branch/terminals';
import { openRoom } from './chat/open-room';
import type { Handler } from './common/context';
import { abandonOrder, cancelMeal, refundMeal } from './meals/cancel';
import { saveMenu, withdrawMenu } from './meals/menus';
import { orderMeals } from './meals/place-order';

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
};
