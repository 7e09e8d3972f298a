/** Why a person on the participant list is not let in. */
export const OBJECTIONS = ['suspended', 'cancelled', 'not-invited', 'waiting', 'no-seat'] as const;
export type Objection = (typeof OBJECTIONS)[number];

/** Who may pass one door, by the help desk's ids. */
export interface DoorRule {
  cancelled: boolean;
  /** Organisers, and the session's speakers and moderators. They need no group and no seat. */
  hosts: ReadonlySet<string>;
  /** `null` means everyone. */
  audience: ReadonlySet<string> | null;
  /** `null` means that the session has no capacity. */
  seats: { seated: ReadonlySet<string>; waiting: ReadonlySet<string> } | null;
}
