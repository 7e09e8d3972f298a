import {
  afterNextRender,
  afterRenderEffect,
  booleanAttribute,
  ChangeDetectionStrategy,
  Component,
  CUSTOM_ELEMENTS_SCHEMA,
  type ElementRef,
  input,
  model,
  viewChild,
} from '@angular/core';
import { TEXT_LIMITS } from '@core/types/limits/common';
import { defineCustomElement } from '@ionic/core/components/ion-searchbar.js';
import { close, searchOutline } from 'ionicons/icons';
import { t } from '../i18n/wording';

defineCustomElement();

/** Ionic's search bar, with a name for screen readers. */
@Component({
  selector: 'app-search',
  changeDetection: ChangeDetectionStrategy.OnPush,
  schemas: [CUSTOM_ELEMENTS_SCHEMA],
  template: `
    <ion-searchbar
      #bar
      mode="md"
      enterkeyhint="search"
      [searchIcon]="icons.searchOutline"
      [clearIcon]="icons.close"
      [attr.maxlength]="maxLength"
      [placeholder]="label()"
      [disabled]="disabled()"
      [value]="value()"
      (ionInput)="typed()"
    />
  `,
  styles: `
    :host {
      display: block;
      min-inline-size: 0;
    }
    ion-searchbar {
      --background: var(--sunken);
      --border-radius: var(--radius);
      --box-shadow: inset 0 0 0 1px var(--edge);
      --color: var(--ink);
      --icon-color: var(--muted);
      --clear-button-color: var(--ink);
      --placeholder-color: var(--muted);
      --placeholder-opacity: 1;
      padding: 0;
      background: none;
    }
    /* Ionic has no variables for the target sizes, the icons' places or a focus ring. */
    :host ::ng-deep ion-searchbar input {
      min-block-size: var(--target);
      padding-inline: calc(1.3125rem + 20px) var(--target);
      text-overflow: ellipsis;
    }
    :host ::ng-deep ion-searchbar input:placeholder-shown {
      padding-inline-end: var(--s2);
    }
    :host ::ng-deep ion-searchbar input:focus-visible {
      outline: 2px solid var(--accent);
    }
    :host ::ng-deep ion-searchbar input + ion-icon {
      inset-block-start: calc(50% - 0.65625rem);
      inset-inline-start: var(--s3);
    }
    :host ::ng-deep ion-searchbar button[type] {
      inset-inline-end: 0;
      inline-size: var(--target);
    }
  `,
})
export class SearchComponent {
  readonly label = input.required<string>();
  readonly value = model('');
  readonly disabled = input(false);
  /** Takes the focus when it appears. */
  readonly focused = input(false, { transform: booleanAttribute });

  private readonly bar = viewChild.required<ElementRef<HTMLIonSearchbarElement>>('bar');
  protected readonly maxLength = TEXT_LIMITS.search;
  protected readonly icons = { close, searchOutline };

  constructor() {
    afterRenderEffect(() => void this.name(this.label()));
    afterNextRender(() => {
      if (this.focused()) this.focus();
    });
  }

  focus(): void {
    void this.bar()
      .nativeElement.getInputElement()
      .then((field) => field.focus());
  }

  protected typed(): void {
    this.value.set(this.bar().nativeElement.value ?? '');
  }

  /** Ionic calls every field "search text" and its button "reset", and has no setting for either. */
  private async name(label: string): Promise<void> {
    const field = await this.bar().nativeElement.getInputElement();
    field.setAttribute('aria-label', label);
    field.parentElement?.querySelector('button')?.setAttribute('aria-label', t('common.clearSearch'));
  }
}
