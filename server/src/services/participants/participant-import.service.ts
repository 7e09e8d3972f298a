import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ParticipantImportOptions, ParticipantImportReport } from '@core/types/api/participant-import';
import { countOf } from '@core/utils/count-of';
import type { Context } from '../../lib/context';
import { runInWorker } from '../../lib/worker-task';
import type { Actor } from '../../types/actor';
import type { Db } from '../../types/database';
import type { ListedPerson } from '../../types/participant-list';
import { chunks } from '../../utils/chunks';
import { planListEntry, type PlannedEntry } from '../../utils/plan-list-entry';
import type { readParticipantUpload } from '../../utils/read-participant-list';
import { peopleChanged } from '../account/people-changes.service';
import { recordAction } from '../audit/audit.service';
import { changeList, endDeskSignIns, indexList } from './list-changes.service';
import { selectEntries, upsertEntries } from './participant-import.queries';
import { selectRegistrants, selectSuspended } from './registrants.queries';

const SAMPLE_SIZE = 5;

type PlannedRow = PlannedEntry & { row: number };

async function planRows(db: Db, people: ListedPerson[], confirmed: boolean): Promise<PlannedRow[]> {
  const emails = people.map(({ email }) => email);
  const stored = await selectEntries(db, emails);
  const suspended = await selectSuspended(db, emails);
  return people.map((person) => ({
    row: person.row,
    ...planListEntry(person, stored.get(person.email), confirmed),
    ...(suspended.has(person.email) && { note: 'Stays suspended.' }),
  }));
}

const emailsOf = (rows: PlannedRow[]): string[] => rows.map(({ entry }) => entry.email);

function saveRows(
  ctx: Context,
  actor: Actor,
  people: ListedPerson[],
  confirmed: boolean,
): Promise<PlannedRow[]> {
  return changeList(ctx, async (tx) => {
    const rows = await planRows(tx, people, confirmed);
    const written = rows.filter(({ outcome }) => outcome !== 'unchanged');
    await upsertEntries(
      tx,
      written.map(({ entry }) => entry),
      ctx.clock.now(),
    );
    await peopleChanged(ctx, tx, emailsOf(written.filter(({ outcome }) => outcome === 'changed')));
    const promoted = confirmed ? emailsOf(rows.filter(({ asksOrganiser }) => asksOrganiser)) : [];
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

/**
 * The whole file is read before anything is written. It is then saved a thousand people at a time, with
 * votes in between; an import that is cut short is finished by sending the file again.
 */
export async function importParticipants(
  ctx: Context,
  actor: Actor,
  bytes: Buffer,
  { columns, confirmOrganisers = false, dryRun = false }: ParticipantImportOptions & { dryRun?: boolean },
): Promise<ParticipantImportReport> {
  const { people, ...list } = await runInWorker<typeof readParticipantUpload>('participants', {
    bytes,
    columns,
  });
  const rows: PlannedRow[] = [];
  for (const chunk of chunks(people)) {
    await nextTurn();
    rows.push(
      ...(await (dryRun
        ? planRows(ctx.db, chunk, confirmOrganisers)
        : saveRows(ctx, actor, chunk, confirmOrganisers))),
    );
    ctx.realtime.toUsers([actor.id], 'participants:progress', { done: rows.length, total: people.length });
  }
  const counts = { added: 0, changed: 0, unchanged: 0 };
  for (const { outcome } of rows) counts[outcome] += 1;
  if (!dryRun) {
    const detail = `Imported ${countOf(people.length, 'person', 'people')}: ${counts.added} new, ${counts.changed} changed. Rows skipped: ${list.problems.length}.`;
    await ctx.write((tx) => recordAction(ctx, tx, actor, 'participants.imported', detail));
  }
  const notes = rows.flatMap(({ row, entry, note }) =>
    note ? [{ row, value: entry.email, reason: note }] : [],
  );
  return {
    ...list,
    ...counts,
    imported: people.length,
    skipped: list.problems.length,
    notes: [...list.notes, ...notes].sort((a, b) => a.row - b.row),
    sample: rows.slice(0, SAMPLE_SIZE).map(({ entry }) => entry),
    organisersRequested: rows.filter(({ asksOrganiser }) => asksOrganiser).map(({ entry }) => entry),
    cancelled: await registeredAmong(ctx, list.cancelled),
  };
}
