import { ChangeDetectionStrategy, Component, inject, signal, ViewEncapsulation } from '@angular/core';
import { DeviceLanguage } from '../../lib/i18n/device-language';
import { TPipe } from '../../lib/i18n/t.pipe';
import { loadPart } from '../../lib/i18n/wording';
import { restartAs, viewedGroup } from '../../lib/net/viewed-group';
import { Button } from '../../lib/ui/button.directive';

/** Stays above every screen while an organiser sees the app as a group. */
@Component({
  selector: 'app-viewed-group-bar',
  changeDetection: ChangeDetectionStrategy.OnPush,
  // It makes room for itself above `ion-app`.
  encapsulation: ViewEncapsulation.None,
  imports: [Button, TPipe],
  template: `
    @if (worded() && group) {
      <aside [attr.aria-label]="'groups.viewing' | t: { name: group.name }">
        <strong class="truncate">{{ 'groups.viewing' | t: { name: group.name } }}</strong>
        <ion-button size="small" (click)="leave(group.id)">{{ 'groups.stopViewing' | t }}</ion-button>
      </aside>
    }
  `,
  styles: `
    app-root:has(> app-viewed-group-bar) {
      --viewed-group-bar: calc(3.5rem + env(safe-area-inset-top));
    }
    app-root:has(> app-viewed-group-bar) ion-app.ion-page {
      --ion-safe-area-top: 0px;
      inset-block-start: var(--viewed-group-bar);
    }
    app-viewed-group-bar aside {
      position: fixed;
      z-index: 1;
      inset-block-start: 0;
      inset-inline: 0;
      display: flex;
      align-items: center;
      justify-content: space-between;
      gap: var(--s3);
      box-sizing: border-box;
      block-size: var(--viewed-group-bar);
      padding-block-start: env(safe-area-inset-top);
      padding-inline: var(--s4);
      border-block-end: 3px solid var(--cue);
      background: var(--ground);
      color: var(--ink);
    }
    app-viewed-group-bar ion-button {
      flex: none;
    }
  `,
})
export class ViewedGroupBarComponent {
  protected readonly group = viewedGroup;
  protected readonly worded = signal(false);

  constructor() {
    void inject(DeviceLanguage)
      .ready.then(() => loadPart('app'))
      .then(() => this.worded.set(true));
  }

  protected leave(id: string): void {
    restartAs(null, `/manage/groups/${id}`);
  }
}
