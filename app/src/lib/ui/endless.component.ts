import { ChangeDetectionStrategy, Component, effect, input, output, viewChild } from '@angular/core';
import { IonInfiniteScroll } from '@ionic/angular/ion-infinite-scroll';

/**
 * Goes under the last list of a page or sheet, and asks for more rows as its end comes near.
 * It asks once for each length of the list, so that scrolling does not repeat a request that failed.
 */
@Component({
  selector: 'app-endless',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IonInfiniteScroll],
  template: `<ion-infinite-scroll threshold="600px" (ionInfinite)="nearEnd.emit()" />`,
  styles: `
    /* Ionic ignores scrolling while this has no height. */
    ion-infinite-scroll {
      height: 1px;
    }
  `,
})
export class EndlessComponent {
  /** How many rows the list has now. */
  readonly length = input.required<number>();
  readonly nearEnd = output();

  private readonly scroll = viewChild.required(IonInfiniteScroll);

  constructor() {
    effect(() => {
      this.length();
      void this.scroll().complete();
    });
  }
}
