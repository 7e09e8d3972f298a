import { ChangeDetectionStrategy, Component, computed, input, model } from '@angular/core';
import type { HandEdit } from '@core/types/preview';
import { OnOffDirective } from './choice.directives';
import { Button } from './button.directive';
import { LocalNumberPipe } from '../i18n/number.pipe';
import { t } from '../i18n/wording';
import { TPipe } from '../i18n/t.pipe';

/** Every hand edit with which a file disagrees, none folded away. Each stays unless it is ticked. */
@Component({
  selector: 'app-hand-edits',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, LocalNumberPipe, Button, OnOffDirective],
  host: { role: 'group', '[attr.aria-label]': 'name()' },
  template: `
    <h3 class="strip">
      {{ 'ui.changedByHand' | t }} <span class="badge cue">{{ edits().length | localNumber }}</span>
    </h3>
    @if (!done()) {
      <div class="cluster pad">
        <p class="meta grow">{{ 'ui.fileDiffers' | t }}</p>
        @if (edits().length > 1) {
          <ion-button fill="outline" size="small" [disabled]="disabled()" (click)="tickAll()">
            {{ allTicked() ? ('ui.keepAll' | t) : ('ui.replaceAll' | t) }}
          </ion-button>
        }
      </div>
    }
    <ul class="rows">
      @for (edit of edits(); track edit.id) {
        @let replaced = done() ? edit.replaced : ticked().has(edit.id);
        <li class="row">
          <div class="row-main">
            <span class="row-title" dir="auto">{{ edit.name }}</span>
            <span class="label">{{ edit.field }}</span>
            <dl>
              <dt>{{ 'ui.byHand' | t }}</dt>
              <dd dir="auto" [class.muted]="replaced">{{ edit.byHand }}</dd>
              <dt>{{ 'ui.inFile' | t }}</dt>
              <dd dir="auto" [class.muted]="!replaced">{{ edit.inFile }}</dd>
            </dl>
            @if (done()) {
              <span class="badge" [class.go]="!replaced" [class.cue]="replaced">{{
                replaced ? ('ui.replaced' | t) : ('ui.kept' | t)
              }}</span>
            } @else {
              <ion-checkbox
                [checked]="replaced"
                [disabled]="disabled()"
                (ionChange)="toggle(edit.id)"
                labelPlacement="end"
              >
                <span
                  >{{ 'ui.useFile' | t
                  }}<span class="sr-only">: {{ edit.name }}, {{ edit.field }}</span></span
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

  protected readonly name = computed(() => t('ui.changedByHand'));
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
