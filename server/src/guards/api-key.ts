import type { Endpoint } from '@core/types/endpoint';
import { forbidden } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import type { Actor } from '../types/actor';
import { notSignedIn } from './access';

/** An API key is let in only where the contract says so. */
export function requireKeyAccess({ takesApiKey }: Endpoint, key: Actor | null): Actor {
  if (!key) throw notSignedIn();
  if (!takesApiKey) throw forbidden(phrase('sourceRuns.onlyImports'));
  return key;
}

/** A key that could make an organiser could do everything. */
export function requireMayMakeOrganisers({ automated }: Actor): void {
  if (automated) throw forbidden(phrase('sourceRuns.makesNoOrganiser'));
}
