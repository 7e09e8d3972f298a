import { newId } from '../../lib/crypto/ids';
import type { ImportPlan, StoredProgramme } from '../../types/import-plan';
import type { ReadSettings } from '../../types/programme-file';
import { planFingerprint } from '../../utils/agenda-import/comparison/import-report';
import { planImport } from '../../utils/agenda-import/comparison/plan-import';
import { readProgramme } from '../../utils/agenda-import/formats/read-programme';

interface PlanInput {
  bytes: Uint8Array;
  fileName: string;
  source: string | undefined;
  replaceEdits: string[] | undefined;
  forum: ReadSettings;
  stored: StoredProgramme;
}

/** Runs in a worker. Its one report of progress says that the file has been read. */
export async function planAgendaImport(
  { bytes, stored, replaceEdits, ...options }: PlanInput,
  progress: (fraction: number) => void,
): Promise<{ plan: ImportPlan; fingerprint: string }> {
  const programme = await readProgramme(bytes, options.forum);
  progress(0.5);
  // The fingerprint is that of the preview, in which every hand edit is kept.
  const previewed = planImport(programme, stored, { ...options, newId });
  const plan = replaceEdits?.length
    ? planImport(programme, stored, { ...options, replaceEdits, newId })
    : previewed;
  return { plan, fingerprint: planFingerprint(previewed) };
}
