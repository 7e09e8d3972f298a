import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { newModerator } from '@core/types/api/moderation';
import { phrase } from '@core/types/messages/phrase';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { settled } from '../../lib/data/paged-list';
import { loader } from '../../lib/data/resource';
import { SegmentsComponent } from '../../lib/ui/segments.component';
import { Sheets } from '../../lib/ui/sheets';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { Agenda } from '../programme/agenda.service';

const SCOPES = [
  { value: 'sessionId', label: 'moderation.session' },
  { value: 'roomId', label: 'moderators.room' },
  { value: 'track', label: 'moderators.trackScope' },
] as const;
const SUGGESTIONS = 4;

type Scope = (typeof SCOPES)[number]['value'];

@Component({
  selector: 'app-moderator-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FieldComponent, ReactiveFormsModule, SegmentsComponent, SubmitComponent, TPipe],
  template: `
    <form class="stack pad" [formGroup]="form" (ngSubmit)="save.run()">
      <div>
        <app-field [label]="'moderators.person' | t" [hint]="'moderators.personHint' | t">
          <input
            dir="auto"
            formControlName="email"
            inputmode="email"
            autocomplete="off"
            autocapitalize="off"
          />
        </app-field>
        @for (person of suggestions(); track person.id) {
          <button type="button" class="row" (click)="form.controls.email.setValue(person.email)">
            <span class="row-main">
              <span class="row-title" dir="auto">{{ person.name ?? person.email }}</span>
              <span class="row-meta">{{ person.email }}</span>
            </span>
          </button>
        }
      </div>
      <app-segments
        [label]="'moderators.moderates' | t"
        [options]="scopes()"
        [value]="scope()"
        (valueChange)="choose($event)"
      />
      <app-field
        [label]="scopeLabel()"
        [path]="scope()"
        [hint]="scope() === 'sessionId' ? undefined : ('moderators.laterSessions' | t)"
      >
        <select formControlName="target">
          <option value="">
            {{ targets().length > 0 ? ('moderators.choose' | t) : ('moderators.noTargets' | t) }}
          </option>
          @for (target of targets(); track target.value) {
            <option [value]="target.value">{{ target.label }}</option>
          }
        </select>
      </app-field>
      <app-submit [of]="save">{{ 'moderators.add' | t }}</app-submit>
    </form>
  `,
})
export class ModeratorFormSheet implements HoldsUnsavedChanges {
  private readonly api = inject(Api);
  private readonly agenda = inject(Agenda);
  private readonly sheets = inject(Sheets);

  protected readonly scopes = computed(() => SCOPES.map(({ value, label }) => ({ value, label: t(label) })));
  protected readonly form = inject(NonNullableFormBuilder).group({
    email: '',
    scope: 'sessionId' as Scope,
    target: '',
  });
  protected readonly scope = toSignal(this.form.controls.scope.valueChanges, {
    initialValue: this.form.controls.scope.value,
  });
  protected readonly scopeLabel = computed(
    () => this.scopes().find(({ value }) => value === this.scope())?.label ?? '',
  );
  protected readonly save = new Editing({
    name: 'moderator',
    label: () => phrase('moderators.unsaved'),
    form: this.form,
    schema: newModerator,
    body: ({ email, scope, target }) => ({ email, [scope]: target || null }),
    create: (body, clientId) => this.api.call('POST /moderators', { body: { ...body, clientId } }),
    done: () => this.sheets.close(true),
  });

  private readonly typed = toSignal(this.form.controls.email.valueChanges, { initialValue: '' });
  private readonly query = settled(this.typed);
  private readonly found = loader(
    async () => {
      const q = this.query().trim();
      return q ? (await this.api.call('GET /desk/people', { query: { q } })).items : [];
    },
    { keepPrevious: true },
  );
  protected readonly suggestions = computed(() => {
    const people = this.found.value() ?? [];
    return people.some(({ email }) => email === this.typed()) ? [] : people.slice(0, SUGGESTIONS);
  });
  protected readonly targets = computed<{ value: string; label: string }[]>(() => {
    if (this.scope() === 'roomId')
      return this.agenda.rooms().map(({ id, name }) => ({ value: id, label: name }));
    const sessions = this.agenda.sessions().filter(({ liveEnabled, cancelled }) => liveEnabled && !cancelled);
    if (this.scope() === 'sessionId')
      return sessions.map(({ id, start, title }) => ({
        value: id,
        label: `${wording().moment(start)} · ${title}`,
      }));
    return [...new Set(sessions.flatMap(({ track }) => track ?? []))]
      .sort(wording().compare)
      .map((track) => ({ value: track, label: track }));
  });

  hasUnsavedChanges(): boolean {
    return this.save.unsaved();
  }

  discardChanges(): void {
    this.save.discard();
  }

  protected choose(scope: Scope): void {
    this.form.patchValue({ scope, target: '' });
  }
}
