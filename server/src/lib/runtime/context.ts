import type { Logger } from 'pino';
import type { Db, Migration, Write } from '../../types/database';
import type { Settings } from '../../types/settings';
import { Bus } from '../realtime/bus';
import { Clock } from './clock';
import { migrate, openStore } from '../db/open-store';
import type { Store } from '../db/store';
import type { FeatureOf } from './feature-shape';
import { createLogger } from './logger';
import { Mailer } from '../vendors/mailer';
import { Outbox } from '../outbox/outbox';
import { Realtime } from '../realtime/realtime';

/** One running instance: what every service is given as its first argument. */
export interface Context {
  settings: Settings;
  clock: Clock;
  log: Logger;
  /** Writes to the terminal, for the person who started the command. */
  print(text: string): void;
  /** Logs an error that no caller waits for. */
  report(error: unknown): void;
  store: Store;
  db: Db;
  write: Write;
  bus: Bus;
  outbox: Outbox;
  mailer: Mailer;
  realtime: Realtime;
  features: Feature[];
  /** Runs when the server stops, before the database closes. */
  onStop(action: () => unknown): void;
  close(): Promise<void>;
}

export type Feature = FeatureOf<Context>;

/** The parts of the product that the entry file passes in. */
export interface Product {
  features: Feature[];
  migrations: Migration[];
}

export interface ContextOptions {
  clock?: Clock;
  print?: (text: string) => void;
}

/** Opens and migrates the database. Nothing listens or sends until a server starts on the context. */
export async function openContext(
  product: Product,
  settings: Settings,
  options: ContextOptions = {},
): Promise<Context> {
  const { clock = new Clock(), print = (text): void => void process.stdout.write(`${text}\n`) } = options;
  const log = createLogger(settings.logLevel);
  const report = (err: unknown): void => log.error({ err }, 'background work failed');
  const store = await openStore(settings, report);
  await migrate(store, product.migrations).catch(async (error: unknown) => {
    await store.close();
    throw error;
  });
  const mailer = new Mailer(settings, print);
  const stopActions: (() => unknown)[] = [() => store.close(), () => mailer.close()];
  return {
    settings,
    clock,
    log,
    print,
    report,
    store,
    db: store.db,
    write: store.write,
    bus: new Bus(store, report),
    outbox: new Outbox(store, clock, log),
    mailer,
    realtime: new Realtime(),
    features: product.features,
    onStop: (action) => void stopActions.push(action),
    async close() {
      for (let action = stopActions.pop(); action; action = stopActions.pop()) await action();
    },
  };
}

/** State that each instance keeps one of, such as a cache; made when it is first asked for. */
export function perContext<State>(create: (ctx: Context) => State): (ctx: Context) => State {
  const states = new WeakMap<Context, State>();
  return (ctx) => {
    if (!states.has(ctx)) states.set(ctx, create(ctx));
    return states.get(ctx) as State;
  };
}

/** Repeats work on this node until the server stops. Runs never overlap. */
export function repeat(ctx: Context, every: number, work: () => Promise<unknown>): void {
  let running: Promise<unknown> | null = null;
  const timer = setInterval(() => {
    running ??= work()
      .catch(ctx.report)
      .finally(() => (running = null));
  }, every);
  ctx.onStop(() => {
    clearInterval(timer);
    return running;
  });
}
