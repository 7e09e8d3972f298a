import { LRUCache } from 'lru-cache';
import type { Materials, SessionLink } from '@core/types/api/materials';
import { forbidden, notFound } from '@core/types/errors';
import { MATERIAL_LIMITS } from '@core/types/limits/materials';
import { phrase } from '@core/types/messages/phrase';
import { webAddress } from '@core/utils/text/web-address';
import { isOrganiser } from '../../guards/access';
import { requirePdf, requireRoomForFiles, requireRoomForLinks } from '../../guards/session-materials';
import { newId } from '../../lib/crypto/ids';
import type { FileAnswer } from '../../lib/http/answers';
import { type Context, perContext } from '../../lib/runtime/context';
import type { Upload } from '../../lib/runtime/feature-shape';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import { oneLine, shortened } from '../../utils/text/storable-text';
import { spend } from '../account/counters.service';
import { recordChanges } from '../sync/changes.service';
import { lockAgenda } from './agenda-access.service';
import {
  deleteFileRow,
  insertFile,
  replaceLinks,
  selectFileData,
  selectMaterials,
} from './materials.queries';
import { selectListedSessions } from './sessions.queries';
import { selectSpeakerIdsByEmail } from './speakers.queries';
import { requireSeen, viewOf } from './visibility.service';

export { selectLinks as readLinks } from './materials.queries';

export const materialsOf = async (db: Db, id: string): Promise<Materials> =>
  (await selectMaterials(db, [id])).get(id) ?? { links: [], files: [] };

const normalised = (url: string): string => webAddress(url) ?? url;

/** The one way in which links are written. They make no new version, so bookmarkers see no "Changed". */
export async function setLinks(
  ctx: Context,
  tx: Tx,
  links: ReadonlyMap<string, SessionLink[]>,
): Promise<void> {
  const cleaned = [...links].map(([id, list]): [string, SessionLink[]] => {
    const byAddress = new Map(list.map((link) => [normalised(link.url), link]));
    requireRoomForLinks(byAddress.size);
    return [id, [...byAddress].map(([url, { kind, title }]) => ({ kind, title, url }))];
  });
  await replaceLinks(tx, new Map(cleaned));
  await recordChanges(ctx, tx, 'sessionTexts', [...links.keys()]);
}

/** Runs a change by an organiser or by one of the session's own people, and gives the result. */
async function changeMaterials(
  ctx: Context,
  actor: Actor,
  id: string,
  change: (tx: Tx, before: Materials) => Promise<void>,
): Promise<Materials> {
  const view = await viewOf(ctx, actor);
  return ctx.write(async (tx) => {
    await lockAgenda(tx);
    const [session] = await selectListedSessions(tx, [id], view);
    if (!session) throw notFound('session');
    if (!isOrganiser(actor)) {
      const own = await selectSpeakerIdsByEmail(tx, [actor.email]);
      if (!own.some((speakerId) => session.speakerIds.includes(speakerId)))
        throw forbidden(phrase('refusal.notYourSession'));
      await spend(ctx, tx, 'materials', actor);
    }
    await change(tx, await materialsOf(tx, id));
    return materialsOf(tx, id);
  });
}

export const saveLink = (ctx: Context, actor: Actor, id: string, link: SessionLink): Promise<Materials> =>
  changeMaterials(ctx, actor, id, (tx, { links }) => setLinks(ctx, tx, new Map([[id, [...links, link]]])));

export const removeLink = (ctx: Context, actor: Actor, id: string, url: string): Promise<Materials> =>
  changeMaterials(ctx, actor, id, (tx, { links }) =>
    setLinks(ctx, tx, new Map([[id, links.filter((link) => link.url !== normalised(url))]])),
  );

/** A file replaces the one of the same name, so sending it twice stores it once. */
export function saveFile(ctx: Context, actor: Actor, id: string, upload: Upload): Promise<Materials> {
  const stem = shortened(oneLine(upload.name).replace(/\.pdf$/i, ''), MATERIAL_LIMITS.fileName);
  const name = `${stem || 'file'}.pdf`;
  return changeMaterials(ctx, actor, id, async (tx, { files }) => {
    requirePdf(upload.bytes);
    const replaced = files.find((file) => file.name === name);
    if (replaced) await deleteFileRow(tx, id, replaced.id);
    else requireRoomForFiles(files.length + 1);
    await insertFile(tx, { id: newId(), sessionId: id, name, size: upload.bytes.length, data: upload.bytes });
    await recordChanges(ctx, tx, 'sessionTexts', [id]);
  });
}

export const deleteFile = (ctx: Context, actor: Actor, id: string, fileId: string): Promise<Materials> =>
  changeMaterials(ctx, actor, id, async (tx) => {
    await deleteFileRow(tx, id, fileId);
    await recordChanges(ctx, tx, 'sessionTexts', [id]);
  });

/** A file's content never changes, so a hall that downloads the slides shares one copy in memory. */
const recentFiles = perContext(
  (ctx) =>
    new LRUCache<string, Buffer>({
      maxSize: 2 * MATERIAL_LIMITS.fileMegabytes * 1024 * 1024,
      sizeCalculation: ({ length }) => length,
      ignoreFetchAbort: true,
      fetchMethod: (id) => selectFileData(ctx.db, id),
    }),
);

export async function readFile(ctx: Context, actor: Actor, id: string, fileId: string): Promise<FileAnswer> {
  await requireSeen(ctx, actor, id, 'file');
  const file = (await materialsOf(ctx.db, id)).files.find((each) => each.id === fileId);
  const content = file && (await recentFiles(ctx).fetch(fileId));
  if (!content) throw notFound('file');
  return { content, fileName: file.name };
}
