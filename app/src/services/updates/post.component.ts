import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Announcement } from '@core/types/api/updates';
import { TPipe } from '../../lib/i18n/t.pipe';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { ImageDirective } from '../../lib/ui/image.directive';
import { RichTextComponent } from '../../lib/ui/rich-text.component';
import { TextLangPipe } from '../../lib/data/text-lang.pipe';
import { AudienceBadgeComponent } from '../groups/audience-badge.component';

/** An announcement in full, as readers see it and as the composer previews it. */
@Component({
  selector: 'app-post',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AudienceBadgeComponent, ForumTimePipe, ImageDirective, RichTextComponent, TPipe, TextLangPipe],
  template: `
    <article class="stack pad">
      <header class="stack tight">
        <p class="cluster">
          <span class="meta">{{ post().publishedAt | forumTime: 'zoned' }}</span>
          @if (post().groupIds?.length) {
            <app-audience-badge [groupIds]="post().groupIds" />
          }
          @if (post().pinned) {
            <span class="badge accent">{{ 'updates.pinned' | t }}</span>
          }
        </p>
        <h2 class="display" dir="auto" [attr.lang]="post() | textLang: 'title'">{{ post().title }}</h2>
      </header>
      @if (post().imageUrl; as imageUrl) {
        <img alt="" [appSrc]="imageUrl" />
      }
      <app-rich-text [text]="post().body" [attr.lang]="post() | textLang: 'body'" />
    </article>
  `,
  styles: `
    img {
      align-self: flex-start;
      border-radius: var(--radius);
    }
  `,
})
export class PostComponent {
  readonly post =
    input.required<
      Pick<Announcement, 'title' | 'body' | 'imageUrl' | 'pinned' | 'publishedAt' | 'groupIds'>
    >();
}
