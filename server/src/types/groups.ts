export interface Membership {
  groupId: string;
  registrationId: string;
}

/** `userId` is null until the first sign-in. */
export interface Member extends Membership {
  email: string;
  userId: string | null;
}

export interface MembershipChanges {
  added: Membership[];
  removed: Membership[];
}
