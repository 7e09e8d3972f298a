import { ChangeDetectionStrategy, Component } from '@angular/core';
import { shareOutline } from 'ionicons/icons';
import { IconComponent } from '../../lib/ui/icon.component';

@Component({
  selector: 'app-install-steps',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent],
  template: `
    <ol class="stack tight">
      <li>Tap <b>Share</b> <app-icon [icon]="share" /> in the browser's menu.</li>
      <li>Choose <b>Add to Home Screen</b>.</li>
      <li>Open the app from there, and sign in with the code from the e-mail. Your stars come with you.</li>
    </ol>
  `,
  styles: `
    ol {
      padding-left: 1.75em;
    }
    li::marker {
      color: var(--muted);
      font: 600 0.875rem var(--mono);
    }
    app-icon {
      color: var(--accent);
      margin-left: var(--s1);
      vertical-align: text-bottom;
    }
  `,
})
export class InstallStepsComponent {
  protected readonly share = shareOutline;
}
