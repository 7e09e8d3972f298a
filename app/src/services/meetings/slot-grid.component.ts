import { ChangeDetectionStrategy, Component, computed, input, model } from '@angular/core';
import { RadioGroupDirective } from '../../lib/ui/choice.directives';
import { star } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { wording } from '../../lib/i18n/wording';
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
  imports: [IconComponent, RadioGroupDirective, RadioDirective, TPipe],
  template: `
    <ion-radio-group
      [attr.aria-label]="'myMeetings.time' | t"
      [value]="value()"
      (ionChange)="value.set($event.detail.value)"
    >
      @for (slot of placed(); track slot.start) {
        <ion-radio
          class="chip mono unmarked"
          [value]="slot.start"
          [class.on]="slot.start === value()"
          [style.grid-area]="slot.area"
        >
          {{ slot.label }}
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
      /* Cuts the last visible row in half, to show that the grid scrolls. */
      height: 231px;
      padding: 6px var(--s4);
      overflow-y: auto;
      border-bottom: 1px solid var(--rule);
      background: var(--sunken);
    }
    .chip {
      position: relative;
      padding: 0;
      font-size: min(0.875rem, 3.7vw);
      white-space: nowrap;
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
      label: wording().clockTime(slot.time),
      area: `${hours.indexOf(slot.time.slice(0, 2)) + 1} / ${Number(slot.time.slice(3)) / 15 + 1}`,
    }));
  });
}
