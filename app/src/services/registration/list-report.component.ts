import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { ParticipantImportReport } from '@core/types/api/participant-import';
import { OnOffDirective } from '../../lib/ui/choice.directives';
import { FiguresComponent } from '../../lib/ui/figures.component';
import { HandEditsComponent } from '../../lib/ui/hand-edits.component';
import { PreviewChangesComponent } from '../../lib/ui/preview-changes.component';
import { ROLE_LABELS } from '../../utils/registration/desk-person';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { CancelledPeopleComponent } from './cancelled-people.component';
import { ParticipantImport } from './participant-import.service';
import { RowRemarksComponent } from './row-remarks.component';

/** The preview of a list, or the report once it is imported. */
@Component({
  selector: 'app-list-report',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
    CancelledPeopleComponent,
    FiguresComponent,
    HandEditsComponent,
    OnOffDirective,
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
        <h2 class="title">{{ done() ? summary() : ('importing.preview' | t) }}</h2>
        <p class="muted">
          {{ done() ? ('participantImport.done' | t) : ('importing.nothingYet' | t) }}
        </p>
      </div>
      <app-figures [figures]="figures()" />
      @if (result.newGroups.length) {
        <p class="notice">{{ 'participantImport.newGroups' | t: { names: { all: result.newGroups } } }}</p>
      }
      @if (result.organisersRequested.length && !done()) {
        <div class="notice cue">
          <p>
            {{ 'participantImport.organisers' | t }}
          </p>
          <p class="organisers">{{ organisers() }}</p>
          <ion-checkbox
            [checked]="flow.confirmOrganisers()"
            [disabled]="flow.stage() === 'saving'"
            (ionChange)="flow.confirmOrganisers.set($event.detail.checked)"
            labelPlacement="end"
          >
            {{
              (result.organisersRequested.length === 1
                ? 'participantImport.makeOne'
                : 'participantImport.makeAll'
              ) | t
            }}
          </ion-checkbox>
        </div>
      }
    </section>

    @if (result.handEdits.length) {
      <app-hand-edits [edits]="result.handEdits" [stage]="flow.stage()" [(ticked)]="flow.ticked" />
    }
    @if (!done()) {
      @if (result.sample.length) {
        <h3 class="strip">
          {{
            result.imported > result.sample.length
              ? ('participantImport.firstPeople' | t)
              : ('participantImport.people' | t)
          }}
        </h3>
        <ul class="rows">
          @for (person of result.sample; track person.email) {
            <li class="row wraps">
              <span class="row-main">
                <span class="row-title"
                  ><bdi>{{ person.name ?? person.email }}</bdi></span
                >
                @if (person.name || person.organisation) {
                  <span class="row-meta"
                    >{{ person.email }}{{ person.organisation ? ' · ' + person.organisation : '' }}</span
                  >
                }
              </span>
              <span class="badge" [class.accent]="person.role !== 'participant'">{{
                roleLabels[person.role] | t
              }}</span>
            </li>
          }
        </ul>
      }
    }
    @if (result.cancelled.length) {
      <app-cancelled-people [people]="result.cancelled" />
    }
    <app-row-remarks [heading]="'participantImport.skippedRows' | t" [remarks]="result.problems" />
    <app-row-remarks [heading]="'participantImport.notes' | t" [remarks]="notes()" />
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
  protected readonly roleLabels = ROLE_LABELS;
  protected readonly done = computed(() => this.flow.stage() === 'done');
  protected readonly summary = computed(() => {
    const { imported, skipped } = this.report();
    return t('participantImport.summary', { imported, skipped });
  });
  /** The mapping step shows those about the whole file. */
  protected readonly notes = computed(() => this.report().notes.filter(({ row }) => row > 0));
  protected readonly organisers = computed(() =>
    this.report()
      .organisersRequested.map(({ email }) => email)
      .join(', '),
  );
  protected readonly figures = computed(() => {
    const { added, changed, unchanged, skipped } = this.report();
    return [
      { label: t('participantImport.new'), value: added, tone: 'var(--go)' },
      { label: t('importing.changed'), value: changed, tone: 'var(--cue)' },
      { label: t('importing.unchanged'), value: unchanged, tone: 'var(--ink)' },
      { label: t('importing.skipped'), value: skipped, tone: 'var(--danger)' },
    ];
  });
}
