import type { Endpoint } from '@core/types/endpoint';
import { SIZE_LIMITS } from '@core/types/limits/common';
import type { MemoryRules } from '../lib/concurrency/memory-shares';
import type { TurnRules } from '../lib/concurrency/turns';
import type { MemoryKind, WorkKind } from '../types/shares';

const MEGABYTE = 1024 * 1024;

/** One participant's share of a node's time. Organisers do not queue: they load whole programmes by script. */
export const TIME_SHARES: Record<WorkKind, TurnRules> = {
  plain: { atOnce: 4, restFactor: 3 },
  costly: { atOnce: 1, restFactor: 1 },
  upload: { atOnce: 1, restFactor: 1 },
  // A pause lasts at least a millisecond, which limits all of a person's uploads to about 60 MB a second.
  uploadPiece: { atOnce: 1, restFactor: 1 },
};

/** Participants and organisers have separate memory limits, so that photo uploads cannot block an import. */
export const MEMORY_SHARES: Record<'participants' | 'organisers', Record<MemoryKind, MemoryRules>> = {
  participants: {
    // No total, because many callers mostly get the same cached answer, which is in memory once.
    transfers: { each: 32 * MEGABYTE, total: Infinity },
    uploads: { each: 1.5 * SIZE_LIMITS.imageBytes, total: 120 * MEGABYTE },
  },
  organisers: {
    transfers: { each: 200 * MEGABYTE, total: Infinity },
    uploads: { each: 2.1 * SIZE_LIMITS.importBytes, total: 200 * MEGABYTE },
  },
};

export function workKindOf({ upload, costly }: Endpoint): WorkKind {
  if (upload) return 'upload';
  return costly ? 'costly' : 'plain';
}
