import { HOUR, MINUTE } from './common';

export const DOOR_LIMITS = {
  /** The longest text of a barcode. A signed pretix ticket has about 150 characters. */
  code: 2000,
  /** A phone knows a code by this many characters of its SHA-256 hash, in base64url. */
  digestLength: 12,
  /** The list is sent in this many parts, so that a change costs a phone only one of them. */
  listParts: 128,
  /** How many coming sessions are offered as doors. */
  doors: 300,
  /** How long before its start a volunteer is offered the door of a session that they may not see. */
  closedDoorLead: 12 * HOUR,
  /** How long after its end a session is still offered. */
  doorGrace: 30 * MINUTE,
  /** How long before its start a session counts towards how full its room is. */
  fillingLead: 30 * MINUTE,
  /** A multiple of the badges on every kind of sheet. */
  printedAtOnce: 300,
} as const;
