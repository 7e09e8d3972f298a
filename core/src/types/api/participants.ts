import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { role } from '../fields';
import { helpDeskApi } from './help-desk';
import { participantImportApi } from './participant-import';

export const participantsApi = {
  'GET /participants': {
    summary: 'Everyone who may sign in',
    access: 'organiser',
    response: z.array(z.object({ email: z.string(), role })),
  },
  ...participantImportApi,
  ...helpDeskApi,
} satisfies Endpoints;

export interface ParticipantsEvents {
  /** Goes to the organiser whose import is being saved. */
  'participants:progress': (progress: { done: number; total: number }) => void;
}
