import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { storefrontOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { Partners } from './partners.service';

/** Stands in for a partner that is still loading, or was deleted. */
@Component({
  selector: 'app-partner-gone',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [EmptyComponent, LoadStateComponent, TPipe],
  template: `
    @if (source.state() === 'ready') {
      <app-empty [heading]="'partners.gone' | t" [text]="'partners.goneText' | t" [icon]="icon" />
    } @else {
      <app-load-state prose [source]="source" />
    }
  `,
})
export class PartnerGoneComponent {
  protected readonly source = inject(Partners).source;
  protected readonly icon = storefrontOutline;
}
