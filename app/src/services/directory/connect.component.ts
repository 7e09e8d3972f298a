import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { PersonProfile } from '@core/types/api/people';
import { checkmark, personAddOutline, timeOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Clock } from '../../lib/net/clock';
import { Connectivity } from '../../lib/net/connectivity';
import { Button } from '../../lib/ui/button.directive';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { AnswerButtonsComponent } from './answer-buttons.component';
import { Connections } from './connections.service';

/** The four states of a connection: Connect, Pending, Accept or Decline, and Connected. */
@Component({
  selector: 'app-connect',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AnswerButtonsComponent, Button, ForumTimePipe, IconComponent, TPipe],
  hostDirectives: [RowDirective],
  host: { class: 'stack tight' },
  template: `
    @let link = connection();
    @let busy = connections.isBusy(person().id);
    @if (link?.state === 'accepted') {
      <p class="state go"><app-icon [icon]="icons.checkmark" />{{ 'people.connected' | t }}</p>
    } @else if (link && link.state === 'pending') {
      @if (link.fromUserId === person().id) {
        <p class="notice cue">{{ 'people.wantsToConnectNotice' | t: { name: person().displayName } }}</p>
        <app-answer-buttons [request]="link" />
      } @else {
        <div class="cluster">
          <p class="state cue"><app-icon [icon]="icons.timeOutline" />{{ 'people.pending' | t }}</p>
          <ion-button fill="clear" [disabled]="busy || !online()" (click)="connections.remove(link)">
            {{ 'people.withdraw' | t }}
          </ion-button>
        </div>
      }
    } @else {
      <ion-button
        expand="block"
        [disabled]="!online() || !person().acceptsConnections || waitUntil() !== null"
        [busy]="busy"
        (click)="connections.request(person().id)"
      >
        <app-icon slot="start" [icon]="icons.personAddOutline" />{{ 'people.connect' | t }}
      </ion-button>
      @if (waitUntil(); as time) {
        <p class="meta">
          {{ 'people.askAgainFrom' | t: { moment: time | forumTime: 'zoned' } }}
        </p>
      } @else if (online() && !person().acceptsConnections) {
        <p class="meta">{{ 'people.noRequestsTaken' | t }}</p>
      }
    }
  `,
  styles: `
    .state {
      display: flex;
      flex: 1 1 auto;
      align-items: center;
      justify-content: center;
      gap: var(--s2);
      min-height: 48px;
      padding-inline: var(--s4);
      border-radius: var(--radius);
      background: color-mix(in srgb, currentColor 10%, var(--ground));
      font-weight: 600;
    }
    .go {
      color: var(--go);
    }
    .state.cue {
      color: var(--cue);
    }
  `,
})
export class ConnectComponent {
  readonly person = input.required<PersonProfile>();

  private readonly clock = inject(Clock);

  protected readonly connections = inject(Connections);
  protected readonly online = inject(Connectivity).online;
  protected readonly icons = { checkmark, personAddOutline, timeOutline };
  protected readonly connection = computed(() => this.connections.byPerson().get(this.person().id));
  protected readonly waitUntil = computed(() => {
    const until = this.person().connectAgainAt;
    return until && Date.parse(until) > this.clock.time() ? until : null;
  });
}
