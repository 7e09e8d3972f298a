import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  Injector,
  input,
} from '@angular/core';
import { arrowDown, arrowUp } from 'ionicons/icons';
import type { Arrangement } from '../writes/arrangement';
import { Announcer } from './announcer';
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
  readonly order = input.required<Arrangement>();

  private readonly announcer = inject(Announcer);
  private readonly injector = inject(Injector);

  protected readonly icons = { arrowDown, arrowUp };
  protected readonly shown = computed(() => {
    const ids = this.order().unsent();
    if (!ids) return this.items();
    // A row that was added meanwhile goes last, as it will on the server.
    const place = ({ id }: ArrangedItem): number => (ids.includes(id) ? ids.indexOf(id) : ids.length);
    return [...this.items()].sort((a, b) => place(a) - place(b));
  });

  protected move(movedId: string, by: number, button: HTMLElement): void {
    const items = [...this.shown()];
    const from = items.findIndex(({ id }) => id === movedId);
    if (from < 0 || !items[from + by]) return;
    items.splice(from + by, 0, ...items.splice(from, 1));
    this.order().set(items.map(({ id }) => id));
    this.announcer.say(`Now ${from + by + 1} of ${items.length}.`);
    // A row that is moved in the document loses the focus.
    afterNextRender(() => button.focus(), { injector: this.injector });
  }
}
