import { Injectable } from '@angular/core';
import { SECOND } from '@core/types/limits/common';

/** A switch whose screen fails to build never ends, and must not hold up the next. */
const PATIENCE = 2 * SECOND;

/** The change of tab that is under way. Ionic runs several waiting ones out of order, and can end on a blank screen. */
@Injectable({ providedIn: 'root' })
export class TabSwitch {
  running?: Promise<void>;
  end = (): void => undefined;

  begin(): void {
    this.running = new Promise((resolve) => {
      const timer = setTimeout(() => this.end(), PATIENCE);
      this.end = () => {
        clearTimeout(timer);
        this.running = undefined;
        resolve();
      };
    });
  }
}
