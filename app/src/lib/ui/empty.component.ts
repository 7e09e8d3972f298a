import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { IconComponent } from './icon.component';

/** A test card with a title, a sentence and, as content, the next action. */
@Component({
  selector: 'app-empty',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent],
  template: `
    <div class="card">
      <span><app-icon [icon]="icon()" /></span>
    </div>
    <h2>{{ heading() }}</h2>
    @if (text()) {
      <p class="muted">{{ text() }}</p>
    }
    <ng-content />
  `,
  styles: `
    :host {
      display: flex;
      flex-direction: column;
      align-items: center;
      gap: var(--s3);
      max-width: 26rem;
      margin-inline: auto;
      padding: 48px var(--s4) var(--s6);
      text-align: center;
      text-wrap: balance;
    }
    .card {
      display: grid;
      place-items: center;
      width: 126px;
      height: 78px;
      margin-bottom: var(--s2);
      border-bottom: 10px solid #2b333f;
      border-radius: var(--radius);
      background: var(--colour-bars);
    }
    @container (max-width: 17rem) {
      .card {
        display: none;
      }
    }
    span {
      display: grid;
      place-items: center;
      width: 44px;
      height: 44px;
      border-radius: 50%;
      background: var(--console);
      color: var(--on-console);
      font-size: 18px;
    }
    p {
      margin-bottom: var(--s1);
    }
    h2 {
      font-size: calc(1rem + 2px);
    }
  `,
})
export class EmptyComponent {
  readonly icon = input.required<string>();
  readonly heading = input.required<string>();
  readonly text = input<string>();
}
