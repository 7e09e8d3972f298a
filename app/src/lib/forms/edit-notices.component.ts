import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  type ElementRef,
  inject,
  input,
  output,
  viewChildren,
} from '@angular/core';
import { Button } from '../ui/button.directive';
import { Dialogs } from '../ui/dialogs';
import { RowDirective } from '../ui/row.directive';
import type { EditState } from './edit-state';
import { TPipe } from '../i18n/t.pipe';

/** Above a form's button: a restored draft, a deleted subject, or two versions of a field to choose from. */
@Component({
  selector: 'app-edit-notices',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, Button, RowDirective],
  template: `
    @if (of().gone()) {
      <p class="notice cue" role="alert">
        {{ (of().recreates ? 'ui.goneRecreate' : 'ui.gone') | t }}
      </p>
    }
    @for (conflict of of().conflicts(); track conflict.field) {
      <section
        #choice
        appRow
        class="notice cue stack tight"
        tabindex="-1"
        [attr.aria-label]="'ui.twoVersions' | t: { field: conflict.label }"
      >
        <h3>{{ conflict.label }}</h3>
        <p>{{ 'ui.conflict' | t }}</p>
        <div class="versions">
          @for (version of versions; track version.key) {
            <div class="stack tight">
              <p class="label">{{ version.heading | t }}</p>
              <p class="version" dir="auto" tabindex="0" [class.muted]="!conflict[version.key]">
                {{ conflict[version.key] || ('ui.leftEmpty' | t) }}
              </p>
              <ion-button fill="outline" size="small" (click)="choose(conflict.field, version.key)">
                {{ version.action | t }}
              </ion-button>
            </div>
          }
        </div>
      </section>
    } @empty {
      @if (of().restored() && !of().gone()) {
        <p class="restored meta">
          <span class="grow" role="status">{{ 'ui.restored' | t }}</span>
          <ion-button fill="clear" size="small" (click)="startAgain()">{{ 'ui.startAgain' | t }}</ion-button>
        </p>
      }
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    .versions {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
      gap: var(--s3);
    }
    .version {
      flex: 1 1 auto;
      max-height: 10rem;
      padding: var(--s2) var(--s3);
      overflow-y: auto;
      border: 1px solid var(--rule);
      background: var(--ground);
      overflow-wrap: anywhere;
      white-space: pre-wrap;
    }
    section {
      outline: none;
    }
    .restored {
      display: flex;
      align-items: center;
      margin-bottom: calc(-1 * var(--s2));
    }
  `,
})
export class EditNoticesComponent {
  readonly of = input.required<EditState>();
  /** The button that had the focus has gone, and nothing is left to decide. */
  readonly settled = output();

  private readonly dialogs = inject(Dialogs);
  private readonly choices = viewChildren<ElementRef<HTMLElement>>('choice');
  private readonly first = computed(() => this.choices()[0]?.nativeElement);

  protected readonly versions = [
    { key: 'theirs', heading: 'ui.theirs', action: 'ui.useTheirs' },
    { key: 'mine', heading: 'ui.mine', action: 'ui.keepMine' },
  ] as const;

  constructor() {
    afterRenderEffect(() => this.first()?.focus());
  }

  protected choose(field: string, version: 'mine' | 'theirs'): void {
    this.of().choose(field, version);
    if (this.of().conflicts().length === 0) this.settled.emit();
  }

  protected async startAgain(): Promise<void> {
    if (!(await this.dialogs.mayLeave({ hasUnsavedChanges: () => true }))) return;
    this.of().discard();
    this.settled.emit();
  }
}
