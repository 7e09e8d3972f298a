import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { inLocale } from '@core/utils/i18n/own-texts';
import { megaphoneOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Api } from '../../lib/net/api';
import { hasCode } from '../../lib/net/api-error';
import { loader } from '../../lib/data/resource';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { PostComponent } from './post.component';
import { Updates } from './updates.service';
import { Sync } from '../../lib/data/sync';

@Component({
  selector: 'app-post-page',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, EmptyComponent, LinkDirective, LoadStateComponent, PageComponent, PostComponent, TPipe],
  template: `
    <app-page [heading]="'updates.update' | t">
      @if (saved() ?? post.value(); as post) {
        <app-post [post]="post" />
      } @else if (removed()) {
        <app-empty [heading]="'updates.gone' | t" [text]="'updates.goneText' | t" [icon]="icon"
          ><ion-button fill="outline" appLink="/updates">{{ 'updates.seeOthers' | t }}</ion-button></app-empty
        >
      } @else {
        <app-load-state prose [source]="post" />
      }
    </app-page>
  `,
})
export class PostPage {
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly textLocale = inject(Sync).textLocale;
  private readonly source = inject(Updates).source;

  protected readonly saved = computed(() => this.source.byId().get(this.id()));
  /** An older one is not on the device. */
  protected readonly post = loader(async () => {
    const locale = this.textLocale();
    return (
      this.saved() ??
      inLocale(await this.api.call('GET /announcements/:id', { params: { id: this.id() } }), locale)
    );
  });
  protected readonly removed = computed(() => hasCode(this.post.error(), 'not_found'));
  protected readonly icon = megaphoneOutline;
}
