import type { Db } from '../../types/database';

/** The locale of the account with this address, if there is one and it has a locale. */
export async function selectLocale(db: Db, email: string): Promise<string | undefined> {
  const user = await db.selectFrom('users').select('locale').where('email', '=', email).executeTakeFirst();
  return user?.locale ?? undefined;
}
