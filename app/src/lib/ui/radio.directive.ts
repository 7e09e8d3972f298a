import { Directive, ElementRef, inject, input, type OnChanges } from '@angular/core';
import { defineCustomElement } from '@ionic/core/components/ion-radio.js';

defineCustomElement();

/** Ionic's radio. Its own Angular wrapper would join the first download, as `Button` explains. */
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
