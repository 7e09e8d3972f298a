import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  ElementRef,
  inject,
  input,
  model,
} from '@angular/core';

export interface Segment<Value> {
  value: Value;
  label: string;
  count?: number;
}

/** One choice of a few, as tabs. */
@Component({
  selector: 'app-segments',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'segments', role: 'tablist', '[attr.aria-label]': 'label()' },
  template: `
    @for (option of options(); track option.value) {
      <button
        type="button"
        role="tab"
        [attr.aria-selected]="option.value === value()"
        [tabIndex]="option.value === value() ? 0 : -1"
        (click)="value.set(option.value)"
        (keydown.arrowLeft)="step($event, $index - 1)"
        (keydown.arrowRight)="step($event, $index + 1)"
      >
        {{ option.label }}
        @if (option.count) {
          <span class="count">{{ option.count }}</span>
        }
      </button>
    }
  `,
})
export class SegmentsComponent<Value> {
  readonly label = input.required<string>();
  readonly options = input.required<readonly Segment<Value>[]>();
  readonly value = model.required<Value>();

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterRenderEffect({
      read: () => {
        const tab = host.children[this.options().findIndex(({ value }) => value === this.value())];
        if (!tab || host.scrollWidth <= host.clientWidth) return;
        const [box, frame] = [tab.getBoundingClientRect(), host.getBoundingClientRect()];
        host.scrollLeft += box.left - frame.left - (frame.width - box.width) / 2;
      },
    });
  }

  protected step(event: Event, index: number): void {
    const tabs = [...((event.target as HTMLElement).parentElement?.querySelectorAll('button') ?? [])];
    const tab = tabs.at(index % tabs.length);
    tab?.focus();
    tab?.click();
  }
}
