import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Announcement } from '@core/types/api/updates';
import { TPipe } from '../../lib/i18n/t.pipe';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { ImageDirective } from '../../lib/ui/image.directive';
import { LinkDirective } from '../../lib/ui/link.directive';
import { excerptOf } from '../../utils/text/rich-text';
import { TextLangPipe } from '../../lib/data/text-lang.pipe';
import { AudienceBadgeComponent } from '../groups/audience-badge.component';

@Component({
  selector: 'app-post-row',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AudienceBadgeComponent, ForumTimePipe, ImageDirective, LinkDirective, TPipe, TextLangPipe],
  template: `
    <a class="row" [appLink]="path() + '/' + post().id">
      <span class="row-main">
        <span class="cluster">
          <span class="label">{{ post().publishedAt | forumTime: 'moment' }}</span>
          @if (post().groupIds?.length) {
            <app-audience-badge [groupIds]="post().groupIds" />
          }
          @if (post().pinned) {
            <span class="badge accent">{{ 'updates.pinned' | t }}</span>
          }
          @if (flag()) {
            <span class="badge cue">{{ flag() }}</span>
          }
        </span>
        <span class="row-title" dir="auto" [attr.lang]="post() | textLang: 'title'">{{ post().title }}</span>
        <span class="excerpt muted two-lines" dir="auto">{{ excerpt() }}</span>
      </span>
      @if (post().imageUrl; as imageUrl) {
        <img alt="" loading="lazy" [appSrc]="imageUrl" />
      }
    </a>
  `,
  styles: `
    .row {
      padding-block: var(--s3);
    }
    .row-main {
      gap: var(--s1);
    }
    .excerpt {
      font-size: 0.875rem;
    }
    img {
      flex: none;
      width: 76px;
      height: 76px;
      border-radius: var(--radius);
      background: var(--sunken);
      object-fit: cover;
    }
  `,
})
export class PostRowComponent {
  readonly post = input.required<Announcement>();
  /** The screen that a tap opens, before the id. */
  readonly path = input('post');
  readonly flag = input('');

  protected readonly excerpt = computed(() => excerptOf(this.post().body));
}
