import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { ParticipantImportReport } from '@core/types/api/participant-import';
import { IonCheckbox } from '@ionic/angular/ion-checkbox';
import { FiguresComponent } from '../../lib/ui/figures.component';
import { HandEditsComponent } from '../../lib/ui/hand-edits.component';
import { PreviewChangesComponent } from '../../lib/ui/preview-changes.component';
import { CancelledPeopleComponent } from './cancelled-people.component';
import { ColumnChoiceComponent } from './column-choice.component';
import { ParticipantImport } from './participant-import.service';
import { RowRemarksComponent } from './row-remarks.component';

/** The preview of a list, or the report once it is imported. */
@Component({
  selector: 'app-list-report',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    CancelledPeopleComponent,
    ColumnChoiceComponent,
    FiguresComponent,
    HandEditsComponent,
    IonCheckbox,
    PreviewChangesComponent,
    RowRemarksComponent,
  ],
  template: `
    @let result = report();
    <section class="stack pad">
      @if (flow.changes(); as changes) {
        <app-preview-changes [changes]="changes" />
      }
      <div role="status" data-landing>
        <h2 class="title">{{ done() ? summary() : 'Preview' }}</h2>
        <p class="muted">
          {{ done() ? 'Everyone imported can sign in now. No mail was sent.' : 'Nothing has changed yet.' }}
        </p>
      </div>
      <app-figures [figures]="figures()" />
      @if (result.organisersRequested.length && !done()) {
        <div class="notice cue">
          <p>
            This list names new organisers, who see everyone’s address and can change or erase everything:
          </p>
          <p class="organisers">{{ organisers() }}</p>
          <ion-checkbox
            [checked]="flow.confirmOrganisers()"
            [disabled]="flow.stage() === 'saving'"
            (ionChange)="flow.confirmOrganisers.set($event.detail.checked)"
            labelPlacement="end"
          >
            Make
            {{ result.organisersRequested.length === 1 ? 'this person an organiser' : 'them organisers' }}
          </ion-checkbox>
        </div>
      }
    </section>

    @if (result.handEdits.length) {
      <app-hand-edits [edits]="result.handEdits" [stage]="flow.stage()" [(ticked)]="flow.ticked" />
    }
    @if (!done()) {
      <app-column-choice
        [report]="result"
        [disabled]="flow.stage() === 'saving'"
        (chosen)="flow.chooseColumn($event.field, $event.column)"
      />
      @if (result.sample.length) {
        <h3 class="strip">{{ result.imported > result.sample.length ? 'The first people' : 'People' }}</h3>
        <ul class="rows">
          @for (person of result.sample; track person.email) {
            <li class="row wraps">
              <span class="row-main">
                <span class="row-title">{{ person.name ?? person.email }}</span>
                @if (person.name || person.organisation) {
                  <span class="row-meta"
                    >{{ person.email }}{{ person.organisation ? ' · ' + person.organisation : '' }}</span
                  >
                }
              </span>
              <span class="badge" [class.accent]="person.role !== 'participant'">{{ person.role }}</span>
            </li>
          }
        </ul>
      }
    }
    @if (result.cancelled.length) {
      <app-cancelled-people [people]="result.cancelled" />
    }
    <app-row-remarks heading="Skipped rows" [remarks]="result.problems" />
    <app-row-remarks heading="Notes" [remarks]="result.notes" />
  `,
  styles: `
    .organisers {
      margin-top: var(--s2);
      font-weight: 600;
    }
    .organisers,
    .row-main {
      overflow-wrap: anywhere;
    }
  `,
})
export class ListReportComponent {
  readonly report = input.required<ParticipantImportReport>();

  protected readonly flow = inject(ParticipantImport);
  protected readonly done = computed(() => this.flow.stage() === 'done');
  protected readonly summary = computed(() => {
    const { imported, skipped } = this.report();
    return `${imported.toLocaleString('en')} imported, ${skipped.toLocaleString('en')} skipped`;
  });
  protected readonly organisers = computed(() =>
    this.report()
      .organisersRequested.map(({ email }) => email)
      .join(', '),
  );
  protected readonly figures = computed(() => {
    const { added, changed, unchanged, skipped } = this.report();
    return [
      { label: 'New', value: added, tone: 'var(--go)' },
      { label: 'Changed', value: changed, tone: 'var(--cue)' },
      { label: 'Unchanged', value: unchanged, tone: 'var(--ink)' },
      { label: 'Skipped', value: skipped, tone: 'var(--danger)' },
    ];
  });
}
