import { z } from 'zod';
import type { CallSpecs } from '../common/call';
import { documentId } from '../common/fields';

export const announcementCalls = {
  takeDownAnnouncement: {
    who: 'manager',
    input: z.object({ announcementId: documentId }),
  },
} satisfies CallSpecs;
