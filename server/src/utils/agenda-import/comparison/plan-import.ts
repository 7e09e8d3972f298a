import { isDeepStrictEqual } from 'node:util';
import { notFound } from '@core/types/errors';
import { wallTime } from '@core/utils/time/forum-time';
import { phrase, type Text } from '@core/types/messages/phrase';
import type {
  ImportPlan,
  ImportRecord,
  StoredProgramme,
  SourcedSession,
  StoredSource,
} from '../../../types/import-plan';
import type { FileEntry, Programme, ReadSettings, SkippedEntry } from '../../../types/programme-file';
import { HandEdits } from '../../collections/previews';
import type { Disagreement } from '../../../types/hand-edit';
import { nameKey } from './comparable';
import { ChangeDescriber } from './describe-changes';
import { FileEnding } from './file-ending';
import { identifySource } from './identify-source';
import { matchEntries } from './match-entries';
import { mergeLinks } from './merge-links';
import { importedValues, mergeSession, sessionValues } from './merge-session';
import { RoomPlan } from './room-plan';
import { SpeakerPlan } from './speaker-plan';
import { TranslationPlan } from './translation-plan';

export interface PlanOptions {
  forum: ReadSettings;
  fileName: string;
  /** The id of a source, or `new`; by default it is told from the file. */
  source?: string;
  /** The hand edits that the file may replace. */
  replaceEdits?: string[];
  newId: () => string;
}

function earlierImport(
  programme: Programme,
  stored: StoredProgramme,
  options: PlanOptions,
): StoredSource | undefined {
  if (options.source === undefined) return identifySource(programme, options.fileName, stored);
  const chosen = stored.sources.find(({ id }) => id === options.source);
  if (!chosen && options.source !== 'new') throw notFound('earlier import');
  return chosen;
}

/** A typing error in one row must not cancel its session and tell everyone who bookmarked it. */
function sparedBy(skipped: SkippedEntry[]): (session: SourcedSession) => boolean {
  const faulty = skipped.filter((entry) => entry.faulty);
  const signs = new Set(
    faulty.map(({ key, title }) => (key === null ? `title ${nameKey(title)}` : `id ${key}`)),
  );
  return ({ sourceKey, imported }) =>
    signs.has(`id ${sourceKey}`) || signs.has(`title ${nameKey(imported.title)}`);
}

function notesOn(
  { entries }: Programme,
  { timezone, startDate, endDate }: ReadSettings,
  spared: number,
): Text[] {
  const outside = entries
    .map(({ start }) => wallTime(start, timezone).date)
    .filter((date) => date < startDate || date > endDate);
  return [
    outside.length ? phrase('importPlan.outsideDates', { count: outside.length }) : '',
    spared ? phrase('importPlan.spared', { count: spared }) : '',
  ].filter(Boolean);
}

/** Leaves out new rooms and speakers that no session uses, which happens when a hand edit is kept. */
function withoutUnused(writes: ImportPlan['writes']): ImportPlan['writes'] {
  const used = new Set(
    [...writes.newSessions, ...writes.sessionUpdates].flatMap(({ imported }) => [
      imported.roomId,
      ...imported.speakerIds,
    ]),
  );
  const unused = new Set(writes.newSpeakers.map(({ id }) => id).filter((id) => !used.has(id)));
  return {
    ...writes,
    newRooms: writes.newRooms.filter(({ id }) => used.has(id)),
    newSpeakers: writes.newSpeakers.filter(({ id }) => !unused.has(id)),
    portraits: writes.portraits.filter(({ id }) => !unused.has(id)),
    origins: writes.origins.filter(({ speakerId }) => !unused.has(speakerId)),
  };
}

const stillExists = (session: SourcedSession | ImportRecord): session is SourcedSession => 'title' in session;

const deletionOf = ({ title }: FileEntry): Disagreement => ({
  name: title,
  field: phrase('importPlan.status'),
  byHand: phrase('importPlan.deleted'),
  inFile: phrase('importPlan.scheduled'),
});

