import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { syncOutline } from 'ionicons/icons';
import type { LinkedSource } from '@core/types/api/sources';
import { CurrentForum } from '../../lib/data/current-forum';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Navigation } from '../../lib/navigation/navigation';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { NewButtonComponent } from '../../lib/ui/new-button.component';
import { PageComponent } from '../../lib/ui/page.component';
import { Sheets } from '../../lib/ui/sheets';
import { linkedSources } from './linked-sources';
import { SourceListComponent } from './source-list.component';
import { SourceSheet } from './source.sheet';

@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    LoadStateComponent,
    NewButtonComponent,
    PageComponent,
    SourceListComponent,
    TPipe,
  ],
  template: `
    <app-page [heading]="'sources.title' | t" [eyebrow]="zoneLabel()" [refreshes]="[sources]">
      <app-new-button actions [label]="'sources.new' | t" (click)="add()" />
      @if (sources.value(); as list) {
        @if (list.length) {
          <app-source-list [sources]="list" />
          <p class="meta pad">{{ 'sources.howOften' | t }}</p>
        } @else {
          <app-empty [heading]="'sources.none' | t" [text]="'sources.intro' | t" [icon]="icon">
            <ion-button (click)="add()">{{ 'sources.linkOne' | t }}</ion-button>
          </app-empty>
        }
      } @else {
        <app-load-state [source]="sources" />
      }
    </app-page>
  `,
})
export class SourcesPage {
  private readonly navigation = inject(Navigation);
  private readonly sheets = inject(Sheets);

  protected readonly icon = syncOutline;
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly sources = linkedSources(() => '/manage/sources');

  protected async add(): Promise<void> {
    const source = await this.sheets.open<LinkedSource>(t('sources.new'), SourceSheet);
    if (source) await this.navigation.open(`/manage/sources/${source.id}`);
  }
}
