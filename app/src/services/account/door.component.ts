import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { CurrentForum } from '../../lib/data/current-forum';
import { ImageDirective } from '../../lib/ui/image.directive';
import { wording } from '../../lib/i18n/wording';
import { TPipe } from '../../lib/i18n/t.pipe';

/** The frame of the screens before the tabs: the forum's title card, and a form. */
@Component({
  selector: 'app-door',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, ImageDirective],
  styleUrl: './door.component.css',
  template: `
    <header class="console">
      @if (brand(); as forum) {
        @if (forum.logoUrl) {
          <img alt="" [appSrc]="forum.logoUrl" />
        }
        <p class="label">{{ dates() }}</p>
        <p class="display" dir="auto">{{ forum.name }}</p>
        <p class="muted laptop-only">
          {{ 'signIn.tagline' | t }}
        </p>
      } @else if (config()) {
        <p class="label">{{ 'signIn.standBy' | t }}</p>
        <p class="display">{{ 'signIn.newForum' | t }}</p>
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
    return forum && wording().dateRange(forum.startDate, forum.endDate);
  });
}
