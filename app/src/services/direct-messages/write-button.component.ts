import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { chatbubbleOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Button } from '../../lib/ui/button.directive';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { Meetings } from '../meetings/meetings.service';

/** On the profile of a connection, or of someone with whom the user has an accepted meeting. */
@Component({
  selector: 'app-write-button',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, IconComponent, LinkDirective, TPipe],
  template: `
    @if (connected() || meeting()) {
      <ion-button fill="outline" expand="block" [appLink]="'messages/' + personId()">
        <app-icon slot="start" [icon]="icon" />{{ 'messages.write' | t }}
      </ion-button>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class WriteButtonComponent {
  readonly personId = input.required<string>();
  readonly connected = input.required<boolean>();

  private readonly meetings = inject(Meetings);
  protected readonly icon = chatbubbleOutline;
  protected readonly meeting = computed(() =>
    this.meetings.accepted().some(({ person }) => person?.id === this.personId()),
  );
}
