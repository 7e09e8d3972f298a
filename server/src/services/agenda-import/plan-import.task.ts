import { newId } from '../../lib/ids';
import type { ImportPlan, StoredProgramme } from '../../types/import-plan';
import type { ReadSettings } from '../../types/programme-file';
import { planImport } from '../../utils/agenda-comparison/plan-import';
import { readProgramme } from '../../utils/agenda-formats/read-programme';

interface PlanInput {
  bytes: Uint8Array;
  fileName: string;
  source: string | undefined;
  forum: ReadSettings;
  stored: StoredProgramme;
}

/** Runs in a worker. Its one report of progress says that the file has been read. */
export async function planAgendaImport(
  { bytes, stored, ...options }: PlanInput,
  progress: (fraction: number) => void,
): Promise<ImportPlan> {
  const programme = await readProgramme(bytes, options.forum);
  progress(0.5);
  return planImport(programme, stored, { ...options, newId });
}
