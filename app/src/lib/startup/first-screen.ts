import { Injectable } from '@angular/core';

/** Holds back whatever would compete with the first screen for the network or the processor. */
@Injectable({ providedIn: 'root' })
export class FirstScreen {
  markShown!: () => void;
  readonly shown = new Promise<void>((resolve) => (this.markShown = resolve));
}
