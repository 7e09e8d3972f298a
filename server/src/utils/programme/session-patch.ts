import type { SessionType } from '@core/types/api/agenda';
import { invalid } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import type { SessionValues } from '../../types/agenda';

type Values = Partial<SessionValues>;

/** Chairs are among a session's people: a new chair joins them, and someone who leaves no longer chairs. */
function settledPeople({ speakerIds, chairIds }: Values, before: Values): Values {
  if (!speakerIds && !chairIds) return {};
  const people = [...new Set([...(speakerIds ?? before.speakerIds ?? []), ...(chairIds ?? [])])];
  const chairs = new Set(chairIds ?? before.chairIds);
  return { speakerIds: people, chairIds: people.filter((id) => chairs.has(id)) };
}

/** An own type decides the plain type, and another plain type ends the own one. */
function settledType({ type, ownTypeId }: Values, before: Values, bases: Map<string, SessionType>): Values {
  if (ownTypeId) {
    if (!bases.has(ownTypeId)) throw invalid(phrase('refusal.unknownType'), 'type');
    return { type: bases.get(ownTypeId) };
  }
  return type && before.ownTypeId && type !== bases.get(before.ownTypeId) ? { ownTypeId: null } : {};
}

/** Completes a patch with what follows from it. `bases` gives the plain type of each own type. */
export const settledPatch = <Patch extends Values>(
  patch: Patch,
  bases: Map<string, SessionType>,
  before: Values = {},
): Patch => ({ ...patch, ...settledPeople(patch, before), ...settledType(patch, before, bases) });
