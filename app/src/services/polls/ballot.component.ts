import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Poll } from '@core/types/api/polls';
import { percentages } from '@core/utils/live/percentages';
import { RadioGroupDirective } from '../../lib/ui/choice.directives';
import { SayPipe, TPipe } from '../../lib/i18n/t.pipe';
import { RadioDirective } from '../../lib/ui/radio.directive';
import { RowDirective } from '../../lib/ui/row.directive';
import { votesIn } from '../../utils/live/poll-labels';
import type { LiveSession } from '../live-session/live-session';
import { PollBarComponent } from './poll-bar.component';
import { Voting } from './voting.service';
import { TextLangPipe } from '../../lib/data/text-lang.pipe';

/** The open poll. One tap votes, and the bars show once the server has the vote. */
@Component({
  selector: 'app-ballot',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    RadioGroupDirective,
    PollBarComponent,
    RadioDirective,
    RowDirective,
    SayPipe,
    TPipe,
    TextLangPipe,
  ],
  host: { class: 'stack pad' },
  template: `
    <p class="cluster">
      @if (live().closed()) {
        <span class="badge">{{ 'polls.notTaking' | t }}</span>
      } @else {
        <span class="badge live">{{ 'polls.isOpen' | t }}</span>
      }
      <span class="label">{{ votes() | say }}</span>
    </p>
    <h2 class="title said" dir="auto" [attr.lang]="poll() | textLang: 'question'">{{ poll().question }}</h2>
    <ion-radio-group
      class="stack tight"
      [attr.aria-label]="poll().question"
      [value]="choice()"
      (ionChange)="vote($event.detail.value)"
    >
      @for (option of poll().options; track option.id) {
        <div appRow>
          <ion-radio
            label-placement="end"
            justify="start"
            class="option"
            [class.chosen]="option.id === choice()"
            [value]="option.id"
            [disabled]="!live().accepting()"
          >
            <app-poll-bar [text]="option.text" [share]="counted() ? shares()[option.id] : undefined" />
          </ion-radio>
        </div>
      }
    </ion-radio-group>
    <p class="meta" role="status">
      @if (voting.delayed(poll().id)) {
        {{ 'polls.delayed' | t }}
      } @else if (unsent()) {
        {{ 'polls.sending' | t }}
      } @else if (live().closed()) {
        {{ counted() ? ('polls.counted' | t) : '' }}
      } @else if (counted()) {
        {{ 'polls.countedChange' | t }}
      } @else {
        {{ 'polls.chooseOne' | t }}
      }
    </p>
  `,
  styles: `
    .option {
      min-block-size: 40px;
      padding: var(--s3);
      border: 1px solid var(--edge);
      border-radius: var(--radius);
      font-weight: 600;
      cursor: pointer;
      --fill: var(--edge);
    }
    .option:active {
      background: var(--pressed);
    }
    .option[aria-disabled='true'] {
      border-color: var(--rule);
      background: none;
      cursor: default;
    }
    .option.chosen {
      border-color: var(--accent);
      box-shadow: inset 0 0 0 1px var(--accent);
      --fill: var(--accent);
    }
  `,
})
export class BallotComponent {
  readonly live = input.required<LiveSession>();
  readonly poll = input.required<Poll>();

  protected readonly voting = inject(Voting);
  protected readonly unsent = computed(() => this.voting.unsent(this.poll().id));
  protected readonly choice = computed(() => this.unsent() ?? this.counted());
  protected readonly counted = computed(() => this.voting.counted(this.live(), this.poll().id));
  protected readonly shares = computed(() => percentages(this.poll().counts));
  protected readonly votes = computed(() => votesIn(this.poll()));

  protected vote(optionId: string): void {
    const option = this.poll().options.find(({ id }) => id === optionId);
    if (option) this.voting.vote(this.poll(), option);
  }
}
