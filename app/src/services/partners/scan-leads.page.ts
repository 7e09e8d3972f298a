import { ChangeDetectionStrategy, Component, inject, input, signal } from '@angular/core';
import { SECOND } from '@core/types/limits/common';
import { storefrontOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Clock } from '../../lib/net/clock';
import { Connectivity } from '../../lib/net/connectivity';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { ScannerComponent } from '../../lib/ui/scanner.component';
import { Sheets } from '../../lib/ui/sheets';
import { badgeCodeIn } from '../../utils/directory/badge-code';
import { LeadRowComponent } from './lead-row.component';
import { LeadWrites } from './lead-writes.service';
import { MyPartners } from './my-partners.service';
import { NoteSheet } from './note.sheet';
import { Partners } from './partners.service';
import type { Scan } from './lead-writes.service';

/** A badge that stays in view is scanned once. After this long out of view, it counts as shown again. */
const SAME_SHOWING = 5 * SECOND;

@Component({
  selector: 'app-scan-leads',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    LeadRowComponent,
    LoadStateComponent,
    PageComponent,
    ScannerComponent,
    TPipe,
  ],
  template: `
    <app-page back="leads" [heading]="'leads.scan' | t" [eyebrow]="partners.find(id())?.name">
      @if (!mine.source.value()) {
        <app-load-state [source]="mine.source" />
      } @else if (!mine.staffOf().includes(id())) {
        <app-empty [heading]="'leads.staffOnly' | t" [text]="'leads.staffOnlyText' | t" [icon]="icon" />
      } @else {
        @if (inView()) {
          <app-scanner [read]="read" [troubleText]="'leads.noCamera' | t" />
        }
        <div role="status">
          @if (notABadge()) {
            <p class="notice cue">{{ 'people.notABadge' | t }}</p>
          }
          @if (last(); as scan) {
            <h2 class="strip">{{ 'leads.lastScan' | t }}</h2>
            @if (writes.leadOf(scan); as lead) {
              <app-lead-row [lead]="lead" />
            } @else {
              <p class="row">{{ (writes.isWaiting(scan) ? 'leads.scanKept' : 'leads.scanEnded') | t }}</p>
            }
          } @else {
            <p class="pad muted">{{ 'leads.scanHint' | t }}</p>
          }
        </div>
        @let scan = last();
        @if (scan && (writes.leadOf(scan) || writes.isWaiting(scan))) {
          <div class="pad">
            <ion-button fill="outline" expand="block" (click)="write(scan)">{{
              'leads.addNote' | t
            }}</ion-button>
          </div>
        }
        @if (!online() && writes.waiting(id()); as count) {
          <p class="notice cue">{{ 'leads.waiting' | t: { count } }}</p>
        }
      }
    </app-page>
  `,
  styles: `
    app-scanner {
      --finder-ratio: 4 / 3;
    }
  `,
})
export class ScanLeadsPage {
  readonly id = input.required<string>();

  private readonly clock = inject(Clock);
  private readonly sheets = inject(Sheets);
  private seenAt = 0;
  private writing = false;

  protected readonly partners = inject(Partners);
  protected readonly mine = inject(MyPartners);
  protected readonly writes = inject(LeadWrites);
  protected readonly online = inject(Connectivity).online;
  protected readonly icon = storefrontOutline;
  protected readonly inView = signal(true);
  protected readonly notABadge = signal(false);
  protected readonly last = signal<Scan | undefined>(undefined);

  protected readonly read = async (text: string): Promise<void> => {
    const [code, now] = [badgeCodeIn(text), this.clock.now()];
    this.notABadge.set(!code);
    if (!code) return;
    const repeated = code === this.last()?.code && now - this.seenAt < SAME_SHOWING;
    this.seenAt = now;
    if (repeated || this.writing) return;
    const scan = { partnerId: this.id(), code, at: new Date(now).toISOString() };
    const stored = this.writes.scan(scan);
    this.last.set(scan);
    await stored;
  };

  ionViewWillEnter(): void {
    this.inView.set(true);
  }

  ionViewWillLeave(): void {
    this.inView.set(false);
  }

  protected async write(scan: Scan): Promise<void> {
    this.writing = true;
    await this.sheets.open(t('leads.addNote'), NoteSheet, {
      about: scan.code,
      keep: (id: string, text: string) => this.writes.scan({ ...scan, note: { id, text } }),
    });
    this.writing = false;
  }
}
