import { ChangeDetectionStrategy, Component, effect, inject, input, untracked } from '@angular/core';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Api } from '../../lib/net/api';
import { Navigation } from '../../lib/navigation/navigation';
import { loader } from '../../lib/data/resource';
import { Button } from '../../lib/ui/button.directive';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';

/** Where a badge leads when the phone's own camera scans it. */
@Component({
  selector: 'app-badge-link-page',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, LinkDirective, LoadStateComponent, PageComponent, TPipe],
  template: `
    <app-page [heading]="'people.badge' | t">
      <app-load-state [source]="scan"
        ><ion-button fill="outline" appLink="/people">{{
          'people.searchForPerson' | t
        }}</ion-button></app-load-state
      >
    </app-page>
  `,
})
export class BadgeLinkPage {
  readonly code = input.required<string>();

  private readonly api = inject(Api);
  protected readonly scan = loader(() => this.api.call('POST /badges/scan', { body: { code: this.code() } }));

  constructor() {
    const navigation = inject(Navigation);
    const opening = effect(() => {
      const owner = this.scan.value();
      if (!owner) return;
      opening.destroy();
      untracked(() => void navigation.replace(`person/${owner.userId}`));
    });
  }
}
