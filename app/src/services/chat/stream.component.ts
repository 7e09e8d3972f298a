import { NgTemplateOutlet } from '@angular/common';
import {
  afterNextRender,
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
  TemplateRef,
  untracked,
} from '@angular/core';
import type { ChatMessage } from '@core/types/api/chat';
import { arrowDown, chatbubblesOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { Rows } from '../../lib/ui/rows';
import { steadyList } from '../../lib/ui/steady-list';
import { VirtualListComponent } from '../../lib/ui/virtual-list.component';
import type { LiveSession } from '../live-session/live-session';
import { Chat } from './chat.service';

/** In pixels: how near the end counts as there, and how near the start fetches the page before. */
const AT_END = 4;
const NEAR_START = 800;

/** A discussion of any length, drawn from its `ng-template`. It follows the end only for a reader who is there and is not pointing at it. */
@Component({
  selector: 'app-stream',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    IconComponent,
    NgTemplateOutlet,
    RowDirective,
    TPipe,
    VirtualListComponent,
  ],
  host: { class: 'pane' },
  template: `
    @if (items().length > 0) {
      <!-- Screen readers read a log on every change, which is too often when scrolling or in a busy session. -->
      <app-virtual-list
        role="log"
        aria-live="off"
        [attr.aria-label]="'chat.messages' | t"
        tabindex="0"
        [items]="items()"
        [guess]="80"
        [jump]="jump()"
      >
        <ng-template let-item>
          <div [appRow]="item.message">
            <ng-container *ngTemplateOutlet="template(); context: { $implicit: item.message }" />
          </div>
        </ng-template>
      </app-virtual-list>
    } @else if (!live().hasEarlier()) {
      <app-empty
        class="pane-scroll"
        [heading]="'chat.none' | t"
        [text]="emptyText()"
        [icon]="icons.chatbubblesOutline"
      />
    }
    @if (live().hasEarlier() && (atStart() || items().length < 12)) {
      <ion-button
        fill="outline"
        size="small"
        class="floating earlier"
        [busy]="loading()"
        (click)="loadEarlier()"
      >
        {{ 'chat.earlier' | t }}
      </ion-button>
    }
    @if (readUpTo() !== undefined || items().length < list.rows().length) {
      <ion-button fill="outline" size="small" class="floating" (click)="follow()">
        <app-icon slot="start" [icon]="icons.arrowDown" />{{ unread() }}
      </ion-button>
    }
  `,
  styles: `
    ion-button.earlier {
      inset-block: var(--s2) auto;
    }
  `,
})
export class StreamComponent {
  readonly live = input.required<LiveSession>();
  readonly messages = input.required<readonly ChatMessage[]>();
  readonly emptyText = input<string>();

  private readonly chat = inject(Chat);
  private readonly dialogs = inject(Dialogs);
  private readonly hand = inject(Rows).hand;
  protected readonly list = steadyList(() => this.messages());
  /** A finger or pointer is on a message. */
  private readonly touched = computed(() => {
    const id = this.hand()?.id;
    return !!id && this.list.rows().some((message) => message.id === id);
  });
  /** The last message when that began. Later ones wait, or the list would scroll to them. */
  private readonly heldAt = computed(() =>
    this.touched() && this.readUpTo() === undefined ? untracked(this.list.rows).at(-1)?.seq : undefined,
  );
  private readonly resizes = signal(0);
  private lastTop = 0;

  protected readonly template = contentChild.required(TemplateRef);
  protected readonly icons = { arrowDown, chatbubblesOutline };
  protected readonly atStart = signal(false);
  protected readonly loading = signal(false);
  /** The last message when the reader left the end; undefined while they are there. */
  protected readonly readUpTo = signal<number | undefined>(undefined);
  protected readonly items = computed(() =>
    this.list
      .rows()
      .filter(({ seq }) => seq <= (this.heldAt() ?? Infinity))
      .map((message) => ({ key: message.id, message }))
      .sort((one, other) => one.message.seq - other.message.seq),
  );
  protected readonly unread = computed(() => {
    const [messages, seen] = [this.messages(), this.readUpTo() ?? this.heldAt() ?? Infinity];
    const count = messages.length - 1 - messages.findLastIndex(({ seq }) => seq <= seen);
    return count > 0 ? t('chat.newMessages', { count }) : t('chat.latest');
  });
  protected readonly jump = linkedSignal({
    source: () => ({
      end: this.items().length,
      following: this.readUpTo() === undefined && !this.touched(),
      resizes: this.resizes(),
    }),
    computation: ({ end, following }, previous?: { value: { index: number } }) =>
      following || !previous ? { index: end } : previous.value,
  });

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    // Outside the template, so that scrolling by itself redraws nothing.
    host.addEventListener('scroll', ({ target }) => this.scrolled(target as HTMLElement), {
      capture: true,
      passive: true,
    });
    const observer = new ResizeObserver(() => this.resizes.update((count) => count + 1));
    afterNextRender(() => observer.observe(host));
    inject(DestroyRef).onDestroy(() => observer.disconnect());
  }

  follow(): void {
    this.readUpTo.set(undefined);
  }

  protected async loadEarlier(): Promise<void> {
    if (this.loading()) return;
    this.loading.set(true);
    await this.chat.loadEarlier(this.live()).catch((error: unknown) => this.dialogs.failure(error));
    this.loading.set(false);
  }

  private scrolled({ scrollTop, scrollHeight, clientHeight }: HTMLElement): void {
    if (clientHeight === 0) return;
    const upwards = scrollTop < this.lastTop;
    this.lastTop = scrollTop;
    this.atStart.set(scrollTop === 0);
    if (scrollHeight - scrollTop - clientHeight <= AT_END) return this.follow();
    if (upwards) this.readUpTo.update((seq) => seq ?? this.messages().at(-1)?.seq);
    if (scrollTop < NEAR_START && this.live().hasEarlier() && !this.live().interrupted())
      void this.loadEarlier();
  }
}
