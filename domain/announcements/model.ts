import { z } from 'zod';
import type { User } from '../auth/model';
import { DAY } from '../common/calendar';
import { line, paragraph } from '../common/fields';
import type { Attachment } from '../media/attachments';

export const MAX_ATTACHMENTS = 5;

export const announcementText = z.object({
  title: line(100),
  body: paragraph(5000),
  pinned: z.boolean(),
});

export interface Announcement extends z.output<typeof announcementText> {
  id: string;
  branchId: string;
  authorId: string;
  authorName: string;
  attachments: Attachment[];
  publishedAt: number;
  editedAt: number | null;
}

/** The announcements that a member opened last, under the member's id. */
export interface AnnouncementMarks {
  id: string;
  readIds: string[];
}

export const MAX_READ_IDS = 200;

/** Those from before the member joined, or over 30 days old, are not news. */
export const isUnread = (
  { id, authorId, publishedAt }: Announcement,
  member: User,
  readIds: string[],
  now: number,
) =>
  authorId !== member.id &&
  publishedAt > Math.max(member.createdAt, now - 30 * DAY) &&
  !readIds.includes(id);
