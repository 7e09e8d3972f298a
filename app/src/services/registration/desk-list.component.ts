import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import type { DeskPerson } from '@core/types/api/help-desk';
import { qrCodeOutline } from 'ionicons/icons';
import { Credentials } from '../../lib/net/credentials';
import { Button } from '../../lib/ui/button.directive';
import { IconComponent } from '../../lib/ui/icon.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { nameOf, signInObstacle } from '../../utils/registration/desk-person';
import { StandingComponent } from './standing.component';

/** People as rows on a phone and as a table on a laptop, each with a sign-in one tap away. */
@Component({
  selector: 'app-desk-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, IconComponent, RowDirective, StandingComponent, SteadyPipe],
  template: `
    <ul class="rows if-narrow">
      @for (person of people() | steady; track person.id) {
        <li [appRow]="person" class="row">
          <span class="row-main">
            <button type="button" class="row-link row-title" (click)="opened.emit(person)">
              {{ nameOf(person) }}
            </button>
            @if (person.organisation) {
              <span class="row-meta">{{ person.organisation }}</span>
            }
            @if (person.name) {
              <span class="row-meta">{{ person.email }}</span>
            }
            <app-standing [person]="person" />
          </span>
          @if (canSignIn(person)) {
            <ion-button fill="outline" [label]="'Sign in ' + nameOf(person)" (click)="signIn.emit(person)">
              <app-icon [icon]="qr" />
            </ion-button>
          }
        </li>
      }
    </ul>
    <div class="table-wrap if-wide">
      <table class="table linked">
        <thead>
          <tr>
            <th scope="col">Name</th>
            <th scope="col">Organisation</th>
            <th scope="col">E-mail</th>
            <th scope="col">Standing</th>
            <th scope="col"><span class="sr-only">Sign in</span></th>
          </tr>
        </thead>
        <tbody>
          @for (person of people() | steady; track person.id) {
            <tr [appRow]="person">
              <td>
                <button type="button" class="row-link" (click)="opened.emit(person)">
                  {{ nameOf(person) }}
                </button>
              </td>
              <td>{{ person.organisation }}</td>
              <td class="muted">{{ person.email }}</td>
              <td><app-standing [person]="person" /></td>
              <td>
                @if (canSignIn(person)) {
                  <ion-button
                    fill="clear"
                    size="small"
                    [label]="'Sign in ' + nameOf(person)"
                    (click)="signIn.emit(person)"
                  >
                    <app-icon slot="start" [icon]="qr" />Sign in
                  </ion-button>
                }
              </td>
            </tr>
          }
        </tbody>
      </table>
    </div>
  `,
  styles: `
    .row-main,
    td {
      overflow-wrap: anywhere;
    }
    .row-link {
      text-align: start;
    }
    .table td {
      padding-block: 2px;
    }
    /* Set widths keep the columns still from one search to the next. */
    th:nth-child(-n + 2) {
      width: 20%;
    }
    th:nth-child(3) {
      width: 28%;
    }
    td:last-child {
      width: 0;
      white-space: nowrap;
    }
    .row app-standing {
      margin-top: 2px;
    }
    .row ion-button {
      flex: none;
      min-height: 52px;
      --padding-inline: var(--s3);
      --padding-block: 0;
      font-size: 22px;
    }
  `,
})
export class DeskListComponent {
  readonly people = input.required<DeskPerson[]>();
  readonly opened = output<DeskPerson>();
  readonly signIn = output<DeskPerson>();

  private readonly isOrganiser = inject(Credentials).isOrganiser;
  protected readonly nameOf = nameOf;
  protected readonly qr = qrCodeOutline;

  protected canSignIn(person: DeskPerson): boolean {
    return !signInObstacle(person, this.isOrganiser());
  }
}
