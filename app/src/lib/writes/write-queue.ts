import { computed, ErrorHandler, inject, Injectable, Injector } from '@angular/core';
import { MINUTE, SECOND } from '@core/types/limits/common';
import { merge } from 'rxjs';
import { phrase } from '@core/types/messages/phrase';
import type { QueuedWrite, WriteHandler, Writes } from '../../types/queued-write';
import { ApiError, offlineError } from '../net/api-error';
import { Backoff } from '../net/backoff';
import { Connectivity } from '../net/connectivity';
import { DeviceCache } from '../storage/device-cache';
import { FEATURES } from '../startup/features';
import { LazyCode } from '../startup/lazy-code';
import { Staleness } from '../net/staleness';
import { RefusalNotices } from './refusal-notices';
import { withTabLock } from './tab-lock';
import { subjectOf, WriteLog, type WriteStore } from './write-log';
import { WriteSender } from './write-sender';
import { say } from '../i18n/wording';

const PREFIX = 'write:';

const storeIn = (cache: DeviceCache): WriteStore => ({
  ids: async () =>
    (await cache.queueNames())
      .filter((name) => name.startsWith(PREFIX))
      .map((name) => name.slice(PREFIX.length)),
  get: (id) => cache.get<QueuedWrite>(PREFIX + id, 'queue'),
  async put(write): Promise<boolean> {
    await cache.set(PREFIX + write.id, write, 'queue');
    return (await cache.get(PREFIX + write.id, 'queue')) !== undefined;
  },
  remove: (id) => cache.remove(PREFIX + id, 'queue'),
});

/**
 * Every change that shows before the server has confirmed it. A write is kept through a reload and a 401,
 * and is tried until the server takes it or refuses it for good. Use it only behind sign-in.
 */
@Injectable({ providedIn: 'root' })
export class WriteQueue {
  private readonly injector = inject(Injector);
  private readonly cache = inject(DeviceCache);
  private readonly notices = inject(RefusalNotices);
  private readonly handlers = new Map<string, WriteHandler>();
  private readonly retries = new Backoff({ first: 2 * SECOND, last: MINUTE });
  private retryPlanned = false;

  private readonly log = new WriteLog(storeIn(this.cache), (write) => this.refresh(write));
  private readonly sender = new WriteSender(this.log, {
    send: async ({ kind, subject, value }): Promise<unknown> =>
      (await this.handlerOf(kind)).send(subject, value),
    exclusively: (subject, work): Promise<void> => withTabLock(PREFIX + subject, work),
    refused: async (write, { code, message }): Promise<void> => {
      const own = this.handlers.get(write.kind)?.refusals?.[code];
      if (write.label)
        this.notices.tell(say(own ?? phrase('common.notSaved', { what: write.label, reason: message })));
      await this.refresh(write);
    },
    postponed: (error): void => {
      if (!(error instanceof ApiError)) this.injector.get(ErrorHandler).handleError(error);
      this.planRetry();
    },
  });

  /** What was stored shows once this has resolved. */
  readonly ready = this.log.sync();
  /** Names what is unsent. */
  readonly labels = computed(() => [...this.log.latest().values()].flatMap(({ label }) => label ?? []));

  constructor() {
    void this.retry();
    merge(inject(Connectivity).recovered, inject(Staleness).suspected).subscribe(() => void this.retry());
    this.cache.watchQueue((name) => {
      if (!name.startsWith(PREFIX)) return;
      void this.log.sync();
      // The other tab sends its own writes, unless it is closed first.
      this.planRetry();
    });
  }

  /** Call it once for each kind, from the service that `Feature.writes` names for it. */
  register<Value>(kind: string, handler: WriteHandler<Value>): Writes<Value> {
    this.handlers.set(kind, handler);
    const own = computed(() => [...this.log.latest().values()].filter((write) => write.kind === kind));
    return {
      add: (subject, value, label): Promise<void> => {
        // A new write does not inherit the long pauses of an old one.
        this.retries.reset();
        this.retryPlanned = false;
        return this.sender.add({ kind, subject, value, label });
      },
      unsent: computed(() => new Map(own().map(({ subject, value }) => [subject, value as Value]))),
      delayed: (subject): boolean => {
        const write = this.log.latest().get(subjectOf({ kind, subject }));
        return write !== undefined && this.sender.delayed().has(write.id);
      },
    };
  }

  /** Tries every write now, and resolves when no request is left in flight. */
  async retry(): Promise<void> {
    await this.sender.retry();
    if (this.log.latest().size === 0) this.retries.reset();
  }

  private planRetry(): void {
    if (this.retryPlanned) return;
    this.retryPlanned = true;
    this.retries.schedule(() => {
      this.retryPlanned = false;
      void this.retry();
    });
  }

  /** A service that has not been made holds nothing to refresh. */
  private async refresh({ kind, value }: QueuedWrite): Promise<void> {
    await this.handlers.get(kind)?.refresh(value);
  }

  /** After a reload, the service that sends a stored write may not be loaded yet. */
  private async handlerOf(kind: string): Promise<WriteHandler> {
    if (!this.handlers.has(kind)) {
      const load = this.injector.get(FEATURES).find(({ writes }) => writes?.[kind])?.writes?.[kind];
      const service = load && (await this.injector.get(LazyCode).load(load));
      if (service) this.injector.get(service);
    }
    const handler = this.handlers.get(kind);
    if (!handler) throw offlineError();
    return handler;
  }
}
