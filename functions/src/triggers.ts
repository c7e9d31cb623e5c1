import type { CollectionName } from '../../domain/collections';
import { followAnnouncement } from './announcements/follow-announcement';
import { pushMovement } from './attendance/push-movement';
import { followMember } from './auth/follow-member';
import { deliverResetCode } from './auth/reset';
import { followMessage, followReadMark } from './chat/follow-chat';
import type { Trigger } from './common/trigger';
import { pushOrderChange } from './meals/push-order';
import { pushRequestChange } from './mentoring/push-request';
import { followToken } from './push/tokens';

/** What follows a write, by collection. */
export const triggers = {
  students: pushMovement,
  announcements: followAnnouncement,
  messages: followMessage,
  readMarks: followReadMark,
  users: followMember,
  deviceTokens: followToken,
  sessionRequests: pushRequestChange,
  resetCodes: deliverResetCode,
  mealOrders: pushOrderChange,
} satisfies { [N in CollectionName]?: Trigger<N> };
