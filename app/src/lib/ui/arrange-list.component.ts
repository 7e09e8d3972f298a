import { ChangeDetectionStrategy, Component, inject, input, linkedSignal } from '@angular/core';
import { arrowDown, arrowUp } from 'ionicons/icons';
import { Announcer } from './announcer';
import { Dialogs } from './dialogs';
import { IconComponent } from './icon.component';
import { LinkDirective } from './link.directive';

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
  imports: [IconComponent, LinkDirective],
  template: `
    <ol class="rows">
      @for (item of shown(); track item.id) {
        <li class="row">
          <a class="row-main row-link" [appLink]="item.path">
            <span class="row-title">{{ item.title }}</span>
            <span class="row-meta truncate">{{ item.note }}</span>
          </a>
          <button
            type="button"
            class="icon-btn"
            [attr.aria-label]="'Move ' + item.title + ' up'"
            [disabled]="$first"
            (click)="move($index, -1)"
          >
            <app-icon [icon]="icons.arrowUp" />
          </button>
          <button
            type="button"
            class="icon-btn"
            [attr.aria-label]="'Move ' + item.title + ' down'"
            [disabled]="$last"
            (click)="move($index, 1)"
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
  `,
})
export class ArrangeListComponent {
  readonly items = input.required<ArrangedItem[]>();
  /** Stores the ids' new order. */
  readonly save = input.required<(ids: string[]) => Promise<unknown>>();

  private readonly announcer = inject(Announcer);
  private readonly dialogs = inject(Dialogs);
  private saving: Promise<unknown> = Promise.resolve();

  protected readonly icons = { arrowDown, arrowUp };
  protected readonly shown = linkedSignal(() => this.items());

  protected move(from: number, by: number): void {
    const items = [...this.shown()];
    items.splice(from + by, 0, ...items.splice(from, 1));
    this.shown.set(items);
    this.announcer.say(`Now ${from + by + 1} of ${items.length}.`);
    // In turn, so that the last tap's order is the last one stored.
    this.saving = this.saving
      .then(() => this.save()(items.map(({ id }) => id)))
      .catch((error: unknown) => {
        this.shown.set(this.items());
        this.dialogs.failure(error);
      });
  }
}
