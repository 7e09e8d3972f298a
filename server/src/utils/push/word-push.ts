import { PUSH_LIMITS } from '@core/types/limits/push';
import { appLinks } from '@core/utils/access/app-links';
import type { Wording } from '@core/utils/i18n/wording';
import type { DuePush, PushDraft, PushMessage } from '../../types/push';
import { type ForumLanguages, readerOf } from '../i18n/reader';
import { clip } from './push-messages';

const NAMED_IN_SUMMARY = 60;

const SUMMARIES = {
  sessions: { title: 'push.sessionsChanged', path: appLinks.myAgenda() },
  everyone: { title: 'push.announcements', path: appLinks.updates() },
  personal: { title: 'push.updates', path: undefined },
  participants: { title: 'push.updates', path: undefined },
  reminders: { title: 'push.startSoon', path: appLinks.myAgenda() },
} as const;

function wordOne({ say }: Wording, { name, title, body, ...rest }: PushDraft): PushMessage {
  return {
    ...rest,
    title: clip(say(title), PUSH_LIMITS.title),
    // OneSignal refuses an empty text.
    body: clip(say(body), PUSH_LIMITS.body) || clip(say(title), PUSH_LIMITS.body),
  };
}

function wordSummary(wording: Wording, { kind, latest, count }: DuePush): PushMessage {
  const { t } = wording;
  const { serial, expiresAt, path } = latest[0] as PushDraft;
  const lines = latest.map((draft) => {
    const { title, body } = wordOne(wording, draft);
    const name = clip(draft.name ?? title, NAMED_IN_SUMMARY);
    return kind === 'everyone' ? name : t('push.summaryLine', { name, news: clip(body, NAMED_IN_SUMMARY) });
  });
  if (count > latest.length) lines.push(t('push.andMore', { count: count - latest.length }));
  return {
    ...{ serial, expiresAt },
    title: t(SUMMARIES[kind].title, { count }),
    body: lines.join('\n'),
    sharedBody: t('push.openApp'),
    path: SUMMARIES[kind].path ?? path,
    tag: `${kind}:${serial}`,
  };
}

export function wordPush(wording: Wording, push: DuePush): PushMessage {
  const message =
    push.count === 1 ? wordOne(wording, push.latest[0] as PushDraft) : wordSummary(wording, push);
  return { ...message, language: wording.language };
}

/** Gives a function that words pushes for many people. It words equal pushes once for each locale. */
export function pushWorder(forum: ForumLanguages): (locale: string | null, push: DuePush) => PushMessage {
  const worded = new Map<string, PushMessage>();
  return (locale, push) => {
    const key = JSON.stringify([locale, push]);
    let message = worded.get(key);
    if (!message) worded.set(key, (message = wordPush(readerOf(forum, locale).wording, push)));
    return message;
  };
}
