import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { clearableText, id, instant, instantInput, text } from '../fields';
import { TEXT_LIMITS } from '../limits/common';
import { MEETING_LENGTHS } from '../limits/meeting';
import { resendable } from '../resendable';
import { personCard } from './people';
import { problem } from '../messages/problem';

const length = z.literal(MEETING_LENGTHS, problem('validation.meetingLength'));

export const meeting = z.object({
  id: z.string(),
  /** `null` once that person has deleted their account. */
  requesterId: z.string().nullable(),
  inviteeId: z.string().nullable(),
  start: instant,
  durationMin: length,
  meetingPoint: z.string(),
  /** Set where the meeting point is an area with tables, whose hosts see the time, table and names. */
  areaId: z.string().nullish(),
  /** Counted from 1. Only an accepted meeting in an area has one. */
  table: z.number().nullish(),
  /** Its area has shrunk or is gone, and has no table for it. */
  tableLost: z.boolean().optional(),
  /** Always `null` for an assistant. */
  note: z.string().nullable(),
  state: z.enum(['pending', 'accepted', 'declined', 'cancelled']),
  /** Still pending at its start. */
  expired: z.boolean(),
  /** Who declined or cancelled it; `proposal` where another time took its place, and `forum` where the forum's dates or zone ruled it out. */
  endedBy: z.enum(['requester', 'invitee', 'proposal', 'forum']).nullable(),
  /** The request or meeting for which this proposes another time. */
  replacesId: z.string().nullable(),
  /** The other person changed it, and the caller has not looked since. */
  unseen: z.boolean(),
  updatedAt: instant,
  /** The other person. */
  person: personCard.nullable(),
  /** Where they have deleted their account, the id by which they can be blocked and reported. */
  formerPersonId: z.string().nullish(),
  /** What assistants did, for which side. The two people did everything else. `name` is `null` for a deleted account. */
  assisted: z
    .array(
      z.object({
        action: z.enum(['requested', 'accepted', 'declined', 'cancelled']),
        side: z.enum(['requester', 'invitee']),
        name: z.string().nullable(),
      }),
    )
    .optional(),
});
export type Meeting = z.infer<typeof meeting>;

export const meetingTerms = z.object({
  start: instantInput,
  durationMin: length,
  meetingPoint: text(TEXT_LIMITS.meetingPoint).min(1, problem('validation.meetingPoint')),
  note: clearableText(TEXT_LIMITS.meetingNote).optional(),
  ...resendable,
});
export type MeetingTerms = z.output<typeof meetingTerms>;

export const freeDay = z.object({
  date: z.string(),
  slots: z.array(z.object({ start: instant, longestMin: length })),
});
export type FreeDay = z.infer<typeof freeDay>;

export const calendarFeed = z.object({ createdAt: instant.nullable() });
export type CalendarFeed = z.infer<typeof calendarFeed>;

/** An assistant names the person for whom they act. */
const acting = z.object({ forUserId: id.optional() });
/** With the name of an area, only times at which it has a free table are listed. */
const slotsQuery = acting.extend({ meetingPoint: text(TEXT_LIMITS.meetingPoint).optional() });

export const meetingsApi = {
  'GET /meetings': {
    summary: 'My meetings and requests, earliest first',
    access: 'user',
    response: z.array(meeting),
  },
  'GET /meetings/slots': {
    summary: 'The times at which I and another person are both free, for each remaining day',
    access: 'user',
    costly: true,
    query: slotsQuery.extend({ inviteeId: id }),
    response: z.array(freeDay),
  },
  'POST /meetings': {
    summary: 'Request a meeting',
    access: 'user',
    query: acting,
    body: meetingTerms.extend({ inviteeId: id }),
    response: meeting,
    status: 201,
  },
  'POST /meetings/:id/accept': {
    summary: 'Accept a request',
    access: 'owner',
    query: acting,
    response: meeting,
  },
  'POST /meetings/:id/decline': {
    summary: 'Decline a request',
    access: 'owner',
    query: acting,
    response: meeting,
  },
  'POST /meetings/:id/cancel': {
    summary: 'Cancel a meeting or withdraw a request',
    access: 'owner',
    query: acting,
    response: meeting,
  },
  'GET /meetings/:id/slots': {
    summary: 'The times to which a request or meeting could move',
    access: 'owner',
    costly: true,
    query: slotsQuery,
    response: z.array(freeDay),
  },
  'POST /meetings/:id/propose': {
    summary: 'Propose another time; an accepted meeting stands until the proposal is accepted',
    access: 'owner',
    query: acting,
    body: meetingTerms,
    response: meeting,
    status: 201,
  },
  'POST /meetings/seen': {
    summary: 'Mark as seen what had changed by a time',
    access: 'user',
    body: z.object({ upTo: instantInput }),
  },
  'GET /me/calendar': {
    summary: 'My day as an iCalendar file',
    access: 'user',
    costly: true,
    file: 'text/calendar',
  },
  'GET /me/calendar-feed': {
    summary: 'When my private calendar address was made, if I have one',
    access: 'user',
    response: calendarFeed,
  },
  'POST /me/calendar-feed': {
    summary: 'Make a private calendar address, which ends the one before and is shown only now',
    access: 'user',
    response: calendarFeed.extend({ url: z.string() }),
    status: 201,
  },
  'DELETE /me/calendar-feed': { summary: 'End my private calendar address', access: 'user' },
  'GET /calendars/:secret/my-day.ics': {
    summary: 'My day, for calendar apps that follow my private address',
    access: 'link',
    file: 'text/calendar',
  },
} satisfies Endpoints;

export type MeetingNews =
  'requested' | 'proposed' | 'accepted' | 'declined' | 'cancelled' | 'withdrawn' | 'unmoved' | 'reseated';

export interface MeetingsEvents {
  /** `news` is set for the person who did not act, where it is worth telling them. */
  'meetings:changed': (event: { news: MeetingNews | null }) => void;
}
