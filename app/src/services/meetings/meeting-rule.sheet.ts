import { ChangeDetectionStrategy, Component, inject, input, linkedSignal, type OnInit } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { type MeetingRule, rulePatch } from '@core/types/api/availability';
import { submission } from '../../lib/forms/submission';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Api } from '../../lib/net/api';
import { ApiError } from '../../lib/net/api-error';
import { OnOffDirective } from '../../lib/ui/choice.directives';
import { Sheets } from '../../lib/ui/sheets';
import { GroupPickerComponent } from '../groups/group-picker.component';

/** It has no typed text to keep in a draft. If someone else changed the rule, saving shows theirs instead. */
@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    FieldComponent,
    GroupPickerComponent,
    OnOffDirective,
    ReactiveFormsModule,
    SubmitComponent,
    TPipe,
  ],
  template: `
    <form class="stack pad" [formGroup]="form" (ngSubmit)="save.run()">
      <app-field [hint]="'areas.restrictHint' | t">
        <ion-checkbox label-placement="end" formControlName="restricted">{{
          'areas.restrict' | t
        }}</ion-checkbox>
      </app-field>
      @if (restricted()) {
        <app-group-picker
          [label]="'areas.senders' | t"
          [hint]="'areas.sendersHint' | t"
          [ids]="senders()"
          (idsChange)="form.controls.fromGroupIds.setValue($event)"
        />
      }
      <app-submit [of]="save">{{ 'common.save' | t }}</app-submit>
    </form>
  `,
})
export class MeetingRuleSheet implements OnInit {
  readonly rule = input.required<MeetingRule>();

  private readonly api = inject(Api);
  private readonly sheets = inject(Sheets);
  private readonly stored = linkedSignal(() => this.rule());

  protected readonly form = inject(NonNullableFormBuilder).group({
    restricted: false,
    fromGroupIds: [[] as string[]],
  });
  protected readonly restricted = toSignal(this.form.controls.restricted.valueChanges, {
    initialValue: false,
  });
  protected readonly senders = toSignal(this.form.controls.fromGroupIds.valueChanges, { initialValue: [] });
  protected readonly save = submission({
    form: this.form,
    schema: rulePatch,
    send: async () => {
      const { restricted, fromGroupIds } = this.form.getRawValue();
      const body = { restricted, fromGroupIds: [...fromGroupIds].sort(), base: this.stored() };
      try {
        await this.api.call('PATCH /meeting-rules/:id', { params: { id: this.rule().id }, body });
      } catch (failure) {
        const current = failure instanceof ApiError ? failure.body.current : undefined;
        if (current) {
          this.stored.update((rule) => ({ ...rule, ...current }));
          this.showStored();
        }
        throw failure;
      }
      await this.sheets.close();
    },
  });

  ngOnInit(): void {
    this.showStored();
  }

  private showStored(): void {
    const { id, restricted, fromGroupIds } = this.stored();
    // A group that is restricted for the first time starts with its own members as senders.
    this.form.reset({
      restricted,
      fromGroupIds: restricted || fromGroupIds.length > 0 ? fromGroupIds : [id],
    });
  }
}
