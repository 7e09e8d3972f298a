import { CdkFixedSizeVirtualScroll, CdkVirtualForOf, CdkVirtualScrollViewport } from '@angular/cdk/scrolling';
import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  effect,
  inject,
  input,
  output,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import type { PersonCard } from '@core/types/api/people';
import { TPipe } from '../../lib/i18n/t.pipe';
import { rem } from '../../lib/ui/rem';
import { ScrollHostDirective } from '../../lib/ui/scroll-host.directive';
import { Account } from '../account/account.service';
import { Connections } from './connections.service';
import { PERSON_ROW_REM, PersonRowComponent } from './person-row.component';

/** The next page is asked for this many rows before the end, so that it is there in time. */
const ROWS_AHEAD = 45;

const rowPixels = (): number => PERSON_ROW_REM * rem();

/** Any number of people, of whom only those in view are drawn. */
@Component({
  selector: 'app-directory-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    CdkFixedSizeVirtualScroll,
    CdkVirtualForOf,
    CdkVirtualScrollViewport,
    PersonRowComponent,
    ScrollHostDirective,
    TPipe,
  ],
  template: `
    <cdk-virtual-scroll-viewport
      appScrollHost
      role="list"
      [attr.aria-label]="'people.title' | t"
      [itemSize]="rowHeight()"
      [minBufferPx]="rowHeight() * 3"
      [maxBufferPx]="rowHeight() * 4"
      (scrolledIndexChange)="firstInView.set($event)"
    >
      <app-person-row
        *cdkVirtualFor="let person of people(); trackBy: idOf"
        role="listitem"
        [person]="person"
      >
        @let connection = connections().get(person.id);
        @if (person.id === me().id) {
          <span class="badge">{{ 'people.you' | t }}</span>
        } @else if (connection?.state === 'accepted') {
          <span class="badge go">{{ 'people.connected' | t }}</span>
        } @else if (connection?.state === 'pending') {
          <span class="badge cue">{{
            (connection?.toUserId === person.id ? 'people.pending' : 'people.askedYou') | t
          }}</span>
        }
      </app-person-row>
    </cdk-virtual-scroll-viewport>
  `,
  styles: `
    :host {
      position: relative;
      flex: 1;
      min-height: 0;
    }
    cdk-virtual-scroll-viewport {
      position: absolute;
      inset: 0;
      overscroll-behavior-y: contain;
    }
  `,
})
export class DirectoryListComponent {
  readonly people = input.required<PersonCard[]>();
  /** The list returns to its top whenever this changes. */
  readonly search = input<string>();
  readonly nearEnd = output();

  private readonly viewport = viewChild.required(CdkVirtualScrollViewport);

  protected readonly me = inject(Account).me;
  protected readonly connections = inject(Connections).byPerson;
  protected readonly rowHeight = signal(rowPixels());
  protected readonly firstInView = signal(0);
  protected readonly idOf = (_index: number, { id }: PersonCard): string => id;

  constructor() {
    effect(() => {
      this.search();
      untracked(() => {
        this.viewport().scrollToOffset(0);
        this.firstInView.set(0);
      });
    });
    effect(() => {
      if (this.firstInView() + ROWS_AHEAD > this.people().length) untracked(() => this.nearEnd.emit());
    });

    // The viewport notices only the window's size, not a banner above it or a change while another tab is open.
    const resized = new ResizeObserver(([entry]) => {
      if (!entry?.contentRect.height) return;
      this.rowHeight.set(rowPixels());
      this.viewport().checkViewportSize();
    });
    afterNextRender(() => resized.observe(this.viewport().elementRef.nativeElement));
    inject(DestroyRef).onDestroy(() => resized.disconnect());
  }
}
