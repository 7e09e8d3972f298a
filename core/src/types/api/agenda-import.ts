import * as z from 'zod';
import { AGENDA_IMPORT_LIMITS } from '../limits/agenda-import';
import type { Endpoints } from '../endpoint';
import { email, flag, id, instant } from '../fields';
import { importMapping, understoodFile } from '../import-mapping';
import { SIZE_LIMITS } from '../limits/common';
import { handEdit, importApproval, previewFields } from '../preview';

export const agendaFormat = z.enum([
  'frab-xml',
  'frab-json',
  'pretalx-json',
  'sessionize',
  'icalendar',
  'spreadsheet',
]);
export type AgendaFormat = z.infer<typeof agendaFormat>;

export const dateOrder = z.enum(['dmy', 'mdy'], 'Use dmy (day first) or mdy (month first).');
export type DateOrder = z.infer<typeof dateOrder>;

export const agendaImportQuery = z.object({
  dryRun: flag.optional(),
  /** Allows an import that cancels most of its source's sessions. */
  confirm: flag.optional(),
  dateOrder: dateOrder.optional(),
  /** The id of the earlier import that this file updates, or `new`. By default it is told from the file. */
  source: id.optional(),
});
export type AgendaImportQuery = z.infer<typeof agendaImportQuery>;

export const agendaImportOptions = importApproval.extend({
  /** With it, a preview describes a file that needs a choice, instead of refusing it. */
  mapping: importMapping.optional(),
});
export type AgendaImportOptions = z.infer<typeof agendaImportOptions>;

const importProblem = z.object({ where: z.string(), title: z.string(), reason: z.string() });
export type ImportProblem = z.infer<typeof importProblem>;

export const CHANGE_KINDS = [
  'cancelled',
  'moved',
  'retitled',
  'restored',
  'edited',
  'added',
  'kept',
] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

const importChange = z.object({
  title: z.string(),
  start: instant,
  /** Sentences such as "Room: Hall A → Hall B". */
  details: z.array(z.string()),
  bookmarks: z.number(),
});
export type ImportChange = z.infer<typeof importChange>;

/** A session that is both moved and retitled is in both groups. `kept` holds hand edits of fields that the file did not change. */
const changeGroup = z.object({ kind: z.enum(CHANGE_KINDS), count: z.number(), items: z.array(importChange) });

const importSource = z.object({
  id: z.string(),
  name: z.string(),
  importedAt: instant,
  sessions: z.number(),
});
export type ImportSource = z.infer<typeof importSource>;

/** `added`, `changed`, `unchanged` and `skipped` add up to the entries of the file. */
export const agendaImportReport = z.object({
  ...previewFields,
  applied: z.boolean(),
  added: z.number(),
  changed: z.number(),
  removed: z.number(),
  unchanged: z.number(),
  skipped: z.number(),
  problems: z.array(importProblem),
  /** What was assumed or shortened on the way. */
  notes: z.array(z.string()),
  understood: understoodFile,
  format: agendaFormat,
  assumedTimezone: z.string().nullable(),
  /** The earlier import that this file updates. */
  source: importSource.nullable(),
  needsConfirmation: z.boolean(),
  groups: z.array(changeGroup),
  /** Every edit of a session or speaker for which the file has a newer value. */
  handEdits: z.array(handEdit),
  newRooms: z.number(),
  newSpeakers: z.number(),
  changedSpeakers: z.number(),
  /** Bookmarks on sessions that change, their owners, and those of them who get a push. */
  touched: z.object({ bookmarks: z.number(), people: z.number(), peopleNotified: z.number() }),
});
export type AgendaImportReport = z.infer<typeof agendaImportReport>;

const linkCandidate = z.object({
  email: z.string(),
  name: z.string().nullable(),
  organisation: z.string().nullable(),
});

const speakerMatch = z.object({
  speakerId: z.string(),
  name: z.string(),
  organisation: z.string().nullable(),
  /** One of their sessions, to tell namesakes apart. */
  sessionTitle: z.string().nullable(),
  /** With `several`, more than one participant or speaker has the name or address. */
  matchedBy: z.enum(['email', 'name', 'several']),
  candidates: z.array(linkCandidate),
});
export type SpeakerMatch = z.infer<typeof speakerMatch>;

const speakerMatches = z.object({
  matches: z.array(speakerMatch),
  linked: z.number(),
  unmatched: z.number(),
});
export type SpeakerMatches = z.infer<typeof speakerMatches>;

export const agendaImportApi = {
  'POST /import/agenda': {
    summary: 'Import or re-import a programme; with dryRun, only preview it',
    access: 'organiser',
    takesApiKey: true,
    query: agendaImportQuery,
    upload: { maxBytes: SIZE_LIMITS.importBytes },
    body: agendaImportOptions,
    response: agendaImportReport,
  },
  'GET /import/agenda/sources': {
    summary: 'The programmes imported so far',
    access: 'organiser',
    takesApiKey: true,
    response: z.array(importSource),
  },
  'GET /import/agenda/template': {
    summary: 'A spreadsheet to fill in, with example rows',
    access: 'organiser',
    file: 'text/csv',
  },
  'GET /import/speaker-links': {
    summary: 'Unlinked speakers who match a participant by e-mail or name',
    access: 'organiser',
    response: speakerMatches,
  },
  'POST /import/speaker-links': {
    summary: 'Link speakers to participants, all or none',
    access: 'organiser',
    body: z.object({
      links: z
        .array(z.object({ speakerId: id, email }))
        .min(1, 'Choose at least one speaker.')
        .max(AGENDA_IMPORT_LIMITS.linksAtOnce),
    }),
    response: z.object({ linked: z.number() }),
  },
} satisfies Endpoints;

export type ImportStage = 'reading' | 'comparing' | 'saving';

export interface AgendaImportEvents {
  /** Sent to the organiser who is importing. */
  'agenda-import:progress': (event: { stage: ImportStage }) => void;
}
