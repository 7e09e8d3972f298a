import { tooLarge } from '@core/types/errors';
import { SIZE_LIMITS } from '@core/types/limits/common';
import { phrase } from '@core/types/messages/phrase';

export function checkEntryCount(count: number): void {
  if (count > SIZE_LIMITS.importedSessions)
    throw tooLarge(phrase('agendaFile.tooManyEntries', { most: SIZE_LIMITS.importedSessions }));
}
