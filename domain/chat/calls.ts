import { z } from 'zod';
import type { CallSpecs } from '../common/call';
import { documentId } from '../common/fields';

export const chatCalls = {
  openRoom: {
    who: 'member',
    input: z.object({ otherId: documentId }),
    output: z.custom<{ roomId: string }>(),
  },
} satisfies CallSpecs;
