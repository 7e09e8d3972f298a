import type { ImportWrites, StoredProgramme, SourcedSession } from '../../../types/import-plan';
import { nameKey } from './comparable';

/** Finds the room for each name in a file, and plans those that are missing. */
export class RoomPlan {
  readonly newRooms: ImportWrites['newRooms'] = [];
  private readonly names: Map<string, string>;
  private readonly ids: Map<string, string>;

  constructor(
    rooms: StoredProgramme['rooms'],
    ownSessions: SourcedSession[],
    private readonly newId: () => string,
  ) {
    this.names = new Map(rooms.map(({ id, name }) => [id, name]));
    this.ids = new Map(rooms.map(({ id, name }) => [nameKey(name), id]));
    // A room that was renamed by hand still answers to the file's name for it.
    for (const { room, roomId } of ownSessions.map(({ imported }) => imported))
      if (roomId && this.names.has(roomId)) this.ids.set(nameKey(room), roomId);
  }

  idFor(name: string | null): string | null {
    if (name === null) return null;
    const known = this.ids.get(nameKey(name));
    if (known) return known;
    const id = this.newId();
    this.newRooms.push({ id, name });
    this.ids.set(nameKey(name), id);
    this.names.set(id, name);
    return id;
  }

  nameOf(id: string | null): string | undefined {
    return this.names.get(id ?? '');
  }
}
