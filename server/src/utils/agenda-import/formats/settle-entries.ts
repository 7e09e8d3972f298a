import { TEXT_LIMITS } from '@core/types/limits/common';
import type { Programme, RawEntry, RawProgramme } from '../../../types/programme-file';
import { oneLine, shortened } from '../../text/storable-text';
import { EntryCleaner, keyOf } from './entry-cleaner';
import { checkEntryCount } from './entry-count';

const LAST_MOMENT = Date.UTC(2200, 0);

function faultOf({ timing }: RawEntry, title: string): string | undefined {
  if (!title) return 'It has no title.';
  if ('problem' in timing) return timing.problem;
  if (timing.end === timing.start) return 'It has no length: it ends when it starts.';
  if (timing.end < timing.start) return 'It ends before it starts.';
  return timing.start >= 0 && timing.end < LAST_MOMENT ? undefined : 'Its year is not between 1970 and 2199.';
}

/** Makes each entry of any format either a valid session or a named problem. */
export function settleEntries(raw: RawProgramme): Omit<Programme, 'assumedTimezone'> {
  checkEntryCount(raw.entries.length);
  const cleaner = new EntryCleaner(raw.baseUrl);
  const entries: Programme['entries'] = [];
  const skipped: Programme['skipped'] = [];

  raw.entries.forEach((entry, index) => {
    const where = entry.where ?? `Entry ${index + 1}`;
    const key = keyOf(entry.id);
    const title = oneLine(entry.title);
    const reason = entry.withheld ?? faultOf(entry, title);
    if (reason) {
      const named = shortened(title, TEXT_LIMITS.sessionTitle);
      skipped.push({ where, title: named, reason: oneLine(reason), key, faulty: !entry.withheld });
    } else if ('start' in entry.timing)
      entries.push({ key, ...entry.timing, ...cleaner.entry(entry, title, where) });
  });

  return {
    format: raw.format,
    code: keyOf(raw.code?.toLowerCase() ?? ''),
    name: shortened(oneLine(raw.name ?? ''), TEXT_LIMITS.name) || null,
    entries,
    skipped,
    notes: [...(raw.notes ?? []), ...cleaner.notes].map(oneLine),
  };
}
