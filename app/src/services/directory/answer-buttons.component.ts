import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Connection } from '@core/types/api/people';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Connectivity } from '../../lib/net/connectivity';
import { Button } from '../../lib/ui/button.directive';
import { Connections } from './connections.service';

@Component({
  selector: 'app-answer-buttons',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, TPipe],
  host: {
    class: 'cluster',
    role: 'group',
    '[attr.aria-label]': 'label()',
  },
  template: `
    <ion-button [disabled]="disabled()" (click)="connections.accept(request())">
      {{ 'people.accept' | t }}
    </ion-button>
    <ion-button fill="outline" [disabled]="disabled()" (click)="connections.decline(request())">
      {{ 'people.decline' | t }}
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
  protected readonly label = computed(() =>
    t('people.requestFrom', { name: this.request().person.displayName }),
  );
  protected readonly disabled = computed(
    () => !this.online() || this.connections.isBusy(this.request().person.id),
  );
}
