import { setImmediate as nextTurn } from 'node:timers/promises';
import type {
  ParticipantImportOptions,
  ParticipantImportReport,
  RowRemark,
} from '@core/types/api/participant-import';
import type { HandEdit } from '@core/types/preview';
import { countOf } from '@core/utils/count-of';
import { requireAsPreviewed } from '../../guards/as-previewed';
import type { Context } from '../../lib/context';
import { runInWorker } from '../../lib/worker-task';
import type { Actor } from '../../types/actor';
import type { Db } from '../../types/database';
import type { ListedPerson } from '../../types/participant-list';
import { chunks } from '../../utils/chunks';
import { followAddresses } from '../../utils/follow-addresses';
import { planListEntry, type PlannedEntry } from '../../utils/plan-list-entry';
import { fingerprintOf, HandEdits, handEditsSentence } from '../../utils/previews';
import type { readParticipantUpload } from '../../utils/read-participant-list';
import { peopleChanged } from '../account/people-changes.service';
import { recordAction } from '../audit/audit.service';
import { forgetFormerAddresses, selectFormerAddresses } from './corrections.queries';
import { changeList, endDeskSignIns, indexList } from './list-changes.service';
import { selectEntries, upsertEntries } from './participant-import.queries';
import { selectRegistrants, selectSuspended } from './registrants.queries';

const SAMPLE_SIZE = 5;

type PlannedRow = PlannedEntry & { row: number };

/** What the organiser agreed to. */
interface Choices {
  confirmed: boolean;
  handEdits: HandEdits;
}

async function planRows(
  db: Db,
  people: ListedPerson[],
  { confirmed, handEdits }: Choices,
): Promise<PlannedRow[]> {
  const emails = people.map(({ email }) => email);
  const stored = await selectEntries(db, emails);
  const suspended = await selectSuspended(db, emails);
  return people.map((person) => ({
    row: person.row,
    ...planListEntry(person, stored.get(person.email), confirmed, handEdits),
    ...(suspended.has(person.email) && { note: 'Stays suspended.' }),
  }));
}

const emailsOf = (rows: PlannedRow[]): string[] => rows.map(({ entry }) => entry.email);

function saveRows(
  ctx: Context,
  actor: Actor,
  people: ListedPerson[],
  choices: Choices,
): Promise<PlannedRow[]> {
  return changeList(ctx, async (tx) => {
    const rows = await planRows(tx, people, choices);
    await forgetFormerAddresses(tx, emailsOf(rows.filter(({ outcome }) => outcome === 'added')));
    const written = rows.filter(({ outcome }) => outcome !== 'unchanged');
    await upsertEntries(
      tx,
      written.map(({ entry }) => entry),
      ctx.clock.now(),
    );
    await peopleChanged(ctx, tx, emailsOf(written.filter(({ outcome }) => outcome === 'changed')));
    const promoted = choices.confirmed ? emailsOf(rows.filter(({ asksOrganiser }) => asksOrganiser)) : [];
    if (promoted.length > 0) {
      await endDeskSignIns(ctx, tx, promoted, 'organiser');
      await recordAction(
        ctx,
        tx,
        actor,
        'person.role-changed',
        `Made organisers by an import: ${promoted.join(', ')}.`,
      );
    }
    return rows;
  });
}

async function registeredAmong(
  ctx: Context,
  emails: string[],
): Promise<ParticipantImportReport['cancelled']> {
  if (emails.length > 0) await indexList(ctx);
  const people = await selectRegistrants(ctx.db, emails);
  return people.flatMap(({ deskId, email, name, role }) =>
    deskId && role !== 'organiser' ? [{ id: deskId, email, name }] : [],
  );
}

interface ListPlan {
  rows: PlannedRow[];
  skipped: RowRemark[];
  handEdits: HandEdit[];
}

/** Gives `step` a thousand people at a time, with votes in between. */
async function goThrough(
  listed: ListedPerson[],
  former: Map<string, string | null>,
  { confirmOrganisers: confirmed = false, replaceEdits }: ParticipantImportOptions,
  step: (people: ListedPerson[], choices: Choices) => Promise<PlannedRow[]>,
  onProgress?: (progress: { done: number; total: number }) => void,
): Promise<ListPlan> {
  const handEdits = new HandEdits(replaceEdits);
  const { people, skipped } = followAddresses(listed, former, handEdits);
  const rows: PlannedRow[] = [];
  for (const chunk of chunks(people)) {
    await nextTurn();
    rows.push(...(await step(chunk, { confirmed, handEdits })));
    onProgress?.({ done: rows.length, total: people.length });
  }
  return { rows, skipped, handEdits: handEdits.found };
}

/**
 * The whole file is read before anything is written. It is then saved a thousand people at a time, with
 * votes in between; an import that is cut short is finished by sending the file again.
 */
export async function importParticipants(
  ctx: Context,
  actor: Actor,
  bytes: Buffer,
  { columns, dryRun = false, ...options }: ParticipantImportOptions & { dryRun?: boolean },
): Promise<ParticipantImportReport> {
  const { people, ...list } = await runInWorker<typeof readParticipantUpload>('participants', {
    bytes,
    columns,
  });
  const former = await selectFormerAddresses(ctx.db, [
    ...people.map(({ email }) => email),
    ...list.cancelled,
  ]);
  const announce = (progress: { done: number; total: number }): void =>
    ctx.realtime.toUsers([actor.id], 'participants:progress', progress);
  const plan = (chosen: ParticipantImportOptions, onProgress?: typeof announce): Promise<ListPlan> =>
    goThrough(people, former, chosen, (chunk, choices) => planRows(ctx.db, chunk, choices), onProgress);

  // The fingerprint is that of the preview, in which nothing is agreed to yet.
  const previewed = await plan({}, dryRun ? announce : undefined);
  const fingerprint = fingerprintOf(previewed);
  let result = previewed;
  if (!dryRun) {
    requireAsPreviewed(options.fingerprint, fingerprint);
    result = await goThrough(
      people,
      former,
      options,
      (chunk, choices) => saveRows(ctx, actor, chunk, choices),
      announce,
    );
  } else if (options.confirmOrganisers || options.replaceEdits?.length) result = await plan(options);

  const { rows, handEdits } = result;
  const problems = [...list.problems, ...result.skipped].sort((a, b) => a.row - b.row);
  const imported = new Set(emailsOf(rows));
  const cancelled = new Set(list.cancelled.map((email) => former.get(email) ?? email));
  const counts = { added: 0, changed: 0, unchanged: 0 };
  for (const { outcome } of rows) counts[outcome] += 1;
  if (!dryRun) {
    const detail = `Imported ${countOf(rows.length, 'person', 'people')}: ${counts.added} new, ${counts.changed} changed. Rows skipped: ${problems.length}.${handEditsSentence(handEdits)}`;
    await ctx.write((tx) => recordAction(ctx, tx, actor, 'participants.imported', detail));
  }
  const notes = rows.flatMap(({ row, entry, note }) =>
    note ? [{ row, value: entry.email, reason: note }] : [],
  );
  return {
    ...list,
    ...counts,
    ...{ fingerprint, handEdits, problems },
    imported: rows.length,
    skipped: problems.length,
    notes: [...list.notes, ...notes].sort((a, b) => a.row - b.row),
    sample: rows.slice(0, SAMPLE_SIZE).map(({ entry }) => entry),
    organisersRequested: rows.filter(({ asksOrganiser }) => asksOrganiser).map(({ entry }) => entry),
    cancelled: await registeredAmong(
      ctx,
      [...cancelled].filter((email) => !imported.has(email)),
    ),
  };
}
