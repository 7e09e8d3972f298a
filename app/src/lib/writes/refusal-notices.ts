import { inject, Injectable } from '@angular/core';
import { resumed } from '../device/resumed';
import { Dialogs } from '../ui/dialogs';
import { t } from '../i18n/wording';

const GATHER_MS = 300;
const NAMED = 3;

/** Tells the user of refused writes, in every tab, once it is in view. Those that come together share a toast. */
@Injectable({ providedIn: 'root' })
export class RefusalNotices {
  private readonly dialogs = inject(Dialogs);
  private readonly tabs = new BroadcastChannel('refused-writes');
  private readonly untold = new Set<string>();

  constructor() {
    this.tabs.onmessage = ({ data }: MessageEvent<string>): void => this.gather(data);
    resumed.subscribe(() => this.show());
  }

  tell(message: string): void {
    this.tabs.postMessage(message);
    this.gather(message);
  }

  private gather(message: string): void {
    this.untold.add(message);
    setTimeout(() => this.show(), GATHER_MS);
  }

  private show(): void {
    if (document.hidden || this.untold.size === 0) return;
    const named = [...this.untold].slice(0, NAMED);
    const more =
      this.untold.size > NAMED ? [t('common.moreNotSaved', { count: this.untold.size - NAMED })] : [];
    this.untold.clear();
    this.dialogs.toast([...named, ...more].join(' '), { tone: 'error' });
  }
}
