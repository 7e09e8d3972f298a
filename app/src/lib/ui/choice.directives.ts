import {
  Directive,
  ElementRef,
  forwardRef,
  inject,
  input,
  type OnChanges,
  output,
  type SimpleChanges,
} from '@angular/core';
import { type ControlValueAccessor, NG_VALUE_ACCESSOR } from '@angular/forms';
import { defineCustomElement as defineCheckbox } from '@ionic/core/components/ion-checkbox.js';
import { defineCustomElement as defineRadioGroup } from '@ionic/core/components/ion-radio-group.js';
import { defineCustomElement as defineToggle } from '@ionic/core/components/ion-toggle.js';

// These take the place of Ionic's Angular wrappers, which would put all of Angular's forms into the first download.

@Directive({ host: { '(ionChange)': 'changed($event)', '(ionBlur)': 'touched()' } })
abstract class Choice<Detail> implements ControlValueAccessor, OnChanges {
  readonly disabled = input<boolean>();
  /** Never emitted. It gives its type to the element's own event, to which Angular also listens. */
  readonly ionChange = output<CustomEvent<Detail>>();

  /** The element's property that a form control is bound to. */
  protected abstract readonly property: 'checked' | 'value';
  protected readonly host =
    inject<ElementRef<HTMLElement & Record<string, unknown>>>(ElementRef).nativeElement;
  protected touched = (): void => undefined;
  private report?: (value: unknown) => void;

  ngOnChanges(changes: SimpleChanges): void {
    for (const [name, { currentValue }] of Object.entries(changes)) this.host[name] = currentValue;
  }

  writeValue(value: unknown): void {
    this.host[this.property] = value;
  }

  registerOnChange(report: (value: unknown) => void): void {
    this.report = report;
  }

  registerOnTouched(touched: () => void): void {
    this.touched = touched;
  }

  setDisabledState(disabled: boolean): void {
    this.host['disabled'] = disabled;
  }

  protected changed({ target }: Event): void {
    if (target === this.host) this.report?.(this.host[this.property]);
  }
}

@Directive({
  selector: 'ion-checkbox, ion-toggle',
  providers: [{ provide: NG_VALUE_ACCESSOR, useExisting: forwardRef(() => OnOffDirective), multi: true }],
})
export class OnOffDirective extends Choice<{ checked: boolean }> {
  readonly labelPlacement = input<'start' | 'end'>();
  readonly checked = input<boolean | null>();

  protected readonly property = 'checked';

  constructor() {
    super();
    if (this.host.localName === 'ion-toggle') defineToggle();
    else defineCheckbox();
  }
}

@Directive({
  selector: 'ion-radio-group',
  providers: [
    { provide: NG_VALUE_ACCESSOR, useExisting: forwardRef(() => RadioGroupDirective), multi: true },
  ],
})
export class RadioGroupDirective<Value> extends Choice<{ value: NonNullable<Value> }> {
  readonly value = input<Value>();

  protected readonly property = 'value';

  constructor() {
    super();
    defineRadioGroup();
  }
}
