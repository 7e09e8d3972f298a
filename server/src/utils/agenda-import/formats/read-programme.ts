import { badFile } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import type { Programme, RawProgramme, ReadSettings } from '../../../types/programme-file';
import { MappingStep } from '../../mapping/mapping-step';
import { decodeText } from '../../text/decode-text';
import { csvSheet, isWorkbook, readSheets } from '../../tables/read-table';
import { settleEntries } from './settle-entries';
import { TimeReader } from './time-reader';

const CALENDAR = /^(?:\xef\xbb\xbf)?\s*BEGIN:VCALENDAR/i;

const unfolded = (text: string): string => text.replace(text.includes('\n') ? /\r*\n[ \t]/g : /\r[ \t]/g, '');

/** A calendar may fold a line inside a character, so its bytes are unfolded first. Latin-1 keeps each byte as it is. */
function textOf(bytes: Uint8Array, step: MappingStep): string {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (CALENDAR.test(buffer.toString('latin1', 0, 1000)))
    return decodeText(Buffer.from(unfolded(buffer.toString('latin1')), 'latin1'), step);
  const text = decodeText(bytes, step);
  // In UTF-16 a calendar is recognised only once it is decoded.
  return CALENDAR.test(text) ? unfolded(text) : text;
}

/** Each reader loads on demand: its libraries take longer to load than a usual file takes to read. */
async function readRaw(bytes: Uint8Array, settings: ReadSettings, times: TimeReader): Promise<RawProgramme> {
  if (isWorkbook(bytes))
    return (await import('./sheet')).readSheet(await readSheets(bytes, times.step), settings, times);
  const whole = textOf(bytes, times.step);
  const text = whole.trimStart();
  if (text.startsWith('<')) return (await import('./frab-xml')).readFrabXml(whole, times);
  if (/^(?:\{|\[\s*[[\]{])/.test(text))
    return (await import('./json-programme')).readJsonProgramme(whole, settings, times);
  if (CALENDAR.test(text)) return (await import('./icalendar')).readICalendar(text, settings.endDate, times);
  return (await import('./sheet')).readSheet([csvSheet(whole)], settings, times);
}

/** A programme in any known format, told from the file's content and never from its name. */
export async function readProgramme(
  bytes: Uint8Array,
  settings: ReadSettings,
  step = new MappingStep(),
): Promise<Programme> {
  const times = new TimeReader(settings.timezone, step);
  const raw = await readRaw(bytes, settings, times);
  if (raw.entries.length === 0) throw badFile(phrase('agendaFile.noSessions'));
  return { ...settleEntries(raw), assumedTimezone: times.assumedForumZone ? settings.timezone : null };
}
