import { tooLarge } from '@core/types/errors';
import { SIZE_LIMITS } from '@core/types/limits/common';

export function checkEntryCount(count: number): void {
  if (count > SIZE_LIMITS.importedSessions)
    throw tooLarge(
      `A programme may have at most ${SIZE_LIMITS.importedSessions.toLocaleString('en')} entries.`,
    );
}
