import { conflict, Refusal } from '@core/types/errors';
import { GROUP_LIMITS } from '@core/types/limits/groups';
import { phrase } from '@core/types/messages/phrase';
import { groupKey } from '../utils/groups/group-names';

interface Named {
  id: string;
  name: string;
}

/** Refuses to give a group the name of another. */
export function requireOwnGroupName({ id, name }: Named, groups: Named[]): void {
  if (!groups.some((other) => other.id !== id && groupKey(other.name) === groupKey(name))) return;
  const message = phrase('groupRefusal.nameTaken');
  throw new Refusal(409, 'group_name_taken', message, { fields: { name: message } });
}

export function requireRoomForGroups(count: number): void {
  if (count > GROUP_LIMITS.groups)
    throw conflict('too_many', phrase('groupRefusal.tooMany', { max: GROUP_LIMITS.groups }));
}
