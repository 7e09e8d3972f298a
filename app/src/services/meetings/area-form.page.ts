import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { areaInput, type MeetingArea } from '@core/types/api/meeting-areas';
import { TEXT_LIMITS } from '@core/types/limits/common';
import { MEETING_HOURS } from '@core/types/limits/meeting';
import { phrase } from '@core/types/messages/phrase';
import { gridOutline } from 'ionicons/icons';
import { CurrentForum } from '../../lib/data/current-forum';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { Navigation } from '../../lib/navigation/navigation';
import { Api } from '../../lib/net/api';
import { ApiError } from '../../lib/net/api-error';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { QUARTER_HOURS } from '../../utils/meetings/quarter-hours';
import { loadAreas } from './areas.service';

@Component({
  selector: 'app-area-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    FieldComponent,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    ReactiveFormsModule,
    SubmitComponent,
    TPipe,
  ],
  template: `
    <app-page
      back="meeting-areas"
      [heading]="(id() === 'new' ? 'areas.new' : 'areas.edit') | t"
      [eyebrow]="zoneLabel()"
    >
      @if (id() === 'new' || save.record()) {
        <form class="stack pad" novalidate [formGroup]="form" (ngSubmit)="save.run()">
          <app-field [label]="'areas.name' | t" [hint]="'areas.nameHint' | t" [max]="nameLimit">
            <input dir="auto" autocomplete="off" formControlName="name" />
          </app-field>
          <app-field [label]="'areas.tables' | t">
            <input type="number" inputmode="numeric" min="1" formControlName="tables" />
          </app-field>
          <div class="pair">
            <app-field [label]="'areas.opens' | t">
              <select formControlName="opens">
                @for (time of times.slice(0, -1); track time) {
                  <option [value]="time">{{ wording().clockTime(time) }}</option>
                }
              </select>
            </app-field>
            <app-field [label]="'areas.closes' | t">
              <select formControlName="closes">
                @for (time of times.slice(1); track time) {
                  <option [value]="time">{{ wording().clockTime(time) }}</option>
                }
              </select>
            </app-field>
          </div>
          <app-field [label]="'areas.hosts' | t" [hint]="'areas.hostsHint' | t">
            <textarea
              dir="ltr"
              rows="3"
              inputmode="email"
              autocapitalize="off"
              formControlName="hostEmails"
            ></textarea>
          </app-field>
          <app-submit class="docked" [of]="save">{{
            (id() === 'new' ? 'areas.add' : 'areas.save') | t
          }}</app-submit>
        </form>
        @if (id() !== 'new' && !save.gone()) {
          <div class="pad pair">
            @if (save.record()?.hosting) {
              <ion-button fill="outline" [appLink]="'tables/' + id()">{{ 'tables.sheet' | t }}</ion-button>
            }
            <ion-button fill="outline" class="danger" (click)="remove()">{{ 'areas.delete' | t }}</ion-button>
          </div>
        }
      } @else if (areas.value()) {
        <app-empty [heading]="'areas.gone' | t" [text]="'venue.goneText' | t" [icon]="icon" />
      } @else {
        <app-load-state prose [source]="areas" />
      }
    </app-page>
  `,
})
export class AreaFormPage implements HoldsUnsavedChanges {
  /** An area's id, or `new`. */
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly navigation = inject(Navigation);

  protected readonly areas = loadAreas();
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly wording = wording;
  protected readonly icon = gridOutline;
  protected readonly times = QUARTER_HOURS;
  protected readonly nameLimit = TEXT_LIMITS.meetingPoint;
  private readonly area = computed(() => this.areas.value()?.find(({ id }) => id === this.id()));

  protected readonly form = inject(NonNullableFormBuilder).group({
    name: '',
    tables: 10,
    opens: MEETING_HOURS.opens as string,
    closes: MEETING_HOURS.closes as string,
    hostEmails: '',
  });
  protected readonly save = new Editing({
    name: 'meeting-area',
    id: () => (this.id() === 'new' ? undefined : this.id()),
    label: () => phrase('tables.areaDraft'),
    form: this.form,
    schema: areaInput.partial(),
    body: (values) => ({ ...values, hostEmails: values.hostEmails.split(/[\s,;]+/).filter(Boolean) }),
    existing: {
      record: this.area,
      fetch: () => this.fetchArea(),
      fields: ({ name, tables, opens, closes, hostEmails = [] }) => ({
        ...{ name, tables, opens, closes },
        hostEmails: hostEmails.join('\n'),
      }),
      labels: {
        name: phrase('areas.name'),
        tables: phrase('areas.tables'),
        opens: phrase('areas.opens'),
        closes: phrase('areas.closes'),
        hostEmails: phrase('areas.hosts'),
      },
      update: (body, id) => this.api.call('PATCH /meeting-areas/:id', { params: { id }, body }),
    },
    create: (body, clientId) => this.api.call('POST /meeting-areas', { body: { ...body, clientId } }),
    confirm: (change) => this.confirmShrinking(change),
    done: () => {
      this.dialogs.toast(t('areas.saved'));
      return this.navigation.back('meeting-areas');
    },
  });

  hasUnsavedChanges(): boolean {
    return this.save.unsaved();
  }

  discardChanges(): void {
    this.save.discard();
  }

  protected async remove(): Promise<void> {
    const deleted = await this.dialogs.attemptIfSure(
      {
        heading: t('areas.deleteQuestion'),
        text: t('areas.deleteText', { count: this.save.record()?.booked ?? 0 }),
        confirm: t('common.delete'),
      },
      () => this.api.call('DELETE /meeting-areas/:id', { params: { id: this.id() } }),
      t('areas.deleted'),
    );
    if (deleted) await this.save.close(() => this.navigation.backPast(this.id(), 'meeting-areas'));
  }

  private async fetchArea(): Promise<MeetingArea> {
    const area = (await this.api.call('GET /meeting-areas')).find(({ id }) => id === this.id());
    if (!area) throw new ApiError(404, { error: 'not_found', message: t('areas.gone') });
    return area;
  }

  private async confirmShrinking(change: Partial<MeetingArea>): Promise<boolean> {
    const before: MeetingArea | undefined = this.save.record();
    if (!before?.booked) return true;
    const { tables, opens, closes } = { ...before, ...change };
    if (tables >= before.tables && opens <= before.opens && closes >= before.closes) return true;
    return this.dialogs.confirm({
      heading: t('areas.shrinkQuestion'),
      text: t('areas.shrinkText', { count: before.booked }),
      confirm: t('areas.save'),
    });
  }
}
