import type { Generated } from 'kysely';
import type { Bit } from './columns';

/** A profile's details, in an account and in the participant list. The two lists are JSON arrays. */
export interface DetailsColumns {
  country: string | null;
  languages: string | null;
  link: string | null;
  interests: string | null;
}

export interface AccountTables {
  users: DetailsColumns & {
    id: string;
    email: string;
    displayName: string;
    title: string | null;
    organisation: string | null;
    bio: string | null;
    photoId: string | null;
    directoryVisible: Generated<Bit>;
    pushEnabled: Generated<Bit>;
    meetingsEnabled: Generated<Bit>;
    shareContact: Generated<Bit>;
    profileComplete: Generated<Bit>;
    pushAlias: string;
    /** A BCP 47 tag. */
    locale: string | null;
    conductAcceptedAt: number | null;
    createdAt: number;
  };
  /** Whose each deleted account was, so that its owner can still be blocked and reported. */
  deletedAccounts: {
    /** The hash of the account's id, which is itself kept nowhere. */
    id: string;
    email: string;
    deletedAt: number;
  };
  tokens: { hash: string; userId: string; issuedAt: number; expiresAt: number | null };
  signInLinks: {
    hash: string;
    email: string;
    codeHash: string;
    triesLeft: number;
    issuedAt: Generated<number>;
    expiresAt: number;
    mailed: Bit;
    /** It was delivered, and no mail has been asked for since. */
    newest: Generated<Bit>;
    spent: Generated<Bit>;
    /** Set where a signed-in device showed it. */
    issuerTokenHash: string | null;
  };
}
