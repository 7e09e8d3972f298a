import { effect, ErrorHandler, inject, Injectable, signal, type Signal, untracked } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { HOUR } from '@core/types/limits/common';
import { interval, merge } from 'rxjs';
import { Clock } from '../../lib/net/clock';
import { Notifications } from '../../lib/device/notifications';
import { resumed } from '../../lib/device/resumed';
import type { Alarm, Reminder } from '../../types/reminder';
import { planAlarms, WEB_HORIZON } from '../../utils/reminders/reminder-plan';
import { viewedGroup } from '../../lib/net/viewed-group';

/** `undefined` means not known yet, and leaves that source's alarms as they are. */
type Source = Signal<readonly Reminder[] | undefined>;

/**
 * Schedules the device's notifications for its sources, on every change, launch and resume. A source words its
 * reminders inside its signal, so a change of language schedules them again.
 */
@Injectable({ providedIn: 'root' })
export class Reminders {
  private readonly notifications = inject(Notifications);
  private readonly clock = inject(Clock);
  private readonly errors = inject(ErrorHandler);
  private readonly sources = signal<Record<string, Source>>({});
  private readonly checks = signal(0);
  private readonly stopped = signal(viewedGroup !== null);
  /** What was set since this launch. The system may have dropped older alarms, so they are set again. */
  private scheduled = new Map<number, string>();
  private work: Promise<void> = Promise.resolve();

  readonly permission = this.notifications.permission;
  readonly exact = this.notifications.exact;
  /** Set it while the server sends this browser's reminders: a device uses one path, never both. */
  readonly sentByServer = signal(false);

  constructor() {
    void this.refresh();
    merge(resumed, interval(HOUR)).subscribe(() => void this.refresh());
    effect(() => {
      this.checks();
      const permission = this.permission();
      if (permission === undefined || permission === 'unsupported' || this.stopped()) return;
      const known = Object.entries(this.sources()).flatMap(([name, source]) => {
        const reminders = source();
        return reminders ? [[name, reminders] as const] : [];
      });
      const moment = {
        now: this.clock.now(),
        offset: this.clock.offset(),
        horizon: Capacitor.isNativePlatform() ? Infinity : WEB_HORIZON,
      };
      const alarms =
        permission === 'granted' && !this.sentByServer() ? planAlarms(Object.fromEntries(known), moment) : [];
      const exact = this.exact();
      untracked(
        () =>
          void this.inTurn(() =>
            this.reconcile(
              alarms,
              known.map(([name]) => name),
              exact,
            ),
          ),
      );
    });
  }

  register(name: string, source: Source): void {
    this.sources.update((sources) => ({ ...sources, [name]: source }));
  }

  /** Reads the permissions again, and schedules later alarms in place of those that have fired. */
  async refresh(): Promise<void> {
    await this.notifications.check();
    this.checks.update((count) => count + 1);
  }

  /** Asks for permission unless the user has answered before. Call it from a tap. */
  async ask(): Promise<void> {
    if (this.permission() === undefined) await this.refresh();
    if (this.permission() === 'prompt') await this.notifications.request();
  }

  askExact(): Promise<void> {
    return this.notifications.requestExact();
  }

  /** Removes every reminder, and sets no more. */
  stop(): Promise<void> {
    this.stopped.set(true);
    return this.inTurn(async () =>
      this.notifications.cancel((await this.notifications.pending()).map(({ id }) => id)),
    );
  }

  private inTurn(step: () => Promise<void>): Promise<void> {
    return (this.work = this.work.then(step).catch((error: unknown) => this.errors.handleError(error)));
  }

  private async reconcile(alarms: Alarm[], sources: string[], exact: boolean): Promise<void> {
    const wanted = new Map(alarms.map((alarm) => [alarm.id, JSON.stringify([alarm, exact])]));
    const inPlace = (id: number): boolean => wanted.has(id) && wanted.get(id) === this.scheduled.get(id);
    const stale = (await this.notifications.pending()).filter(
      ({ id, source }) => !inPlace(id) && (!source || sources.includes(source)),
    );
    const fresh = alarms.filter(({ id }) => !inPlace(id));
    // If a call fails, the next round sets everything again.
    this.scheduled = new Map();
    await this.notifications.cancel(stale.map(({ id }) => id));
    await this.notifications.schedule(fresh.filter(({ at }) => at > Date.now()));
    this.scheduled = wanted;
  }
}
