import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { RadioGroupDirective } from '../../lib/ui/choice.directives';
import { star, starOutline } from 'ionicons/icons';
import { type Rating, ratingInput, STARS } from '@core/types/api/insights';
import { TEXT_LIMITS } from '@core/types/limits/common';
import { phrase } from '@core/types/messages/phrase';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { RadioDirective } from '../../lib/ui/radio.directive';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { IconComponent } from '../../lib/ui/icon.component';
import { Sheets } from '../../lib/ui/sheets';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { Ratings } from './ratings.service';

const UNRATED = { stars: null, comment: null };

@Component({
  selector: 'app-rating-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    FieldComponent,
    IconComponent,
    RadioGroupDirective,
    RadioDirective,
    ReactiveFormsModule,
    SubmitComponent,
    TPipe,
  ],
  template: `
    <form class="stack pad" [formGroup]="form" (ngSubmit)="save.run()">
      <ion-radio-group class="cluster" [attr.aria-label]="'ratings.stars' | t" formControlName="stars">
        @for (value of stars; track value) {
          <ion-radio
            class="unmarked"
            [value]="value"
            [attr.aria-label]="'ratings.starCount' | t: { count: value }"
            ><app-icon [icon]="value <= chosen() ? icons.star : icons.starOutline"
          /></ion-radio>
        }
      </ion-radio-group>
      <app-field [label]="'ratings.commentOptional' | t" [hint]="'ratings.commentHint' | t" [max]="limit">
        <textarea dir="auto" rows="3" formControlName="comment"></textarea>
      </app-field>
      <app-submit [of]="save">{{ 'ratings.send' | t }}</app-submit>
      @if (ratings.of(sessionId())) {
        <ion-button fill="clear" class="danger" (click)="withdraw()">{{ 'ratings.withdraw' | t }}</ion-button>
      }
    </form>
  `,
  styles: `
    ion-radio-group {
      justify-content: center;
    }
    ion-radio {
      min-inline-size: var(--target);
      color: var(--accent);
      font-size: 30px;
      line-height: 1;
    }
  `,
})
export class RatingFormComponent implements HoldsUnsavedChanges {
  readonly sessionId = input.required<string>();

  private readonly dialogs = inject(Dialogs);
  private readonly sheets = inject(Sheets);

  protected readonly ratings = inject(Ratings);
  protected readonly stars = STARS;
  protected readonly limit = TEXT_LIMITS.comment;
  protected readonly icons = { star, starOutline };

  protected readonly form = inject(NonNullableFormBuilder).group({ stars: 0, comment: '' });
  protected readonly chosen = toSignal(this.form.controls.stars.valueChanges, { initialValue: 0 });
  protected readonly save = new Editing({
    name: 'rating',
    id: this.sessionId,
    label: () => phrase('ratings.unsaved'),
    form: this.form,
    schema: ratingInput,
    body: (values) => values,
    existing: {
      record: (): Rating | typeof UNRATED => this.ratings.of(this.sessionId()) ?? UNRATED,
      fields: ({ stars, comment }) => ({ stars: stars ?? 0, comment: comment ?? '' }),
      labels: { stars: phrase('ratings.stars'), comment: phrase('ratings.comment') },
      words: { stars: (stars) => t('ratings.starCount', { count: stars }) },
      // A rating is replaced as a whole.
      always: () => ['stars', 'comment'],
      update: ({ stars = 0, ...rest }, id) => this.ratings.rate(id, { stars, ...rest }),
    },
    done: () => this.sheets.close(),
  });

  hasUnsavedChanges(): boolean {
    return this.save.unsaved();
  }

  discardChanges(): void {
    this.save.discard();
  }

  protected withdraw(): void {
    this.ratings.withdraw(this.sessionId()).then(
      () => this.save.close(() => this.sheets.close()),
      (error: unknown) => this.dialogs.failure(error),
    );
  }
}
