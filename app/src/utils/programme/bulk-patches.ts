import type { BulkPatch } from '@core/types/api/programme-tools';
import { MINUTE } from '@core/types/limits/common';
import { toIso, wallTime } from '@core/utils/time/forum-time';
import { zonedInstant } from '@core/utils/time/zoned-instant';
import type { Session } from '../../types/agenda';
import type { BulkEdit } from '../../types/bulk-edit';
import { chosenType } from './type-choice';

/** The final values that an edit gives each session. A moved session keeps its length. */
export function bulkPatches(sessions: readonly Session[], edit: BulkEdit, zone: string): BulkPatch[] {
  const { minutes = 0, day, roomId, fromRoomId, type, ...plain } = edit;
  return sessions.map((session) => {
    const onDay = day
      ? zonedInstant({ date: day, time: wallTime(session.start, zone).time }, zone)
      : session.start;
    const shift = onDay + minutes * MINUTE - session.start;
    const changesRoom = roomId !== undefined && (fromRoomId === undefined || fromRoomId === session.roomId);
    return {
      id: session.id,
      ...plain,
      ...(shift !== 0 && { start: toIso(session.start + shift), end: toIso(session.end + shift) }),
      ...(changesRoom && { roomId }),
      ...(type && chosenType(type)),
    };
  });
}
