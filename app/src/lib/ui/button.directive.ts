import { DestroyRef, Directive, effect, ElementRef, inject, input } from '@angular/core';
import { defineCustomElement } from '@ionic/core/components/ion-button.js';

defineCustomElement();

/**
 * Makes `ion-button` behave like a native button. Ionic draws the real one in its shadow root, a moment
 * after Angular has rendered. It moves ARIA attributes there once and leaves later values on the host too,
 * where they are invalid, so states that can change are inputs here.
 *
 * It takes the place of Ionic's `IonButton` wrapper, and defines the element itself.
 */
@Directive({
  selector: 'ion-button',
  host: {
    '[attr.fill]': 'fill()',
    '[attr.disabled]': 'disabled() ? "" : null',
    '[attr.data-label]': 'label()',
    '[attr.data-shortcut]': 'shortcut()',
    '[class.busy]': 'busy()',
    '[class.unavailable]': 'unavailable()',
    '[class.pressed]': 'pressed()',
  },
})
export class Button {
  readonly fill = input<'solid' | 'outline' | 'clear'>();
  readonly disabled = input<boolean>();
  /** The name for screen readers, where the visible text is not enough. */
  readonly label = input<string | null>();
  /** Shows a spinner. */
  readonly busy = input<boolean | null>();
  readonly pressed = input<boolean | null>();
  readonly expanded = input<boolean | null>();
  /** Announced as disabled, but keeps the focus and takes taps. */
  readonly unavailable = input<boolean | null>();
  /** Read after the name. An `aria-describedby` cannot point out of the shadow root. */
  readonly description = input<string>();
  /** The key that presses it on the moderation screen. */
  readonly shortcut = input<string | null>();

  private readonly host = inject<ElementRef<HTMLIonButtonElement>>(ElementRef).nativeElement;
  private pendingFocus?: FocusOptions;
  /** The hidden button that Ionic adds to the form for the Enter key, and never removes. */
  private submitter?: Element | null;

  constructor() {
    this.host.focus = (options = {}): void => this.focus(options);
    this.host.addEventListener('click', (event) => this.ignoreIfDisabled(event), { capture: true });
    effect(() => this.writeStates());

    const observer = new MutationObserver(() => this.drawn());
    if (this.host.shadowRoot) observer.observe(this.host.shadowRoot, { childList: true });
    inject(DestroyRef).onDestroy(() => {
      observer.disconnect();
      this.submitter?.remove();
    });
  }

  private native(): HTMLElement | null | undefined {
    return this.host.shadowRoot?.querySelector<HTMLElement>('[part=native]');
  }

  private drawn(): void {
    this.writeStates();
    if (this.pendingFocus) this.focus(this.pendingFocus);
    if (this.host.type === 'submit')
      this.submitter ??= this.host.closest('form')?.querySelector(':scope > button:last-child');
  }

  private focus(options: FocusOptions): void {
    const native = this.native();
    this.pendingFocus = native ? undefined : options;
    native?.focus(options);
  }

  /** The host still gets a click from `click()`, and from a tap in the frame before Ionic redraws. */
  private ignoreIfDisabled(event: Event): void {
    if (!this.disabled() && !this.host.closest('fieldset:disabled')) return;
    event.preventDefault();
    event.stopImmediatePropagation();
  }

  private writeStates(): void {
    const states = {
      'aria-label': this.label(),
      'aria-busy': this.busy(),
      'aria-pressed': this.pressed(),
      'aria-expanded': this.expanded(),
      'aria-disabled': this.unavailable(),
      'aria-description': this.description(),
      'aria-keyshortcuts': this.shortcut(),
    };
    const native = this.native();
    for (const [name, value] of Object.entries(states)) {
      if (value == null) native?.removeAttribute(name);
      else native?.setAttribute(name, String(value));
    }
  }
}
