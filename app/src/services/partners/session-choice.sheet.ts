import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Sheets } from '../../lib/ui/sheets';
import type { Session } from '../../types/agenda';
import { SessionPickerComponent } from '../programme/session-picker.component';

/** Closes with the session that was chosen. */
@Component({
  selector: 'app-session-choice-sheet',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [SessionPickerComponent, TPipe],
  template: `
    <app-session-picker
      [heading]="'programme.sessions' | t"
      [offers]="offers"
      (chosen)="sheets.close($event)"
    >
      <p class="pad muted">{{ 'partnersManage.noSessions' | t }}</p>
    </app-session-picker>
  `,
})
export class SessionChoiceSheet {
  readonly taken = input.required<string[]>();

  protected readonly sheets = inject(Sheets);
  protected readonly offers = ({ id }: Session): boolean => !this.taken().includes(id);
}
