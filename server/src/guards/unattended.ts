// What a linked source may do with no organiser watching.
import type { UnderstoodFile } from '@core/types/import-mapping';
import { phrase, type Phrase } from '@core/types/messages/phrase';
import type { ImportPlan } from '../types/import-plan';

const ALWAYS_FEW = 2;
const ALWAYS_MANY = 25;

/** More than a fifth or more than 25, though one or two are few unless they are most. */
export const isMuch = (count: number, of: number): boolean =>
  count * 2 > of || count > Math.max(ALWAYS_FEW, Math.min(of / 5, ALWAYS_MANY));

/** Text that is no programme reads as a spreadsheet with unknown headers. With no rows, or one column, it is an error message. */
export const isNoTable = ({ needs, tables, questions, sheets }: UnderstoodFile): boolean =>
  needs !== null &&
  questions.length + sheets.length === 0 &&
  !tables.some(({ columns }) => columns.filter(({ examples }) => examples.length > 0).length > 1);

/** Why a plan must wait for review, or `null` if it is harmless. A delay counts as a hand edit of the time. */
export function reasonToWait(
  { cancels, ending, handEdits }: Pick<ImportPlan, 'cancels' | 'ending' | 'handEdits'>,
  { needs, questions }: UnderstoodFile,
  accepted: ReadonlySet<string>,
): Phrase | null {
  if (needs || questions.some(({ id, answered }) => !answered && !accepted.has(id)))
    return phrase('sourceRuns.hasQuestions');
  if (isMuch(cancels.count, cancels.of))
    return phrase('sourceRuns.wouldCancel', { count: cancels.count, total: cancels.of });
  if (ending === 'missing') return phrase('sourceRuns.mayBeCut', { count: cancels.count });
  const count = handEdits.filter(({ id }) => !accepted.has(id)).length;
  return count ? phrase('sourceRuns.wouldReplace', { count }) : null;
}

export const maySuspendAll = (cancelled: number, holders: number): boolean =>
  cancelled <= ALWAYS_FEW || !isMuch(cancelled, holders);
