import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import type { DelayOutcome } from '@core/types/api/schedule';
import { timerOutline } from 'ionicons/icons';
import { CurrentForum } from '../../lib/data/current-forum';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { KeepFocusDirective } from '../../lib/ui/keep-focus.directive';
import { PageComponent } from '../../lib/ui/page.component';
import { Sheets } from '../../lib/ui/sheets';
import { Dialogs } from '../../lib/ui/dialogs';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';
import type { Session } from '../../types/agenda';
import { SessionPickerComponent } from '../programme/session-picker.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { DelayFormComponent } from './delay-form.component';
import { Delays } from './delays.service';

const DELAYS_SHOWN = 3;

@Component({
  selector: 'app-running-late',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
    Button,
    EmptyComponent,
    ForumTimePipe,
    KeepFocusDirective,
    PageComponent,
    RowDirective,
    SessionPickerComponent,
    SteadyPipe,
  ],
  providers: [Delays],
  template: `
    <app-page appKeepFocus [heading]="'planner.runningLate' | t" [eyebrow]="zoneLabel()">
      @if (undoable().length > 0) {
        <section>
          <h2 class="strip" data-landing>{{ 'planner.latest' | t }}</h2>
          @for (delay of undoable() | steady; track delay.id) {
            <div [appRow]="delay" class="row wraps">
              <span class="row-main">
                <span>{{ delay.summary }}</span>
                <span class="row-meta">{{ delay.at | forumTime: 'moment' }}</span>
              </span>
              <ion-button
                fill="outline"
                size="small"
                [disabled]="delays.undoing()"
                [label]="'planner.undoOne' | t: { summary: delay.summary }"
                (click)="delays.undo(delay.id)"
              >
                {{ 'common.undo' | t }}
              </ion-button>
            </div>
          }
        </section>
      }
      <app-session-picker
        data-landing
        [heading]="'planner.which' | t"
        [offers]="offers"
        (chosen)="choose($event)"
      >
        <app-empty [heading]="'planner.noSession' | t" [text]="'planner.noSessionText' | t" [icon]="icon" />
      </app-session-picker>
    </app-page>
  `,
  styles: `
    ion-button {
      flex: none;
    }
  `,
})
export class RunningLatePage {
  protected readonly delays = inject(Delays);
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  private readonly dialogs = inject(Dialogs);
  private readonly sheets = inject(Sheets);

  protected readonly icon = timerOutline;
  protected readonly offers = (_: Session, over: boolean): boolean => !over;
  protected readonly undoable = computed(() =>
    (this.delays.latest.value() ?? []).filter(({ undone }) => !undone).slice(0, DELAYS_SHOWN),
  );

  protected async choose({ id }: Session): Promise<void> {
    const outcome = await this.sheets.open<DelayOutcome>(t('planner.howLate'), DelayFormComponent, {
      sessionId: id,
    });
    const delayId = outcome?.id;
    if (!delayId) return;
    this.dialogs.toast(outcome.heldBack ? t('planner.saved') : t('planner.out'), {
      action: { label: t('common.undo'), run: () => this.delays.undo(delayId) },
    });
    await this.delays.reload();
  }
}
