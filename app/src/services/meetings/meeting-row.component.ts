import { booleanAttribute, ChangeDetectionStrategy, Component, input } from '@angular/core';
import { placeOf } from '@core/utils/time/meeting-place';
import { SayPipe, TPipe } from '../../lib/i18n/t.pipe';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { LinkDirective } from '../../lib/ui/link.directive';
import type { Meeting } from '../../types/meeting';

/** A meeting in any list, laid out as a session is. Its content is its badges. */
@Component({
  selector: 'app-meeting-row',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AvatarComponent, ForumTimePipe, LinkDirective, SayPipe, TPipe],
  host: { class: 'row' },
  template: `
    @let one = meeting();
    <div class="times mono">
      <span>{{ one.start | forumTime }}</span>
      <span class="end" aria-hidden="true">{{ one.end | forumTime }}</span>
      <span class="sr-only">{{ 'myDay.to' | t: { time: { time: one.end } } }}</span>
    </div>
    <div class="row-main">
      @if (link(); as link) {
        <a class="row-link row-title" [appLink]="link"
          ><bdi>{{ heading() }}</bdi></a
        >
      } @else {
        <span class="row-title"
          ><bdi>{{ heading() }}</bdi></span
        >
      }
      @if (one.person?.organisation; as organisation) {
        <span class="row-meta speakers two-lines"
          ><bdi>{{ organisation }}</bdi></span
        >
      }
      <span class="row-meta">
        @if (dated()) {
          {{ one.start | forumTime: 'date' }} ·
        }
        <bdi>{{ placeOf(one) | say }}</bdi></span
      >
      <div class="cluster badges"><ng-content /></div>
    </div>
    <app-avatar [name]="one.name" [photoUrl]="one.person?.photoUrl ?? null" [size]="40" />
  `,
  styleUrl: '../programme/session-row.component.css',
  styles: `
    app-avatar {
      margin-inline-end: var(--s3);
    }
  `,
})
export class MeetingRowComponent {
  readonly meeting = input.required<Meeting>();
  readonly heading = input.required<string>();
  /** Shows the date before the meeting point. */
  readonly dated = input(false, { transform: booleanAttribute });
  readonly link = input<string>();

  protected readonly placeOf = placeOf;
}
