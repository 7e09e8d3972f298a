import { toIso } from '@core/utils/time/forum-time';
import { notSignedIn } from '../../guards/access';
import { PERSON_LINKS, selectIdentities, selectLinkedRows } from '../../lib/db/personal-rows';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Row } from '../../types/backup';
import { exportSections } from '../account/personal-data.extension-points';

const TIME_COLUMN = /^(at|start|end)$|At$/;

function exportedRow(row: Row, columns: string[]): Row {
  const cell = (column: string): unknown => {
    const value = row[column];
    return typeof value === 'number' && TIME_COLUMN.test(column) ? toIso(value) : value;
  };
  return Object.fromEntries(columns.map((column) => [column, cell(column)]));
}

/** The sections that the table classes name, and no others. */
export async function exportedSections(ctx: Context, actor: Actor): Promise<Record<string, unknown>> {
  const [person] = await selectIdentities(ctx.db, [actor.email]);
  if (person?.userId !== actor.id) throw notSignedIn();
  const offered: Record<string, unknown> = {};
  for (const handler of exportSections.handlers(ctx)) Object.assign(offered, await handler(ctx, actor.id));

  const shaped: Record<string, unknown> = {};
  const listed: Record<string, Row[]> = {};
  for (const link of PERSON_LINKS) {
    if ('withheld' in link.export) continue;
    const { section, columns } = link.export;
    if (columns) {
      const rows = await selectLinkedRows(ctx.db, link, person);
      listed[section] = [...(listed[section] ?? []), ...rows.map((row) => exportedRow(row, columns))];
    } else if (section in offered) {
      shaped[section] = offered[section];
    } else {
      throw new Error(`No feature gives the section "${section}" through exportSections.`);
    }
  }
  return { ...shaped, ...listed };
}
