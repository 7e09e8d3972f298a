import { setImmediate } from 'node:timers/promises';
import type { Db } from '../../types/database';
import type { SourcedSession, StoredProgramme } from '../../types/import-plan';
import { readRooms } from '../programme/rooms.service';
import { readSessions } from '../programme/sessions.service';
import { readSpeakers } from '../programme/speakers.service';
import { selectDeleted } from './deleted-imports.queries';
import {
  selectSessionOriginsAfter,
  selectSpeakerOrigins,
  selectStoredSources,
} from './stored-programme.queries';
import { readTrackTranslations } from '../programme/session-translations.service';
import { readLinks } from '../programme/materials.service';
import { readOwnTypes } from '../programme/own-types.service';

const PAGE = 1000;

/** Reads a page at a time, since SQLite's driver holds up every other request while it reads. */
export async function readStoredProgramme(db: Db): Promise<StoredProgramme> {
  const sessions: SourcedSession[] = [];
  for (let after: string | undefined = ''; after !== undefined; await setImmediate()) {
    const origins = await selectSessionOriginsAfter(db, after, PAGE);
    const ids = [...origins.keys()];
    const current = new Map((await readSessions(db, ids)).map((session) => [session.id, session]));
    for (const [id, origin] of origins) {
      const session = current.get(id);
      if (session) sessions.push({ ...session, ...origin });
    }
    after = ids[PAGE - 1];
  }
  return {
    sessions,
    deleted: await selectDeleted(db),
    sources: await selectStoredSources(db),
    rooms: await readRooms(db, null),
    tracks: await readTrackTranslations(db),
    ownTypes: await readOwnTypes(db),
    links: await readLinks(db, null),
    speakers: await readSpeakers(db, null),
    origins: await selectSpeakerOrigins(db),
  };
}
