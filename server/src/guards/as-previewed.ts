import { conflict } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';

/** A request that names no preview, as from a script, goes ahead. */
export function requireAsPreviewed(previewed: string | undefined, current: string): void {
  if (previewed !== undefined && previewed !== current)
    throw conflict('preview_changed', phrase('refusal.previewChanged'));
}
