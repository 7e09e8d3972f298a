import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import type { Room } from '@core/types/api/agenda';
import { easelOutline } from 'ionicons/icons';
import { t } from '../../lib/i18n/wording';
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
    <app-page wide [heading]="'programme.rooms' | t" [refreshes]="[]">
      <app-new-button actions [label]="'common.newRoom' | t" (click)="edit()" />
      @if (agenda.rooms().length > 0) {
        <table class="table linked">
          <thead>
            <tr>
              <th>{{ 'programme.room' | t }}</th>
              <th class="if-wide number">{{ 'programme.sessions' | t }}</th>
              <th class="if-wide">{{ 'venue.map' | t }}</th>
            </tr>
          </thead>
          <tbody>
            @for (room of agenda.rooms() | steady; track room.id) {
              @let sessions = uses().get(room.id) ?? 0;
              @let map = room.floorId ? ('agenda.onMap' | t) : ('agenda.notOnMap' | t);
              <tr [appRow]="room">
                <td>
                  <button type="button" class="row-link" (click)="edit(room)">
                    <bdi>{{ room.name }}</bdi>
                  </button>
                  <div class="meta if-narrow">{{ 'agenda.count' | t: { count: sessions } }} · {{ map }}</div>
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
        <app-empty [heading]="'agenda.noRooms' | t" [text]="'agenda.noRoomsText' | t" [icon]="icon">
          <ion-button appLink="import-agenda">{{ 'agenda.import' | t }}</ion-button>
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

  protected readonly uses = computed(() => tally(this.agenda.sessions().map(({ roomId }) => roomId)));

  protected edit(room?: Room): void {
    void this.sheets.open(room ? t('agenda.editRoom') : t('common.newRoom'), RoomFormComponent, {
      room,
      sessions: this.uses().get(room?.id ?? '') ?? 0,
    });
  }
}
