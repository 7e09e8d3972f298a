import { hash } from 'node:crypto';
import type { Kysely } from 'kysely';
import type { Migration } from '../src/types/database';
import { defaulting, linkedTo, primary } from './columns';

interface Tables {
  auditLog: { at: number; action: string; detail: string };
  participants: { email: string; role: string; byHand: string };
  formerAddresses: { digest: string; email: string | null };
}

interface Corrections {
  /** The present address for each former one; `null` for someone who was removed. */
  former: Map<string, string | null>;
  roles: Map<string, string>;
}

function replay(details: string[]): Corrections {
  const [former, roles] = [new Map<string, string | null>(), new Map<string, string>()];
  for (const detail of details) {
    const [, from, to] =
      /^Changed the address (\S+) to (\S+)\.$/.exec(detail) ?? /^Removed (\S+)\.$/.exec(detail) ?? [];
    const [, email, role] =
      /^Changed the role of (\S+) from \w+ to (\w+)\.$/.exec(detail) ??
      /^Added (\S+) as (?!participant)(\w+)\.$/.exec(detail) ??
      [];
    if (email && role) roles.set(email, role);
    if (!from) continue;
    for (const [address, present] of former) if (present === from) former.set(address, to ?? null);
    former.set(from, to ?? null);
    const carried = roles.get(from);
    roles.delete(from);
    if (to && carried) roles.set(to, carried);
  }
  return { former, roles };
}

/** Until now the organisers' log was the only record of what the help desk corrected. */
export async function recoverCorrections(db: Kysely<Tables>): Promise<void> {
  const log = await db
    .selectFrom('auditLog')
    .select('detail')
    .where('action', 'in', ['person.added', 'person.email-changed', 'person.role-changed', 'person.removed'])
    .orderBy('at')
    .orderBy('action')
    .execute();
  const { former, roles } = replay(log.map(({ detail }) => detail));
  const listed = new Set(
    (await db.selectFrom('participants').select('email').execute()).map(({ email }) => email),
  );
  for (const [address, present] of former) {
    if (listed.has(address)) continue;
    const email = present && listed.has(present) ? present : null;
    await db
      .insertInto('formerAddresses')
      .values({ digest: hash('sha256', address, 'base64url'), email })
      .execute();
  }
  for (const [email, role] of roles)
    await db
      .updateTable('participants')
      .set({ byHand: '["role"]' })
      .where('email', '=', email)
      .where('role', '=', role)
      .execute();
}

export const previews: Migration = {
  name: '0021-previews',
  async up(db) {
    await db.schema.alterTable('delays').addColumn('leftAlone', 'text', defaulting('[]')).execute();
    await db.schema.alterTable('participants').addColumn('byHand', 'text', defaulting('[]')).execute();
    await db.schema
      .createTable('formerAddresses')
      .addColumn('digest', 'text', primary)
      .addColumn('email', 'text', linkedTo('participants.email'))
      .execute();
    await db.schema.createIndex('formerAddresses_by_email').on('formerAddresses').column('email').execute();
    await recoverCorrections(db as Kysely<Tables>);
  },
};
