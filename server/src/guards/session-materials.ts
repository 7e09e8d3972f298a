import { badFile, conflict } from '@core/types/errors';
import { MATERIAL_LIMITS } from '@core/types/limits/materials';
import { phrase } from '@core/types/messages/phrase';

/** Readers accept the header anywhere in a file's first kilobyte. */
export function requirePdf(bytes: Buffer): void {
  if (!bytes.subarray(0, 1024).includes('%PDF-')) throw badFile(phrase('refusal.notPdf'));
}

export function requireRoomForLinks(count: number): void {
  const most = MATERIAL_LIMITS.linksPerSession;
  if (count > most) throw conflict('too_many_links', phrase('refusal.manyLinks', { most }));
}

export function requireRoomForFiles(count: number): void {
  const most = MATERIAL_LIMITS.filesPerSession;
  if (count > most) throw conflict('too_many_files', phrase('refusal.manyFiles', { most }));
}
