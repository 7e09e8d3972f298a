import type { StageLink } from '@core/types/api/stage';
import { conflict, notFound } from '@core/types/errors';
import { LIVE_LIMITS } from '@core/types/live-limits';
import { appLinks } from '@core/utils/app-links';
import { toIso } from '@core/utils/forum-time';
import type { Context } from '../../lib/context';
import { hashSecret, newId, newSecret } from '../../lib/ids';
import type { Actor } from '../../types/actor';
import { recordAction } from '../audit/audit.service';
import { getSession, signalRoom } from './live-sessions.service';
import { deleteStageLink, insertStageLink, selectStageLinks } from './stage-links.queries';

export async function listStageLinks(ctx: Context, sessionId: string): Promise<StageLink[]> {
  await getSession(ctx, sessionId);
  const links = await selectStageLinks(ctx.db, 'sessionId', sessionId);
  return links.map(({ id, createdAt }) => ({ id, sessionId, createdAt: toIso(createdAt) }));
}

export async function createStageLink(
  ctx: Context,
  actor: Actor,
  sessionId: string,
): Promise<StageLink & { url: string; token: string }> {
  const { title } = await getSession(ctx, sessionId);
  const [id, token, createdAt] = [newId(), newSecret(), ctx.clock.now()];
  await ctx.write(async (tx) => {
    if ((await selectStageLinks(tx, 'sessionId', sessionId)).length >= LIVE_LIMITS.stageLinksPerSession) {
      throw conflict('too_many', 'This session has too many stage links. Revoke one first.');
    }
    await insertStageLink(tx, { id, sessionId, hash: hashSecret(token), createdAt });
    await recordAction(ctx, tx, actor, 'stage.linked', `Made a stage link for "${title}".`);
  });
  return {
    id,
    sessionId,
    createdAt: toIso(createdAt),
    token,
    url: ctx.settings.publicUrl + appLinks.stage(token),
  };
}

export function revokeStageLink(ctx: Context, actor: Actor, id: string): Promise<void> {
  return ctx.write(async (tx) => {
    const link = await deleteStageLink(tx, id);
    if (!link) throw notFound('stage link');
    const { title } = await getSession(ctx, link.sessionId);
    await recordAction(ctx, tx, actor, 'stage.revoked', `Revoked a stage link for "${title}".`);
    await signalRoom(ctx, tx, link.sessionId, { stage: [] });
  });
}
