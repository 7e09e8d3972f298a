import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  signal,
  viewChild,
} from '@angular/core';
import { mapOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SegmentsComponent } from '../../lib/ui/segments.component';
import { ZoomButtonsComponent } from '../../lib/ui/zoom-buttons.component';
import { PartnerGoneComponent } from '../partners/partner-gone.component';
import { Partners } from '../partners/partners.service';
import { Agenda } from '../programme/agenda.service';
import { Booths } from './booths.service';
import { FloorPlanComponent, type Spot } from './floor-plan.component';
import { Venue } from './venue.service';

const within = (fraction: number): number => Math.min(1, Math.max(0, fraction));

/** Where an organiser puts one partner's booth on a plan. Each move is saved at once. */
@Component({
  selector: 'app-booth',
  styleUrl: './plan-layout.css',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    FloorPlanComponent,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    PartnerGoneComponent,
    RowDirective,
    SegmentsComponent,
    TPipe,
    ZoomButtonsComponent,
  ],
  template: `
    <app-page
      wide
      back="partners"
      [heading]="'partners.booth' | t"
      [eyebrow]="partner()?.name"
      [scroll]="false"
    >
      <app-zoom-buttons actions [view]="plan()?.view()" />
      @let shown = floor();
      @if (shown) {
        <app-segments
          console
          [label]="'venue.floor' | t"
          [options]="options()"
          [value]="shown.id"
          (valueChange)="floorId.set($event)"
        />
      }
      @if (!partner()) {
        <app-partner-gone />
      } @else if (shown) {
        <div class="split">
          <app-floor-plan
            [floor]="shown"
            [rooms]="pins()"
            [chosenId]="id()"
            [placing]="true"
            (placed)="place($event)"
            (nudged)="nudge($event)"
          />
          <div class="panel">
            <div appRow class="stack pad">
              <p>{{ 'partnersManage.tapPlan' | t }}</p>
              @if (booth()?.floorId === shown.id) {
                <ion-button fill="outline" (click)="place(null)">{{
                  'partnersManage.removePin' | t
                }}</ion-button>
              } @else {
                <ion-button fill="outline" (click)="place({ x: 0.5, y: 0.5 })">{{
                  'venue.pinInMiddle' | t
                }}</ion-button>
              }
            </div>
          </div>
        </div>
      } @else if (venue.source.state() === 'ready') {
        <app-empty [heading]="'venue.noMaps' | t" [text]="'partnersManage.noPlans' | t" [icon]="icon">
          <ion-button fill="outline" appLink="floors">{{ 'partnersManage.toFloors' | t }}</ion-button>
        </app-empty>
      } @else {
        <app-load-state [source]="venue.source" />
      }
    </app-page>
  `,
})
export class BoothPage {
  /** The partner's id. */
  readonly id = input.required<string>();

  private readonly agenda = inject(Agenda);
  private readonly booths = inject(Booths);
  private readonly partners = inject(Partners);

  protected readonly venue = inject(Venue);
  protected readonly icon = mapOutline;
  protected readonly plan = viewChild(FloorPlanComponent);
  protected readonly partner = computed(() => this.partners.find(this.id()));
  protected readonly booth = computed(() => this.booths.all().find(({ id }) => id === this.id()));
  protected readonly pins = computed(() => [...this.agenda.rooms(), ...this.booths.all()]);

  private readonly floors = computed(() => this.venue.floors().filter(({ imageUrl }) => imageUrl));
  protected readonly options = computed(() =>
    this.floors().map(({ id, name }) => ({ value: id, label: name })),
  );
  protected readonly floorId = signal<string | undefined>(undefined);
  protected readonly floor = computed(
    () =>
      this.floors().find(({ id }) => id === (this.floorId() ?? this.booth()?.floorId)) ?? this.floors().at(0),
  );

  protected place(spot: Spot | null): void {
    const [partner, floor] = [this.partner(), this.floor()];
    if (!partner || !floor) return;
    this.floorId.set(floor.id);
    this.booths.move(partner, spot && { floorId: floor.id, x: within(spot.x), y: within(spot.y) });
  }

  protected nudge(by: Spot): void {
    const booth = this.booth();
    if (booth) this.place({ x: booth.x + by.x, y: booth.y + by.y });
  }
}
