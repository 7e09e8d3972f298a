import type { Forum } from '@core/types/api/forum';
import { conflict, invalid } from '@core/types/errors';
import { foldText } from '@core/utils/text/fold-text';
import { wallTime } from '@core/utils/time/forum-time';
import { phrase } from '@core/types/messages/phrase';
import type { Actor } from '../types/actor';
import { requireFreshSignIn } from './access';

export const isForumOver = ({ timezone, endDate }: Forum, now: number): boolean =>
  wallTime(now, timezone).date > endDate;

export function requireErasureAllowed(actor: Actor, forum: Forum, typedName: string, now: number): void {
  if (!isForumOver(forum, now)) throw conflict('forum_not_over', phrase('refusal.eraseTooEarly'));
  requireFreshSignIn(actor, now);
  if (foldText(typedName) !== foldText(forum.name))
    throw invalid(phrase('refusal.typeName', { name: forum.name }), 'forumName');
}