/** Everything that importing this programme would write, and the same in words. Nothing is changed here. */
export function planImport(programme: Programme, stored: StoredProgramme, options: PlanOptions): ImportPlan {
  const { forum, fileName, newId } = options;
  const { entries, skipped, format, code, name } = programme;
  const source = earlierImport(programme, stored, options)?.id ?? newId();
  const own = stored.sessions.filter((session) => session.source === source);
  const deleted = stored.deleted.filter((record) => record.source === source);
  // Deleting every session of a source is how an organiser starts over.
  const startsAfresh = own.length === 0;

  const people = [...new Set(entries.flatMap(({ speakers }) => speakers))];
  const handEdits = new HandEdits(options.replaceEdits);
  const directory = {
    groups: forum.groups ?? [],
    rooms: new RoomPlan(stored.rooms, own, newId),
    speakers: new SpeakerPlan(source, people, stored, newId, handEdits),
    ownTypes: stored.ownTypes ?? [],
  };
  const describe = new ChangeDescriber(directory, forum.timezone);
  const translations = new TranslationPlan(entries, own, stored, handEdits);
  const ending = new FileEnding(programme);
  const writes: ImportPlan['writes'] = {
    translations: translations.writes,
    newRooms: directory.rooms.newRooms,
    ...directory.speakers.writes,
    links: [],
    newSessions: [],
    sessionUpdates: [],
    forgottenDeletions: startsAfresh ? deleted.map(({ id }) => id) : [],
  };
  const counts = { added: 0, changed: 0, removed: 0, unchanged: 0, skipped: skipped.length };
  const changes: ImportPlan['changes'] = [];

  const matches = matchEntries<SourcedSession | ImportRecord>(
    entries,
    startsAfresh ? [] : [...own, ...deleted],
  );
  entries.forEach((entry, index) => {
    const session = matches[index];
    const sourceKey = entry.key;
    if (session && !stillExists(session)) {
      if (entry.cancelled || !handEdits.replaces(session.id, deletionOf(entry))) {
        counts.unchanged++;
        return;
      }
      writes.forgottenDeletions.push(session.id);
    }
    if (!session || !stillExists(session)) {
      const imported = importedValues(entry, directory);
      const added = {
        ...sessionValues(imported, entry.description),
        id: newId(),
        source,
        sourceKey,
        imported,
      };
      ending.mark(entry, imported);
      translations.add(added, entry, imported);
      writes.newSessions.push(added);
      if (entry.links) writes.links.push([added.id, entry.links]);
      changes.push(describe.added(added));
      counts.added++;
      return;
    }
    const merge = mergeSession(session, entry, directory, (field, inFile) =>
      handEdits.replaces(session.id, describe.handEdit(field, session, inFile)),
    );
    const { patch, imported } = merge;
    ending.mark(entry, imported, session.imported);
    const alsoChanged = translations.add({ ...session, ...patch }, entry, imported);
    const linksBefore = stored.links?.get(session.id) ?? [];
    const links = mergeLinks(linksBefore, session.imported.links, entry.links);
    if (!isDeepStrictEqual(links, linksBefore)) {
      writes.links.push([session.id, links]);
      alsoChanged.push(phrase('importPlan.links', { count: links.length, before: linksBefore.length }));
    }
    if (sourceKey !== session.sourceKey || !isDeepStrictEqual(imported, session.imported))
      writes.sessionUpdates.push({ id: session.id, patch, sourceKey, imported });
    changes.push(...describe.merged(session, merge, alsoChanged));
    counts[merge.changed.length + alsoChanged.length ? 'changed' : 'unchanged']++;
  });

  // One that was cancelled by hand is left alone, so that it stays cancelled if its entry returns.
  const matched = new Set(matches);
  const missing = own.filter(
    (session) => !matched.has(session) && !session.cancelled && !session.imported.cancelled,
  );
  const isSpared = sparedBy(skipped);
  const removed = missing.filter((each) => !isSpared(each));
  for (const session of removed) {
    const imported = { ...session.imported, cancelled: true };
    writes.sessionUpdates.push({
      id: session.id,
      patch: { cancelled: true },
      sourceKey: session.sourceKey,
      imported,
    });
    changes.push(describe.removed(session));
    counts.removed++;
  }

  return {
    source: { id: source, format, code, name, fileName },
    writes: withoutUnused(writes),
    counts,
    cancels: {
      count: writes.sessionUpdates.filter(({ patch }) => patch.cancelled).length,
      of: own.filter(({ cancelled }) => !cancelled).length,
    },
    ending: ending.compare(own, removed),
    changes,
    handEdits: handEdits.found,
    problems: skipped.map(({ where, title, reason }) => ({ where, title, reason })),
    notes: [...notesOn(programme, forum, missing.length - counts.removed), ...programme.notes],
    assumedTimezone: programme.assumedTimezone,
  };
}
