import {
  afterNextRender,
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  effect,
  type ElementRef,
  inject,
  input,
  output,
  signal,
  viewChild,
  viewChildren,
} from '@angular/core';
import type { Room } from '@core/types/api/agenda';
import type { Floor } from '@core/types/api/venue';
import { TPipe } from '../../lib/i18n/t.pipe';
import { ImageDirective } from '../../lib/ui/image.directive';
import { ZoomViewComponent } from '../../lib/ui/zoom-view.component';
import { ARROWS } from '../../utils/navigation/arrow-keys';
import { placeLabels } from '../../utils/venue/pin-labels';

/** A place on a plan, as fractions of its width and height. */
export interface Spot {
  x: number;
  y: number;
}

/** A room, or a partner's booth. */
type Place = Pick<Room, 'id' | 'name' | 'floorId' | 'x' | 'y'>;

const KEY_STEP = { plain: 0.01, shifted: 0.1 };

/** A floor's plan, zoomable, with a pin for each of its rooms. */
@Component({
  selector: 'app-floor-plan',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ImageDirective, TPipe, ZoomViewComponent],
  template: `
    <app-zoom-view
      dir="ltr"
      [label]="'venue.planOf' | t: { name: floor().name }"
      [subject]="chosenPin()"
      (tapped)="tap($event)"
    >
      <div #plan class="plan" [class.placing]="placing()" [style.--ratio]="floor().aspectRatio ?? 1">
        @if (floor().imageUrl; as imageUrl) {
          <img draggable="false" [alt]="floor().name" [appSrc]="imageUrl" />
        }
        @for (room of pins(); track room.id) {
          <button
            #pin
            type="button"
            class="pin"
            [class.live]="liveRoomIds().has(room.id)"
            [style.--x]="room.x"
            [style.top.%]="room.y * 100"
            [attr.data-landing]="placing() && room.id === chosenId() ? '' : null"
            [attr.aria-label]="room.name"
            [attr.aria-pressed]="room.id === chosenId()"
            (click)="chosen.emit(room.id)"
            (keydown)="nudge(room, $event)"
          >
            @if (labels().get(room.id); as side) {
              <span class="truncate" [class]="side"
                ><bdi>{{ room.name }}</bdi></span
              >
            }
          </button>
        }
      </div>
    </app-zoom-view>
  `,
  styleUrl: './floor-plan.component.css',
})
export class FloorPlanComponent {
  readonly floor = input.required<Floor>();
  readonly rooms = input.required<readonly Place[]>();
  readonly chosenId = input<string>();
  readonly liveRoomIds = input<ReadonlySet<string>>(new Set());
  /** A tap on the plan gives `placed`, and an arrow key on the chosen pin `nudged`. */
  readonly placing = input(false);
  readonly chosen = output<string>();
  readonly placed = output<Spot>();
  /** An offset and not a position, because keys can repeat faster than `rooms` updates. */
  readonly nudged = output<Spot>();
  readonly view = viewChild(ZoomViewComponent);

  private readonly plan = viewChild.required<ElementRef<HTMLElement>>('plan');
  private readonly pinButtons = viewChildren<ElementRef<HTMLElement>>('pin');
  private readonly size = signal({ width: 0, height: 0 });
  private readonly floorId = computed(() => this.floor().id);

  protected readonly pins = computed(() =>
    this.rooms().filter(
      (room): room is Place & Spot => room.floorId === this.floorId() && room.x !== null && room.y !== null,
    ),
  );
  protected readonly chosenPin = computed(
    () => this.pinButtons()[this.pins().findIndex(({ id }) => id === this.chosenId())]?.nativeElement,
  );
  protected readonly labels = computed(() => {
    const scale = this.view()?.scale() ?? 1;
    const isChosen = ({ id }: Place): number => Number(id === this.chosenId());
    const chosenFirst = [...this.pins()].sort((a, b) => isChosen(b) - isChosen(a));
    return placeLabels(chosenFirst, { width: this.size().width * scale, height: this.size().height * scale });
  });

  constructor() {
    effect(() => {
      this.floorId();
      this.view()?.reset();
    });
    afterRenderEffect(() => this.view()?.reveal());

    const resized = new ResizeObserver(([entry]) => entry && this.size.set(entry.contentRect));
    afterNextRender(() => resized.observe(this.plan().nativeElement));
    inject(DestroyRef).onDestroy(() => resized.disconnect());
  }

  protected tap({ clientX, clientY, target }: MouseEvent): void {
    const plan = this.plan().nativeElement;
    if (!this.placing() || target !== plan) return;
    const { left, top, width, height } = plan.getBoundingClientRect();
    this.placed.emit({ x: (clientX - left) / width, y: (clientY - top) / height });
  }

  protected nudge({ id }: Place, event: KeyboardEvent): void {
    const arrow = ARROWS[event.key];
    if (!arrow || !this.placing() || id !== this.chosenId()) return;
    event.preventDefault();
    const step = event.shiftKey ? KEY_STEP.shifted : KEY_STEP.plain;
    this.nudged.emit({ x: arrow[0] * step, y: arrow[1] * step });
  }
}
