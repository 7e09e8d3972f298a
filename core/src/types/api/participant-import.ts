import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { flag, role } from '../fields';
import { importMapping, understoodFile } from '../import-mapping';
import { SIZE_LIMITS } from '../limits/common';
import { PARTICIPANT_FIELDS } from '../participant-columns';
import { handEdit, importApproval, previewFields } from '../preview';
import { TABLE_LIMITS } from '../table';

const field = z.enum(PARTICIPANT_FIELDS);
const column = z.int().min(0).max(TABLE_LIMITS.columns).nullable();

const rowRemark = z.object({ row: z.number(), value: z.string(), reason: z.string() });
export type RowRemark = z.infer<typeof rowRemark>;

const namedAddress = z.object({ email: z.string(), name: z.string().nullable() });

export const participantImportOptions = importApproval.extend({
  /** With it, a preview describes a file that needs a choice, instead of refusing it. */
  mapping: importMapping.optional(),
  /** The column of a field by its index, for this request only. */
  columns: z.partialRecord(field, column).optional(),
  /** Makes organisers of the people in the preview's `organisersRequested`. */
  confirmOrganisers: z.boolean().optional(),
});
export type ParticipantImportOptions = z.infer<typeof participantImportOptions>;

export const participantImportReport = z.object({
  ...previewFields,
  /** People in the file who are on the list afterwards: `added` + `changed` + `unchanged`. */
  imported: z.number(),
  skipped: z.number(),
  problems: z.array(rowRemark),
  added: z.number(),
  changed: z.number(),
  unchanged: z.number(),
  /** Rows that are imported, but not quite as written. Row 0 stands for the whole file. */
  notes: z.array(rowRemark),
  /** Every correction at the help desk with which the file disagrees. */
  handEdits: z.array(handEdit),
  /** The registration service whose export this is. */
  source: z.string().nullable(),
  understood: understoodFile,
  /** The groups that the file names and the forum does not have yet. */
  newGroups: z.array(z.string()),
  headers: z.array(z.object({ name: z.string(), example: z.string() })),
  columns: z.record(field, column),
  /** The first few people, as they are stored. */
  sample: z.array(namedAddress.extend({ organisation: z.string().nullable(), role })),
  /** People whom the file makes organisers, once that is confirmed. */
  organisersRequested: z.array(namedAddress),
  /** Registered people whose only ticket is cancelled. The import leaves them on the list. */
  cancelled: z.array(namedAddress.extend({ id: z.string() })),
});
export type ParticipantImportReport = z.infer<typeof participantImportReport>;

export const participantImportApi = {
  'POST /import/participants': {
    summary: 'Import a participant list from CSV, xlsx or plain addresses; dryRun previews',
    access: 'organiser',
    takesApiKey: true,
    query: z.object({ dryRun: flag.optional() }),
    upload: { maxBytes: SIZE_LIMITS.importBytes },
    body: participantImportOptions,
    response: participantImportReport,
  },
} satisfies Endpoints;
