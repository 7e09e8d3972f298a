import { ChangeDetectionStrategy, Component, computed, input, model } from '@angular/core';
import { IonRadioGroup } from '@ionic/angular/ion-radio-group';
import { star } from 'ionicons/icons';
import { RadioDirective } from '../../lib/ui/radio.directive';
import { IconComponent } from '../../lib/ui/icon.component';

export interface Slot {
  start: string;
  /** `HH:mm` */
  time: string;
  /** What a meeting then would overlap. */
  hint: string | undefined;
}

/** One day's free starts: a line for each hour, and a column for each quarter. */
@Component({
  selector: 'app-slot-grid',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, RadioDirective, IonRadioGroup],
  template: `
    <ion-radio-group aria-label="Time" [value]="value()" (ionChange)="value.set($event.detail.value)">
      @for (slot of placed(); track slot.start) {
        <ion-radio
          class="chip mono unmarked"
          [value]="slot.start"
          [class.on]="slot.start === value()"
          [style.grid-area]="slot.area"
        >
          {{ slot.time }}
          @if (slot.hint) {
            <app-icon [icon]="star" /><span class="sr-only">{{ slot.hint }}</span>
          }
        </ion-radio>
      }
    </ion-radio-group>
  `,
  styles: `
    ion-radio-group {
      display: grid;
      grid-template-columns: repeat(4, minmax(0, 1fr));
      align-content: start;
      gap: 6px;
      /* Ends within a line, which shows that there is more. */
      height: 231px;
      padding: 6px var(--s4);
      overflow-y: auto;
      border-bottom: 1px solid var(--rule);
      background: var(--sunken);
    }
    .chip {
      position: relative;
      padding: 0;
      font-size: min(0.875rem, 5vw);
    }
    app-icon {
      position: absolute;
      inset-block-start: 3px;
      inset-inline-end: 3px;
      font-size: 9px;
    }
    .chip:not(.on) app-icon {
      color: var(--cue);
    }
  `,
})
export class SlotGridComponent {
  readonly slots = input.required<Slot[]>();
  readonly value = model.required<string>();

  protected readonly star = star;
  protected readonly placed = computed(() => {
    const hours = [...new Set(this.slots().map(({ time }) => time.slice(0, 2)))];
    return this.slots().map((slot) => ({
      ...slot,
      area: `${hours.indexOf(slot.time.slice(0, 2)) + 1} / ${Number(slot.time.slice(3)) / 15 + 1}`,
    }));
  });
}
