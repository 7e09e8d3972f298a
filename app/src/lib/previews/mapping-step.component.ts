import { ChangeDetectionStrategy, Component, computed, input, linkedSignal, output } from '@angular/core';
import type { ImportMapping, UnderstoodFile } from '@core/types/import-mapping';
import { Button } from '../ui/button.directive';
import { OnOffDirective } from '../ui/choice.directives';
import { TPipe } from '../i18n/t.pipe';
import { t } from '../i18n/wording';
import { MappedColumnsComponent } from './mapped-columns.component';
import { MappingQuestionComponent } from './mapping-question.component';

const MOST_LISTED_UNASKED = 12;

/** How a file was read, for both importers: its open questions, its sheets, and the field that each column fills. */
@Component({
  selector: 'app-mapping-step',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, Button, OnOffDirective, MappedColumnsComponent, MappingQuestionComponent],
  template: `
    @let file = understood();
    @if (file.needs || file.remembered || file.questions.length) {
      <div class="stack pad" [attr.data-landing]="file.needs || file.questions.length ? '' : null">
        @if (file.needs) {
          <div role="status">
            <h2 class="title">{{ 'mappingStep.needsYou' | t }}</h2>
            <p class="muted">{{ file.needs }}</p>
          </div>
        }
        @if (file.remembered) {
          <p class="notice">{{ 'mappingStep.remembered' | t }}</p>
        }
        @for (question of file.questions; track question.id) {
          <app-mapping-question
            [question]="question"
            [disabled]="disabled()"
            (answered)="answer(question.id, $event)"
          />
        }
      </div>
    }
    @if (file.sheets.length > 1 || unusedSheet()) {
      <h3 class="strip">{{ 'mappingStep.sheets' | t }}</h3>
      <ul class="rows">
        @for (sheet of file.sheets; track sheet.name) {
          <li class="row wraps">
            <ion-checkbox
              labelPlacement="end"
              justify="start"
              [checked]="sheet.used"
              [disabled]="disabled()"
              (ionChange)="useSheet(sheet.name, $event.detail.checked)"
            >
              <bdi>{{ sheet.name }}</bdi>
              @if (sheet.remark) {
                <span class="row-meta">{{ sheet.remark }}</span>
              }
            </ion-checkbox>
          </li>
        }
      </ul>
    }
    @if (file.tables.length) {
      <h3 class="strip">{{ 'mappingStep.columns' | t }}</h3>
      <div class="row wraps summary">
        <span class="row-main">
          <span>{{ summary() }}</span>
          @if (unused().length) {
            <span class="row-meta">{{ 'mappingStep.unusedNames' | t: { names: { all: unused() } } }}</span>
          }
        </span>
        <ion-button fill="clear" size="small" (click)="open.set(!open())">
          {{ (open() ? 'mappingStep.hide' : 'mappingStep.change') | t }}
        </ion-button>
      </div>
      @if (open()) {
        @for (table of file.tables; track $index) {
          @if (file.tables.length > 1) {
            <h4 class="strip">{{ 'mappingStep.ofSheets' | t: { names: { all: table.sheets } } }}</h4>
          }
          <app-mapped-columns
            [columns]="table.columns"
            [fields]="file.fields"
            [disabled]="disabled()"
            (chosen)="chosen.emit({ columns: $event })"
          />
        }
      }
    }
  `,
  styles: `
    ion-checkbox {
      flex: 1;
      min-width: 0;
    }
    ion-checkbox .row-meta {
      display: block;
    }
    .row-main {
      min-width: 10rem;
      overflow-wrap: anywhere;
    }
    .summary {
      flex-wrap: wrap;
    }
    ion-button {
      flex: none;
    }
  `,
})
export class MappingStepComponent {
  readonly understood = input.required<UnderstoodFile>();
  readonly disabled = input(false);
  /** Only what was just changed. */
  readonly chosen = output<ImportMapping>();

  private readonly columns = computed(() => this.understood().tables.flatMap(({ columns }) => columns));
  protected readonly unused = computed(() =>
    this.columns().flatMap(({ name, field }) => (field ? [] : [name])),
  );
  protected readonly unusedSheet = computed(() => this.understood().sheets.some(({ used }) => !used));
  protected readonly summary = computed(() => {
    const total = this.columns().length;
    return t('mappingStep.summary', { used: total - this.unused().length, total });
  });
  /** The columns are listed from the start where a choice is needed, or a narrow table has values that are not used. */
  protected readonly open = linkedSignal<UnderstoodFile, boolean>({
    source: this.understood,
    computation: ({ needs, tables }, previous) =>
      needs !== null ||
      (previous?.value ??
        tables.some(
          ({ columns }) =>
            columns.length <= MOST_LISTED_UNASKED &&
            columns.some(({ field, examples }) => !field && examples.length > 0),
        )),
  });

  protected answer(id: string, value: string): void {
    this.chosen.emit({ answers: { [id]: value } });
  }

  protected useSheet(name: string, used: boolean): void {
    this.chosen.emit({ sheets: { [name]: used } });
  }
}
