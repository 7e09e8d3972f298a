import type { DefaultEventsMap, Namespace } from 'socket.io';
import type { Poll } from '@core/types/api/polls';
import type { Question } from '@core/types/api/questions';
import type { StageEvents, StageQuestion, StageState } from '@core/types/api/stage';
import { Refusal } from '@core/types/errors';
import { LIVE_LIMITS, STAGE_NAMESPACE } from '@core/types/limits/live';
import { appLinks } from '@core/utils/access/app-links';
import { toIso } from '@core/utils/time/forum-time';
import { SOURCE_LANGUAGE } from '@core/types/messages/languages';
import { phrase } from '@core/types/messages/phrase';
import { asSocketError } from '../../lib/http/as-refusal';
import { signalsLost } from '../../lib/realtime/bus';
import { perContext, type Context } from '../../lib/runtime/context';
import { hashSecret } from '../../lib/crypto/ids';
import { personLimits } from '../account/limits.service';
import { getForum } from '../forum/forum.service';
import { canSee, commonView } from '../programme/visibility.service';
import { publicPolls } from '../polls/poll-reads.service';
import { publicQuestions } from '../questions/question-reads.service';
import { findSession, readLiveSettings } from '../live-session/live-sessions.service';
import { selectStageLinks, type StageLinkRow } from './stage-links.queries';
import { handshakeLocale } from '../../lib/realtime/realtime';

interface Screen {
  link: StageLinkRow;
  /** The state last sent, as JSON. */
  shown?: string;
}

/** A namespace of its own, so that nothing sent to signed-in people can reach a projector. */
const stage = perContext(
  (ctx) =>
    ctx.realtime.io.of(STAGE_NAMESPACE) as unknown as Namespace<
      DefaultEventsMap,
      StageEvents,
      DefaultEventsMap,
      Screen
    >,
);

const forStage = ({ id, text, authorName, upvoteCount }: Question): StageQuestion => ({
  id,
  text,
  authorName,
  upvoteCount,
});

const lastOpened = (polls: Poll[]): Poll | undefined =>
  [...polls].sort((a, b) => Date.parse(b.openedAt ?? '') - Date.parse(a.openedAt ?? ''))[0];

async function readStage(ctx: Context, sessionId: string): Promise<StageState> {
  const [{ name, logoUrl, accentColor, timezone, locales }, view, session, { settings }, polls, questions] =
    await Promise.all([
      getForum(ctx),
      commonView(ctx),
      findSession(ctx, sessionId),
      readLiveSettings(ctx.db, sessionId),
      publicPolls(ctx, sessionId),
      publicQuestions(ctx, sessionId),
    ]);
  const forum = { name, logoUrl, accentColor, timezone, locale: locales[0] ?? SOURCE_LANGUAGE };
  if (!session || !canSee(view, sessionId))
    return { forum, session: null, poll: null, chosen: null, top: [] };
  const approved = questions.filter(({ state }) => state === 'approved');
  const chosen = approved.find(({ id }) => id === settings.stageQuestionId);
  return {
    forum,
    session: {
      ...{ title: session.title, start: toIso(session.start), end: toIso(session.end) },
      cancelled: session.cancelled,
      liveEnabled: session.liveEnabled,
      joinUrl: ctx.settings.publicUrl + appLinks.liveSession(sessionId),
    },
    poll: polls.find(({ state }) => state === 'open') ?? lastOpened(polls) ?? null,
    chosen: chosen ? forStage(chosen) : null,
    top: approved
      .filter((question) => question !== chosen)
      .slice(0, LIVE_LIMITS.stageQuestions)
      .map(forStage),
  };
}

export const hasScreens = (ctx: Context, sessionId: string): boolean =>
  stage(ctx).adapter.rooms.has(sessionId);

/** Links are checked each time the state is read, so a screen gets no update after its link is revoked. */
export async function refreshScreens(ctx: Context, sessionId: string): Promise<void> {
  const { adapter, sockets } = stage(ctx);
  const screens = [...(adapter.rooms.get(sessionId) ?? [])].flatMap((id) => sockets.get(id) ?? []);
  if (screens.length === 0) return;
  const state = await readStage(ctx, sessionId);
  const links = await selectStageLinks(ctx.db, 'sessionId', sessionId);
  const shown = JSON.stringify(state);
  for (const screen of screens) {
    if (!links.some(({ id }) => id === screen.data.link.id)) screen.disconnect();
    else if (screen.data.shown !== shown) screen.emit('stage:state', state);
    screen.data.shown = shown;
  }
}

async function linkOf(ctx: Context, token: unknown): Promise<StageLinkRow> {
  const [link] = typeof token === 'string' ? await selectStageLinks(ctx.db, 'hash', hashSecret(token)) : [];
  if (!link) throw new Refusal(401, 'unauthorized', phrase('refusal.stageLink'));
  return link;
}

export function admitScreens(ctx: Context, onScreen: (sessionId: string) => void): void {
  const screens = stage(ctx);
  screens.use((screen, next) => {
    linkOf(ctx, screen.handshake.auth['token'])
      .then((link) => {
        personLimits(ctx).requireSocket(link.id, screen.conn);
        screen.data = { link };
        next();
      })
      .catch((error: unknown) => next(asSocketError(error, ctx.log, handshakeLocale(screen.handshake))));
  });
  screens.on('connection', (screen) => {
    void screen.join(screen.data.link.sessionId);
    onScreen(screen.data.link.sessionId);
  });
  ctx.bus.on(signalsLost, () => screens.sockets.forEach((screen) => screen.conn.close()));
}
