import { Directive, effect, ElementRef, inject, input } from '@angular/core';
import { ImageCache } from '../image-cache';

/** Shows an uploaded image from the device if it is saved there, and otherwise from the server. */
@Directive({ selector: 'img[appSrc]' })
export class ImageDirective {
  readonly appSrc = input.required<string>();

  constructor() {
    const image = inject<ElementRef<HTMLImageElement>>(ElementRef).nativeElement;
    const cache = inject(ImageCache);
    effect(() => {
      const path = this.appSrc();
      void cache.addressOf(path).then((address) => {
        if (path === this.appSrc()) image.src = address;
      });
    });
  }
}
