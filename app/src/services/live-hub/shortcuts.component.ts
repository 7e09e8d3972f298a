import { ChangeDetectionStrategy, Component, ElementRef, inject, input, signal } from '@angular/core';
import { SECOND } from '@core/types/limits/common';
import { OnOffDirective } from '../../lib/ui/choice.directives';
import type { PlainKey } from '@core/types/messages/phrase';
import { TPipe } from '../../lib/i18n/t.pipe';
import { preferences } from '../../lib/storage/preferences';
import { Rows } from '../../lib/ui/rows';

const OFF = 'shortcuts-off';
const LEAVES_WITHIN = 5 * SECOND;
const ROW = '[data-row]';
const PANE = '[data-pane]';

/** The Latin letter or digit that was typed. An Arabic layout types none, so the key's position counts there. */
const shortcutOf = ({ key, code }: KeyboardEvent): string | undefined =>
  /^[a-z1-9]$/i.test(key)
    ? key.toUpperCase()
    : /^\p{ASCII}/u.test(key)
      ? undefined
      : /^(?:Key|Digit)([A-Z1-9])$/.exec(code)?.[1];

const shown = (root: Element, selector: string): HTMLElement[] =>
  [...root.querySelectorAll<HTMLElement>(selector)].filter(
    (element) => element.offsetParent !== null && !element.closest('[inert]'),
  );

/**
 * Keys for the screen that it is in, and their legend. J and K move through the `data-row`s of a
 * `data-pane`, a digit picks the pane that it names, and any other key presses the button with that
 * `shortcut`, in the focused row or outside all rows.
 */
@Component({
  selector: 'app-shortcuts',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [OnOffDirective, TPipe],
  host: {
    class: 'cluster meta laptop-only',
    '(document:keydown)': 'press($event)',
    '(document:click)': 'follow($event)',
  },
  template: `
    @if (enabled()) {
      <span><kbd>J</kbd><kbd>K</kbd> {{ 'shortcuts.move' | t }}</span>
      @for (entry of legend(); track entry[0]) {
        <span
          ><kbd>{{ entry[0] }}</kbd> {{ entry[1] | t }}</span
        >
      }
    }
    <ion-checkbox [checked]="enabled()" (ionChange)="enable($event.detail.checked)" labelPlacement="end">{{
      'moderation.shortcuts' | t
    }}</ion-checkbox>
  `,
  styles: `
    :host {
      gap: 0 var(--s3);
      padding-inline: var(--s4);
      border-top: 1px solid var(--rule);
    }
    kbd {
      margin-inline-end: 2px;
      padding: 1px 5px;
      border: 1px solid var(--edge);
      border-radius: 2px;
      color: var(--ink);
      font: 600 var(--text-label) var(--mono);
    }
    ion-checkbox {
      margin-inline-start: auto;
    }
  `,
})
export class ShortcutsComponent {
  readonly legend = input.required<readonly (readonly [string, PlainKey])[]>();

  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly rows = inject(Rows);
  private watching?: MutationObserver;

  /** Speech input can set off single keys, so they can be turned off. */
  protected readonly enabled = signal(true);

  constructor() {
    void preferences.get<boolean>(OFF).then((off) => this.enabled.set(!off));
  }

  protected enable(enabled: boolean): void {
    this.enabled.set(enabled);
    void preferences.set(OFF, !enabled);
  }

  protected press(event: KeyboardEvent): void {
    const page = this.host.closest<HTMLElement>('app-page');
    const target = event.target as HTMLElement;
    if (!this.enabled() || !page?.offsetParent || event.ctrlKey || event.metaKey || event.altKey) return;
    if (target.matches('textarea, select, input')) return;
    const key = shortcutOf(event);
    if (!key || document.querySelector('ion-modal, ion-alert')) return;

    const row = page.contains(target) ? target.closest<HTMLElement>(ROW) : null;
    const named = shown(page, `[data-pane="${key}"]`)[0];
    const pane = named ?? row?.closest(PANE) ?? shown(page, `${PANE}[data-first]`)[0] ?? shown(page, PANE)[0];
    if (!pane) return;
    const index = row && !named ? shown(pane, ROW).indexOf(row) : -1;
    event.preventDefault();

    if (named || key === 'J' || key === 'K') return this.focus(pane, index + (key === 'K' ? -1 : 1));
    // A held key must not repeat its action on the following rows.
    if (event.repeat) return;
    shown(page, `[data-shortcut="${key}"]`)
      .find((button) => [row, null].includes(button.closest(ROW)))
      ?.click();
  }

  /** A click whose `detail` is 0 was made by a key: a shortcut, Enter or Space. */
  protected follow({ detail, target }: MouseEvent): void {
    const row = (target as Element).closest<HTMLElement>(ROW);
    const pane = row?.closest(PANE);
    if (detail === 0 && row && pane && this.host.closest('app-page')?.contains(pane))
      this.passFocusOn(row, pane, shown(pane, ROW).indexOf(row));
  }

  private focus(pane: Element, index: number): void {
    const rows = shown(pane, ROW);
    rows[Math.max(0, Math.min(index, rows.length - 1))]?.focus();
  }

  /**
   * A row that was just decided leaves, and the one in its place gets the focus; one that stays gets it
   * from a button that has gone. A row that leaves for any other reason passes nothing on, or the next
   * key would hit something that was never chosen.
   */
  private passFocusOn(row: HTMLElement, pane: Element, index: number): void {
    // Only the latest decision decides where the focus goes.
    this.watching?.disconnect();
    const observer = new MutationObserver(() => {
      const lost = document.activeElement === document.body;
      if (row.isConnected) return lost ? row.focus() : undefined;
      observer.disconnect();
      if (!lost) return;
      this.focus(pane, index);
      // The second half of a double press must not decide a row that nobody has read.
      if (document.activeElement) this.rows.settle(document.activeElement);
    });
    this.watching = observer;
    observer.observe(pane, { childList: true, subtree: true });
    setTimeout(() => observer.disconnect(), LEAVES_WITHIN);
  }
}
