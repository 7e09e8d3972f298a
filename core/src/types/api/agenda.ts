import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { imageUrl, instant } from '../fields';

export const SESSION_TYPES = ['keynote', 'panel', 'workshop', 'talk', 'break'] as const;
export const sessionType = z.enum(SESSION_TYPES);
export type SessionType = z.infer<typeof sessionType>;

export const sessionStatus = z.enum(['scheduled', 'live', 'ended', 'cancelled']);
export type SessionStatus = z.infer<typeof sessionStatus>;

/** A session as devices keep it: no long text, and nothing that follows the clock. */
export const sessionRow = z.object({
  id: z.string(),
  title: z.string(),
  type: sessionType,
  track: z.string().nullable(),
  roomId: z.string().nullable(),
  start: instant,
  end: instant,
  speakerIds: z.array(z.string()),
  liveEnabled: z.boolean(),
  cancelled: z.boolean(),
  updatedAt: instant,
});
export type SessionRow = z.infer<typeof sessionRow>;

export const room = z.object({
  id: z.string(),
  name: z.string(),
  floorId: z.string().nullable(),
  x: z.number().nullable(),
  y: z.number().nullable(),
});
export type Room = z.infer<typeof room>;

export const speaker = z.object({
  id: z.string(),
  name: z.string(),
  title: z.string().nullable(),
  organisation: z.string().nullable(),
  photoUrl: imageUrl,
  /** The linked participant, once they have signed in. */
  userId: z.string().nullable(),
});
export type Speaker = z.infer<typeof speaker>;

export const agendaApi = {} satisfies Endpoints;

export interface AgendaEvents {
  'session:changed': (event: { rev: number; sessions: SessionRow[]; removed: string[] }) => void;
}

export interface AgendaCollections {
  sessions: SessionRow;
  rooms: Room;
  speakers: Speaker;
  sessionTexts: { id: string; description: string };
  speakerTexts: { id: string; bio: string };
}
