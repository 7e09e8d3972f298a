import type { SignedIn } from '@core/types/api/account';
import type { Context } from '../../lib/runtime/context';
import { ExtensionPoint } from '../../lib/runtime/extension-point';
import type { Tx } from '../../types/database';

/** People whose profile, role, address or standing changed. Not all of them have signed in. */
export interface ChangedPeople {
  emails: string[];
  userIds: string[];
}

/** Runs in the transaction that changed these people. */
export const onPeopleChanged = new ExtensionPoint<
  (ctx: Context, tx: Tx, people: ChangedPeople) => Promise<void>
>();

/** Runs when all of a person's tokens are ended. End any other secret that gives access as that person. */
export const onAccessRevoked = new ExtensionPoint<(ctx: Context, tx: Tx, userId: string) => Promise<void>>();

/** Signs in an address whose code the extending feature issued. Gives `undefined` for any other address. */
export const signInByCode = new ExtensionPoint<
  (ctx: Context, email: string, code: string) => Promise<SignedIn | undefined>
>();

/** Runs in the transaction of a first sign-in. */
export const onAccountCreated = new ExtensionPoint<
  (ctx: Context, tx: Tx, user: { id: string; email: string }) => Promise<void>
>();

/** Runs before an address that asks for a sign-in mail is refused as not registered. It may register it. */
export const onUnknownAddress = new ExtensionPoint<(ctx: Context) => Promise<void>>();
