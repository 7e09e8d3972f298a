import type { ReadSettings } from '../../server/src/types/programme-file';
import { readProgramme } from '../../server/src/utils/agenda-import/formats/read-programme';
import { readInEnglish } from './in-english';

export const MAY_FORUM = { timezone: 'Europe/Brussels', startDate: '2027-05-04', endDate: '2027-05-06' };

/** Reads a programme written in a test, for a forum in May 2027. */
export const readText = (content: string | Uint8Array | object, settings: Partial<ReadSettings> = {}) =>
  readInEnglish(
    readProgramme(
      content instanceof Uint8Array
        ? content
        : Buffer.from(typeof content === 'string' ? content : JSON.stringify(content)),
      { ...MAY_FORUM, ...settings },
    ),
  );

/** An entry's times as `05-04 07:00 +60`: its start in UTC, and its minutes. */
export const span = ({ start, end }: { start: number; end: number }) =>
  `${new Date(start).toISOString().slice(5, 16).replace('T', ' ')} +${(end - start) / 60_000}`;
