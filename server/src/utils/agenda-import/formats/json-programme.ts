import { badFile } from '@core/types/errors';
import { TABLE_LIMITS, type TableRow } from '@core/types/table';
import { phrase } from '@core/types/messages/phrase';
import type { RawProgramme, ReadSettings } from '../../../types/programme-file';
import { checkEntryCount } from './entry-count';
import { readFrabJson } from './frab-json';
import { isObject, type JsonObject, listOf, objectOf, objectsOf, parseJson, textOf } from './json-values';
import { readPretalxJson } from './pretalx-json';
import { readSessionize } from './sessionize-json';
import { readSheet } from './sheet';
import type { TimeReader } from './time-reader';

/** Every item of a list ends its line, a lone one too, so that "Ek, Ada" is not parted at its comma. */
const asCell = (value: unknown): string =>
  Array.isArray(value) ? value.map((item) => `${textOf(item)}\n`).join('') : textOf(value);

/** pretalx's session export for organisers is its CSV table, written as one object a row. */
function asTable(records: JsonObject[]): TableRow[] {
  checkEntryCount(records.length);
  const header = Object.keys(records[0] ?? {}).slice(0, TABLE_LIMITS.columns);
  const rows = records.map((record) => header.map((name) => asCell(record[name])));
  return [header, ...rows].map((cells, number) => ({ number, cells }));
}

/** Tells the JSON formats apart by their outermost shape. */
export function readJsonProgramme(json: string, settings: ReadSettings, times: TimeReader): RawProgramme {
  const root = parseJson(json);
  const first = objectOf(listOf(root)[0]);
  if (Array.isArray(root)) {
    if ('Proposal title' in first) {
      const sheet = { name: '', hidden: false, rows: asTable(objectsOf(root)) };
      return { ...readSheet([sheet], settings, times), format: 'pretalx-json' };
    }
    if ('groupName' in first || 'rooms' in first) return readSessionize(root, times);
  } else {
    if (isObject(first['schedule'])) return readFrabJson(first['schedule'], times);
    if (Array.isArray(first['sessions'])) return readSessionize(root, times);
    if (Array.isArray(first['results'] ?? first['talks']))
      return readPretalxJson(first, times, settings.locales);
  }
  throw badFile(phrase('agendaFile.unknownJson'));
}
