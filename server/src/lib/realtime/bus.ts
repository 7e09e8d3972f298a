import { sql } from 'kysely';
import type { PoolClient } from 'pg';
import type { Tx } from '../../types/database';
import type { Store } from '../db/store';
import { newId } from '../crypto/ids';
import { within } from '../concurrency/within';

const CHANNEL = 'conference';
/** PostgreSQL's limit on a notification, less a margin. */
const LONGEST_BYTES = 7900;
/** As many ids as fit in one signal. */
export const IDS_PER_SIGNAL = 300;
const RECONNECT_MILLISECONDS = 500;
const HEARTBEAT_MILLISECONDS = 5000;

/** Each running server has one connection of this name, by which commands can tell that it runs. */
export const NODE_NAME = 'conference node';

/** A kind of signal, and the type of its JSON payload. */
export interface Topic<Payload> {
  name: string;
  payload?: Payload;
}

export const topic = <Payload = null>(name: string): Topic<Payload> => ({ name });

/** Signals may have been missed: drop whatever is cached, and read it again. */
export const signalsLost = topic('lost');

/** Tells every node, including this one, that something changed. Caches are invalidated this way. */
export class Bus {
  private readonly node = newId();
  private readonly listeners = new Map<string, ((payload: never) => void)[]>();
  private client: PoolClient | null = null;
  private retry: NodeJS.Timeout | undefined;
  private heartbeat: NodeJS.Timeout | undefined;
  private stopped = false;

  constructor(
    private readonly store: Store,
    private readonly report: (error: unknown) => void,
  ) {}

  /** Whether this node is receiving the other nodes' signals. */
  get connected(): boolean {
    return !this.store.pool || this.client !== null;
  }

  on<Payload>({ name }: Topic<Payload>, listener: (payload: Payload) => void): void {
    this.listeners.set(name, [...(this.listeners.get(name) ?? []), listener]);
  }

  /** Signals if and when `tx` commits. This node's listeners run before the write resolves. */
  async publish<Payload>(tx: Tx, { name }: Topic<Payload>, payload: Payload): Promise<void> {
    tx.afterCommit(() => this.deliver(name, payload));
    if (this.store.pool) await sql`select pg_notify(${CHANNEL}, ${this.encode(name, payload)})`.execute(tx);
  }

  /** Signals at once, for a change that is not stored in the database. */
  announce<Payload>({ name }: Topic<Payload>, payload: Payload): void {
    if (this.stopped) return;
    this.deliver(name, payload);
    this.store.pool
      ?.query('select pg_notify($1, $2)', [CHANNEL, this.encode(name, payload)])
      .catch(this.report);
  }

  async start(): Promise<void> {
    if (!this.store.pool) return;
    const client = await this.store.pool.connect();
    if (this.stopped) return client.release(true);
    this.client = client;
    client.once('end', () => this.reconnect());
    client.on('notification', ({ payload = '[]' }) => {
      const [node, name, value] = JSON.parse(payload) as [string, string, unknown];
      if (node !== this.node) this.deliver(name, value);
    });
    // A listening connection sends nothing, so it needs a heartbeat to detect a broken network.
    this.heartbeat = setInterval(() => {
      within(2 * HEARTBEAT_MILLISECONDS, client.query('select 1')).catch(() => {
        if (this.client === client) this.reconnect();
      });
    }, HEARTBEAT_MILLISECONDS);
    await client.query(`set application_name = '${NODE_NAME}'; listen ${CHANNEL}`);
  }

  stop(): void {
    this.stopped = true;
    this.reconnect();
  }

  private reconnect(): void {
    clearTimeout(this.retry);
    clearInterval(this.heartbeat);
    this.client?.removeAllListeners('end').release(true);
    this.client = null;
    if (this.stopped) return;
    this.retry = setTimeout(() => {
      this.start().then(
        () => this.deliver(signalsLost.name, null),
        () => this.reconnect(),
      );
    }, RECONNECT_MILLISECONDS);
  }

  private encode(name: string, payload: unknown): string {
    const message = JSON.stringify([this.node, name, payload]);
    return Buffer.byteLength(message) <= LONGEST_BYTES ? message : this.encode(signalsLost.name, null);
  }

  private deliver(name: string, payload: unknown): void {
    for (const listener of this.listeners.get(name) ?? []) {
      try {
        listener(payload as never);
      } catch (error) {
        this.report(error);
      }
    }
  }
}
