import type { Db, Tables, Tx } from '../../types/database';
import type { WebSubscription } from '../../types/push';
import { chunks } from '../../utils/collections/chunks';

export interface Recipient {
  id: string;
  alias: string;
  locale: string | null;
  /** The token hashes of their browsers that take Web Push. */
  browsers: string[];
  hasNativePush: boolean;
}

/** Those of these people, or with `null` of all, who want pushes, are signed in and are not suspended. */
export async function selectRecipients(db: Db, userIds: string[] | null): Promise<Recipient[]> {
  const all = db
    .selectFrom('users')
    .innerJoin('tokens', 'tokens.userId', 'users.id')
    .leftJoin('pushDevices', 'pushDevices.tokenHash', 'tokens.hash')
    .leftJoin('suspensions', 'suspensions.email', 'users.email')
    .select(['users.id', 'pushAlias', 'locale', 'tokenHash', 'endpoint'])
    .where('pushEnabled', '=', 1)
    .where('suspensions.email', 'is', null);
  const people = new Map<string, Recipient>();
  for (const query of userIds ? chunks(userIds).map((ids) => all.where('users.id', 'in', ids)) : [all]) {
    for (const { id, pushAlias, locale, tokenHash, endpoint } of await query.execute()) {
      const person = people.get(id) ?? { id, alias: pushAlias, locale, browsers: [], hasNativePush: false };
      if (tokenHash && endpoint) person.browsers.push(tokenHash);
      else if (tokenHash) person.hasNativePush = true;
      people.set(id, person);
    }
  }
  return [...people.values()];
}

/** A browser belongs to whoever signed in on it last. */
export async function saveDevice(tx: Tx, device: Tables['pushDevices']): Promise<void> {
  if (device.endpoint) await deleteEndpoint(tx, device.endpoint);
  await tx
    .insertInto('pushDevices')
    .values(device)
    .onConflict((clash) => clash.column('tokenHash').doUpdateSet(device))
    .execute();
}

export async function deleteDevice(tx: Tx, tokenHash: string): Promise<void> {
  await tx.deleteFrom('pushDevices').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteEndpoint(tx: Tx, endpoint: string): Promise<void> {
  await tx.deleteFrom('pushDevices').where('endpoint', '=', endpoint).execute();
}

export function selectSubscription(db: Db, tokenHash: string): Promise<WebSubscription | undefined> {
  return db
    .selectFrom('pushDevices')
    .innerJoin('users', 'users.id', 'pushDevices.userId')
    .select(['endpoint', 'p256dh', 'auth'])
    .where('tokenHash', '=', tokenHash)
    .where('endpoint', 'is not', null)
    .where('pushEnabled', '=', 1)
    .$narrowType<WebSubscription>()
    .executeTakeFirst();
}

/** One person's alias, or everyone's. */
export async function selectAliases(db: Db, userId?: string): Promise<string[]> {
  const all = db.selectFrom('users').select('pushAlias');
  return (await (userId ? all.where('id', '=', userId) : all).execute()).map((user) => user.pushAlias);
}

export async function selectRegistrationId(db: Db, userId: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('users')
    .innerJoin('participants', 'participants.email', 'users.email')
    .select('participants.registrationId')
    .where('users.id', '=', userId)
    .executeTakeFirst();
  return row?.registrationId;
}
