import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { LinkDirective } from '../../lib/ui/link.directive';
import type { Meeting } from '../../types/meeting';

/** A meeting in any list, laid out as a session is. Its content is its badges. */
@Component({
  selector: 'app-meeting-row',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AvatarComponent, ForumTimePipe, LinkDirective],
  host: { class: 'row' },
  template: `
    @let one = meeting();
    <div class="times mono">
      <span>{{ one.start | forumTime }}</span>
      <span class="end"><span class="sr-only">to </span>{{ one.end | forumTime }}</span>
    </div>
    <div class="row-main">
      @if (link(); as link) {
        <a class="row-link row-title" [appLink]="link">{{ heading() }}</a>
      } @else {
        <span class="row-title">{{ heading() }}</span>
      }
      @if (one.person?.organisation; as organisation) {
        <span class="row-meta speakers two-lines">{{ organisation }}</span>
      }
      <span class="row-meta">{{ place() }}</span>
      <div class="cluster badges"><ng-content /></div>
    </div>
    <app-avatar [name]="one.name" [photoUrl]="one.person?.photoUrl ?? null" [size]="40" />
  `,
  styleUrl: '../programme/session-row.component.css',
  styles: `
    app-avatar {
      margin-right: var(--s3);
    }
  `,
})
export class MeetingRowComponent {
  readonly meeting = input.required<Meeting>();
  readonly heading = input.required<string>();
  readonly place = input.required<string>();
  readonly link = input<string>();
}
