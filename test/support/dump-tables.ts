import { tablesOf } from '../../server/src/lib/db/whole-tables';
import { product } from '../../server/src/routes';
import { withStore } from '../../server/src/services/operations/stored-data.service';
import { readSettings } from '../../server/src/utils/operations/read-settings';

/** Every row of every table, in a form that compares equal across databases. */
export function dumpTables(env: Record<string, string>) {
  return withStore(readSettings(env), async ({ db }) => {
    const dump: Record<string, string[]> = {};
    for (const { name } of await tablesOf(product.migrations)) {
      const rows = await db
        .selectFrom(name as 'meta')
        .selectAll()
        .execute();
      dump[name] = rows
        .filter(({ key }) => key !== 'syncEpoch')
        .map((row) =>
          JSON.stringify(
            Object.entries(row)
              .sort()
              .map(([column, value]) => [column, Buffer.isBuffer(value) ? value.toString('hex') : value]),
          ),
        )
        .sort();
    }
    return dump;
  });
}
