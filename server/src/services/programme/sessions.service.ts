import type { Session, SessionPatch } from '@core/types/api/agenda';
import type { Edit } from '@core/types/edit-base';
import { notFound } from '@core/types/errors';
import { sessionStatusAt } from '@core/utils/live/session-status';
import { withTranslations } from '@core/utils/i18n/translation-changes';
import { phrase } from '@core/types/messages/phrase';
import { requireUnchanged } from '../../guards/unchanged';
import { perContext, type Context } from '../../lib/runtime/context';
import { JsonAnswer } from '../../lib/http/answers';
import type { Claim } from '../../lib/sends/send-once';
import { SharedReads } from '../../lib/concurrency/shared-reads';
import type { Actor } from '../../types/actor';
import type { NewSession, SessionValues } from '../../types/agenda';
import type { Db } from '../../types/database';
import { toSessionRow } from '../../utils/programme/session-versions';
import { recordAction } from '../audit/audit.service';
import { revisionOf } from '../sync/changes.service';
import { lockAgenda } from './agenda-access.service';
import { countBookmarkers } from './bookmarks.queries';
import { beforeSessionDeleted } from './programme.extension-points';
import { changeSessions } from './session-changes.service';
import { selectAnySessions, selectSessions } from './sessions.queries';
import { canSeeRow, requireSeen, viewOf } from './visibility.service';
import { translateSessions } from './session-translations.service';

/** Sessions by id, or with `null` all, in order of start. All but `readVisibleSessions` are for organisers' tools. */
export {
  selectAnySessions as readListedSessions,
  selectListedSessions as readVisibleSessions,
  selectSessionIdsInRoom as readSessionIdsInRoom,
  selectSessions as readSessions,
} from './sessions.queries';
import { materialsOf, setLinks } from './materials.service';

const toValues = ({
  status,
  translations: _translations,
  links: _links,
  ...values
}: SessionPatch): Partial<SessionValues> => ({
  ...values,
  cancelled: status ? status === 'cancelled' : values.cancelled,
});

async function describe(ctx: Context, db: Db, id: string): Promise<Session> {
  const [session] = await selectSessions(db, [id]);
  if (!session) throw notFound('session');
  return {
    ...{ capacity: null, bookingOpensAt: null, groupIds: [], plannedGroupIds: [] },
    ...{ ownTypeId: null, chairIds: [] },
    ...(await materialsOf(db, id)),
    ...toSessionRow(session),
    status: sessionStatusAt(session, ctx.clock.now()),
    description: session.description,
    ...withTranslations(session.translations),
  };
}

const KEPT_LISTS = 4;

/** All sessions of one revision, and the last answer made from them. */
const lists = perContext(
  (ctx) =>
    new SharedReads(
      ctx,
      async () => ({ sessions: await selectAnySessions(ctx.db, null), key: '', answer: new JsonAnswer([]) }),
      KEPT_LISTS,
    ),
);

/** People who see the same share an answer, for as long as no session starts or ends. */
export async function listSessions(ctx: Context, actor: Actor): Promise<JsonAnswer> {
  const view = await viewOf(ctx, actor);
  const list = await lists(ctx).get(String(await revisionOf(ctx.db, 'sessions')));
  const now = ctx.clock.now();
  const statuses = list.sessions.map((session) =>
    canSeeRow(view, session.id, session.groupIds) ? sessionStatusAt(session, now) : null,
  );
  if (list.key !== statuses.join()) {
    list.key = statuses.join();
    const rows = list.sessions.flatMap((session, index) =>
      statuses[index] ? { groupIds: [], ...toSessionRow(session), status: statuses[index] } : [],
    );
    list.answer = new JsonAnswer(rows, false);
  }
  return list.answer;
}

export async function getSession(ctx: Context, actor: Actor, id: string): Promise<Session> {
  await requireSeen(ctx, actor, id);
  return describe(ctx, ctx.db, id);
}

export function createSession(
  ctx: Context,
  claim: Claim,
  input: SessionPatch & Omit<NewSession, 'id'>,
): Promise<Session> {
  return ctx.write(async (tx) => {
    const id = await claim(tx);
    await changeSessions(ctx, tx, { create: [{ ...toValues(input), id } as NewSession] });
    if (input.links) await setLinks(ctx, tx, new Map([[id, input.links]]));
    if (input.translations) await translateSessions(ctx, tx, new Map([[id, input.translations]]));
    return describe(ctx, tx, id);
  });
}

export function editSession(
  ctx: Context,
  id: string,
  { base, ...patch }: Edit<SessionPatch>,
): Promise<Session> {
  return ctx.write(async (tx) => {
    await lockAgenda(tx);
    requireUnchanged(await describe(ctx, tx, id), patch, base);
    await changeSessions(ctx, tx, { patch: [{ ...toValues(patch), id }] });
    if (patch.links) await setLinks(ctx, tx, new Map([[id, patch.links]]));
    if (patch.translations) await translateSessions(ctx, tx, new Map([[id, patch.translations]]));
    return describe(ctx, tx, id);
  });
}

/** From this many bookmarks, a session and the votes and messages that go with it are slow to delete. */
export const FULL_HALL = 2000;

export async function deleteSession(ctx: Context, actor: Actor, id: string): Promise<void> {
  const write = (await countBookmarkers(ctx.db, id)) >= FULL_HALL ? ctx.store.longWrite : ctx.write;
  return write(async (tx) => {
    await lockAgenda(tx);
    for (const handler of beforeSessionDeleted.handlers(ctx)) await handler(tx, id);
    const { removed } = await changeSessions(ctx, tx, { remove: [id] });
    await recordAction(
      ctx,
      tx,
      actor,
      'session.deleted',
      phrase('log.sessionDeleted', { title: removed[0]?.title ?? '' }),
    );
  });
}
