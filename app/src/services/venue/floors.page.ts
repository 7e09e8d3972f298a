import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { mapOutline } from 'ionicons/icons';
import type { Floor } from '@core/types/api/venue';
import { t } from '../../lib/i18n/wording';
import { Navigation } from '../../lib/navigation/navigation';
import { ArrangeListComponent } from '../../lib/ui/arrange-list.component';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { NewButtonComponent } from '../../lib/ui/new-button.component';
import { PageComponent } from '../../lib/ui/page.component';
import { Sheets } from '../../lib/ui/sheets';
import { Agenda } from '../programme/agenda.service';
import { FloorNameComponent } from './floor-name.component';
import { FloorPlanEdits } from './floor-plan-edits.service';
import { Venue } from './venue.service';
import { TPipe } from '../../lib/i18n/t.pipe';

@Component({
  selector: 'app-floors',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
    ArrangeListComponent,
    Button,
    EmptyComponent,
    LoadStateComponent,
    NewButtonComponent,
    PageComponent,
  ],
  template: `
    <app-page [heading]="'venue.floorPlans' | t" [refreshes]="[]">
      <app-new-button actions [label]="'common.newFloor' | t" (click)="add()" />
      @if (venue.source.state() !== 'ready') {
        <app-load-state [source]="venue.source" />
      } @else if (items().length) {
        <app-arrange-list [items]="items()" [order]="order" />
      } @else {
        <app-empty [heading]="'venue.noFloors' | t" [text]="'venue.noFloorsText' | t" [icon]="icon">
          <ion-button (click)="add()">{{ 'venue.addFirst' | t }}</ion-button>
        </app-empty>
      }
    </app-page>
  `,
})
export class FloorsPage {
  private readonly agenda = inject(Agenda);
  private readonly navigation = inject(Navigation);
  private readonly sheets = inject(Sheets);

  protected readonly venue = inject(Venue);
  protected readonly order = inject(FloorPlanEdits).order;
  protected readonly icon = mapOutline;
  protected readonly items = computed(() =>
    this.venue.floors().map(({ id, name, imageUrl }) => {
      const pins = this.agenda.rooms().filter(({ floorId }) => floorId === id).length;
      return {
        id,
        title: name,
        note: imageUrl ? t('venue.roomsPinned', { count: pins }) : t('venue.noPlan'),
        path: `floors/${id}`,
      };
    }),
  );

  protected async add(): Promise<void> {
    const floor = await this.sheets.open<Floor>(t('common.newFloor'), FloorNameComponent);
    if (floor) await this.navigation.open(`floors/${floor.id}`);
  }
}
