import type { SessionType } from '@core/types/api/agenda';

interface Typed {
  type: SessionType;
  ownTypeId?: string | null;
}

/** A plain or an own type as the value of a menu: `keynote`, or `keynote:ID`. */
export const typeChoice = ({ type, ownTypeId }: Typed): string => (ownTypeId ? `${type}:${ownTypeId}` : type);

export function chosenType(choice: string): Required<Typed> {
  const [type, ownTypeId = null] = choice.split(':');
  return { type: type as SessionType, ownTypeId };
}
