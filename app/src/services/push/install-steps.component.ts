import { ChangeDetectionStrategy, Component } from '@angular/core';
import { shareOutline } from 'ionicons/icons';
import { IconComponent } from '../../lib/ui/icon.component';
import { TPipe } from '../../lib/i18n/t.pipe';

@Component({
  selector: 'app-install-steps',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, TPipe],
  template: `
    <ol class="stack tight">
      <li>{{ 'notifications.stepShare' | t }} <app-icon [icon]="share" /></li>
      <li>{{ 'notifications.stepAdd' | t }}</li>
      <li>{{ 'notifications.stepOpen' | t }}</li>
    </ol>
  `,
  styles: `
    ol {
      padding-inline-start: 1.75em;
    }
    li::marker {
      color: var(--muted);
      font: 600 0.875rem var(--mono);
    }
    app-icon {
      color: var(--accent);
      margin-inline-start: var(--s1);
      vertical-align: text-bottom;
    }
  `,
})
export class InstallStepsComponent {
  protected readonly share = shareOutline;
}
