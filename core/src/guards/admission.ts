import type { DoorRule, Objection } from '../types/admission';

/** The rule of the entrance, and of a session with no audience and no capacity. */
export const OPEN_DOOR: DoorRule = { cancelled: false, hosts: new Set(), audience: null, seats: null };

/** What speaks against letting this person in, or `null`. Phones and the server decide alike. */
export function objectionTo(person: { id: string; suspended?: boolean }, rule: DoorRule): Objection | null {
  if (person.suspended) return 'suspended';
  if (rule.cancelled) return 'cancelled';
  if (rule.hosts.has(person.id)) return null;
  if (rule.audience && !rule.audience.has(person.id)) return 'not-invited';
  if (!rule.seats || rule.seats.seated.has(person.id)) return null;
  return rule.seats.waiting.has(person.id) ? 'waiting' : 'no-seat';
}

/** Whoever stands at the door sees which seats stay empty, and may fill them. They may not widen an audience. */
export const mayOverrule = (reason: string): boolean => reason === 'waiting' || reason === 'no-seat';
