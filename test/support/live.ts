import assert from 'node:assert/strict';
import {
  CHANNEL_EVENTS,
  withEvent,
  withSnapshot,
  type LiveState,
  type ChannelEvent,
} from '@core/utils/live/live-state';
import type { Client, TestSocket } from './client';
import type { TestForum } from './forum';

const MINUTE = 60_000;

/** A session that began ten minutes ago and lasts an hour, unless `details` say otherwise. */
export function addLiveSession(forum: TestForum, details: object = {}, by: Client = forum.organiser) {
  const start = forum.clock.now() - 10 * MINUTE;
  const times = { start: new Date(start).toISOString(), end: new Date(start + 60 * MINUTE).toISOString() };
  return by.call('POST /sessions', { body: { title: 'Keynote', type: 'keynote', ...times, ...details } });
}

export function draftPoll(
  moderator: Client,
  sessionId: string,
  question = 'Which?',
  options = ['A', 'B', 'C'],
) {
  return moderator.call('POST /polls', {
    body: { sessionId, question, options: options.map((text) => ({ text })) },
  });
}

export async function addOpenPoll(moderator: Client, sessionId: string) {
  const { id } = await draftPoll(moderator, sessionId);
  return moderator.call('POST /polls/:id/open', { params: { id } });
}

export const voteFor = (person: Client, poll: any, option: number) =>
  person.try('PUT /polls/:id/vote', { params: { id: poll.id }, body: { optionId: poll.options[option].id } });

export const ask = (person: Client, sessionId: string, text: string, anonymous = false) =>
  person.call('POST /questions', { body: { sessionId, text, anonymous } });

export const review = (moderator: Client, { id }: { id: string }, state: string) =>
  moderator.call('PATCH /questions/:id', { params: { id }, body: { state } });

export const say = (socket: TestSocket, sessionId: string, text: string, clientId?: string) =>
  socket.emitWithAck('chat:send', { sessionId, text, clientId });

export const heard = (socket: TestSocket): any[] =>
  socket.events('chat:message').flatMap(({ messages }) => messages);

export async function joined(person: Client, sessionId: string, options?: Parameters<Client['connect']>[0]) {
  const socket = await person.connect(options);
  assert.deepEqual(await socket.emitWithAck('join', { sessionId }), { ok: true });
  return socket;
}

/** Follows a session by the protocol that the app uses, from nothing or from what it held before. */
export async function follow(person: Client, sessionId: string, held: LiveState | null = null) {
  const socket = await joined(person, sessionId);
  const query = held ? { since: held.chat.rev } : undefined;
  const snapshot = withSnapshot(
    held,
    await person.call('GET /live/:sessionId', { params: { sessionId }, query }),
  );
  const isRoomEvent = ([name]: [string, unknown]) => (CHANNEL_EVENTS as readonly string[]).includes(name);
  return {
    socket,
    state: () => (socket.received.filter(isRoomEvent) as ChannelEvent[]).reduce(withEvent, snapshot),
  };
}
