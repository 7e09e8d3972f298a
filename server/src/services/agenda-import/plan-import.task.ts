import { newId } from '../../lib/crypto/ids';
import type { MappingRequest, Understood } from '../../types/import-mapping';
import type { ImportPlan, StoredProgramme } from '../../types/import-plan';
import type { Programme, ReadSettings } from '../../types/programme-file';
import { planFingerprint } from '../../utils/agenda-import/comparison/import-report';
import { planImport } from '../../utils/agenda-import/comparison/plan-import';
import { implausibleTimes } from '../../utils/agenda-import/formats/implausible-times';
import { readForSource } from '../../utils/agenda-import/formats/read-for-source';

interface PlanInput extends MappingRequest {
  bytes: Uint8Array;
  fileName: string;
  source: string | undefined;
  replaceEdits: string[] | undefined;
  forum: ReadSettings;
  stored: StoredProgramme;
}

/** Stands in for a file that waits for the organiser's choice. */
const UNREAD: Programme = {
  format: 'spreadsheet',
  code: null,
  name: null,
  entries: [],
  skipped: [],
  notes: [],
  assumedTimezone: null,
};

/** Runs in a worker. Its one report of progress says that the file has been read. */
export async function planAgendaImport(
  { bytes, stored, replaceEdits, ...request }: PlanInput,
  progress: (fraction: number) => void,
): Promise<{ plan: ImportPlan; fingerprint: string; understood: Understood }> {
  const { result, understood, remember } = await readForSource(bytes, stored, request);
  const programme = result
    ? { ...result, notes: [...implausibleTimes(result, request.forum), ...result.notes] }
    : UNREAD;
  const options = result ? request : { ...request, source: 'new' };
  progress(0.5);
  // The fingerprint is that of the preview, in which every hand edit is kept.
  const previewed = planImport(programme, stored, { ...options, newId });
  const plan = replaceEdits?.length
    ? planImport(programme, stored, { ...options, replaceEdits, newId })
    : previewed;
  plan.source.mapping = remember && JSON.stringify(remember);
  return { plan, fingerprint: planFingerprint(previewed), understood };
}
