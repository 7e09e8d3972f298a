import type { Materials, SessionLink } from '@core/types/api/materials';
import { inChunks, withIds } from '../../lib/db/bulk';
import type { Db, Tables, Tx } from '../../types/database';

/** By session id, with no visibility check. Sessions with no link are left out. */
export async function selectLinks(db: Db, ids: string[] | null): Promise<Map<string, SessionLink[]>> {
  const all = db.selectFrom('sessionLinks').selectAll();
  const rows = await withIds(ids, all, (chunk) => all.where('sessionId', 'in', chunk));
  return new Map(rows.map(({ sessionId, links }) => [sessionId, JSON.parse(links) as SessionLink[]]));
}

/** By session id, with no visibility check. Sessions with neither links nor files are left out. */
export async function selectMaterials(db: Db, ids: string[] | null): Promise<Map<string, Materials>> {
  const found = new Map<string, Materials>();
  for (const [id, links] of await selectLinks(db, ids)) found.set(id, { links, files: [] });
  const all = db.selectFrom('sessionFiles').select(['sessionId', 'id', 'name', 'size']).orderBy('name');
  for (const { sessionId, ...file } of await withIds(ids, all, (chunk) =>
    all.where('sessionId', 'in', chunk),
  )) {
    const { links = [], files = [] } = found.get(sessionId) ?? {};
    found.set(sessionId, { links, files: [...files, file] });
  }
  return found;
}

export async function replaceLinks(tx: Tx, links: ReadonlyMap<string, SessionLink[]>): Promise<void> {
  await inChunks([...links.keys()], (chunk) =>
    tx.deleteFrom('sessionLinks').where('sessionId', 'in', chunk).execute(),
  );
  const rows = [...links].flatMap(([sessionId, list]) =>
    list.length > 0 ? { sessionId, links: JSON.stringify(list) } : [],
  );
  await inChunks(rows, (chunk) => tx.insertInto('sessionLinks').values(chunk).execute());
}

export async function insertFile(tx: Tx, file: Tables['sessionFiles']): Promise<void> {
  await tx.insertInto('sessionFiles').values(file).execute();
}

export async function deleteFileRow(tx: Tx, sessionId: string, id: string): Promise<void> {
  await tx.deleteFrom('sessionFiles').where('sessionId', '=', sessionId).where('id', '=', id).execute();
}

export async function selectFileData(db: Db, id: string): Promise<Buffer | undefined> {
  return (await db.selectFrom('sessionFiles').select('data').where('id', '=', id).executeTakeFirst())?.data;
}
