import { DAY } from './common';

export const PARTNER_LIMITS = {
  partners: 1000,
  tier: 60,
  booth: 60,
  description: 3000,
  links: 8,
  linkTitle: 60,
  staff: 200,
  sessions: 200,
  note: 1000,
  notesPerLead: 50,
  scansPerDay: 3000,
  /** How long a partner cannot ask again after someone declined or withdrew. */
  waitAfterDecline: DAY,
} as const;
