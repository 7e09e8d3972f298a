import { ChangeDetectionStrategy, Component, type ElementRef, input, model, viewChild } from '@angular/core';
import { TEXT_LIMITS } from '@core/types/limits/common';
import { close, searchOutline } from 'ionicons/icons';
import { IconComponent } from './icon.component';

@Component({
  selector: 'app-search',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent],
  template: `
    <app-icon class="glass" [icon]="searchIcon" />
    <input
      #box
      type="search"
      autocomplete="off"
      autocapitalize="off"
      enterkeyhint="search"
      [attr.aria-label]="label()"
      [attr.maxlength]="maxLength"
      [placeholder]="label()"
      [disabled]="disabled()"
      [value]="value()"
      (input)="value.set(box.value)"
    />
    @if (value()) {
      <button type="button" class="icon-btn" aria-label="Clear search" (click)="value.set(''); focus()">
        <app-icon [icon]="clearIcon" />
      </button>
    }
  `,
  styles: `
    :host {
      display: grid;
      grid-template-columns: minmax(0, 1fr);
      align-items: center;
      min-width: 0;
    }
    :host > * {
      grid-area: 1 / 1;
    }
    input {
      padding-inline: calc(1.25em + 20px) 44px;
    }
    input::-webkit-search-cancel-button {
      display: none;
    }
    .glass {
      position: relative;
      margin-left: var(--s3);
      color: var(--muted);
      pointer-events: none;
    }
    button {
      justify-self: end;
    }
  `,
})
export class SearchComponent {
  readonly label = input.required<string>();
  readonly value = model('');
  readonly disabled = input(false);

  private readonly box = viewChild.required<ElementRef<HTMLInputElement>>('box');
  protected readonly maxLength = TEXT_LIMITS.search;
  protected readonly searchIcon = searchOutline;
  protected readonly clearIcon = close;

  focus(): void {
    this.box().nativeElement.focus();
  }
}
