import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  signal,
} from '@angular/core';
import type { Lead } from '@core/types/api/leads';
import { MINUTE } from '@core/types/limits/common';
import { foldText } from '@core/utils/text/fold-text';
import { chevronForward, scanOutline, storefrontOutline } from 'ionicons/icons';
import { loader } from '../../lib/data/resource';
import { csvSeparator } from '../../utils/text/csv-separator';
import { saveFile } from '../../lib/device/save-file';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Api } from '../../lib/net/api';
import { Connectivity } from '../../lib/net/connectivity';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { SearchComponent } from '../../lib/ui/search.component';
import { SegmentsComponent } from '../../lib/ui/segments.component';
import { rowLimit, ShowMoreComponent } from '../../lib/ui/show-more.component';
import { LeadRowComponent } from './lead-row.component';
import { LeadWrites } from './lead-writes.service';
import { MyPartners } from './my-partners.service';
import { PartnerCountsComponent } from './partner-counts.component';
import { Partners } from './partners.service';

/** The one list that a partner's staff share. */
@Component({
  selector: 'app-leads',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    IconComponent,
    LeadRowComponent,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    PartnerCountsComponent,
    SearchComponent,
    SegmentsComponent,
    ShowMoreComponent,
    TPipe,
  ],
  template: `
    <app-page [heading]="'menu.leads' | t" [eyebrow]="partners.find(chosenId())?.name" [refreshes]="[counts]">
      @if (options().length > 1) {
        <app-segments
          toolbar
          [label]="'people.partner' | t"
          [options]="options()"
          [value]="chosenId() ?? ''"
          (valueChange)="picked.set($event)"
        />
      }
      @if (!mine.source.value()) {
        <app-load-state [source]="mine.source" />
      } @else if (chosenId(); as id) {
        <div class="pair pad">
          <ion-button [appLink]="'scan-leads/' + id"
            ><app-icon slot="start" [icon]="icons.scanOutline" />{{ 'leads.scan' | t }}</ion-button
          >
          <ion-button fill="outline" [busy]="exporting()" [disabled]="!online()" (click)="export(id)">{{
            'leads.export' | t
          }}</ion-button>
        </div>
        @if (writes.waiting(id); as count) {
          <p class="notice cue" role="status">{{ 'leads.waiting' | t: { count } }}</p>
        }
        @if (counts.value(); as value) {
          <app-partner-counts [counts]="value" />
        }
        <a class="row" [appLink]="'partner/' + id">
          <app-icon class="row-icon" [icon]="icons.storefrontOutline" />
          <span class="row-main row-title">{{ 'leads.yourPage' | t }}</span>
          <app-icon [icon]="icons.chevronForward" />
        </a>
        @if (leads().length > 0) {
          <h2 class="strip">{{ 'leads.newestFirst' | t }}</h2>
          <div class="pad"><app-search [label]="'leads.search' | t" [(value)]="query" /></div>
          @for (lead of found().slice(0, limit()); track lead.id) {
            <app-lead-row [lead]="lead" />
          } @empty {
            <p class="pad muted">{{ 'people.noMatch' | t }}</p>
          }
          <app-show-more endless [total]="found().length" [(limit)]="limit" />
        } @else {
          <app-empty [heading]="'leads.none' | t" [text]="'leads.noneText' | t" [icon]="icons.scanOutline" />
        }
      } @else {
        <app-empty
          [heading]="'leads.staffOnly' | t"
          [text]="'leads.staffOnlyText' | t"
          [icon]="icons.storefrontOutline"
        />
      }
    </app-page>
  `,
})
export class LeadsPage {
  /** For someone on the staff of several partners, the one to open with. */
  readonly partner = input<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);

  protected readonly partners = inject(Partners);
  protected readonly mine = inject(MyPartners);
  protected readonly writes = inject(LeadWrites);
  protected readonly online = inject(Connectivity).online;
  protected readonly icons = { chevronForward, scanOutline, storefrontOutline };
  protected readonly query = signal('');
  protected readonly limit = rowLimit(this.query);
  protected readonly exporting = signal(false);

  protected readonly picked = linkedSignal(() => this.partner());
  protected readonly chosenId = computed(
    () => this.mine.staffOf().find((id) => id === this.picked()) ?? this.mine.staffOf().at(0),
  );
  protected readonly options = computed(() =>
    this.mine.staffOf().map((id) => ({ value: id, label: this.partners.find(id)?.name ?? '' })),
  );
  protected readonly counts = loader(
    async () => {
      const id = this.chosenId();
      return id ? this.api.call('GET /partners/:id/counts', { params: { id } }) : undefined;
    },
    { reloadOn: [this.mine.changes] },
  );

  protected readonly leads = computed(() =>
    this.mine.leads().filter(({ partnerId }) => partnerId === this.chosenId()),
  );
  protected readonly found = computed(() => {
    const wanted = foldText(this.query().trim());
    const textOf = ({ displayName, title, organisation, email, notes }: Lead): string =>
      [displayName, title, organisation, email, ...notes.map(({ text }) => text)].join(' ');
    return wanted ? this.leads().filter((lead) => foldText(textOf(lead)).includes(wanted)) : this.leads();
  });

  protected async export(id: string): Promise<void> {
    this.exporting.set(true);
    const request = { params: { id }, query: { separator: csvSeparator() }, timeoutMs: MINUTE };
    await this.dialogs.attempt(
      this.api.download('GET /partners/:id/leads.csv', request).then((file) => saveFile(file)),
    );
    this.exporting.set(false);
  }
}
