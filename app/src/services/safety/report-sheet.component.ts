import {
  ChangeDetectionStrategy,
  Component,
  effect,
  ElementRef,
  inject,
  input,
  signal,
  viewChild,
} from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { reportInput } from '@core/types/api/people-safety';
import { PEOPLE_LIMITS } from '@core/types/limits/people';
import { phrase } from '@core/types/messages/phrase';
import { RadioGroupDirective } from '../../lib/ui/choice.directives';
import type * as z from 'zod';
import { TPipe } from '../../lib/i18n/t.pipe';

import { RadioDirective } from '../../lib/ui/radio.directive';
import { Api } from '../../lib/net/api';
import { CurrentForum } from '../../lib/data/current-forum';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { Button } from '../../lib/ui/button.directive';
import { Sheets } from '../../lib/ui/sheets';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { REPORT_REASONS } from '../../utils/directory/report-labels';
import type { NamedPerson } from './blocks.service';

@Component({
  selector: 'app-report-sheet',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    FieldComponent,
    RadioGroupDirective,
    RadioDirective,
    ReactiveFormsModule,
    SubmitComponent,
    TPipe,
  ],
  template: `
    @if (undelivered()) {
      <div class="stack pad">
        <p class="notice cue" role="alert">{{ 'safety.undelivered' | t }}</p>
        <p>
          {{ 'safety.onlyOrganiser' | t: { name: person().displayName } }}
        </p>
        <p>{{ 'safety.speakToStaff' | t }}</p>
        <ion-button #done fill="outline" expand="block" (click)="sheets.close(false)">{{
          'common.done' | t
        }}</ion-button>
      </div>
    } @else {
      <form class="stack pad" [formGroup]="form" (ngSubmit)="send.run()">
        @if (quote()) {
          <p class="notice prose">
            <b>{{ 'safety.sentWith' | t }}</b>&ngsp;<bdi>{{ quote() }}</bdi>
          </p>
        }
        <fieldset class="field">
          <legend>{{ 'safety.whatIsWrong' | t }}</legend>
          <ion-radio-group [attr.aria-label]="'safety.whatIsWrong' | t" formControlName="reason">
            @for (reason of reasons; track reason[0]) {
              <ion-radio label-placement="end" justify="start" [value]="reason[0]">{{
                reason[1] | t
              }}</ion-radio>
            }
          </ion-radio-group>
        </fieldset>
        <app-field [label]="'safety.whatHappened' | t" [max]="noteLimit">
          <textarea dir="auto" formControlName="note" rows="3"></textarea>
        </app-field>
        <p class="meta">
          {{ 'safety.whoSees' | t: { name: person().displayName } }}
          @if (forum()?.contactEmail; as address) {
            {{ 'safety.writeTo' | t }} <a dir="ltr" [href]="'mailto:' + address">{{ address }}</a>
          }
        </p>
        <app-submit class="docked" [of]="send">{{ 'safety.send' | t }}</app-submit>
      </form>
    }
  `,
})
export class ReportSheetComponent implements HoldsUnsavedChanges {
  readonly person = input.required<NamedPerson>();
  /** What they sent, which the organisers may have no other way to read. */
  readonly quote = input<string>();

  private readonly api = inject(Api);
  private readonly done = viewChild<unknown, ElementRef<HTMLElement>>('done', { read: ElementRef });

  protected readonly sheets = inject(Sheets);
  protected readonly undelivered = signal(false);
  protected readonly forum = inject(CurrentForum).forum;
  protected readonly reasons = Object.entries(REPORT_REASONS);
  protected readonly noteLimit = PEOPLE_LIMITS.reportNote;
  protected readonly form = inject(NonNullableFormBuilder).group({ reason: '', note: '' });
  protected readonly send = new Editing({
    name: 'report',
    scope: () => this.person().id,
    label: () => phrase('safety.draft', { name: this.person().displayName }),
    form: this.form,
    schema: reportInput,
    body: (values) => values as z.input<typeof reportInput>,
    create: (body, clientId) =>
      this.api.call('POST /users/:id/report', {
        params: { id: this.person().id },
        body: { ...body, quote: this.quote(), clientId },
      }),
    done: ({ delivered }) => (delivered ? this.sheets.close(true) : this.undelivered.set(true)),
  });

  constructor() {
    effect(() => this.done()?.nativeElement.focus());
  }

  hasUnsavedChanges(): boolean {
    return this.send.unsaved();
  }

  discardChanges(): void {
    this.send.discard();
  }
}
