import { computed, Injectable, signal } from '@angular/core';
import { isMobileSafari } from './platform';

interface InstallOffer extends Event {
  prompt(): Promise<unknown>;
}

/** Putting the web app on the home screen. Made at start-up, since a browser offers it only once. */
@Injectable({ providedIn: 'root' })
export class Installation {
  private readonly offer = signal<InstallOffer | undefined>(undefined);

  /** Safari on an iPhone or iPad: it offers no button, and has notifications only once the app is installed. */
  readonly byHand = isMobileSafari() && (navigator as { standalone?: boolean }).standalone === false;
  readonly offered = computed(() => this.offer() !== undefined);

  constructor() {
    addEventListener('beforeinstallprompt', (event) => {
      // The browser's own banner would come over the sign-in screen.
      event.preventDefault();
      this.offer.set(event as InstallOffer);
    });
    addEventListener('appinstalled', () => this.offer.set(undefined));
  }

  /** Call it from a tap. */
  async install(): Promise<void> {
    const offer = this.offer();
    this.offer.set(undefined);
    await offer?.prompt();
  }
}
