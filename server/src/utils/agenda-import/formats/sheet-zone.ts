import { phrase, type Text } from '@core/types/messages/phrase';
import { excerpt, type TimeReader } from './time-reader';

/** People write EST all year round, so an abbreviation stands for its region's clock. */
const REGIONS: [RegExp, string][] = [
  [/^(CES?T|MES?Z)$/, 'Europe/Berlin'],
  [/^EES?T$/, 'Europe/Athens'],
  [/^WES?T$/, 'Europe/Lisbon'],
  [/^E[SD]?T$/, 'America/New_York'],
  [/^C[D]?T$/, 'America/Chicago'],
  [/^M[SD]?T$/, 'America/Denver'],
  [/^P[SD]?T$/, 'America/Los_Angeles'],
  [/^AE[SD]T$/, 'Australia/Sydney'],
  [/^JST$/, 'Asia/Tokyo'],
];
const FROM_UTC = /\b(?:UTC|GMT)\b ?(?:([+-])(\d\d?)(?::?(\d\d))?)?/i;
const NAMED = /\b[A-Z][a-z]+\/[A-Z][\w/-]+|(?<=[\s([])(?:[A-Z]{1,3}T|MES?Z)\b/;

/** An IANA zone, or an offset such as `+02:00`. Both are missing where the header names no zone. */
export interface HeaderZone {
  zone?: string;
  offset?: string;
  /** Says that the header's zone is not understood. */
  note?: Text;
}

/** The zone in a header such as `Start (UTC)`, `Time (CEST)` or `Start, Europe/London`. */
export function zoneInHeader(header: string, times: TimeReader): HeaderZone {
  const text = header.slice(0, 200);
  const [fromUtc, sign = '+', hours = '0', minutes = '00'] = FROM_UTC.exec(text) ?? [];
  if (fromUtc) return { offset: `${sign}${hours.padStart(2, '0')}:${minutes}` };
  const [name] = NAMED.exec(text) ?? [];
  if (!name || /^(Date|Day|Start|Time)\//.test(name)) return {};
  const zone = name.includes('/') ? times.knownZone(name) : REGIONS.find(([names]) => names.test(name))?.[1];
  return zone ? { zone } : { note: phrase('agendaFile.unknownHeaderZone', { zone: excerpt(name) }) };
}
