import { NgTemplateOutlet } from '@angular/common';
import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  contentChild,
  DestroyRef,
  ElementRef,
  inject,
  input,
  linkedSignal,
  signal,
  untracked,
  TemplateRef,
  viewChildren,
} from '@angular/core';
import { indexAt, offsetsOf } from '../../utils/lists/list-window';
import { ScrollHostDirective } from './scroll-host.directive';

export interface ListItem {
  key: string;
  /** Sticks to the top until the next one. */
  header?: boolean;
}

/** The item at the top of the view, and how much of it has scrolled out. */
interface Anchor {
  key: string | undefined;
  index: number;
  within: number;
}

export type ListPlace = Partial<Anchor> & { index: number };

const GUESSED_HEADER = 33;
/** Drawn beyond each edge once the user scrolls. Until then one item is, so that a new list shows sooner. */
const OVERSCAN = 500;

/**
 * A list that draws only what is in view, from its `ng-template`. Heights are measured, not fixed, so that
 * long titles and large text are never cut off. It belongs in an `app-page` with `[scroll]="false"`.
 */
@Component({
  selector: 'app-virtual-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [NgTemplateOutlet],
  hostDirectives: [ScrollHostDirective],
  template: `
    @let view = window();
    <div [style.height.px]="view.total">
      <div [style.height.px]="view.above"></div>
      @for (item of view.items; track item.key) {
        <div #cell [class.header]="item.header" [attr.data-key]="item.key">
          <ng-container *ngTemplateOutlet="template(); context: { $implicit: item }" />
        </div>
      }
    </div>
  `,
  styles: `
    :host {
      display: block;
      flex: 1;
      min-height: 0;
      overflow: hidden auto;
      overflow-anchor: none;
      scroll-padding-top: 3rem;
      contain: strict;
      container-type: inline-size;
    }
    .header {
      position: sticky;
      top: 0;
      z-index: 2;
    }
  `,
})
export class VirtualListComponent<Item extends ListItem> {
  readonly items = input.required<readonly Item[]>();
  /** The height of a row that has not been measured. */
  readonly guess = input(88);
  /** A new value moves the view to its index. Otherwise the top item keeps its place when `items` changes. */
  readonly jump = input<ListPlace>({ index: 0 });

  protected readonly template = contentChild.required(TemplateRef);
  private readonly cells = viewChildren<ElementRef<HTMLElement>>('cell');
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly observer = new ResizeObserver((entries) => this.measure(entries));
  private readonly observed = new Set<Element>();
  private readonly heights = signal(new Map<string, number>(), { equal: () => false });
  private readonly viewHeight = signal(innerHeight * 0.75);
  private readonly anchor = linkedSignal<Anchor & { scrolled?: true }>(() => {
    const { index, key = untracked(this.items)[index]?.key, within = 0 } = this.jump();
    return { key, index, within };
  });
  /** The anchor that `scrollTop` agrees with, and where its item began then. */
  private settled?: { anchor: Anchor; offset: number; scrollTop: number };
  private hidden = false;

  private readonly offsets = computed(() => {
    const heights = this.heights();
    const guess = this.guess();
    return offsetsOf(
      this.items(),
      ({ key, header }) => heights.get(key) ?? (header ? GUESSED_HEADER : guess),
    );
  });
  private readonly anchorOffset = computed(() => {
    const items = this.items();
    const { key, index } = this.anchor();
    const found = items[index]?.key === key ? index : items.findIndex((item) => item.key === key);
    return this.offsetOf(found >= 0 ? found : Math.min(index, items.length));
  });
  protected readonly window = computed(() => {
    const items = this.items();
    const offsets = this.offsets();
    const total = this.offsetOf(items.length);
    const margin = this.anchor().scrolled ? OVERSCAN : 0;
    const top = Math.max(0, Math.min(this.anchorOffset() + this.anchor().within, total - this.viewHeight()));
    const first = Math.max(0, indexAt(offsets, top - margin) - 1);
    const shown = items.slice(first, indexAt(offsets, top + this.viewHeight() + margin) + 2);
    const header = items.findLastIndex((item, index) => index < first && item.header);
    if (header < 0) return { total, above: this.offsetOf(first), items: shown };
    const above = this.offsetOf(first) - this.offsetOf(header + 1) + this.offsetOf(header);
    return { total, above, items: [items[header] as Item, ...shown] };
  });

  constructor() {
    this.observer.observe(this.host);
    this.host.addEventListener('scroll', () => this.followScroll(), { passive: true });
    inject(DestroyRef).onDestroy(() => this.observer.disconnect());
    afterRenderEffect(() => this.observeCells());
    afterRenderEffect(() => this.settle());
  }

  /** Where the view stands. Given to `jump`, it returns there. */
  place(): ListPlace {
    return this.anchor();
  }

  private offsetOf(index: number): number {
    return this.offsets()[index] ?? 0;
  }

  private followScroll(): void {
    const { scrollTop } = this.host;
    if (
      this.hidden ||
      !this.settled ||
      scrollTop === this.settled.scrollTop ||
      this.settled.anchor !== this.anchor()
    )
      return;
    const index = indexAt(this.offsets(), scrollTop);
    const offset = this.offsetOf(index);
    const anchor = {
      key: this.items()[index]?.key,
      index,
      within: scrollTop - offset,
      scrolled: true as const,
    };
    this.settled = { anchor, offset, scrollTop };
    this.anchor.set(anchor);
  }

  /** Moves `scrollTop` by as much as the anchor's item has moved, so that nothing shifts under the finger. */
  private settle(): void {
    const anchor = this.anchor();
    const offset = this.anchorOffset();
    this.window();
    if (this.hidden) return;
    const following = this.settled?.anchor === anchor && anchor.scrolled ? this.settled : undefined;
    if (following?.offset === offset) return;
    this.host.scrollTop = following
      ? this.host.scrollTop + offset - following.offset
      : offset + anchor.within;
    this.settled = { anchor, offset, scrollTop: this.host.scrollTop };
  }

  private observeCells(): void {
    const cells = new Set<Element>(this.cells().map(({ nativeElement }) => nativeElement));
    for (const cell of this.observed) if (!cells.has(cell)) this.observer.unobserve(cell);
    for (const cell of cells) if (!this.observed.has(cell)) this.observer.observe(cell);
    this.observed.clear();
    for (const cell of cells) this.observed.add(cell);
  }

  private measure(entries: ResizeObserverEntry[]): void {
    const heights = this.heights();
    let changed = false;
    for (const { target, contentRect } of entries) {
      const { key } = (target as HTMLElement).dataset;
      if (target === this.host) {
        // A page under another has no size, and may lose its scroll position.
        if (this.hidden) this.settled = undefined;
        this.hidden = contentRect.height === 0;
        if (!this.hidden) this.viewHeight.set(contentRect.height);
      } else if (key && contentRect.height > 0 && heights.get(key) !== contentRect.height) {
        heights.set(key, contentRect.height);
        changed = true;
      }
    }
    if (changed) this.heights.set(heights);
    this.settle();
  }
}
