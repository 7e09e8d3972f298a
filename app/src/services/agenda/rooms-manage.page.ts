import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import type { Room } from '@core/types/api/agenda';
import { countOf } from '@core/utils/count-of';
import { chevronForward, easelOutline } from 'ionicons/icons';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { NewButtonComponent } from '../../lib/ui/new-button.component';
import { PageComponent } from '../../lib/ui/page.component';
import { Sheets } from '../../lib/ui/sheets';
import { tally } from '../../utils/tally';
import { Agenda } from './agenda.service';
import { RoomFormComponent } from './room-form.component';

@Component({
  selector: 'app-rooms-manage',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [EmptyComponent, IconComponent, LoadStateComponent, NewButtonComponent, PageComponent],
  template: `
    <app-page heading="Rooms">
      <button actions type="button" appNew="room" (click)="edit()"></button>
      @for (room of agenda.rooms(); track room.id) {
        <button type="button" class="row" (click)="edit(room)">
          <span class="row-main">
            <span class="row-title">{{ room.name }}</span>
            <span class="row-meta"
              >{{ countOf(uses().get(room.id) ?? 0, 'session') }} ·
              {{ room.floorId ? 'On the map' : 'Not on the map' }}</span
            >
          </span>
          <app-icon [icon]="icons.chevronForward" />
        </button>
      } @empty {
        @if (agenda.roomSource.state() === 'ready') {
          <app-empty
            heading="No rooms yet"
            text="Add the places where sessions are held. An imported programme brings its own."
            [icon]="icons.easelOutline"
          />
        } @else {
          <app-load-state [source]="agenda.roomSource" />
        }
      }
    </app-page>
  `,
})
export class RoomsManagePage {
  protected readonly agenda = inject(Agenda);
  private readonly sheets = inject(Sheets);

  protected readonly icons = { chevronForward, easelOutline };
  protected readonly countOf = countOf;
  protected readonly uses = computed(() => tally(this.agenda.sessions().map(({ roomId }) => roomId)));

  protected edit(room?: Room): void {
    void this.sheets.open(room ? 'Edit room' : 'New room', RoomFormComponent, {
      room,
      sessions: this.uses().get(room?.id ?? '') ?? 0,
    });
  }
}
