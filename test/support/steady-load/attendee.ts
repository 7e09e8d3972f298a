import { strict as assert } from 'node:assert';
import { randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';
import { CHAT_INTERVAL } from '@core/types/limits/common';
import {
  CHANNEL_EVENTS,
  withEvent,
  withSnapshot,
  type LiveState,
  type ChannelEvent,
} from '@core/utils/live/live-state';
import { Client } from '../client';
import type { Hall } from './hall';
import type { Ledger } from './ledger';

const ACK_TIMEOUT = 8000;
const KEPT_MESSAGES = 1000;

/**
 * One person in the keynote. Before each write they check that the last acknowledged one is still there,
 * so a lost write cannot hide behind the next.
 */
export class Attendee {
  readonly client: Client;
  vote: string | null = null;
  /** The room as a watcher's device holds it, by the app's own reducers. */
  view: LiveState | null = null;
  private readonly bookmarks = new Set<string>();
  private readonly socket: Socket;
  private setAside: ChannelEvent[] | null = null;
  private spokeAt = 0;
  private left = false;

  constructor(
    private readonly hall: Hall,
    private readonly ledger: Ledger,
    url: string,
    readonly person: { id: string; token: string },
    readonly watches: boolean,
  ) {
    this.client = new Client(url, person.token);
    const pace = { reconnectionDelay: 100, reconnectionDelayMax: 400 };
    this.socket = io(url, {
      auth: { token: person.token },
      transports: ['websocket'],
      forceNew: true,
      ...pace,
    });
    this.socket.on('connect', () => this.catchUp().catch((error) => ledger.problems.push(String(error))));
    // Socket.IO does not retry after a refusal, so a client does that itself, as the app does.
    this.socket.on('connect_error', () => {
      if (!this.socket.active)
        setTimeout(() => this.left || this.socket.connect(), pace.reconnectionDelayMax);
    });
    for (const name of watches ? CHANNEL_EVENTS : []) {
      this.socket.on(name, (payload) => this.hear([name, payload] as ChannelEvent));
    }
  }

  get connected() {
    return this.socket.connected;
  }

  async checkVote() {
    const { myOptionId } = await this.ledger.call(this.client, 'GET /polls/:id', {
      params: { id: this.hall.pollId },
    });
    assert.equal(myOptionId, this.vote, 'An acknowledged vote was lost.');
  }

  async checkBookmarks() {
    const saved: { sessionId: string }[] = await this.ledger.call(this.client, 'GET /bookmarks');
    assert.deepEqual(
      saved.map(({ sessionId }) => sessionId).sort(),
      [...this.bookmarks].sort(),
      'Bookmarks differ.',
    );
  }

  async changeVote(turn: number) {
    await this.checkVote();
    const optionId = this.hall.optionIds[turn % this.hall.optionIds.length]!;
    await this.ledger.call(this.client, 'PUT /polls/:id/vote', {
      params: { id: this.hall.pollId },
      body: { optionId },
    });
    this.vote = optionId;
    this.ledger.acknowledged.votes++;
  }

  async toggleBookmark(turn: number) {
    await this.checkBookmarks();
    const sessionId = this.hall.sessionIds[turn % this.hall.sessionIds.length]!;
    const method = this.bookmarks.delete(sessionId) ? 'DELETE' : 'PUT';
    await this.ledger.call(this.client, `${method} /bookmarks/:sessionId`, { params: { sessionId } });
    if (method === 'PUT') this.bookmarks.add(sessionId);
    this.ledger.acknowledged.bookmarks++;
  }

  /** Sends a message if the five seconds have passed, under one `clientId` until it is acknowledged. */
  async speak() {
    if (Date.now() - this.spokeAt < CHAT_INTERVAL) return;
    const clientId = randomUUID();
    await this.ledger.persist(() =>
      this.emit('chat:send', { sessionId: this.hall.keynoteId, text: clientId, clientId }),
    );
    this.spokeAt = Date.now();
    this.ledger.messageIds.add(clientId);
    this.ledger.acknowledged.messages++;
  }

  /** Loses the connection, as a phone in a corridor does. */
  reconnect() {
    this.socket.disconnect().connect();
  }

  leave() {
    this.left = true;
    this.socket.disconnect();
  }

  private async emit(name: string, payload: object): Promise<true | undefined> {
    if (!this.socket.connected) return undefined;
    const ack = await this.socket
      .timeout(ACK_TIMEOUT)
      .emitWithAck(name, payload)
      .catch(() => null);
    if (ack?.ok) return true;
    assert(
      !ack || ['unavailable', 'rate_limited'].includes(ack.error),
      `${name} answered ${JSON.stringify(ack)}`,
    );
    return undefined;
  }

  private hear(event: ChannelEvent) {
    if (this.setAside) return void this.setAside.push(event);
    this.view &&= withEvent(this.view, event);
    this.view?.chat.messages.splice(0, this.view.chat.messages.length - KEPT_MESSAGES);
  }

  /** The protocol at the top of the live contract. A newer connection takes over from this one. */
  private async catchUp() {
    const { keynoteId: sessionId } = this.hall;
    const setAside: ChannelEvent[] = (this.setAside = []);
    const superseded = () => this.left || this.setAside !== setAside;
    await this.ledger.persist(async () => superseded() || this.emit('join', { sessionId }));
    if (superseded() || !this.watches) return;
    const query = this.view ? { since: this.view.chat.rev } : undefined;
    const snapshot = await this.ledger.call(this.client, 'GET /live/:sessionId', {
      params: { sessionId },
      query,
    });
    if (superseded()) return;
    this.view = setAside.reduce(withEvent, withSnapshot(this.view, snapshot));
    this.setAside = null;
  }
}
