import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  ElementRef,
  inject,
  Injector,
  input,
} from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { type Poll, pollDraft } from '@core/types/api/polls';
import { TEXT_LIMITS } from '@core/types/limits/common';
import { LIVE_LIMITS } from '@core/types/limits/live';
import { add, close } from 'ionicons/icons';
import { phrase } from '@core/types/messages/phrase';
import { optionField, TRANSLATED_FIELDS } from '@core/types/limits/translations';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Api } from '../../lib/net/api';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { Button } from '../../lib/ui/button.directive';
import { IconComponent } from '../../lib/ui/icon.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { Sheets } from '../../lib/ui/sheets';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { LanguageTabsComponent } from '../../lib/forms/language-tabs.component';

/** The poll builder. It closes with the saved draft. */
@Component({
  selector: 'app-poll-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    FieldComponent,
    LanguageTabsComponent,
    IconComponent,
    ReactiveFormsModule,
    RowDirective,
    SubmitComponent,
    TPipe,
  ],
  template: `
    <form class="stack pad" [formGroup]="form" (ngSubmit)="save.run()">
      <app-language-tabs [of]="save" />
      <app-field [label]="'polls.question' | t" [max]="limits.pollQuestion">
        <textarea formControlName="question" rows="2" dir="auto"></textarea>
      </app-field>
      @for (option of options.controls; track option) {
        <div class="option">
          <app-field
            class="grow"
            [label]="'polls.option' | t: { number: $index + 1 }"
            [path]="'options.' + $index"
          >
            <input autocomplete="off" dir="auto" [formControl]="option" />
          </app-field>
          @if (options.length > limits.fewestOptions) {
            <span appRow
              ><ion-button
                fill="clear"
                class="icon"
                [label]="'polls.removeOption' | t: { number: $index + 1 }"
                (click)="remove($index)"
              >
                <app-icon [icon]="icons.close" /> </ion-button
            ></span>
          }
        </div>
      }
      @if (options.length < limits.mostOptions) {
        <ion-button fill="outline" (click)="addOption()">
          <app-icon slot="start" [icon]="icons.add" />{{ 'polls.addOption' | t }}
        </ion-button>
      }
      <p class="meta">{{ 'polls.formHint' | t }}</p>
      <app-submit class="docked" [of]="save">{{
        poll() ? ('polls.save' | t) : ('polls.add' | t)
      }}</app-submit>
    </form>
  `,
  styles: `
    .option {
      display: flex;
      align-items: flex-start;
      gap: var(--s1);
    }
    ion-button.icon {
      margin-top: calc(1.225rem + 6px);
    }
  `,
})
export class PollFormSheet implements HoldsUnsavedChanges {
  readonly sessionId = input.required<string>();
  /** The draft to change. */
  readonly poll = input<Poll>();

  private readonly api = inject(Api);
  private readonly sheets = inject(Sheets);
  private readonly builder = inject(NonNullableFormBuilder);
  private readonly injector = inject(Injector);
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;

  protected readonly icons = { add, close };
  protected readonly limits = { ...TEXT_LIMITS, ...LIVE_LIMITS };
  protected readonly options = this.builder.array(['', '']);
  protected readonly form = this.builder.group({ question: '', options: this.options });
  protected readonly save = new Editing({
    name: 'poll',
    id: () => this.poll()?.id,
    scope: this.sessionId,
    label: () => {
      const name = this.form.controls.question.value.trim();
      return name ? phrase('polls.unsavedNamed', { name }) : phrase('polls.unsaved');
    },
    form: this.form,
    translates: TRANSLATED_FIELDS.poll,
    sources: ({ question, options }) => [
      { field: 'question', label: phrase('polls.question'), text: question },
      ...options.map((text, index) => ({
        field: optionField(index),
        label: phrase('polls.option', { number: index + 1 }),
        text,
      })),
    ],
    fit: ({ options }) => {
      while (this.options.length > options.length) this.options.removeAt(-1);
      while (this.options.length < options.length) this.options.push(this.builder.control(''));
    },
    schema: pollDraft.partial(),
    body: ({ question, options }) => ({ question, options: options.map((text) => ({ text })) }),
    existing: {
      record: this.poll,
      fetch: (): Promise<Poll> => this.api.call('GET /polls/:id', { params: { id: this.poll()?.id ?? '' } }),
      fields: ({ question, options }) => ({ question, options: options.map(({ text }) => text) }),
      labels: { question: phrase('polls.question'), options: phrase('polls.options') },
      update: (body, id) => this.api.call('PATCH /polls/:id', { params: { id }, body }),
    },
    create: (body, clientId) =>
      this.api.call('POST /polls', { body: { ...body, clientId, sessionId: this.sessionId() } }),
    done: (poll) => this.sheets.close(poll),
  });

  hasUnsavedChanges(): boolean {
    return this.save.unsaved();
  }

  discardChanges(): void {
    this.save.discard();
  }

  protected addOption(): void {
    this.options.push(this.builder.control(''));
    afterNextRender(() => [...this.host.querySelectorAll('input')].at(-1)?.focus(), {
      injector: this.injector,
    });
  }

  protected remove(index: number): void {
    const { languages } = this.save;
    for (let place = index; place < this.options.length; place++)
      languages?.fill(optionField(place), (locale) => languages.text(locale, optionField(place + 1)));
    this.options.removeAt(index);
  }
}
