import {
  afterNextRender,
  ApplicationRef,
  ChangeDetectionStrategy,
  Component,
  inject,
  Injector,
  input,
} from '@angular/core';
import { arrowDown, arrowUp } from 'ionicons/icons';
import { optimistic } from '../optimistic';
import { Announcer } from './announcer';
import { Dialogs } from './dialogs';
import { IconComponent } from './icon.component';
import { LinkDirective } from './link.directive';
import { RowDirective } from './row.directive';

export interface ArrangedItem {
  id: string;
  title: string;
  note: string;
  path: string;
}

/** Rows that open a screen, with buttons that move them up and down. */
@Component({
  selector: 'app-arrange-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, LinkDirective, RowDirective],
  template: `
    <ol class="rows">
      @for (item of shown(); track item.id) {
        <li appRow class="row">
          <a class="row-main row-link" [appLink]="item.path">
            <span class="row-title">{{ item.title }}</span>
            <span class="row-meta truncate">{{ item.note }}</span>
          </a>
          <button
            #up
            type="button"
            class="icon-btn"
            [attr.aria-label]="'Move ' + item.title + ' up'"
            [attr.aria-disabled]="$first"
            (click)="move(item.id, -1, up)"
          >
            <app-icon [icon]="icons.arrowUp" />
          </button>
          <button
            #down
            type="button"
            class="icon-btn"
            [attr.aria-label]="'Move ' + item.title + ' down'"
            [attr.aria-disabled]="$last"
            (click)="move(item.id, 1, down)"
          >
            <app-icon [icon]="icons.arrowDown" />
          </button>
        </li>
      }
    </ol>
  `,
  styles: `
    .row {
      gap: 0;
      padding-right: var(--s2);
    }
    /* Not disabled, which would drop the focus when a row reaches an end. */
    [aria-disabled='true'] {
      opacity: 0.45;
      cursor: default;
    }
  `,
})
export class ArrangeListComponent {
  readonly items = input.required<ArrangedItem[]>();
  /** Stores the ids' new order, and resolves once the source of `items` has it. */
  readonly save = input.required<(ids: string[]) => Promise<unknown>>();

  private readonly app = inject(ApplicationRef);
  private readonly announcer = inject(Announcer);
  private readonly dialogs = inject(Dialogs);
  private readonly injector = inject(Injector);
  private readonly order = optimistic(this.items, (error) => this.dialogs.failure(error));

  protected readonly icons = { arrowDown, arrowUp };
  protected readonly shown = this.order.value;

  protected move(movedId: string, by: number, button: HTMLElement): void {
    const items = [...this.shown()];
    const from = items.findIndex(({ id }) => id === movedId);
    if (from < 0 || !items[from + by]) return;
    items.splice(from + by, 0, ...items.splice(from, 1));
    this.order.change(items, async () => {
      await this.save()(items.map(({ id }) => id));
      // `items` is an input, so it has the saved order only after the next render.
      await this.app.whenStable();
    });
    this.announcer.say(`Now ${from + by + 1} of ${items.length}.`);
    // A row that is moved in the document loses the focus.
    afterNextRender(() => button.focus(), { injector: this.injector });
  }
}
