import type { PlainKey } from '@core/types/messages/phrase';
import type { DoorRefusal } from '../../types/check-in';

export const REFUSAL_TEXTS: Record<DoorRefusal, PlainKey> = {
  unknown: 'door.unknown',
  replaced: 'door.replaced',
  suspended: 'door.suspended',
  cancelled: 'door.cancelled',
  'not-invited': 'door.notInvited',
  waiting: 'door.waiting',
  'no-seat': 'door.noSeat',
  'no-rule': 'door.noRule',
};
