import {
  afterRenderEffect,
  ElementRef,
  ChangeDetectionStrategy,
  Component,
  computed,
  CUSTOM_ELEMENTS_SCHEMA,
  inject,
  input,
  model,
} from '@angular/core';
import type { SegmentCustomEvent } from '@ionic/core';
import { IonicFrame } from './ionic-frame';

export interface Segment<Value> {
  value: Value;
  label: string;
  count?: number;
}

/** One choice of a few, as tabs. Until Ionic's code has loaded, the tags carry their own roles and take taps. */
@Component({
  selector: 'app-segments',
  changeDetection: ChangeDetectionStrategy.OnPush,
  schemas: [CUSTOM_ELEMENTS_SCHEMA],
  template: `
    <ion-segment
      mode="md"
      role="tablist"
      scrollable
      select-on-focus
      [attr.aria-label]="label()"
      [attr.value]="chosen()"
      (ionChange)="follow($event)"
    >
      @for (option of options(); track option.value) {
        @let selected = $index === chosen();
        <ion-segment-button
          mode="md"
          [class.selected]="selected"
          [attr.value]="$index"
          [attr.role]="ready() ? null : 'tab'"
          [attr.aria-selected]="ready() ? null : selected"
          (click)="value.set(option.value)"
        >
          <span>
            {{ option.label }}
            @if (option.count) {
              <span class="count">{{ option.count }}</span>
            }
          </span>
        </ion-segment-button>
      }
    </ion-segment>
  `,
})
export class SegmentsComponent<Value> {
  readonly label = input.required<string>();
  readonly options = input.required<readonly Segment<Value>[]>();
  readonly value = model.required<Value>();

  protected readonly ready = inject(IonicFrame).ready;
  /** Ionic's values are strings, so it is given each option's position. */
  protected readonly chosen = computed(() => this.options().findIndex(({ value }) => value === this.value()));

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    // Only the chosen tab is a stop for the Tab key. Ionic draws its buttons a moment after Angular.
    afterRenderEffect(() => {
      const chosen = Math.max(0, this.chosen());
      this.options();
      if (!this.ready()) return;
      requestAnimationFrame(() => {
        host.querySelectorAll('ion-segment-button').forEach(({ shadowRoot }, index) => {
          shadowRoot?.querySelector('[part=native]')?.setAttribute('tabindex', index === chosen ? '0' : '-1');
        });
      });
    });
  }

  protected follow(event: Event): void {
    const option = this.options()[Number((event as SegmentCustomEvent).detail.value)];
    if (option) this.value.set(option.value);
  }
}
