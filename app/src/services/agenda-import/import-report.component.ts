import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { AgendaImportReport, ChangeKind } from '@core/types/api/agenda-import';
import type { PlainKey } from '@core/types/messages/phrase';
import { CurrentForum } from '../../lib/data/current-forum';
import { FiguresComponent } from '../../lib/ui/figures.component';
import { HandEditsComponent } from '../../lib/ui/hand-edits.component';
import { PreviewChangesComponent } from '../../lib/ui/preview-changes.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { ImportFlow } from './import-flow.service';
import { ChangeListComponent, type ListedChange } from './change-list.component';

const GROUPS: Record<ChangeKind, { heading: PlainKey; tone: string }> = {
  cancelled: { heading: 'agendaImport.cancelled', tone: 'danger' },
  moved: { heading: 'agendaImport.moved', tone: 'cue' },
  retitled: { heading: 'agendaImport.retitled', tone: 'cue' },
  restored: { heading: 'agendaImport.restored', tone: 'go' },
  edited: { heading: 'agendaImport.edited', tone: 'cue' },
  added: { heading: 'agendaImport.added', tone: 'go' },
  kept: { heading: 'agendaImport.kept', tone: '' },
};

function bookmarkSentences({ touched }: AgendaImportReport, applied: boolean): string {
  const { bookmarks, people, peopleNotified } = touched;
  const whose = t(applied ? 'agendaImport.touched' : 'agendaImport.touches', { bookmarks, people });
  const told =
    peopleNotified === people
      ? t('agendaImport.allTold')
      : t('agendaImport.someTold', { count: peopleNotified });
  return `${whose} ${peopleNotified ? told : t('agendaImport.noneTold')}`;
}

function directorySentence({ newRooms, newSpeakers, changedSpeakers }: AgendaImportReport): string {
  const parts = [
    newRooms && t('agendaImport.newRooms', { count: newRooms }),
    newSpeakers && t('agendaImport.newSpeakers', { count: newSpeakers }),
    changedSpeakers && t('agendaImport.updatedSpeakers', { count: changedSpeakers }),
  ].filter((part) => part !== 0);
  return parts.length ? t('agendaImport.also', { list: { all: parts } }) : '';
}

/** A preview, or the report of an import that was applied. Its content follows the figures. */
@Component({
  selector: 'app-import-report',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, ChangeListComponent, FiguresComponent, HandEditsComponent, PreviewChangesComponent],
  template: `
    @let result = report();
    <section class="stack pad">
      @if (flow.changes(); as changes) {
        <app-preview-changes [changes]="changes" />
      }
      <div role="status" data-landing>
        <h2 class="title">{{ done() ? ('agendaImport.imported' | t) : ('importing.preview' | t) }}</h2>
        <p class="muted">
          {{ done() ? outcome() : ('importing.nothingYet' | t) }}
        </p>
      </div>
      <app-figures [figures]="figures()" />
      @if (result.needsConfirmation && !done()) {
        <p class="notice danger">
          {{ 'agendaImport.cancelsMost' | t: { name: result.source?.name ?? '' } }}
        </p>
      }
      @if (result.touched.bookmarks) {
        <p class="notice cue">{{ bookmarks() }}</p>
      }
      @if (notes().length) {
        <ul class="notice">
          @for (note of notes(); track $index) {
            <li>{{ note }}</li>
          }
        </ul>
      }
      <ng-content />
    </section>
    @if (result.handEdits.length) {
      <app-hand-edits [edits]="result.handEdits" [stage]="flow.stage()" [(ticked)]="flow.ticked" />
    }
    @for (list of lists(); track list.heading) {
      <app-change-list
        [heading]="list.heading"
        [tone]="list.tone"
        [count]="list.count"
        [items]="list.items"
      />
    }
    @if (result.groups.length) {
      <p class="meta pad">{{ 'agendaImport.zone' | t: { zone: zoneLabel() } }}</p>
    }
  `,
  styles: `
    ul {
      list-style: none;
    }
    li + li {
      margin-top: var(--s2);
    }
  `,
})
export class ImportReportComponent {
  readonly report = input.required<AgendaImportReport>();

  protected readonly flow = inject(ImportFlow);
  protected readonly done = computed(() => this.flow.stage() === 'done');
  protected readonly outcome = computed(() => {
    const kept = this.report().handEdits.filter(({ replaced }) => !replaced).length;
    return kept ? t('agendaImport.upToDateBut', { count: kept }) : t('agendaImport.upToDate');
  });
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly bookmarks = computed(() => bookmarkSentences(this.report(), this.done()));

  protected readonly figures = computed(() => {
    const { added, changed, removed, unchanged, skipped } = this.report();
    return [
      { label: t('agendaImport.added'), value: added, tone: 'var(--go)' },
      { label: t('importing.changed'), value: changed, tone: 'var(--cue)' },
      { label: t('agendaImport.removed'), value: removed, tone: 'var(--danger)' },
      { label: t('importing.unchanged'), value: unchanged, tone: 'var(--ink)' },
      { label: t('importing.skipped'), value: skipped, tone: 'var(--danger)' },
    ];
  });

  protected readonly notes = computed(() => {
    const { assumedTimezone: zone, notes, understood } = this.report();
    // Until the import is done, the mapping step shows these itself.
    const listed = this.done() ? notes : notes.filter((note) => !understood.remarks.includes(note));
    const assumed = zone ? t('agendaImport.assumedZone', { zone }) : '';
    return [assumed, directorySentence(this.report()), ...listed].filter(Boolean);
  });

  protected readonly lists = computed(() => {
    const { problems, groups } = this.report();
    const skipped = problems.map(({ where, title, reason }): ListedChange => ({
      title: title || t('agendaImport.noTitle'),
      details: [t('importing.remark', { subject: where, reason })],
    }));
    return [
      { heading: t('importing.skipped'), tone: 'danger', count: skipped.length, items: skipped },
      ...groups.map(({ kind, count, items }) => ({
        heading: t(GROUPS[kind].heading),
        tone: GROUPS[kind].tone,
        count,
        items,
      })),
    ].filter(({ count }) => count > 0);
  });
}
