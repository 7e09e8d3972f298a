import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import type { ClientEventContract } from '@core/types/contract';
import type { InputOf, OutputOf } from '@core/types/endpoint';
import type { ServerEvents } from '@core/types/events';
import { SECOND } from '@core/types/limits/common';
import { filter, map, type Observable, Subject } from 'rxjs';
import type { Socket as Connection } from 'socket.io-client';
import { ApiError, isErrorBody, offlineError, timeoutError } from './api-error';
import { Connectivity } from './connectivity';
import { Credentials } from './credentials';
import { LazyCode } from '../startup/lazy-code';
import { t, wording } from '../i18n/wording';
import { viewedGroup } from './viewed-group';

const ACK_TIMEOUT = 8 * SECOND;

/** The socket is the organiser's own while they view a group, so rows that it brings may not be for the group. */
const ROW_EVENTS = ['session:changed', 'announcement:new', 'bookmark:changed'];
const READING_EVENTS = ['join', 'leave'];

type Payload<Name extends keyof ServerEvents> = Parameters<ServerEvents[Name]>[0];
type Ack<Name extends keyof ClientEventContract> = ClientEventContract[Name] extends { ack: infer Schema }
  ? OutputOf<{ ack: Schema }, 'ack'>
  : unknown;

/** The signed-in user's realtime connection. It opens after the first screen, or on `connect()`. */
@Injectable({ providedIn: 'root' })
export class Socket {
  private readonly credentials = inject(Credentials);
  private readonly connectivity = inject(Connectivity);
  private readonly lazyCode = inject(LazyCode);
  private readonly events = new Subject<{ name: string; payload: unknown }>();
  private readonly opened = new Subject<void>();
  private readonly open = signal(false);
  private connection?: Connection;
  private wanted = false;

  /** A dead link takes the socket most of a minute to notice, so failing requests count too. */
  readonly connected = computed(() => this.open() && this.connectivity.online());
  /** Every connection, the first too. Events sent in between are lost: join again, then refetch. */
  readonly connects: Observable<void> = this.opened;

  constructor() {
    const reconnect = (): unknown => this.connection?.disconnect().connect();
    this.connectivity.recovered.subscribe(reconnect);
    // The server words a socket's refusals in the locale of its handshake.
    const locale = computed(() => wording().locale);
    effect(() => {
      locale();
      untracked(reconnect);
    });
  }

  /** There is a connection, open or not, which starts afresh when the network returns. */
  get dialled(): boolean {
    return this.connection !== undefined;
  }

  connect(): void {
    if (this.wanted) return;
    this.wanted = true;
    void this.dial();
  }

  on<Name extends keyof ServerEvents>(name: Name): Observable<Payload<Name>> {
    return this.events.pipe(
      filter((event) => event.name === name),
      map((event) => event.payload as Payload<Name>),
    );
  }

  /** Rejects with an `ApiError`. Nothing is buffered: an event that cannot go now must not go later. */
  async emit<Name extends keyof ClientEventContract & string>(
    name: Name,
    payload: InputOf<ClientEventContract[Name], 'payload'>,
  ): Promise<Ack<Name>> {
    if (!this.connection || !untracked(this.connected)) throw offlineError();
    if (viewedGroup && !READING_EVENTS.includes(name))
      throw new ApiError(403, { error: 'viewing_as_group', message: t('groupView.readOnly') });
    const ack: unknown = await this.connection
      .timeout(ACK_TIMEOUT)
      .emitWithAck(name as string, payload)
      .catch(() => {
        this.connectivity.suspect();
        throw timeoutError();
      });
    if (isErrorBody(ack)) throw new ApiError(400, ack);
    return ack as Ack<Name>;
  }

  private async dial(): Promise<void> {
    const client = await this.lazyCode.load(() => import('./open-socket'));
    const token = this.credentials.token();
    if (!client || !token) return;

    this.connection = client.openSocket({ token }, () => this.credentials.refused.next());
    this.connection.onAny((name: string, payload: unknown) =>
      this.events.next(
        viewedGroup && ROW_EVENTS.includes(name)
          ? { name: 'view:changed', payload: { spreadMs: 0 } }
          : { name, payload },
      ),
    );
    this.connection.on('connect', () => {
      this.open.set(true);
      this.opened.next();
      if (!untracked(this.connectivity.online)) this.connectivity.suspect();
    });
    this.connection.on('disconnect', (reason) => {
      this.open.set(false);
      if (reason !== 'io client disconnect') this.connectivity.suspect();
    });
  }
}
