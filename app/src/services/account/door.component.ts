import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { CurrentForum } from '../../lib/data/current-forum';
import { ImageDirective } from '../../lib/ui/image.directive';
import { dateRange } from '../../utils/text/date-range';

/** The frame of the screens before the tabs: the forum's title card, and a form. */
@Component({
  selector: 'app-door',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ImageDirective],
  styleUrl: './door.component.css',
  template: `
    <header class="console">
      @if (brand(); as forum) {
        @if (forum.logoUrl) {
          <img alt="" [appSrc]="forum.logoUrl" />
        }
        <p class="label">{{ dates() }}</p>
        <p class="display">{{ forum.name }}</p>
        <p class="muted laptop-only">
          The agenda, live polls and questions, and the people you came to meet.
        </p>
      } @else if (config()) {
        <p class="label">Stand by</p>
        <p class="display">A new forum</p>
      }
    </header>
    <main>
      <div class="stack"><ng-content /></div>
    </main>
  `,
})
export class DoorComponent {
  protected readonly brand = inject(CurrentForum).brand;
  protected readonly config = inject(CurrentForum).config.value;
  protected readonly dates = computed(() => {
    const forum = this.brand();
    return forum && dateRange(forum.startDate, forum.endDate);
  });
}
