import type { Role } from '@core/types/fields';

/** Who is calling, as their access token proves it. */
export interface Actor {
  id: string;
  /** Outlives the account and a change of address. Every per-person limit is keyed on it. */
  registrationId: string;
  email: string;
  role: Role;
  doorVolunteer: boolean;
  /** The id of a group, where an organiser reads as one of its members. */
  viewingAs?: string;
  tokenHash: string;
  signedInAt: number;
  /** Set where the token ends before the usual time. */
  expiresAt: number | null;
  /** Set for an API key or a linked source, which has no account and only imports. */
  automated?: true;
}
