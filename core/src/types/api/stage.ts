import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { instant } from '../fields';
import { resendable } from '../resendable';
import type { Poll } from './polls';
import type { Question } from './questions';

export const stageLink = z.object({ id: z.string(), sessionId: z.string(), createdAt: instant });
export type StageLink = z.infer<typeof stageLink>;

export const stageApi = {
  'GET /live/:sessionId/stage-links': {
    summary: "A session's stage links",
    access: 'organiser',
    response: z.array(stageLink),
  },
  'POST /live/:sessionId/stage-links': {
    summary: 'Make a link for a projector; only this answer holds its address',
    access: 'organiser',
    body: z.object(resendable),
    response: stageLink.extend({ url: z.string(), token: z.string() }),
    status: 201,
  },
  'DELETE /stage-links/:id': { summary: 'Revoke a stage link and dismiss its screens', access: 'organiser' },
} satisfies Endpoints;

export type StageQuestion = Pick<Question, 'id' | 'text' | 'authorName' | 'upvoteCount'>;

/** All that a projector shows. */
export interface StageState {
  /** `locale` is the forum's first language. */
  forum: { name: string; logoUrl: string | null; accentColor: string; timezone: string; locale: string };
  /** `null`, with no poll or question, while the agenda is held back. */
  session: {
    title: string;
    start: string;
    end: string;
    cancelled: boolean;
    liveEnabled: boolean;
    joinUrl: string;
  } | null;
  /** The open poll, or else the one that was opened last. */
  poll: Poll | null;
  /** The question that a moderator put on stage. */
  chosen: StageQuestion | null;
  /** The most upvoted of the other approved questions. */
  top: StageQuestion[];
}

/**
 * The events of `STAGE_NAMESPACE`. The whole state comes on every connection and every change, so a
 * screen fetches nothing. A revoked link is disconnected, and then refused as `unauthorized`.
 */
export interface StageEvents {
  'stage:state': (state: StageState) => void;
}
