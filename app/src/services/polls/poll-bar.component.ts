import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { wording } from '../../lib/i18n/wording';

/** An option's text with its share of the votes as a bar; with no `share`, the text alone. */
@Component({
  selector: 'app-poll-bar',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <span class="said" dir="auto">{{ text() }} <ng-content /></span>
    @let percent = share();
    @if (percent !== undefined) {
      <span class="mono">{{ wording().percent(percent) }}</span>
      <span class="meter" [style.--value]="share()"></span>
    }
  `,
  styles: `
    :host {
      display: grid;
      flex: 1;
      grid-template-columns: minmax(0, 1fr) auto;
      align-items: end;
      gap: 0.35em 0.75em;
      min-width: 0;
      line-height: 1.25;
    }
    .said {
      justify-self: start;
      max-width: 100%;
    }
    .meter {
      grid-column: 1 / -1;
      height: var(--meter-height, 8px);
    }
  `,
})
export class PollBarComponent {
  readonly text = input.required<string>();
  readonly share = input<number>();

  protected readonly wording = wording;
}
