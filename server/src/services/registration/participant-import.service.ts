import type {
  ParticipantImportOptions,
  ParticipantImportReport,
  RowRemark,
} from '@core/types/api/participant-import';
import type { Wording } from '@core/utils/i18n/wording';
import { phrase } from '@core/types/messages/phrase';
import { requireMayMakeOrganisers } from '../../guards/api-key';
import { requireAsPreviewed } from '../../guards/as-previewed';
import type { Context } from '../../lib/runtime/context';
import { runInWorker } from '../../lib/concurrency/worker-task';
import type { Actor } from '../../types/actor';
import type { readParticipantUpload } from '../../utils/registration/read-participant-list';
import { peopleChanged } from '../account/people-changes.service';
import { wordUnderstood } from '../../utils/mapping/word-understood';
import { getForum } from '../forum/forum.service';
import { recordAction } from '../audit/audit.service';
import { withHandEdits, wordedEdits } from '../../utils/collections/previews';
import type { ListedPerson, ListRemark } from '../../types/participant-list';
import { forgetFormerAddresses, selectFormerAddresses } from './corrections.queries';
import { changeList, endDeskSignIns, indexList } from './list-changes.service';
import {
  type Choices,
  type FormerAddresses,
  goThrough,
  type ListPlan,
  type PlannedRow,
  planRows,
  readFormerAddresses,
} from './list-plan.service';
import { newGroupsOf, saveExtras } from './list-extras.service';
import { saveListMapping, selectListMappings } from './list-mappings.queries';
import { upsertEntries } from './participant-import.queries';
import { selectRegistrants } from './registrants.queries';

const SAMPLE_SIZE = 5;

const emailsOf = (rows: PlannedRow[]): string[] => rows.map(({ entry }) => entry.email);

function saveRows(
  ctx: Context,
  actor: Actor,
  people: ListedPerson[],
  former: FormerAddresses,
  choices: Choices,
): Promise<PlannedRow[]> {
  return changeList(ctx, async (tx) => {
    // An address that the desk has corrected or removed since this import began is passed over.
    const corrected = await selectFormerAddresses(
      tx,
      people.map(({ email }) => email),
    );
    const standing = people.filter(({ email }) => !corrected.has(email) || former.has(email));
    const rows = await planRows(tx, standing, choices);
    await forgetFormerAddresses(
      tx,
      emailsOf(rows).filter((email) => corrected.has(email)),
    );
    const written = rows.filter(({ outcome }) => outcome !== 'unchanged');
    await upsertEntries(
      tx,
      written.map(({ entry }) => entry),
      ctx.clock.now(),
    );
    await saveExtras(ctx, tx, written);
    await peopleChanged(ctx, tx, emailsOf(written.filter(({ outcome }) => outcome === 'changed')));
    const promoted = choices.confirmed ? emailsOf(rows.filter(({ asksOrganiser }) => asksOrganiser)) : [];
    if (promoted.length > 0) {
      await endDeskSignIns(ctx, tx, promoted, 'organiser');
      await recordAction(
        ctx,
        tx,
        actor,
        'person.role-changed',
        phrase('log.madeOrganisers', { emails: promoted.join(', ') }),
      );
    }
    return rows;
  });
}

/** Imports people who come from no file. What the help desk corrected or removed stays so. */
export async function registerPeople(
  ctx: Context,
  actor: Actor,
  people: ListedPerson[],
): Promise<PlannedRow[]> {
  const former = await readFormerAddresses(
    ctx.db,
    people.map(({ email }) => email),
  );
  const save = (chunk: ListedPerson[], choices: Choices): Promise<PlannedRow[]> =>
    saveRows(ctx, actor, chunk, former, choices);
  return (await goThrough(people, former, {}, save)).rows;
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
 * The whole file is read before anything is written. It is then saved a thousand people at a time, and
 * other requests run between the batches. An import that is cut short is finished by sending the file again.
 */
export async function importParticipants(
  ctx: Context,
  actor: Actor,
  bytes: Buffer,
  { columns, mapping, dryRun = false, ...options }: ParticipantImportOptions & { dryRun?: boolean },
  wording: Wording,
): Promise<ParticipantImportReport> {
  if (options.confirmOrganisers) requireMayMakeOrganisers(actor);
  const { people, remember, ...list } = await runInWorker<typeof readParticipantUpload>('participants', {
    bytes,
    columns,
    mapping,
    mayAsk: dryRun && mapping !== undefined,
    remembered: await selectListMappings(ctx.db),
    interests: (await getForum(ctx)).interests,
  });
  const newGroups = await newGroupsOf(ctx.db, people);
  const former = await readFormerAddresses(ctx.db, [...people.map(({ email }) => email), ...list.cancelled]);
  const announce = (progress: { done: number; total: number }): void =>
    ctx.realtime.toUsers([actor.id], 'participants:progress', progress);
  const plan = (chosen: ParticipantImportOptions, onProgress?: typeof announce): Promise<ListPlan> =>
    goThrough(people, former, chosen, (chunk, choices) => planRows(ctx.db, chunk, choices), onProgress);

  // A preview's fingerprint is computed from the plan without any of the organiser's confirmations.
  if (!dryRun && options.fingerprint) requireAsPreviewed(options.fingerprint, (await plan({})).fingerprint);
  const result = dryRun
    ? await plan(options, announce)
    : await goThrough(
        people,
        former,
        options,
        (chunk, choices) => saveRows(ctx, actor, chunk, former, choices),
        announce,
      );
  const agreesAlready = dryRun && (options.confirmOrganisers || options.replaceEdits?.length);
  const { fingerprint } = agreesAlready ? await plan({}) : result;

  const { rows, handEdits } = result;
  const problems = [...list.problems, ...result.skipped].sort((a, b) => a.row - b.row);
  const imported = new Set(emailsOf(rows));
  const cancelled = new Set(list.cancelled.map((email) => former.get(email) ?? email));
  const counts = { added: 0, changed: 0, unchanged: 0 };
  for (const { outcome } of rows) counts[outcome] += 1;
  if (!dryRun) {
    const figures = {
      count: rows.length,
      added: counts.added,
      changed: counts.changed,
      skipped: problems.length,
    };
    const detail = withHandEdits(phrase('log.listImported', figures), handEdits);
    await ctx.write(async (tx) => {
      if (remember) await saveListMapping(tx, remember, ctx.clock.now());
      await recordAction(ctx, tx, actor, 'participants.imported', detail);
    });
  }
  const worded = (remark: ListRemark): RowRemark => ({ ...remark, reason: wording.say(remark.reason) });
  const notes = rows.flatMap(({ row, entry, note }) =>
    note ? [{ row, value: entry.email, reason: note }] : [],
  );
  const understood = wordUnderstood(list.understood, wording);
  return {
    ...list,
    understood,
    newGroups,
    ...counts,
    fingerprint,
    handEdits: wordedEdits(handEdits, wording),
    headers: list.headers.map(({ name, example }) => ({ name: wording.say(name), example })),
    problems: problems.map(worded),
    imported: rows.length,
    skipped: problems.length,
    notes: [...understood.remarks.map((reason) => ({ row: 0, value: '', reason })), ...list.notes, ...notes]
      .sort((a, b) => a.row - b.row)
      .map(worded),
    sample: rows.slice(0, SAMPLE_SIZE).map(({ entry }) => entry),
    organisersRequested: rows.filter(({ asksOrganiser }) => asksOrganiser).map(({ entry }) => entry),
    cancelled: await registeredAmong(
      ctx,
      [...cancelled].filter((email) => !imported.has(email)),
    ),
  };
}
