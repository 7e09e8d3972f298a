import * as z from 'zod';
import { editBase } from '../edit-base';
import type { Endpoints } from '../endpoint';
import { id, instant, instantInput } from '../fields';
import { MEETING_LIMITS } from '../limits/meeting';

export const unavailableTime = z.object({ id: z.string(), start: instant, end: instant });
export type UnavailableTime = z.infer<typeof unavailableTime>;

export const unavailableInput = z.object({ start: instantInput, end: instantInput });

export const meetingRule = z.object({
  /** The group's id. */
  id: z.string(),
  name: z.string(),
  /** Only members of `fromGroupIds` may send its members a meeting request. */
  restricted: z.boolean(),
  fromGroupIds: z.array(z.string()),
});
export type MeetingRule = z.infer<typeof meetingRule>;

export const rulePatch = z
  .object({ restricted: z.boolean(), fromGroupIds: z.array(id).max(MEETING_LIMITS.senderGroups) })
  .partial();
export type RulePatch = z.infer<typeof rulePatch>;

export const availabilityApi = {
  'GET /unavailable-times': {
    summary: 'The times at which I take no meetings, earliest first',
    access: 'user',
    response: z.array(unavailableTime),
  },
  'POST /unavailable-times': {
    summary: 'Mark a time as not available; the same time again adds nothing',
    access: 'user',
    body: unavailableInput,
    response: unavailableTime,
    status: 201,
  },
  'DELETE /unavailable-times/:id': { summary: 'Be available at that time again', access: 'owner' },
  'GET /meeting-rules': {
    summary: 'For each group, who may ask its members for a meeting',
    access: 'organiser',
    response: z.array(meetingRule),
  },
  'PATCH /meeting-rules/:id': {
    summary: 'Set which groups may ask the members of the group with this id for a meeting',
    access: 'organiser',
    body: rulePatch.extend(editBase),
    response: meetingRule,
  },
} satisfies Endpoints;
