import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import type { Room } from '@core/types/api/agenda';
import { countOf } from '@core/utils/text/count-of';
import { easelOutline } from 'ionicons/icons';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { NewButtonComponent } from '../../lib/ui/new-button.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { Sheets } from '../../lib/ui/sheets';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { tally } from '../../utils/lists/tally';
import { Agenda } from '../programme/agenda.service';
import { RoomFormComponent } from './room-form.component';
import { TPipe } from '../../lib/i18n/t.pipe';

@Component({
  selector: 'app-rooms-manage',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
    Button,
    EmptyComponent,
    LinkDirective,
    LoadStateComponent,
    NewButtonComponent,
    PageComponent,
    RowDirective,
    SteadyPipe,
  ],
  template: `
    <app-page wide heading="Rooms" [refreshes]="[]">
      <app-new-button actions [label]="'common.newRoom' | t" (click)="edit()" />
      @if (agenda.rooms().length > 0) {
        <table class="table linked">
          <thead>
            <tr>
              <th>Room</th>
              <th class="if-wide number">Sessions</th>
              <th class="if-wide">Map</th>
            </tr>
          </thead>
          <tbody>
            @for (room of agenda.rooms() | steady; track room.id) {
              @let sessions = uses().get(room.id) ?? 0;
              @let map = room.floorId ? 'On the map' : 'Not on the map';
              <tr [appRow]="room">
                <td>
                  <button type="button" class="row-link" (click)="edit(room)">{{ room.name }}</button>
                  <div class="meta if-narrow">{{ countOf(sessions, 'session') }} · {{ map }}</div>
                </td>
                <td class="if-wide number">{{ sessions }}</td>
                <td class="if-wide">
                  <span class="badge" [class.go]="room.floorId">{{ map }}</span>
                </td>
              </tr>
            }
          </tbody>
        </table>
      } @else if (agenda.roomSource.state() === 'ready') {
        <app-empty
          heading="No rooms yet"
          text="Add the places where sessions are held. An imported programme brings its own."
          [icon]="icon"
        >
          <ion-button appLink="import-agenda">Import agenda</ion-button>
        </app-empty>
      } @else {
        <app-load-state [source]="agenda.roomSource" />
      }
    </app-page>
  `,
})
export class RoomsManagePage {
  protected readonly agenda = inject(Agenda);
  private readonly sheets = inject(Sheets);

  protected readonly icon = easelOutline;
  protected readonly countOf = countOf;
  protected readonly uses = computed(() => tally(this.agenda.sessions().map(({ roomId }) => roomId)));

  protected edit(room?: Room): void {
    void this.sheets.open(room ? 'Edit room' : 'New room', RoomFormComponent, {
      room,
      sessions: this.uses().get(room?.id ?? '') ?? 0,
    });
  }
}
