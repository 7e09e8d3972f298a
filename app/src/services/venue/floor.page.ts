import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  signal,
  viewChild,
} from '@angular/core';
import { RadioGroupDirective } from '../../lib/ui/choice.directives';
import { close, mapOutline } from 'ionicons/icons';
import type { Room } from '@core/types/api/agenda';
import type { Floor } from '@core/types/api/venue';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { RadioDirective } from '../../lib/ui/radio.directive';
import { Api } from '../../lib/net/api';
import { pickImage } from '../../lib/device/gallery';
import { Navigation } from '../../lib/navigation/navigation';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { imageChooser } from '../../lib/ui/image-chooser';
import { KeepFocusDirective } from '../../lib/ui/keep-focus.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { Sheets } from '../../lib/ui/sheets';
import { ZoomButtonsComponent } from '../../lib/ui/zoom-buttons.component';
import { FloorNameComponent } from './floor-name.component';
import { FloorPlanEdits } from './floor-plan-edits.service';
import { FloorPlanComponent, type Spot } from './floor-plan.component';
import { Venue } from './venue.service';

const within = (fraction: number): number => Math.round(Math.min(1, Math.max(0, fraction)) * 10_000) / 10_000;

@Component({
  selector: 'app-floor',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    FloorPlanComponent,
    IconComponent,
    RadioGroupDirective,
    KeepFocusDirective,
    LoadStateComponent,
    PageComponent,
    RadioDirective,
    RowDirective,
    TPipe,
    ZoomButtonsComponent,
  ],
  templateUrl: './floor.page.html',
  styleUrl: './plan-layout.css',
})
export class FloorPage {
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly navigation = inject(Navigation);
  private readonly sheets = inject(Sheets);
  private readonly edits = inject(FloorPlanEdits);

  protected readonly shownPlan = viewChild(FloorPlanComponent);
  protected readonly venue = inject(Venue);
  protected readonly icons = { close, mapOutline };
  protected readonly pickImage = pickImage;
  protected readonly floor = computed(() => this.venue.source.byId().get(this.id()));
  protected readonly rooms = this.edits.rooms;
  protected readonly chosenId = signal<string | undefined>(undefined);
  protected readonly chosen = computed(() => this.rooms().find(({ id }) => id === this.chosenId()));

  protected readonly plan = imageChooser({
    upload: async (file) => {
      await this.api.call('PUT /floors/:id/image', { params: { id: this.id() }, file });
      await this.venue.source.reload();
    },
  });

  protected whereIs({ floorId }: Room): string {
    if (floorId === this.id()) return t('venue.pinnedHere');
    const floor = this.venue.source.byId().get(floorId ?? '');
    return floor ? t('venue.onFloor', { floor: floor.name }) : t('venue.noPin');
  }

  /** With `null`, takes the pin away. */
  protected place(room: Room, spot: Spot | null): void {
    const pin = spot
      ? { x: within(spot.x), y: within(spot.y), floorId: this.id() }
      : { floorId: null, x: null, y: null };
    this.edits.pin(room, pin);
  }

  protected nudge(room: Room, { x, y }: Spot): void {
    this.place(room, { x: (room.x ?? 0) + x, y: (room.y ?? 0) + y });
  }

  protected rename(floor: Floor): void {
    void this.sheets.open(t('venue.renameFloor'), FloorNameComponent, { floor });
  }

  protected async remove({ id, name }: Floor): Promise<void> {
    const text = t('venue.deleteText');
    const deleted = await this.dialogs.attemptIfSure(
      { heading: t('venue.deleteQuestion', { name }), text, confirm: t('common.delete') },
      () => this.api.call('DELETE /floors/:id', { params: { id } }),
      t('venue.deleted'),
    );
    if (deleted) await Promise.all([this.navigation.back('floors'), this.venue.source.reload()]);
  }
}
