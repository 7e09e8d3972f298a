import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import type { DeskPerson } from '@core/types/api/help-desk';
import { Api } from '../../lib/net/api';
import { loader } from '../../lib/data/resource';
import { Button } from '../../lib/ui/button.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { Sheets } from '../../lib/ui/sheets';
import { ShownSignInComponent } from '../account/shown-sign-in.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { PrintBadgeButtonComponent } from './print-badge-button.component';

@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, Button, LoadStateComponent, PrintBadgeButtonComponent, ShownSignInComponent],
  template: `
    @if (pass.value(); as shown) {
      <div class="stack pad">
        <app-shown-sign-in
          [scanHint]="'helpDesk.scanHint' | t"
          [typeHint]="'helpDesk.typeHint' | t"
          [shown]="shown"
          (used)="markSignedIn()"
          (renew)="pass.reload()"
        >
          {{ 'helpDesk.told' | t }}
        </app-shown-sign-in>
        <ion-button expand="block" (click)="sheets.close(true)">{{ 'helpDesk.next' | t }}</ion-button>
        <app-print-badge-button [personId]="person().id" />
      </div>
    } @else {
      <app-load-state [offlineText]="'helpDesk.signInOffline' | t" [source]="pass" />
    }
  `,
})
export class DeskSignInSheet {
  readonly person = input.required<DeskPerson>();
  readonly changed = input.required<(person: DeskPerson) => void>();

  private readonly api = inject(Api);

  protected readonly sheets = inject(Sheets);
  protected readonly pass = loader(() =>
    this.api.call('POST /desk/people/:id/sign-in', { params: { id: this.person().id } }),
  );

  protected markSignedIn(): void {
    this.changed()({ ...this.person(), signedIn: true });
  }
}
