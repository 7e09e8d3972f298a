import { TEXT_LIMITS } from '@core/types/limits/common';
import { phrase, type Text } from '@core/types/messages/phrase';
import type { Programme, RawEntry, RawProgramme, RawSpeaker } from '../../../types/programme-file';
import { withoutAddress } from '../../text/public-name';
import { oneLine, shortened } from '../../text/storable-text';
import { EntryCleaner, keyOf } from './entry-cleaner';
import { checkEntryCount } from './entry-count';

const LAST_MOMENT = Date.UTC(2200, 0);

function faultOf({ timing }: RawEntry, title: string): Text | undefined {
  if (!title) return phrase('agendaFile.noTitle');
  if ('problem' in timing) return timing.problem;
  if (timing.end === timing.start) return phrase('agendaFile.zeroLength');
  if (timing.end < timing.start) return phrase('agendaFile.endsBeforeStart');
  return timing.start >= 0 && timing.end < LAST_MOMENT ? undefined : phrase('agendaFile.badYear');
}

/** An address in a speaker's name becomes their e-mail. Someone who has only an address is left out. */
function publicSpeakers({ speakers }: RawEntry, onNameless: () => void): RawSpeaker[] {
  return speakers.flatMap((speaker) => {
    const { name, address } = withoutAddress(speaker.name);
    if (!address) return [speaker];
    if (!name) onNameless();
    return name ? [{ ...speaker, name, email: address }] : [];
  });
}

/** Makes each entry of any format either a valid session or a named problem. */
export function settleEntries(raw: RawProgramme): Omit<Programme, 'assumedTimezone'> {
  checkEntryCount(raw.entries.length);
  const cleaner = new EntryCleaner(raw.baseUrl);
  const entries: Programme['entries'] = [];
  const skipped: Programme['skipped'] = [];

  raw.entries.forEach((entry, index) => {
    const where = entry.where ?? phrase('agendaFile.entry', { number: String(index + 1) });
    const key = keyOf(entry.id);
    const title = oneLine(entry.title);
    const reason = entry.withheld ?? faultOf(entry, title);
    if (reason) {
      const named = shortened(title, TEXT_LIMITS.sessionTitle);
      skipped.push({ where, title: named, reason, key, faulty: !entry.withheld });
    } else if ('start' in entry.timing) {
      const speakers = publicSpeakers(entry, () =>
        cleaner.notes.add(phrase('agendaFile.addressAsName', { where })),
      );
      const audience = entry.groupIds && { groupIds: entry.groupIds };
      entries.push({
        key,
        ...entry.timing,
        ...audience,
        ...cleaner.entry({ ...entry, speakers }, title, where),
      });
    }
  });

  return {
    format: raw.format,
    code: keyOf(raw.code?.toLowerCase() ?? ''),
    name: shortened(oneLine(raw.name ?? ''), TEXT_LIMITS.name) || null,
    entries,
    skipped,
    notes: [
      ...(raw.notes ?? []),
      ...cleaner.notes.all,
      ...(cleaner.droppedLinks ? [phrase('agendaFile.linksDropped', { count: cleaner.droppedLinks })] : []),
    ],
  };
}
