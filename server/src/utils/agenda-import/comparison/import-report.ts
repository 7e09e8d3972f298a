import { AGENDA_IMPORT_LIMITS } from '@core/types/limits/agenda-import';
import {
  type AgendaImportReport,
  CHANGE_KINDS,
  type ChangeKind,
  type ImportSource,
} from '@core/types/api/agenda-import';
import { toIso } from '@core/utils/time/forum-time';
import type { Wording } from '@core/utils/i18n/wording';
import type { ImportPlan } from '../../../types/import-plan';
import { groupBy } from '../../collections/group-by';
import { fingerprintOf, wordedEdits } from '../../collections/previews';

const PUSHED: ChangeKind[] = ['moved', 'cancelled', 'restored'];
const MOST_NOTES = 20;

export const cancelsMost = ({ cancels }: ImportPlan): boolean => cancels.count * 2 > cancels.of;

/** The sessions, among those already there, that a plan changes. */
export const touchedSessions = ({ writes }: ImportPlan): string[] =>
  writes.sessionUpdates.filter(({ patch }) => Object.keys(patch).length > 0).map(({ id }) => id);

/** Without the ids of what is new, which differ in every plan. */
export const planFingerprint = ({ changes, handEdits, counts, writes }: ImportPlan): string =>
  fingerprintOf([
    changes.map(({ sessionId, ...change }) => [change.kind === 'added' ? null : sessionId, change]),
    handEdits,
    counts,
    writes.speakerUpdates,
    writes.translations.map(({ patch }) => patch),
    [...writes.newRooms, ...writes.newSpeakers].map(({ name }) => name),
  ]);

/** A plan as the organiser sees it, given the bookmarks on the sessions that it touches and those whose owners can be notified. */
export function importReport(
  plan: ImportPlan,
  bookmarks: { sessionId: string; userId: string }[],
  notifiable: typeof bookmarks,
  sources: ImportSource[],
  wording: Wording,
): Omit<AgendaImportReport, 'applied' | 'fingerprint' | 'understood'> {
  const { counts, changes, problems, notes, assumedTimezone, source, writes } = plan;
  const { say, t } = wording;
  const onSession = groupBy(bookmarks, ({ sessionId }) => sessionId);
  const pushed = new Set(
    changes.filter(({ kind }) => PUSHED.includes(kind)).map(({ sessionId }) => sessionId),
  );
  const owners = (some: typeof bookmarks): number => new Set(some.map(({ userId }) => userId)).size;

  const ofKind = groupBy(changes, ({ kind }) => kind);
  const groups = CHANGE_KINDS.map((kind) => {
    const items = (ofKind.get(kind) ?? [])
      .map((change) => ({
        ...change,
        bookmarks: kind === 'kept' ? 0 : (onSession.get(change.sessionId)?.length ?? 0),
      }))
      .sort((a, b) => b.bookmarks - a.bookmarks || a.start - b.start);
    const listed = items.slice(0, AGENDA_IMPORT_LIMITS.listedChanges);
    return {
      kind,
      count: items.length,
      items: listed.map((item) => ({ ...item, start: toIso(item.start), details: item.details.map(say) })),
    };
  });

  const unlisted = notes.length - MOST_NOTES;
  return {
    ...counts,
    problems: problems.map(({ where, title, reason }) => ({ where: say(where), title, reason: say(reason) })),
    notes: [
      ...notes.slice(0, MOST_NOTES).map(say),
      ...(unlisted > 0 ? [t('importPlan.moreNotes', { count: unlisted })] : []),
    ],
    format: source.format,
    assumedTimezone,
    source: sources.find(({ id }) => id === source.id) ?? null,
    needsConfirmation: cancelsMost(plan),
    groups: groups.filter(({ count }) => count > 0),
    handEdits: wordedEdits(plan.handEdits, wording),
    newRooms: writes.newRooms.length,
    newSpeakers: writes.newSpeakers.length,
    changedSpeakers: writes.speakerUpdates.length,
    touched: {
      bookmarks: bookmarks.length,
      people: owners(bookmarks),
      peopleNotified: owners(notifiable.filter(({ sessionId }) => pushed.has(sessionId))),
    },
  };
}
