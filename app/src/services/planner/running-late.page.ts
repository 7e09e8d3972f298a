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
import { DelayFormComponent } from './delay-form.component';
import { Delays } from './delays.service';

const DELAYS_SHOWN = 3;

@Component({
  selector: 'app-running-late',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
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
    <app-page appKeepFocus heading="Running late" [eyebrow]="zoneLabel()">
      @if (undoable().length > 0) {
        <section>
          <h2 class="strip" data-landing>Latest delays</h2>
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
                [label]="'Undo: ' + delay.summary"
                (click)="delays.undo(delay.id)"
              >
                Undo
              </ion-button>
            </div>
          }
        </section>
      }
      <app-session-picker
        data-landing
        heading="Which session is late?"
        [offers]="offers"
        (chosen)="choose($event)"
      >
        <app-empty
          heading="No session to delay"
          text="Sessions are listed here until 15 minutes after they end."
          [icon]="icon"
        />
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
    const outcome = await this.sheets.open<DelayOutcome>('How late is it?', DelayFormComponent, {
      sessionId: id,
    });
    const delayId = outcome?.id;
    if (!delayId) return;
    this.dialogs.toast(outcome.heldBack ? 'The new times are saved.' : 'The new times are out.', {
      action: { label: 'Undo', run: () => this.delays.undo(delayId) },
    });
    await this.delays.reload();
  }
}
