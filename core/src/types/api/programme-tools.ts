import * as z from 'zod';
import { editBase } from '../edit-base';
import type { Endpoints } from '../endpoint';
import { flag, id, instant, requiredText } from '../fields';
import { AGENDA_LIMITS } from '../limits/agenda';
import { TEXT_LIMITS } from '../limits/common';
import { TRANSLATED_FIELDS } from '../limits/translations';
import { asPreviewed, previewFields } from '../preview';
import { resendable } from '../resendable';
import { translatable, translated } from '../translation-fields';
import { sessionPatch, sessionType } from './agenda';

/** A type that the organisers named. Its sessions behave like those of the type that it is `basedOn`. */
const ownType = z.object({ id: z.string(), name: z.string(), basedOn: sessionType, ...translated });
export type OwnType = z.infer<typeof ownType>;

export const ownTypePatch = z
  .object({ name: requiredText(TEXT_LIMITS.typeName), basedOn: sessionType })
  .extend(translatable(TRANSLATED_FIELDS.sessionType))
  .partial();
export type OwnTypePatch = z.output<typeof ownTypePatch>;

const bulkPatch = sessionPatch
  .pick({ start: true, end: true, roomId: true, track: true, type: true, ownTypeId: true })
  .extend({ id, cancelled: z.boolean().optional(), liveEnabled: z.boolean().optional() });
export type BulkPatch = z.input<typeof bulkPatch>;

const bulkInput = z.object({
  sessions: z.array(bulkPatch).min(1).max(AGENDA_LIMITS.changedAtOnce),
  ...asPreviewed,
});
export type BulkInput = z.output<typeof bulkInput>;

const bulkValues = z.object({
  start: instant,
  end: instant,
  roomId: z.string().nullable(),
  track: z.string().nullable(),
  type: sessionType,
  ownTypeId: z.string().nullable(),
  cancelled: z.boolean(),
  liveEnabled: z.boolean(),
});
export type BulkValues = z.infer<typeof bulkValues>;

const bulkReport = z.object({
  /** Only the sessions that really change, by their present start. */
  changes: z.array(z.object({ id: z.string(), title: z.string(), from: bulkValues, to: bulkValues })),
  /** How many people get a push. */
  notified: z.int(),
  ...previewFields,
});
export type BulkReport = z.infer<typeof bulkReport>;

export const programmeToolsApi = {
  'PATCH /sessions': {
    summary: 'Change several sessions at once, with one push for each person; `dryRun` only previews',
    access: 'organiser',
    query: z.object({ dryRun: flag.optional() }),
    body: bulkInput,
    response: bulkReport,
  },
  'GET /session-types': {
    summary: "The organisers' own session types",
    access: 'organiser',
    response: z.array(ownType),
  },
  'POST /session-types': {
    summary: 'Add a session type',
    access: 'organiser',
    body: ownTypePatch.required({ name: true }).extend(resendable),
    response: ownType,
    status: 201,
  },
  'PATCH /session-types/:id': {
    summary: 'Rename a session type, or base it and its sessions on another type',
    access: 'organiser',
    body: ownTypePatch.extend(editBase),
    response: ownType,
  },
  'DELETE /session-types/:id': { summary: 'Delete a session type that no session has', access: 'organiser' },
} satisfies Endpoints;
