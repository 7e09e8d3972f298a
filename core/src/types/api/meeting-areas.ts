import * as z from 'zod';
import { editBase } from '../edit-base';
import type { Endpoints } from '../endpoint';
import { date, email, instant, requiredText } from '../fields';
import { TEXT_LIMITS } from '../limits/common';
import { AREA_LIMITS, MEETING_HOURS } from '../limits/meeting';
import { problem } from '../messages/problem';
import { resendable } from '../resendable';

export const meetingArea = z.object({
  id: z.string(),
  /** It is the `meetingPoint` of a meeting there. */
  name: z.string(),
  tables: z.number(),
  /** `HH:mm` in the forum's zone, on each of its days. */
  opens: z.string(),
  closes: z.string(),
  /** The caller is one of its hosts. */
  hosting: z.boolean(),
  /** For organisers only. */
  hostEmails: z.array(z.string()).optional(),
  /** For organisers only: the accepted meetings there that have not ended, and how many of them have no table. */
  booked: z.number().optional(),
  withoutTable: z.number().optional(),
});
export type MeetingArea = z.infer<typeof meetingArea>;

const openingTime = z
  .string()
  .refine(
    (time) =>
      /^\d\d:(00|15|30|45)$/.test(time) && time >= MEETING_HOURS.opens && time <= MEETING_HOURS.closes,
    problem('areaRules.quarterHour', MEETING_HOURS),
  );
const tableRange = problem('areaRules.tableRange', { max: AREA_LIMITS.tables });

export const areaInput = z.object({
  name: requiredText(TEXT_LIMITS.meetingPoint),
  tables: z.int(tableRange).min(1, tableRange).max(AREA_LIMITS.tables, tableRange),
  opens: openingTime.optional(),
  closes: openingTime.optional(),
  hostEmails: z
    .array(email)
    .max(AREA_LIMITS.hosts, problem('areaRules.manyHosts', { max: AREA_LIMITS.hosts }))
    .optional(),
});
export type AreaInput = z.infer<typeof areaInput>;

export const areaSheet = z.object({
  name: z.string(),
  date: z.string(),
  meetings: z.array(
    z.object({
      id: z.string(),
      start: instant,
      end: instant,
      table: z.number().nullable(),
      /** `null` for someone who has deleted their account. */
      names: z.array(z.string().nullable()),
    }),
  ),
});
export type AreaSheet = z.infer<typeof areaSheet>;

export const meetingAreasApi = {
  'GET /meeting-areas': { summary: 'The meeting areas', access: 'user', response: z.array(meetingArea) },
  'POST /meeting-areas': {
    summary: 'Add a meeting area with numbered tables',
    access: 'organiser',
    body: areaInput.extend(resendable),
    response: meetingArea,
    status: 201,
  },
  'PATCH /meeting-areas/:id': {
    summary: 'Change an area; meetings that no longer fit get another table, or stand without one',
    access: 'organiser',
    body: areaInput.partial().extend(editBase),
    response: meetingArea,
  },
  'DELETE /meeting-areas/:id': {
    summary: 'Delete an area; its meetings stand without a table',
    access: 'organiser',
  },
  'GET /meeting-areas/:id/sheet': {
    summary:
      "For an area's hosts: one day's times, tables and names; by default today or the nearest forum day",
    access: 'owner',
    costly: true,
    query: z.object({ date: date.optional() }),
    response: areaSheet,
  },
} satisfies Endpoints;

export interface MeetingAreasEvents {
  /** To the area's hosts. */
  'area-sheet:changed': (event: { areaId: string }) => void;
}
