import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Poll } from '@core/types/api/polls';
import { percentages } from '@core/utils/live/percentages';
import { TPipe } from '../../lib/i18n/t.pipe';
import { PollBarComponent } from './poll-bar.component';

@Component({
  selector: 'app-poll-results',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [PollBarComponent, TPipe],
  host: { role: 'list' },
  template: `
    @for (option of poll().options; track option.id) {
      <app-poll-bar
        role="listitem"
        [text]="option.text"
        [share]="poll().state === 'draft' ? undefined : shares()[option.id]"
      >
        @if (option.id === choice()) {
          <span class="badge go">{{ 'polls.yourVote' | t }}</span>
        }
      </app-poll-bar>
    }
  `,
  styles: `
    :host {
      display: grid;
      gap: 0.75em;
    }
  `,
})
export class PollResultsComponent {
  readonly poll = input.required<Poll>();
  readonly choice = input<string>();

  protected readonly shares = computed(() => percentages(this.poll().counts));
}
