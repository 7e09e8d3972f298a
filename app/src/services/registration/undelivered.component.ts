import { ChangeDetectionStrategy, Component, input, signal } from '@angular/core';
import type { InvitationStatus } from '@core/types/api/participants';
import { Button } from '../../lib/ui/button.directive';
import { LinkDirective } from '../../lib/ui/link.directive';
import { TPipe } from '../../lib/i18n/t.pipe';

const FIRST_SHOWN = 5;

/** The people whose invitation bounced. Each opens at the help desk, where the address can be corrected. */
@Component({
  selector: 'app-undelivered',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, Button, LinkDirective],
  template: `
    <h2 class="strip">
      {{ 'invitationsPage.undelivered' | t }} <span>{{ count() }}</span>
    </h2>
    <p class="row meta">{{ 'invitationsPage.undeliveredText' | t }}</p>
    <ul class="rows">
      @for (person of people().slice(0, limit()); track person.id) {
        <li>
          <a class="row" [appLink]="'desk?person=' + person.id">
            <span class="row-main">
              <span class="row-title" dir="auto">{{ person.name ?? person.email }}</span>
              @if (person.name) {
                <span class="row-meta"
                  ><bdi>{{ person.email }}</bdi></span
                >
              }
              <span class="row-meta error">{{ person.reason }}</span>
            </span>
          </a>
        </li>
      }
    </ul>
    @if (people().length > limit()) {
      <div class="pad">
        <ion-button fill="outline" expand="block" (click)="limit.set(people().length)">{{
          'helpDesk.showMore' | t
        }}</ion-button>
      </div>
    } @else if (count() > people().length) {
      <p class="row meta">
        {{ 'invitationsPage.firstUndelivered' | t: { count: people().length } }}
      </p>
    }
  `,
  styles: `
    .strip {
      position: static;
    }
    .row-main {
      overflow-wrap: anywhere;
    }
  `,
})
export class UndeliveredComponent {
  readonly count = input.required<number>();
  readonly people = input.required<InvitationStatus['undelivered']>();

  protected readonly limit = signal(FIRST_SHOWN);
}
