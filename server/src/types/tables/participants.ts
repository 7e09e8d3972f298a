import type { Generated } from 'kysely';

/** The help desk's columns of the participant list. */
export interface DeskColumns {
  /** Names a person without giving their address away. Set with the first `searchText`. */
  deskId: string | null;
  /** Folded names and organisations; `null` until the next search writes it afresh. */
  searchText: string | null;
  /** The least trusted of those who were shown a sign-in for this person. */
  deskSignInBy: 'organiser' | 'volunteer' | null;
  /** A JSON array of the `ListField`s that the desk set, which an import keeps. */
  byHand: Generated<string>;
  /** What became of the invitation of `invitedAt`, and the mail server's reason where it failed. */
  invitation: 'sending' | 'sent' | 'failed' | null;
  invitationFailure: string | null;
}

export interface ParticipantsTables {
  /** Digests of addresses that the desk corrected to `email`, or with `null` took off the list. */
  formerAddresses: { digest: string; email: string | null };
  reviewerPasses: { id: string; email: string; label: string; codeHash: string; expiresAt: number };
  /** An organiser's words, stored once for all the invitations that carry them. */
  invitationNotes: { id: string; text: string };
}
