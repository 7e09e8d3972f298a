import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Connection } from '@core/types/api/people';
import { Connectivity } from '../../lib/net/connectivity';
import { Connections } from './connections.service';

@Component({
  selector: 'app-answer-buttons',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: {
    class: 'cluster',
    role: 'group',
    '[attr.aria-label]': '"Request from " + request().person.displayName',
  },
  template: `
    <button type="button" class="btn primary" [disabled]="disabled()" (click)="connections.accept(request())">
      Accept
    </button>
    <button type="button" class="btn" [disabled]="disabled()" (click)="connections.decline(request())">
      Decline
    </button>
  `,
  styles: `
    .btn {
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
