import type { StageLink } from '@core/types/api/stage';
import { conflict, notFound } from '@core/types/errors';
import { LIVE_LIMITS } from '@core/types/limits/live';
import { appLinks } from '@core/utils/access/app-links';
import { toIso } from '@core/utils/time/forum-time';
import { phrase } from '@core/types/messages/phrase';
import type { Context } from '../../lib/runtime/context';
import { hashSecret, newSecret } from '../../lib/crypto/ids';
import { type Claim, sendOnce } from '../../lib/sends/send-once';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import { recordAction } from '../audit/audit.service';
import { getSession, signalLive } from '../live-session/live-sessions.service';
import {
  deleteStageLink,
  insertStageLink,
  updateStageLinkHash,
  type StageLinkRow,
  selectStageLinks,
} from './stage-links.queries';

export async function listStageLinks(ctx: Context, sessionId: string): Promise<StageLink[]> {
  await getSession(ctx, sessionId);
  const links = await selectStageLinks(ctx.db, 'sessionId', sessionId);
  return links.map(({ id, createdAt }) => ({ id, sessionId, createdAt: toIso(createdAt) }));
}

export async function createStageLink(
  ctx: Context,
  actor: Actor,
  sessionId: string,
  body: { clientId?: string },
): Promise<StageLink & { url: string; token: string }> {
  const { title } = await getSession(ctx, sessionId);
  const token = newSecret();
  const insert = async (tx: Tx, claim: Claim): Promise<StageLinkRow> => {
    if ((await selectStageLinks(tx, 'sessionId', sessionId)).length >= LIVE_LIMITS.stageLinksPerSession) {
      throw conflict('too_many', phrase('refusal.manyStageLinks'));
    }
    const row = { id: await claim(tx), sessionId, hash: hashSecret(token), createdAt: ctx.clock.now() };
    await insertStageLink(tx, row);
    await recordAction(ctx, tx, actor, 'stage.linked', phrase('log.stageLinkMade', { title }));
    return row;
  };
  // Only the hash of the first token is stored, so a repeat gets a new token in its place.
  const renew = (linkId: string): Promise<StageLinkRow> =>
    ctx.write(async (tx) => {
      const row = await updateStageLinkHash(tx, linkId, hashSecret(token));
      if (!row) throw notFound('stage link');
      await signalLive(ctx, tx, sessionId, { stage: [] });
      return row;
    });
  const { id, createdAt } = await sendOnce(
    ctx,
    `stage link ${sessionId}`,
    { actor, body },
    {
      create: (claim) => ctx.write((tx) => insert(tx, claim)),
      repeat: renew,
      change: renew,
    },
  );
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
    await recordAction(ctx, tx, actor, 'stage.revoked', phrase('log.stageLinkRevoked', { title }));
    await signalLive(ctx, tx, link.sessionId, { stage: [] });
  });
}
