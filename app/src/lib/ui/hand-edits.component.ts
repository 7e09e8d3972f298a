import { ChangeDetectionStrategy, Component, computed, input, model } from '@angular/core';
import type { HandEdit } from '@core/types/preview';
import { IonCheckbox } from '@ionic/angular/ion-checkbox';
import { Button } from './button.directive';

/** Every hand edit with which a file disagrees, none folded away. Each stays unless it is ticked. */
@Component({
  selector: 'app-hand-edits',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, IonCheckbox],
  host: { role: 'group', 'aria-label': 'Changed by hand' },
  template: `
    <h3 class="strip">
      Changed by hand <span class="badge cue">{{ edits().length.toLocaleString('en') }}</span>
    </h3>
    @if (!done()) {
      <div class="cluster pad">
        <p class="meta grow">The file says something else. Each stays as it is unless you tick it.</p>
        @if (edits().length > 1) {
          <ion-button fill="outline" size="small" [disabled]="disabled()" (click)="tickAll()">
            {{ allTicked() ? 'Keep all' : 'Replace all' }}
          </ion-button>
        }
      </div>
    }
    <ul class="rows">
      @for (edit of edits(); track edit.id) {
        @let replaced = done() ? edit.replaced : ticked().has(edit.id);
        <li class="row">
          <div class="row-main">
            <span class="row-title">{{ edit.name }}</span>
            <span class="label">{{ edit.field }}</span>
            <dl>
              <dt>By hand</dt>
              <dd dir="auto" [class.muted]="replaced">{{ edit.byHand }}</dd>
              <dt>In the file</dt>
              <dd dir="auto" [class.muted]="!replaced">{{ edit.inFile }}</dd>
            </dl>
            @if (done()) {
              <span class="badge" [class.go]="!replaced" [class.cue]="replaced">{{
                replaced ? 'Replaced' : 'Kept'
              }}</span>
            } @else {
              <ion-checkbox
                [checked]="replaced"
                [disabled]="disabled()"
                (ionChange)="toggle(edit.id)"
                labelPlacement="end"
              >
                <span
                  >Use the file’s version<span class="sr-only"
                    >: {{ edit.name }}, {{ edit.field }}</span
                  ></span
                >
              </ion-checkbox>
            }
          </div>
        </li>
      }
    </ul>
  `,
  styles: `
    :host {
      display: block;
      overflow-wrap: anywhere;
    }
    p {
      flex-basis: 12rem;
    }
    dl {
      display: grid;
      grid-template-columns: auto minmax(0, 1fr);
      gap: var(--s1) var(--s3);
      margin: var(--s1) 0 0;
      font-size: 0.875rem;
    }
    dt {
      font-weight: 600;
    }
    dd {
      margin: 0;
    }
    .badge {
      align-self: flex-start;
    }
  `,
})
export class HandEditsComponent {
  readonly edits = input.required<HandEdit[]>();
  readonly stage = input.required<string>();
  readonly ticked = model.required<ReadonlySet<string>>();

  protected readonly done = computed(() => this.stage() === 'done');
  protected readonly disabled = computed(() => this.stage() !== 'preview');
  protected readonly allTicked = computed(() => this.edits().every(({ id }) => this.ticked().has(id)));

  protected toggle(id: string): void {
    const ticked = new Set(this.ticked());
    if (!ticked.delete(id)) ticked.add(id);
    this.ticked.set(ticked);
  }

  protected tickAll(): void {
    this.ticked.set(new Set(this.allTicked() ? [] : this.edits().map(({ id }) => id)));
  }
}
