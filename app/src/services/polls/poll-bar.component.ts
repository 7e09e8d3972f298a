import { ChangeDetectionStrategy, Component, input } from '@angular/core';

/** An option's text with its share of the votes as a level meter; with no `share`, the text alone. */
@Component({
  selector: 'app-poll-bar',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <span class="said" dir="auto">{{ text() }} <ng-content /></span>
    @if (share() !== undefined) {
      <span class="mono">{{ share() }}%</span>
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
    .meter {
      grid-column: 1 / -1;
      height: var(--meter-height, 8px);
    }
  `,
})
export class PollBarComponent {
  readonly text = input.required<string>();
  readonly share = input<number>();
}
