import { Refusal } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { nameKey } from '../utils/agenda-import/comparison/comparable';

interface Named {
  id: string;
  name: string;
}

/** Refuses to give a room the name of another. `rooms` are all of them, before the change. */
export function requireOwnRoomName({ id, name }: Named, rooms: Named[]): void {
  const holders = rooms.filter((room) => nameKey(room.name) === nameKey(name));
  if (holders.length === 0 || holders.some((room) => room.id === id)) return;
  const message = phrase('refusal.roomName');
  throw new Refusal(409, 'room_name_taken', message, { fields: { name: message } });
}
