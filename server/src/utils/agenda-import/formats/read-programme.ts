import { badFile } from '@core/types/errors';
import { parseCsv } from '@core/utils/tables/parse-csv';
import { phrase } from '@core/types/messages/phrase';
import type { Programme, RawProgramme, ReadSettings } from '../../../types/programme-file';
import { decodeText } from '../../text/decode-text';
import { isWorkbook, readSheets } from '../../tables/read-table';
import { settleEntries } from './settle-entries';
import { TimeReader } from './time-reader';

/** Each reader loads on demand: its libraries take longer to load than a usual file takes to read. */
async function readRaw(bytes: Uint8Array, settings: ReadSettings, times: TimeReader): Promise<RawProgramme> {
  if (isWorkbook(bytes))
    return (await import('./sheet')).readSheet(await readSheets(bytes), settings, times, {
      isWorkbook: true,
    });
  const whole = decodeText(bytes);
  const text = whole.trimStart();
  if (text.startsWith('<')) return (await import('./frab-xml')).readFrabXml(whole, times);
  if (/^(?:\{|\[\s*[[\]{])/.test(text))
    return (await import('./json-programme')).readJsonProgramme(whole, settings, times);
  if (/^BEGIN:VCALENDAR/i.test(text))
    return (await import('./icalendar')).readICalendar(text, settings.endDate, times);
  return (await import('./sheet')).readSheet([parseCsv(whole)], settings, times);
}

/** A programme in any known format, told from the file's content and never from its name. */
export async function readProgramme(bytes: Uint8Array, settings: ReadSettings): Promise<Programme> {
  const times = new TimeReader(settings.timezone);
  const raw = await readRaw(bytes, settings, times);
  if (raw.entries.length === 0) throw badFile(phrase('agendaFile.noSessions'));
  return { ...settleEntries(raw), assumedTimezone: times.assumedForumZone ? settings.timezone : null };
}
