import {
  type AfterContentInit,
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  contentChild,
  DestroyRef,
  ElementRef,
  inject,
  input,
  signal,
} from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { NgControl } from '@angular/forms';
import { countCharacters } from '@core/types/characters';
import { fieldErrorsOf } from './schema-validator';

let fields = 0;

/** A label, hint, error and counter around one input, select, textarea or `ion-checkbox`. */
@Component({
  selector: 'app-field',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'field', '(input)': 'changed()' },
  template: `
    @if (label()) {
      <label [for]="id">{{ label() }}</label>
    }
    <ng-content />
    <div class="field-notes">
      <span [id]="id + '-note'" [class.error]="message()">{{ message() ?? hint() }}</span>
      @if (max(); as max) {
        <span class="mono" dir="ltr" aria-hidden="true" [class.error]="length() > max"
          >{{ length() }}/{{ max }}</span
        >
      }
    </div>
  `,
})
export class FieldComponent implements AfterContentInit {
  /** Left out for a checkbox, whose content is its label. */
  readonly label = input<string>();
  readonly hint = input<string>();
  /** Shows a counter. Longer text is refused on saving, not cut off on pasting. */
  readonly max = input<number>();
  /** The field's path in the request's body, where it differs from the control's. */
  readonly path = input<string>();
  /** An error from outside the form. */
  readonly error = input<string | null>();

  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly destroyRef = inject(DestroyRef);
  private readonly control = contentChild(NgControl);
  private readonly changes = signal(0);

  protected readonly id = `field-${++fields}`;
  protected readonly length = computed(() => {
    this.changes();
    return countCharacters(String(this.control()?.value ?? this.element()?.value ?? ''));
  });
  protected readonly message = computed(() => {
    this.changes();
    return this.error() || this.formError();
  });

  constructor() {
    afterRenderEffect({
      write: () => {
        const invalid = this.message() !== undefined;
        this.describe(invalid);
        // Ionic takes ARIA attributes off a checkbox when it first draws it.
        if (!this.label()) requestAnimationFrame(() => this.describe(invalid));
      },
    });
  }

  ngAfterContentInit(): void {
    // Typed text takes the direction of its own script.
    this.host
      .querySelector('input:not([dir], [type*=date], [type=time]), textarea:not([dir])')
      ?.setAttribute('dir', 'auto');
    this.control()
      ?.control?.root.events.pipe(takeUntilDestroyed(this.destroyRef))
      .subscribe(() => this.changed());
  }

  protected changed(): void {
    this.changes.update((count) => count + 1);
  }

  private describe(invalid: boolean): void {
    const element = this.element();
    element?.setAttribute('id', this.id);
    element?.setAttribute('aria-describedby', `${this.id}-note`);
    element?.setAttribute('aria-invalid', String(invalid));
  }

  private element(): HTMLInputElement | null {
    return this.host.querySelector('ion-checkbox, input, select, textarea');
  }

  private formError(): string | undefined {
    const control = this.control();
    if (!control?.control) return undefined;
    const path = this.path() ?? control.path?.join('.');
    const errors = Object.entries(fieldErrorsOf(control.control.root));
    return errors.find(([key]) => key === path || key.startsWith(`${path}.`))?.[1];
  }
}
