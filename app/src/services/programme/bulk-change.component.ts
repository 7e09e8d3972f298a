import { ChangeDetectionStrategy, Component, inject, input, type OnInit } from '@angular/core';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { messageOf } from '../../lib/net/api-error';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { PreviewChangesComponent } from '../../lib/ui/preview-changes.component';
import { Sheets } from '../../lib/ui/sheets';
import { rowLimit, ShowMoreComponent } from '../../lib/ui/show-more.component';
import type { BulkEdit } from '../../types/bulk-edit';
import { Agenda } from './agenda.service';
import { BulkChange } from './bulk-change.service';
import { BulkFieldsComponent } from './bulk-fields.component';
import { OwnTypes } from './own-types.service';

/** The sheet that previews and applies one change of several sessions. It closes with `true` once that is done. */
@Component({
  selector: 'app-bulk-change',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [BulkFieldsComponent, Button, PreviewChangesComponent, ShowMoreComponent, TPipe],
  providers: [BulkChange, OwnTypes],
  template: `
    @let report = change.report();
    @let count = report?.changes?.length ?? 0;
    @if (!edit()) {
      <app-bulk-fields
        class="stack pad"
        [inert]="change.stage() === 'saving'"
        (edited)="change.show(ids(), $event)"
      />
    }
    @if (change.changes(); as changes) {
      <app-preview-changes [changes]="changes" />
    }
    @if (change.clashes().length > 0) {
      <div class="notice cue">
        <strong>{{ 'bulk.newClashes' | t: { count: change.clashes().length } }}</strong>
        @for (clash of change.clashes().slice(0, 5); track $index) {
          <p>{{ clash }}</p>
        }
      </div>
    }
    @if (report && count > 0) {
      <h3 class="strip">{{ 'bulk.preview' | t }}</h3>
      <ul class="rows">
        @for (each of report.changes.slice(0, limit()); track each.id) {
          <li class="row">
            <span class="row-main">
              <span class="row-title" dir="auto">{{ each.title }}</span>
              @for (detail of change.detailsOf(each); track $index) {
                <span class="row-meta">{{ detail }}</span>
              }
            </span>
          </li>
        }
      </ul>
      <app-show-more [total]="count" [(limit)]="limit" />
    }
    <div class="stack tight pad docked">
      @if (change.error(); as error) {
        <p class="error" role="alert">{{ messageOf(error) }}</p>
      }
      <p class="meta" role="status">
        @if (report) {
          {{ count > 0 ? ('bulk.notified' | t: { count: report.notified }) : ('bulk.nothing' | t) }}
        }
      </p>
      @if (change.error() && !report) {
        <ion-button fill="outline" expand="block" (click)="change.preview()">{{
          'bulk.previewAgain' | t
        }}</ion-button>
      } @else {
        <ion-button
          expand="block"
          [busy]="change.stage() !== 'preview'"
          [disabled]="count === 0"
          (click)="apply()"
        >
          {{ 'bulk.apply' | t: { count } }}
        </ion-button>
      }
    </div>
  `,
})
export class BulkChangeComponent implements OnInit {
  readonly ids = input.required<readonly string[]>();
  /** Given after a drag. Without it, the sheet asks what to change. */
  readonly edit = input<BulkEdit>();

  protected readonly change = inject(BulkChange);
  private readonly agenda = inject(Agenda);
  private readonly dialogs = inject(Dialogs);
  private readonly sheets = inject(Sheets);
  protected readonly messageOf = messageOf;
  protected readonly limit = rowLimit(() => '');

  ngOnInit(): void {
    const edit = this.edit();
    if (edit) void this.change.show(this.ids(), edit);
  }

  protected async apply(): Promise<void> {
    const count = this.change.report()?.changes.length ?? 0;
    if (!(await this.change.apply())) return;
    await this.agenda.reload();
    this.dialogs.toast(t('bulk.done', { count }));
    await this.sheets.close(true);
  }
}
