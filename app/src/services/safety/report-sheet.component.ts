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
import { IonRadioGroup } from '@ionic/angular/ion-radio-group';
import type * as z from 'zod';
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
  imports: [Button, FieldComponent, RadioDirective, IonRadioGroup, ReactiveFormsModule, SubmitComponent],
  template: `
    @if (undelivered()) {
      <div class="stack pad">
        <p class="notice cue" role="alert">Nobody can read your report yet.</p>
        <p>
          {{ person().displayName }} is the only organiser, and is never shown a report about themselves.
          Yours is kept, and reaches the next organiser who joins them.
        </p>
        <p>To be heard now, speak to the venue’s staff or to whoever is behind the forum.</p>
        <ion-button #done fill="outline" expand="block" (click)="sheets.close(false)">Done</ion-button>
      </div>
    } @else {
      <form class="stack pad" [formGroup]="form" (ngSubmit)="send.run()">
        @if (quote()) {
          <p class="notice prose" dir="auto"><b>Sent with your report:</b> {{ quote() }}</p>
        }
        <fieldset class="field">
          <legend>What is wrong?</legend>
          <ion-radio-group aria-label="What is wrong?" formControlName="reason">
            @for (reason of reasons; track reason[0]) {
              <ion-radio label-placement="end" justify="start" [value]="reason[0]">{{ reason[1] }}</ion-radio>
            }
          </ion-radio-group>
        </fieldset>
        <app-field label="What happened? (optional)" [max]="noteLimit">
          <textarea formControlName="note" rows="3"></textarea>
        </app-field>
        <p class="meta">
          The organisers see your name. {{ person().displayName }} is not told who reported them. If it is
          urgent, speak to any member of staff.
          @if (forum()?.contactEmail; as address) {
            You can also write to <a [href]="'mailto:' + address">{{ address }}</a>.
          }
        </p>
        <app-submit class="docked" [of]="send">Send report</app-submit>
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
    label: () => `A report about ${this.person().displayName}`,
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
