import { conflict } from '@core/types/errors';
import { PARTNER_LIMITS } from '@core/types/limits/partners';
import { phrase } from '@core/types/messages/phrase';
import type { LeadRow } from '../types/tables/partners';

export interface ScanFacts {
  lead: LeadRow | undefined;
  /** When the badge was scanned, which may be long before the scan arrives. */
  scannedAt: number;
  isColleague: boolean;
  /** The person is suspended, or one of the two has blocked the other. */
  outOfReach: boolean;
}

/** A block answers like a decline, so that it cannot be told from one. */
export function requireScannable({ lead, scannedAt, isColleague, outOfReach }: ScanFacts): void {
  if (isColleague) throw conflict('own_staff', phrase('partnerRefusal.ownStaff'));
  const declinedLately = lead?.state === 'declined' && scannedAt < lead.at + PARTNER_LIMITS.waitAfterDecline;
  if (declinedLately || outOfReach) throw conflict('not_sharing', phrase('partnerRefusal.notSharing'));
}
