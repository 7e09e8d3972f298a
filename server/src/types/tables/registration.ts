import type { Generated } from 'kysely';
import type { Role } from '@core/types/fields';
import type { Bit } from './columns';
import type { DetailsColumns } from './account';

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

export interface RegistrationTables {
  /** The participant list: who may sign in, and the one source of roles. */
  participants: DeskColumns &
    DetailsColumns & {
      email: string;
      /** Made by the database. It stays when the account is deleted or the address changes. */
      registrationId: Generated<string>;
      role: Role;
      name: string | null;
      title: string | null;
      organisation: string | null;
      doorVolunteer: Generated<Bit>;
      /** The privacy that a new account starts with. */
      directoryVisibleAtFirst: Generated<Bit>;
      meetingsEnabledAtFirst: Generated<Bit>;
      importedAt: number;
      invitedAt: number | null;
    };
  /** Apart from `participants`, so that removal and a new import do not lift one. */
  suspensions: { email: string; createdAt: number };
  /** Digests of addresses that the desk corrected to `email`, or with `null` took off the list. */
  // A digest may also stand for a shop's ticket that was valid when its holder was removed.
  formerAddresses: { digest: string; email: string | null };
  /** Hashes of the barcodes on tickets. `source` is `list` or a ticket shop's id. */
  ticketCodes: { digest: string; email: string; source: string };
  reviewerPasses: { id: string; email: string; label: string; codeHash: string; expiresAt: number };
  /** `remembered` is a `RememberedMapping` as JSON, and `id` a digest of its headers. */
  listMappings: { id: string; remembered: string; usedAt: number };
  /** An organiser's words, stored once for all the invitations that carry them. */
  invitationNotes: { id: string; text: string };
}
