import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Attendance } from '@core/types/api/check-in';
import { LocalNumberPipe } from '../../lib/i18n/number.pipe';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { type Figure, FiguresComponent } from '../../lib/ui/figures.component';
import { LinkDirective } from '../../lib/ui/link.directive';

/** Who has arrived, and how full each room is. */
@Component({
  selector: 'app-arrivals',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FiguresComponent, LinkDirective, LocalNumberPipe, TPipe],
  template: `
    <h2 class="strip">{{ 'door.arrivals' | t }}</h2>
    <div class="stack pad">
      <app-figures [figures]="figures()" />
      <h3 class="label">{{ 'door.rooms' | t }}</h3>
      @for (room of attendance().rooms; track room.sessionId) {
        <div class="room">
          <a class="row-link" [appLink]="'session/' + room.sessionId">
            <bdi>{{ room.room ?? ('programme.noRoom' | t) }}</bdi>
            <span class="meta truncate"
              ><bdi>{{ room.title }}</bdi></span
            >
          </a>
          @if (room.capacity; as capacity) {
            <span class="mono">{{ 'door.ofCapacity' | t: { count: room.admitted, capacity } }}</span>
            <i
              class="meter"
              [class.full]="room.admitted >= capacity"
              [style.--value]="percent(room.admitted, capacity)"
            ></i>
          } @else {
            <span class="mono">{{ room.admitted | localNumber }}</span>
          }
        </div>
      } @empty {
        <p class="muted">{{ 'door.noRooms' | t }}</p>
      }
    </div>
  `,
  styles: `
    .stack {
      gap: var(--s2);
    }
    h3 {
      margin-top: var(--s2);
    }
    .room {
      position: relative;
      display: grid;
      grid-template-columns: minmax(0, 1fr) auto;
      align-content: center;
      gap: 2px var(--s3);
      min-height: var(--target);
      font-size: 0.875rem;
    }
    .meta {
      display: block;
    }
    .meter {
      grid-column: 1 / -1;
    }
    .full {
      --fill: var(--cue);
    }
  `,
})
export class ArrivalsComponent {
  readonly attendance = input.required<Attendance>();

  protected readonly figures = computed((): Figure[] => {
    const { arrived, today, expected } = this.attendance();
    return [
      { label: t('door.arrivedCount'), value: arrived, tone: 'var(--go)' },
      { label: t('door.today'), value: today, tone: 'var(--ink)' },
      { label: t('door.expected'), value: expected, tone: 'var(--ink)' },
    ];
  });

  protected percent(count: number, capacity: number): number {
    return Math.min(100, (100 * count) / capacity);
  }
}
