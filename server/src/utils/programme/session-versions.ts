import { AGENDA_LIMITS } from '@core/types/limits/agenda';
import type { SessionEdit, SessionRow } from '@core/types/api/agenda';
import { toIso } from '@core/utils/time/forum-time';
import { translationsOfFields, withTranslations } from '@core/utils/i18n/translation-changes';
import type { ListedSession, NewSession, SessionRevision, StoredSession } from '../../types/agenda';
import { differences, patched } from '../collections/patches';

export function firstVersion(session: NewSession, now: number): StoredSession {
  const { id, title, type, start, end } = session;
  const optional = {
    description: '',
    track: null,
    roomId: null,
    speakerIds: [],
    cancelled: false,
    chairIds: [],
    ownTypeId: null,
  };
  return patched<StoredSession>(
    { id, title, type, start, end, ...optional, liveEnabled: type !== 'break', updatedAt: now, edits: [] },
    session,
  );
}

function replacedValues(
  { before, after }: SessionRevision,
  roomNames: Map<string, string>,
): SessionEdit['was'] {
  const changed = differences(before, after);
  return {
    ...('title' in changed && { title: before.title }),
    ...(('type' in changed || 'ownTypeId' in changed) && {
      type: before.type,
      typeName: before.typeName ?? null,
    }),
    ...('track' in changed && { track: before.track }),
    ...('roomId' in changed && { roomName: roomNames.get(before.roomId ?? '') ?? null }),
    ...(('start' in changed || 'end' in changed) && { start: toIso(before.start), end: toIso(before.end) }),
    ...('liveEnabled' in changed && { liveEnabled: before.liveEnabled }),
    ...('cancelled' in changed && { cancelled: before.cancelled }),
    ...('speakerIds' in changed && { speakers: true }),
    ...('description' in changed && { description: true }),
  };
}

function keepLatest(edits: SessionEdit[]): SessionEdit[] {
  const [oldest, next, ...rest] = edits;
  if (!oldest || !next || edits.length <= AGENDA_LIMITS.editsKept) return edits;
  return [{ at: next.at, was: { ...next.was, ...oldest.was } }, ...rest];
}

/** Changing only who may come, or which of its people chair, does not mark a session as changed. */
const UNVERSIONED = ['capacity', 'bookingOpensAt', 'groupIds', 'plannedGroupIds', 'chairIds'];

/** The version always grows, also within one millisecond or when a clock steps back, so no edit passes as seen. */
export function nextVersion(
  revision: SessionRevision,
  roomNames: Map<string, string>,
  now: number,
): StoredSession {
  const fields = Object.keys(differences(revision.before, revision.after));
  if (fields.length > 0 && fields.every((field) => UNVERSIONED.includes(field))) return revision.after;
  const updatedAt = Math.max(now, revision.before.updatedAt + 1);
  const edit = { at: toIso(updatedAt), was: replacedValues(revision, roomNames) };
  return { ...revision.after, updatedAt, edits: keepLatest([...revision.before.edits, edit]) };
}

/** Only time, room and status are worth a push. */
export const movesPeople = ({ before, after }: SessionRevision): boolean =>
  (['start', 'end', 'roomId', 'cancelled'] as const).some((field) => before[field] !== after[field]);

export const toSessionRow = (session: ListedSession): SessionRow => ({
  id: session.id,
  title: session.title,
  type: session.type,
  ...(session.ownTypeId && { ownTypeId: session.ownTypeId, typeName: session.typeName }),
  track: session.track,
  roomId: session.roomId,
  start: toIso(session.start),
  end: toIso(session.end),
  speakerIds: session.speakerIds,
  ...(!!session.chairIds?.length && { chairIds: session.chairIds }),
  liveEnabled: session.liveEnabled,
  cancelled: session.cancelled,
  ...(session.capacity && { capacity: session.capacity }),
  ...(session.bookingOpensAt && { bookingOpensAt: toIso(session.bookingOpensAt) }),
  ...(session.groupIds?.length && { groupIds: session.groupIds }),
  ...(session.plannedGroupIds?.length && { plannedGroupIds: session.plannedGroupIds }),
  updatedAt: toIso(session.updatedAt),
  ...(session.edits.length > 0 && { edits: session.edits }),
  ...withTranslations(translationsOfFields(session.translations, ['title', 'track', 'typeName'])),
});
