import { createHash } from 'node:crypto';
import type { ImportMapping } from '@core/types/import-mapping';
import type { MappingRequest, RememberedMapping, Understood } from '../../types/import-mapping';
import { MappingStep, NeedsChoice } from './mapping-step';

/** The share of headers that two files from one source have in common, at least. */
const SAME_LAYOUT = 0.7;

type Reader<Result> = (step: MappingStep) => Promise<Result>;

export interface Reading<Result> {
  /** Missing while the file needs a choice. */
  result?: Result;
  refusal?: NeedsChoice;
  understood: Understood;
}

export async function tryReading<Result>(
  read: Reader<Result>,
  mapping?: ImportMapping,
): Promise<Reading<Result>> {
  const step = new MappingStep(mapping);
  try {
    return { result: await read(step), understood: step.understood };
  } catch (error) {
    if (!(error instanceof NeedsChoice)) throw error;
    return { refusal: error, understood: { ...step.understood, needs: error.prompt } };
  }
}

const hasChoices = (mapping: ImportMapping = {}): boolean =>
  Object.values(mapping).some((choices) => Object.keys(choices ?? {}).length > 0);

const merged = (earlier: ImportMapping = {}, later: ImportMapping = {}): ImportMapping => ({
  columns: { ...earlier.columns, ...later.columns },
  sheets: { ...earlier.sheets, ...later.sheets },
  answers: { ...earlier.answers, ...later.answers },
});

function headerDigests({ tables }: Understood): string[] {
  const keys = new Set(tables.flatMap(({ columns }) => columns.map(({ key }) => key)));
  return [...keys].map((key) => createHash('sha256').update(key).digest('base64url').slice(0, 8));
}

/** Of the sources whose files had nearly these headers, the closest. The earlier in the list wins a tie. */
export function withSameLayout<Source extends RememberedMapping>(
  sources: Source[],
  headers: string[],
): Source | undefined {
  const own = new Set(headers);
  const ranked = sources.map((source) => {
    const shared = source.headers.filter((header) => own.has(header)).length;
    return { source, share: shared / Math.max(1, own.size, source.headers.length) };
  });
  return ranked.sort((a, b) => b.share - a.share).find(({ share }) => share >= SAME_LAYOUT)?.source;
}

/**
 * Reads a file with no choices, which tells `recall` what source it is from. If choices were made for that
 * source or in this request, the file is read again with them. `remember` is what to keep for the next file.
 */
export async function readMapped<Result>(
  read: Reader<Result>,
  { mapping: chosen, mayAsk }: MappingRequest,
  recall: (headers: string[], unmapped?: Result) => Promise<ImportMapping | undefined>,
): Promise<Omit<Reading<Result>, 'refusal'> & { remember: RememberedMapping | null }> {
  const unmapped = await tryReading(read);
  const headers = headerDigests(unmapped.understood);
  const earlier = await recall(headers, unmapped.result);
  const mapping = merged(earlier, chosen);
  const { result, refusal, understood } = hasChoices(mapping) ? await tryReading(read, mapping) : unmapped;
  if (refusal && !mayAsk) throw refusal;
  return {
    result,
    understood: { ...understood, remembered: hasChoices(earlier) },
    remember: hasChoices(mapping) ? { headers, mapping } : null,
  };
}
