import { Injectable } from '@angular/core';

const DOUBLE_TAP_WITHIN = 500;

/** Catches the second half of a double tap when the first opened or closed something at that spot. */
@Injectable({ providedIn: 'root' })
export class TapShield {
  private tap?: { x: number; y: number; at: number };

  constructor() {
    const note = ({ detail, clientX, clientY }: MouseEvent): void => {
      // A click with no count was made by a key.
      if (detail > 0) this.tap = { x: clientX, y: clientY, at: performance.now() };
    };
    addEventListener('click', note, { capture: true });
  }

  /** Covers the spot of the last tap for as long as another would make it a double tap. */
  raise(): void {
    if (!this.tap) return;
    const { x, y, at } = this.tap;
    const remaining = at + DOUBLE_TAP_WITHIN - performance.now();
    if (remaining <= 0) return;
    const shield = document.createElement('div');
    shield.className = 'tap-shield';
    shield.style.translate = `${x}px ${y}px`;
    // The focus stays where it is.
    shield.addEventListener('mousedown', (event) => event.preventDefault());
    document.body.append(shield);
    setTimeout(() => shield.remove(), remaining);
  }
}
