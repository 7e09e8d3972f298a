import type { DoorRule } from '../../types/admission';
import type { SentRule } from '../../types/api/check-in';

export const readRule = ({ cancelled, hosts, audience, seats }: SentRule): DoorRule => ({
  cancelled,
  hosts: new Set(hosts),
  audience: audience && new Set(audience),
  seats: seats && { seated: new Set(seats.seated), waiting: new Set(seats.waiting) },
});
