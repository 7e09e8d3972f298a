import { Directive, effect, ElementRef, inject, input, signal } from '@angular/core';
import { Connectivity } from '../net/connectivity';
import { ImageCache } from '../storage/image-cache';

/**
 * Shows an uploaded image from the device if it is saved there, and otherwise from the server.
 * One that cannot be fetched leaves its place blank, and is tried again when the network returns.
 */
@Directive({
  selector: 'img[appSrc]',
  host: {
    '[style.opacity]': 'failed() ? 0 : null',
    '(error)': 'failed.set(true)',
    '(load)': 'failed.set(false)',
  },
})
export class ImageDirective {
  readonly appSrc = input.required<string>();
  protected readonly failed = signal(false);

  constructor() {
    const image = inject<ElementRef<HTMLImageElement>>(ElementRef).nativeElement;
    const cache = inject(ImageCache);
    const { recovered } = inject(Connectivity);
    const show = (path: string): void =>
      void cache.addressOf(path).then((address) => {
        if (path === this.appSrc()) image.src = address;
      });

    effect(() => show(this.appSrc()));
    effect((onCleanup) => {
      if (!this.failed()) return;
      const retry = recovered.subscribe(() => show(this.appSrc()));
      onCleanup(() => retry.unsubscribe());
    });
  }
}
