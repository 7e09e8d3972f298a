import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import type { MappingQuestion } from '@core/types/import-mapping';
import { RadioGroupDirective } from '../ui/choice.directives';
import { RadioDirective } from '../ui/radio.directive';
import { TPipe } from '../i18n/t.pipe';

/** Something that a file leaves open, with the values that it affects and the ways to read them. */
@Component({
  selector: 'app-mapping-question',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, RadioDirective, RadioGroupDirective],
  template: `
    @let asked = question();
    <fieldset class="notice" [class.cue]="!asked.answered" [disabled]="disabled()">
      <legend>{{ asked.text }}</legend>
      @if (asked.examples.length) {
        <ul class="examples">
          @for (example of asked.examples; track $index) {
            <li dir="auto">{{ example }}</li>
          }
        </ul>
      }
      @if (asked.options.length > mostRadios) {
        <div class="field">
          <select #choice [attr.aria-label]="asked.text" (change)="answered.emit(choice.value)">
            @if (asked.answer === null) {
              <option selected disabled>{{ 'mappingStep.choose' | t }}</option>
            }
            @for (option of asked.options; track option.value) {
              <option [value]="option.value" [selected]="option.value === asked.answer">
                {{ option.label }}
              </option>
            }
          </select>
        </div>
      } @else {
        <ion-radio-group
          [attr.aria-label]="asked.text"
          [value]="asked.answer"
          (ionChange)="answered.emit($event.detail.value)"
        >
          @for (option of asked.options; track option.value) {
            <ion-radio label-placement="end" justify="start" [value]="option.value" [disabled]="disabled()">{{
              option.label
            }}</ion-radio>
          }
        </ion-radio-group>
      }
    </fieldset>
  `,
  styles: `
    fieldset {
      min-width: 0;
      overflow-wrap: anywhere;
    }
    legend {
      float: inline-start;
      font-weight: 600;
    }
    legend + * {
      clear: inline-start;
    }
    .examples {
      display: flex;
      flex-wrap: wrap;
      gap: var(--s1) var(--s2);
      padding: var(--s2) 0;
      list-style: none;
    }
    .examples li {
      padding-inline: var(--s2);
      border: 1px solid currentColor;
      border-radius: 0.25rem;
      font-size: 0.875em;
    }
    ion-radio::part(label) {
      white-space: normal;
    }
  `,
})
export class MappingQuestionComponent {
  readonly question = input.required<MappingQuestion>();
  readonly disabled = input(false);
  readonly answered = output<string>();

  protected readonly mostRadios = 4;
}
