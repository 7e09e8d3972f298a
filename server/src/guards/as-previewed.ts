import { conflict } from '@core/types/errors';

/** A request that names no preview, as from a script, goes ahead. */
export function requireAsPreviewed(previewed: string | undefined, current: string): void {
  if (previewed !== undefined && previewed !== current)
    throw conflict('preview_changed', 'Something has changed since the preview. Check the new one.');
}
