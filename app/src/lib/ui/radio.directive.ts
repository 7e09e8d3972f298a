import { Directive, ElementRef, inject, input, type OnChanges } from '@angular/core';
import { defineCustomElement } from '@ionic/core/components/ion-radio.js';

defineCustomElement();

/** Defines Ionic's radio, and passes it its typed value. */
@Directive({ selector: 'ion-radio' })
export class RadioDirective implements OnChanges {
  readonly value = input.required<string | number>();
  readonly disabled = input(false);

  private readonly host = inject<ElementRef<HTMLIonRadioElement>>(ElementRef).nativeElement;

  ngOnChanges(): void {
    this.host.value = this.value();
    this.host.disabled = this.disabled();
  }
}
