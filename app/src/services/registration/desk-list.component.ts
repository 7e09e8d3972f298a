import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import type { DeskPerson } from '@core/types/api/help-desk';
import { qrCodeOutline } from 'ionicons/icons';
import { Credentials } from '../../lib/net/credentials';
import { Button } from '../../lib/ui/button.directive';
import { IconComponent } from '../../lib/ui/icon.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { nameOf, signInObstacle } from '../../utils/registration/desk-person';
import { TPipe } from '../../lib/i18n/t.pipe';
import { StandingComponent } from './standing.component';

/** People as rows on a phone and as a table on a laptop, each with a sign-in one tap away. */
@Component({
  selector: 'app-desk-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, Button, IconComponent, RowDirective, StandingComponent, SteadyPipe],
  template: `
    <ul class="rows if-narrow">
      @for (person of people() | steady; track person.id) {
        <li [appRow]="person" class="row">
          <span class="row-main">
            <button type="button" class="row-link row-title" (click)="opened.emit(person)">
              <bdi>{{ nameOf(person) }}</bdi>
            </button>
            @if (person.organisation) {
              <span class="row-meta"
                ><bdi>{{ person.organisation }}</bdi></span
              >
            }
            @if (person.name) {
              <span class="row-meta"
                ><bdi>{{ person.email }}</bdi></span
              >
            }
            <app-standing [person]="person" />
          </span>
          @if (canSignIn(person)) {
            <ion-button
              fill="outline"
              [label]="'helpDesk.signInPerson' | t: { name: nameOf(person) }"
              (click)="signIn.emit(person)"
            >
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
            <th scope="col">{{ 'helpDesk.name' | t }}</th>
            <th scope="col">{{ 'helpDesk.organisation' | t }}</th>
            <th scope="col">{{ 'helpDesk.email' | t }}</th>
            <th scope="col">{{ 'helpDesk.standing' | t }}</th>
            <th scope="col">
              <span class="sr-only">{{ 'helpDesk.signIn' | t }}</span>
            </th>
          </tr>
        </thead>
        <tbody>
          @for (person of people() | steady; track person.id) {
            <tr [appRow]="person">
              <td>
                <button type="button" class="row-link" (click)="opened.emit(person)">
                  <bdi>{{ nameOf(person) }}</bdi>
                </button>
              </td>
              <td>
                <bdi>{{ person.organisation }}</bdi>
              </td>
              <td class="muted">
                <bdi>{{ person.email }}</bdi>
              </td>
              <td><app-standing [person]="person" /></td>
              <td>
                @if (canSignIn(person)) {
                  <ion-button
                    fill="clear"
                    size="small"
                    [label]="'helpDesk.signInPerson' | t: { name: nameOf(person) }"
                    (click)="signIn.emit(person)"
                  >
                    <app-icon slot="start" [icon]="qr" />{{ 'helpDesk.signIn' | t }}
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
