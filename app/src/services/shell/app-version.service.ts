import { inject, Injectable, signal } from '@angular/core';
import { SwUpdate } from '@angular/service-worker';
import { HOUR, MINUTE } from '@core/types/limits/common';
import { fromEvent, interval, merge } from 'rxjs';
import { resumed } from '../../lib/device/resumed';
import type { Lifecycle } from '../../types/feature';

const LONG_ABSENCE = 5 * MINUTE;

/** Takes a new version of the web app when nobody would notice: on coming back after a while, with nothing typed. */
@Injectable({ providedIn: 'root' })
export class AppVersion implements Lifecycle {
  private readonly updates = inject(SwUpdate);
  private readonly downloaded = signal(false);
  private hiddenAt = Infinity;

  readonly newVersionReady = this.downloaded.asReadonly();

  start(): void {
    if (!this.updates.isEnabled) return;
    this.updates.versionUpdates.subscribe(({ type }) => {
      if (type === 'VERSION_READY') this.downloaded.set(true);
    });
    // The browser evicted part of this version, and the server no longer has it.
    this.updates.unrecoverable.subscribe(() => this.restart());
    merge(resumed, interval(HOUR)).subscribe(() => void this.updates.checkForUpdate().catch(() => false));

    fromEvent(document, 'visibilitychange').subscribe(() => {
      if (document.hidden) this.hiddenAt = Date.now();
      else if (this.downloaded() && Date.now() - this.hiddenAt > LONG_ABSENCE && !isAtWork()) this.restart();
    });
  }

  restart(): void {
    location.reload();
  }
}

const isAtWork = (): boolean =>
  document.querySelector('form.ng-dirty, ion-modal, ion-alert') !== null ||
  [...document.querySelectorAll<HTMLInputElement>('textarea, input:not([type]), input[type=text]')].some(
    (field) => field.value !== '',
  );
