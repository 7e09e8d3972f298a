export interface Membership {
  groupId: string;
  registrationId: string;
}

/** `listed` means that a participant list gives it. */
export type NewMembership = Membership & { listed?: boolean };

/** `userId` is null until the first sign-in. */
export interface Member extends Membership {
  email: string;
  userId: string | null;
}

export interface MembershipChanges {
  added: Membership[];
  removed: Membership[];
}
