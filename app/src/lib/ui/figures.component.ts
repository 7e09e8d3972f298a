import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { LocalNumberPipe } from '../i18n/number.pipe';

export interface Figure {
  label: string;
  value: number;
  /** A colour, shown while the value is not zero. */
  tone: string;
}

/** A few large counts side by side. */
@Component({
  selector: 'app-figures',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [LocalNumberPipe],
  template: `
    <dl>
      @for (figure of figures(); track figure.label) {
        <div [style.--tone]="figure.value ? figure.tone : null">
          <dt class="label">{{ figure.label }}</dt>
          <dd class="mono">{{ figure.value | localNumber }}</dd>
        </div>
      }
    </dl>
  `,
  styles: `
    dl {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(min(5.5rem, 100%), 1fr));
      gap: var(--s3) var(--s2);
    }
    div {
      padding-top: var(--s1);
      border-top: 3px solid var(--tone, var(--rule));
    }
    dd {
      color: var(--tone, var(--muted));
      font-size: var(--text-display);
      line-height: 1.2;
    }
  `,
})
export class FiguresComponent {
  readonly figures = input.required<Figure[]>();
}
