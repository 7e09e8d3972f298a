import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Connection } from '@core/types/api/people';
import { Connectivity } from '../../lib/net/connectivity';
import { Button } from '../../lib/ui/button.directive';
import { Connections } from './connections.service';

@Component({
  selector: 'app-answer-buttons',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button],
  host: {
    class: 'cluster',
    role: 'group',
    '[attr.aria-label]': '"Request from " + request().person.displayName',
  },
  template: `
    <ion-button [disabled]="disabled()" (click)="connections.accept(request())"> Accept </ion-button>
    <ion-button fill="outline" [disabled]="disabled()" (click)="connections.decline(request())">
      Decline
    </ion-button>
  `,
  styles: `
    ion-button {
      flex: 1 1 40%;
    }
  `,
})
export class AnswerButtonsComponent {
  readonly request = input.required<Connection>();

  private readonly online = inject(Connectivity).online;
  protected readonly connections = inject(Connections);
  protected readonly disabled = computed(
    () => !this.online() || this.connections.isBusy(this.request().person.id),
  );
}
