import { sql } from 'kysely';
import type { Migration } from '../src/types/database';
import { directoryText } from '../src/utils/directory/directory-text';

type Listed = Parameters<typeof directoryText>[0] & { allText: string };

/** Search texts gain each word without its punctuation, so that "obrien" finds O'Brien. */
export const searchWords: Migration = {
  name: '0025-search-words',
  async up(db) {
    // The help desk writes a missing text again by itself.
    await sql`update participants set "searchText" = null`.execute(db);
    const { rows } = await sql<Listed>`
      select id, "displayName", title, organisation, "allText" from directory join users on users.id = "userId"
    `.execute(db);
    for (const user of rows) {
      const { nameText, allText } = directoryText(user);
      if (allText === user.allText) continue;
      await sql`
        update directory set "nameText" = ${nameText}, "allText" = ${allText} where "userId" = ${user.id}
      `.execute(db);
    }
  },
};
