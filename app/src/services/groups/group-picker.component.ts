import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import { Groups } from './groups.service';

/** Chooses any number of groups. It shows nothing in a forum that has none. */
@Component({
  selector: 'app-group-picker',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[hidden]': 'groups.all().length === 0' },
  template: `
    @if (groups.all().length > 0) {
      <fieldset class="field">
        <legend>{{ label() }}</legend>
        <div class="choices">
          @for (group of groups.all(); track group.id) {
            <button
              type="button"
              class="chip"
              [attr.aria-pressed]="ids().includes(group.id)"
              [disabled]="disabled()"
              (click)="toggle(group.id)"
            >
              <span class="swatch" [style.background]="group.colour"></span>
              <bdi class="truncate">{{ group.name }}</bdi>
            </button>
          }
        </div>
        @if (hint()) {
          <p class="meta">{{ hint() }}</p>
        }
      </fieldset>
    }
  `,
  styles: `
    :host([hidden]) {
      display: none;
    }
    fieldset {
      min-inline-size: 0;
    }
    .choices {
      display: flex;
      flex-wrap: wrap;
      gap: 6px;
    }
    .meta {
      margin-block-start: var(--s1);
    }
    .chip {
      max-inline-size: 100%;
    }
    .swatch {
      flex: none;
      inline-size: 10px;
      block-size: 10px;
      border-radius: 50%;
      box-shadow: 0 0 0 1px var(--ground);
    }
  `,
})
export class GroupPickerComponent {
  readonly ids = input.required<string[]>();
  readonly idsChange = output<string[]>();
  readonly label = input.required<string>();
  readonly hint = input('');
  readonly disabled = input(false);

  protected readonly groups = inject(Groups);

  constructor() {
    this.groups.refresh();
  }

  protected toggle(id: string): void {
    const ids = this.ids();
    this.idsChange.emit(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id].sort());
  }
}
