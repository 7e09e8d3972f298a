import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { readerOutline } from 'ionicons/icons';
import { Api } from '../../lib/net/api';
import { CurrentForum } from '../../lib/data/current-forum';
import { pagedList, settled } from '../../lib/data/paged-list';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { EndlessComponent } from '../../lib/ui/endless.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { SearchComponent } from '../../lib/ui/search.component';
import { TPipe } from '../../lib/i18n/t.pipe';

@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
    Button,
    EmptyComponent,
    EndlessComponent,
    ForumTimePipe,
    LoadStateComponent,
    PageComponent,
    SearchComponent,
  ],
  template: `
    <app-page [heading]="'logPage.title' | t" wide [eyebrow]="zoneLabel()" [refreshes]="[log.source]">
      <app-search toolbar class="above-list" [label]="'logPage.search' | t" [(value)]="text" />
      @if (log.items(); as entries) {
        @if (entries.length) {
          <ul class="rows if-narrow">
            @for (entry of entries; track entry.id) {
              <li class="row">
                <span class="row-main">
                  <span class="label">{{ entry.at | forumTime: 'moment' }}</span>
                  <span>{{ entry.detail }}</span>
                  <span class="row-meta">{{ 'logPage.by' | t: { email: entry.actorEmail } }}</span>
                </span>
              </li>
            }
          </ul>
          <table class="table if-wide">
            <thead>
              <tr>
                <th scope="col">{{ 'logPage.when' | t }}</th>
                <th scope="col">{{ 'logPage.what' | t }}</th>
                <th scope="col">{{ 'logPage.who' | t }}</th>
              </tr>
            </thead>
            <tbody>
              @for (entry of entries; track entry.id) {
                <tr>
                  <td class="when">{{ entry.at | forumTime: 'moment' }}</td>
                  <td>{{ entry.detail }}</td>
                  <td class="muted who">{{ entry.actorEmail }}</td>
                </tr>
              }
            </tbody>
          </table>
          <div class="stack pad">
            @if (log.hasMore()) {
              <app-endless [length]="log.items()?.length ?? 0" (nearEnd)="log.loadMore()" />
              <ion-button fill="outline" expand="block" [busy]="log.loadingMore()" (click)="log.loadMore()">
                {{ 'logPage.older' | t }}
              </ion-button>
            }
            <p class="meta">{{ 'logPage.fixed' | t }}</p>
          </div>
        } @else if (query()) {
          <app-empty [heading]="'logPage.noMatch' | t" [text]="'logPage.noMatchText' | t" [icon]="icon" />
        } @else {
          <app-empty [heading]="'logPage.empty' | t" [text]="'logPage.emptyText' | t" [icon]="icon" />
        }
      } @else {
        <app-load-state [source]="log.source" />
      }
    </app-page>
  `,
  styles: `
    .rows {
      border-top: 1px solid var(--rule);
    }
    .row-main,
    td {
      overflow-wrap: anywhere;
    }
    .who {
      width: 28%;
    }
  `,
})
export class LogPage {
  private readonly api = inject(Api);

  protected readonly text = signal('');
  protected readonly query = settled(this.text);
  protected readonly log = pagedList((before?: string) =>
    this.api.call('GET /log', { query: { q: this.query(), before } }),
  );
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly icon = readerOutline;

  ionViewWillEnter(): void {
    if (this.log.items()) void this.log.source.reload();
  }
}
