import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { AgendaImportReport, ChangeKind } from '@core/types/api/agenda-import';
import { countOf } from '@core/utils/text/count-of';
import { CurrentForum } from '../../lib/data/current-forum';
import { FiguresComponent } from '../../lib/ui/figures.component';
import { HandEditsComponent } from '../../lib/ui/hand-edits.component';
import { PreviewChangesComponent } from '../../lib/ui/preview-changes.component';
import { ImportFlow } from './import-flow.service';
import { ChangeListComponent, type ListedChange } from './change-list.component';

const GROUPS: Record<ChangeKind, { heading: string; tone: string }> = {
  cancelled: { heading: 'Cancelled', tone: 'danger' },
  moved: { heading: 'Moved', tone: 'cue' },
  retitled: { heading: 'Retitled', tone: 'cue' },
  restored: { heading: 'Back on the programme', tone: 'go' },
  edited: { heading: 'Other details changed', tone: 'cue' },
  added: { heading: 'Added', tone: 'go' },
  kept: { heading: 'Other edits that stay', tone: '' },
};

function bookmarkSentence({ touched }: AgendaImportReport, applied: boolean): string {
  const whose = `${countOf(touched.bookmarks, 'bookmark')} of ${countOf(touched.people, 'person', 'people')}`;
  const who =
    touched.peopleNotified === touched.people
      ? 'They are'
      : `${touched.peopleNotified.toLocaleString('en')} of them ${touched.peopleNotified === 1 ? 'is' : 'are'}`;
  const told = touched.peopleNotified
    ? `${who} told of new times, rooms and cancellations in a single notification.`
    : 'Nobody gets a notification.';
  return `This ${applied ? 'touched' : 'touches'} ${whose}. ${told}`;
}

function directorySentence({ newRooms, newSpeakers, changedSpeakers }: AgendaImportReport): string {
  const parts = [
    newRooms && countOf(newRooms, 'new room'),
    newSpeakers && countOf(newSpeakers, 'new speaker'),
    changedSpeakers && countOf(changedSpeakers, 'updated speaker profile'),
  ].filter((part) => part !== 0);
  return parts.length ? `Also ${new Intl.ListFormat('en-GB').format(parts)}.` : '';
}

/** A preview, or the report of an import that was applied. Its content follows the figures. */
@Component({
  selector: 'app-import-report',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ChangeListComponent, FiguresComponent, HandEditsComponent, PreviewChangesComponent],
  template: `
    @let result = report();
    <section class="stack pad">
      @if (flow.changes(); as changes) {
        <app-preview-changes [changes]="changes" />
      }
      <div role="status" data-landing>
        <h2 class="title">{{ done() ? 'Imported' : 'Preview' }}</h2>
        <p class="muted">
          {{ done() ? outcome() : 'Nothing has changed yet.' }}
        </p>
      </div>
      <app-figures [figures]="figures()" />
      @if (result.needsConfirmation && !done()) {
        <p class="notice danger">
          This file would cancel most of “{{ result.source?.name }}”. If it holds only a part of the
          programme, import it as a separate one.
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
      <p class="meta pad">Times are shown in {{ zoneLabel() }}.</p>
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
    return `The agenda is up to date with this file${kept ? `, but for ${countOf(kept, 'hand edit')}` : ''}.`;
  });
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly bookmarks = computed(() => bookmarkSentence(this.report(), this.done()));

  protected readonly figures = computed(() => {
    const { added, changed, removed, unchanged, skipped } = this.report();
    return [
      { label: 'Added', value: added, tone: 'var(--go)' },
      { label: 'Changed', value: changed, tone: 'var(--cue)' },
      { label: 'Removed', value: removed, tone: 'var(--danger)' },
      { label: 'Unchanged', value: unchanged, tone: 'var(--ink)' },
      { label: 'Skipped', value: skipped, tone: 'var(--danger)' },
    ];
  });

  protected readonly notes = computed(() => {
    const { assumedTimezone: zone, notes } = this.report();
    const assumed = zone ? `Times with no zone in the file are read as ${zone}, the forum’s zone.` : '';
    return [assumed, directorySentence(this.report()), ...notes].filter(Boolean);
  });

  protected readonly lists = computed(() => {
    const { problems, groups } = this.report();
    const skipped = problems.map(({ where, title, reason }): ListedChange => ({
      title: title || 'No title',
      details: [`${where}: ${reason}`],
    }));
    return [
      { heading: 'Skipped', tone: 'danger', count: skipped.length, items: skipped },
      ...groups.map(({ kind, count, items }) => ({ ...GROUPS[kind], count, items })),
    ].filter(({ count }) => count > 0);
  });
}
