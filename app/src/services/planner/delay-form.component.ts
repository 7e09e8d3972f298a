import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  linkedSignal,
  signal,
  untracked,
} from '@angular/core';
import { AGENDA_LIMITS } from '@core/types/limits/agenda';
import type { DelayMode } from '@core/types/api/schedule';
import { OnOffDirective, RadioGroupDirective } from '../../lib/ui/choice.directives';
import type { PlainKey } from '@core/types/messages/phrase';
import { RadioDirective } from '../../lib/ui/radio.directive';
import { messageOf } from '../../lib/net/api-error';
import { Clock } from '../../lib/net/clock';
import { FieldComponent } from '../../lib/forms/field.component';
import { Connectivity } from '../../lib/net/connectivity';
import { SendNoticeComponent } from '../../lib/sends/send-notice.component';
import { Button } from '../../lib/ui/button.directive';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { PreviewChangesComponent } from '../../lib/ui/preview-changes.component';
import { Sheets } from '../../lib/ui/sheets';
import { Agenda } from '../programme/agenda.service';
import { ClashLabels } from '../programme/clash-labels.service';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { DelayPreview } from './delay-preview.service';

const MODES: { mode: DelayMode; label: PlainKey }[] = [
  { mode: 'overrun', label: 'planner.overrun' },
  { mode: 'shift', label: 'planner.shift' },
  { mode: 'extend', label: 'planner.extend' },
];

/** How late one session is, with a preview of all that follows from it. Closes with its outcome. */
@Component({
  selector: 'app-delay-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
    Button,
    FieldComponent,
    ForumTimePipe,
    OnOffDirective,
    RadioDirective,
    RadioGroupDirective,
    PreviewChangesComponent,
    SendNoticeComponent,
  ],
  providers: [DelayPreview],
  templateUrl: './delay-form.component.html',
  styles: `
    :host {
      display: block;
      container-type: inline-size;
    }
    .minutes {
      align-items: flex-end;
    }
    .minutes app-field {
      flex: 1 0 5rem;
    }
    ion-radio {
      padding-block: 0.375rem;
    }
    .move {
      min-height: 0;
      padding-block: var(--s2);
      font-size: 0.875rem;
    }
    .move .mono {
      display: flex;
      flex: none;
      flex-direction: column;
    }
    footer {
      position: sticky;
      bottom: 0;
      z-index: 3;
      border-top: 1px solid var(--rule);
      background: var(--ion-overlay-background-color);
    }
    /* With large text it would cover the preview. */
    @container (max-width: 17rem) {
      footer {
        position: static;
      }
    }
  `,
})
export class DelayFormComponent {
  readonly sessionId = input.required<string>();

  private readonly agenda = inject(Agenda);
  private readonly clashLabels = inject(ClashLabels);
  private readonly clock = inject(Clock);
  private readonly sheets = inject(Sheets);

  protected readonly modes = MODES;
  protected readonly usualMinutes = [5, 10, 15, 30];
  protected readonly minutes = signal(10);
  protected readonly mode = linkedSignal({
    source: this.sessionId,
    computation: (id): DelayMode =>
      untracked(() => this.agenda.session(id)?.start ?? 0) > this.clock.now() ? 'shift' : 'overrun',
  });
  protected readonly delay = inject(DelayPreview);
  protected readonly online = inject(Connectivity).online;
  protected readonly messageOf = messageOf;
  private readonly recentIds = computed(() =>
    this.delay
      .report()
      ?.recent.map(({ id }) => id)
      .join(),
  );
  /** Asked anew whenever another delay comes to light. */
  protected readonly addsToRecent = linkedSignal({ source: this.recentIds, computation: () => false });
  protected readonly minutesError = computed(() => {
    const minutes = this.minutes();
    return Number.isInteger(minutes) && minutes >= 1 && minutes <= AGENDA_LIMITS.lateMinutes
      ? undefined
      : t('planner.minutesRange', { most: AGENDA_LIMITS.lateMinutes });
  });
  protected readonly newClashes = computed(() => {
    const moved = new Map(
      this.delay
        .report()
        ?.moves.map(({ sessionId, to }) => [
          sessionId,
          { start: Date.parse(to.start), end: Date.parse(to.end) },
        ]),
    );
    const after = this.agenda
      .sessions()
      .map((session) => (moved.has(session.id) ? { ...session, ...moved.get(session.id) } : session));
    const known = new Set(
      this.agenda
        .sessions()
        .filter(({ id }) => moved.has(id))
        .flatMap((session) => this.clashLabels.against(session)),
    );
    const clashes = after
      .filter(({ id }) => moved.has(id))
      .flatMap((session) => this.clashLabels.against(session, after));
    return [...new Set(clashes)].filter((clash) => !known.has(clash));
  });

  constructor() {
    effect(async () => {
      const terms = await this.delay.unanswered(this.sessionId());
      if (!terms) return;
      this.minutes.set(terms.minutes);
      this.mode.set(terms.mode);
    });
    effect(() => {
      const terms = { sessionId: this.sessionId(), mode: this.mode(), minutes: this.minutes() };
      const valid = !this.minutesError();
      untracked(() => (valid ? void this.delay.show(terms) : this.delay.clear()));
    });
  }

  protected async apply(): Promise<void> {
    if (await this.delay.apply()) await this.sheets.close(this.delay.report());
  }
}
