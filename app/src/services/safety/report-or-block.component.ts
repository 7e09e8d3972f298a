import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { TPipe } from '../../lib/i18n/t.pipe';
import { FlagButtonComponent } from './flag-button.component';
import { Safety } from './safety.service';

/** Goes beside whatever someone sent. It works whether or not their profile can be seen or their account exists. */
@Component({
  selector: 'app-report-or-block',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FlagButtonComponent, TPipe],
  template: `
    <app-flag-button
      [label]="'safety.reportOrBlockName' | t: { name: name() }"
      (pressed)="safety.reportOrBlock({ id: userId(), displayName: name() }, text() ?? undefined)"
    />
  `,
})
export class ReportOrBlockComponent {
  readonly userId = input.required<string>();
  readonly name = input.required<string>();
  readonly text = input<string | null>();

  protected readonly safety = inject(Safety);
}
