import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Button } from '../../lib/ui/button.directive';
import { SessionSelection } from './session-selection.service';

/** Starts and ends the ticking of sessions, and opens their change. */
@Component({
  selector: 'app-selection-bar',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, TPipe],
  host: { class: 'cluster' },
  template: `
    <ion-button
      fill="outline"
      size="small"
      (click)="selection.active() ? selection.stop() : selection.active.set(true)"
    >
      {{ (selection.active() ? 'bulk.stop' : 'bulk.select') | t }}
    </ion-button>
    @if (selection.active()) {
      <ion-button fill="clear" size="small" (click)="selectAll()">{{
        'bulk.selectAll' | t: { count: offered().length }
      }}</ion-button>
      <ion-button size="small" [disabled]="selection.ids().length === 0" (click)="selection.change()">
        {{ 'bulk.changeSelected' | t: { count: selection.ids().length } }}
      </ion-button>
    }
  `,
})
export class SelectionBarComponent {
  /** The sessions that the screen shows. */
  readonly offered = input.required<readonly { id: string }[]>();

  protected readonly selection = inject(SessionSelection);

  protected selectAll(): void {
    this.selection.set(
      this.offered().map(({ id }) => id),
      true,
    );
  }
}
