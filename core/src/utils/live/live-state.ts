import type { ChatMessage, MessagePage } from '../../types/api/chat';
import type { LiveSnapshot } from '../../types/api/live';
import type { Question, QuestionUpdate } from '../../types/api/questions';
import type { ServerEvents } from '../../types/events';
import { isPublicQuestion } from './question-order';

/** A session's public content as a device holds it. Polls and messages are oldest first; questions have no order. */
export interface LiveState extends Omit<LiveSnapshot, 'chat'> {
  chat: MessagePage & { rev: number };
}

export const CHANNEL_EVENTS = [
  'poll:state',
  'poll:update',
  'question:update',
  'chat:message',
  'chat:hidden',
  'live:room',
] as const;

type ChannelEventName = (typeof CHANNEL_EVENTS)[number];
export type ChannelEvent = {
  [Name in ChannelEventName]: [Name, ...Parameters<ServerEvents[Name]>];
}[ChannelEventName];

function merged<Row extends { id: string }>(held: Row[], changed: Row[], removedIds: string[]): Row[] {
  const rows = new Map(held.map((row) => [row.id, row]));
  for (const row of changed) rows.set(row.id, row);
  for (const id of removedIds) rows.delete(id);
  return [...rows.values()];
}

/** A restored message from before the pages held so far is left to paging, or it would hide a gap. */
function withMessages(chat: LiveState['chat'], changed: ChatMessage[], hiddenIds: string[]): ChatMessage[] {
  const first = chat.hasEarlier ? (chat.messages[0]?.seq ?? 0) : 0;
  const within = changed.filter(({ seq }) => seq >= first);
  return merged(chat.messages, within, hiddenIds).sort((a, b) => a.seq - b.seq);
}

/** Also for a moderator's list, which starts from `GET /questions` and keeps every state. */
export function withQuestionUpdate(held: Question[], update: QuestionUpdate): Question[] {
  const counts = new Map(update.upvotes.map(({ id, upvoteCount }) => [id, upvoteCount]));
  return merged(held, update.questions, update.removedIds).map((question) => {
    const upvoteCount = counts.get(question.id);
    return upvoteCount === undefined ? question : { ...question, upvoteCount };
  });
}

export function withSnapshot(held: LiveState | null, { chat, ...rest }: LiveSnapshot): LiveState {
  const { rev, messages, hasEarlier, hiddenIds } = chat;
  return held && !chat.reset
    ? { ...rest, chat: { ...held.chat, rev, messages: withMessages(held.chat, messages, hiddenIds) } }
    : { ...rest, chat: { rev, messages, hasEarlier } };
}

export function withEarlierPage(state: LiveState, { messages, hasEarlier }: MessagePage): LiveState {
  const all = withMessages({ ...state.chat, hasEarlier: false }, messages, []);
  return { ...state, chat: { ...state.chat, messages: all, hasEarlier } };
}

/** Another session's event changes nothing. Parts that the event does not touch keep their identity. */
export function withEvent(state: LiveState, [name, event]: ChannelEvent): LiveState {
  if ('sessionId' in event && event.sessionId !== state.sessionId) return state;
  const { polls, chat } = state;
  switch (name) {
    case 'poll:state': {
      const all = merged(polls, event.polls, event.removedIds);
      return { ...state, polls: all.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)) };
    }
    case 'poll:update': {
      const { pollId, counts } = event;
      return { ...state, polls: polls.map((poll) => (poll.id === pollId ? { ...poll, counts } : poll)) };
    }
    case 'question:update':
      return { ...state, questions: withQuestionUpdate(state.questions, event).filter(isPublicQuestion) };
    case 'chat:message':
      return {
        ...state,
        chat: { ...chat, rev: event.rev, messages: withMessages(chat, event.messages, []) },
      };
    case 'chat:hidden':
      return { ...state, chat: { ...chat, messages: withMessages(chat, [], event.messageIds) } };
    case 'live:room':
      return { ...state, ...event };
  }
}
