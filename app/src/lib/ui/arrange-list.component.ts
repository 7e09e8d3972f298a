import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  Injector,
  input,
} from '@angular/core';
import { IonReorder } from '@ionic/angular/ion-reorder';
import { IonReorderGroup } from '@ionic/angular/ion-reorder-group';
import type { ReorderEndEventDetail } from '@ionic/core';
import { arrowDown, arrowUp, reorderTwoOutline } from 'ionicons/icons';
import type { Arrangement } from '../writes/arrangement';
import { Button } from './button.directive';
import { Announcer } from './announcer';
import { IconComponent } from './icon.component';
import { LinkDirective } from './link.directive';
import { RowDirective } from './row.directive';
import { TPipe } from '../i18n/t.pipe';
import { t } from '../i18n/wording';

export interface ArrangedItem {
  id: string;
  title: string;
  note: string;
  path: string;
}

/** Rows that open a screen, and are moved by dragging a handle or with two buttons. */
@Component({
  selector: 'app-arrange-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, Button, IconComponent, IonReorder, IonReorderGroup, LinkDirective, RowDirective],
  template: `
    <ion-reorder-group role="list" [disabled]="false" (ionReorderEnd)="drop($event.detail)">
      @for (item of shown(); track item.id) {
        <div appRow class="row" role="listitem">
          <ion-reorder aria-hidden="true"><app-icon [icon]="icons.reorderTwoOutline" /></ion-reorder>
          <a class="row-main row-link" [appLink]="item.path">
            <span class="row-title" dir="auto">{{ item.title }}</span>
            <span class="row-meta truncate">{{ item.note }}</span>
          </a>
          <ion-button
            fill="clear"
            class="icon"
            [label]="'ui.moveUp' | t: { name: item.title }"
            [unavailable]="$first"
            (click)="move(item.id, -1, $event)"
          >
            <app-icon [icon]="icons.arrowUp" />
          </ion-button>
          <ion-button
            fill="clear"
            class="icon"
            [label]="'ui.moveDown' | t: { name: item.title }"
            [unavailable]="$last"
            (click)="move(item.id, 1, $event)"
          >
            <app-icon [icon]="icons.arrowDown" />
          </ion-button>
        </div>
      }
    </ion-reorder-group>
  `,
  styles: `
    .row {
      gap: 0;
      padding-inline: 0 var(--s2);
      background: var(--ground);
    }
    /* Above the link, which covers the whole row. */
    ion-reorder {
      position: relative;
      z-index: 1;
      display: grid;
      flex: none;
      place-items: center;
      inline-size: var(--target);
      block-size: var(--target);
      color: var(--muted);
    }
    /* Not disabled, which would drop the focus when a row reaches an end. */
    ion-button.unavailable {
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

  protected readonly icons = { arrowDown, arrowUp, reorderTwoOutline };
  protected readonly shown = computed(() => {
    const ids = this.order().unsent();
    if (!ids) return this.items();
    // A row that was added meanwhile goes last, as it will on the server.
    const place = ({ id }: ArrangedItem): number => (ids.includes(id) ? ids.indexOf(id) : ids.length);
    return [...this.items()].sort((a, b) => place(a) - place(b));
  });

  protected drop(drag: ReorderEndEventDetail): void {
    // False leaves the rows where they are, for Angular to move.
    drag.complete(false);
    this.place(drag.from, drag.to);
  }

  protected move(movedId: string, by: number, event: Event): void {
    const button = event.currentTarget as HTMLElement;
    const from = this.shown().findIndex(({ id }) => id === movedId);
    this.place(from, from + by);
    // A row that is moved in the document loses the focus.
    afterNextRender(() => button.focus(), { injector: this.injector });
  }

  private place(from: number, to: number): void {
    const ids = this.shown().map(({ id }) => id);
    if (from === to || !ids[from] || !ids[to]) return;
    ids.splice(to, 0, ...ids.splice(from, 1));
    this.order().set(ids);
    this.announcer.say(t('ui.moved', { place: to + 1, count: ids.length }));
  }
}
