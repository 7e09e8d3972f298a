import { foldText } from '@core/utils/text/fold-text';
import { phrase } from '@core/types/messages/phrase';
import type { RawEntry } from '../../../types/programme-file';
import { excerpt } from './time-reader';

const CANCELLED =
  /^(cancell?ed|called off|abgesagt|entfallt|annulee?|cancelad[oa]|geannuleerd|annullat[oa])$/;
const NOT_ON_PROGRAMME =
  /^(draft|submitted|nominated|in review|rejected|declined?|(accept|decline).queue|waitlisted|withdrawn|deleted|hidden|private|confidential|unpublished|inactive)$/;

/** What a status word in the file means for its entry. Any other word lets the entry through. */
export function entryStatus(status: string): Pick<RawEntry, 'cancelled' | 'withheld'> {
  const word = foldText(status).trim();
  if (NOT_ON_PROGRAMME.test(word))
    return { withheld: phrase('agendaFile.markedAs', { status: excerpt(status) }) };
  return { cancelled: CANCELLED.test(word) };
}
