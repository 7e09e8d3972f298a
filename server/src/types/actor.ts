import type { Role } from '@core/types/fields';

/** Who is calling, as their access token proves it. */
export interface Actor {
  id: string;
  email: string;
  role: Role;
  doorVolunteer: boolean;
  tokenHash: string;
  signedInAt: number;
  /** Set where the token ends before the usual time. */
  expiresAt: number | null;
}
