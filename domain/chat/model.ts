import { partition } from 'es-toolkit';
import type { Role } from '../auth/model';
import type { Attachment } from '../media/attachments';

export const MAX_MESSAGE_LENGTH = 2000;

/** One end of a room: a member, or a branch's desk. */
export interface Side {
  id: string;
  /** Empty once the account is deleted. */
  name: string;
  role: Role | 'desk';
  /** A parent's children at the other side's branch. */
  about?: string | null;
}

export interface ChatRoom {
  id: string;
  memberIds: string[];
  sides: Side[];
  /** False once the link or membership between the sides has ended. */
  open: boolean;
  lastMessageAt: number | null;
  lastMessage: Pick<Message, 'text' | 'attachment'> | null;
  /** By reader, for those who have any. Each teacher reads a desk's room for themselves. */
  unread: Record<string, number>;
  unreadBy: string[];
  /** Rises with each recount, so that a slower one that began earlier cannot overwrite it. */
  recounts: number;
}

export interface Message {
  id: string;
  roomId: string;
  senderId: string;
  senderName: string;
  /** The sender's own id, or the desk that they answer for. */
  sideId: string;
  text: string | null;
  attachment: Attachment | null;
  sentAt: number;
  readAt: number | null;
}

export interface ReadMark {
  id: string;
  userId: string;
  roomId: string;
  /** When the newest message that the reader has seen was sent. */
  upToAt: number;
  updatedAt: number;
}

const DESK = 'desk:';

export const deskOf = (branchId: string) => DESK + branchId;

/** The branch whose desk a side is, or null for a member. */
export const deskBranch = (sideId: string) =>
  sideId.startsWith(DESK) ? sideId.slice(DESK.length) : null;

export const roomIdOf = (sideIds: string[]) => [...sideIds].sort().join('_');

export const readMarkId = (userId: string, roomId: string) =>
  `${userId}_${roomId}`;

/** A room's sides as a member sees them: their own, then the other. */
export function sidesFor({ sides, memberIds }: ChatRoom, memberId: string) {
  const [[own], [other]] = partition(sides, side =>
    memberIds.includes(memberId) ? side.id === memberId : side.role === 'desk',
  );
  return { own: own!, other: other! };
}
