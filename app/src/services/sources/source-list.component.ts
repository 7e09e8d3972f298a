import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { LinkedSource } from '@core/types/api/sources';
import { TPipe } from '../../lib/i18n/t.pipe';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { LinkDirective } from '../../lib/ui/link.directive';
import { KIND_LABELS, STATE_BADGES } from '../../utils/sources/source-labels';

/** Each source with its last success, and its error or latest change. */
@Component({
  selector: 'app-source-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ForumTimePipe, LinkDirective, TPipe],
  template: `
    @for (source of sources(); track source.id) {
      <a class="row wraps" [appLink]="'/manage/sources/' + source.id">
        <span class="row-main">
          <span class="row-title"
            >{{ kinds[source.kind].name | t }} · <bdi>{{ source.host }}</bdi></span
          >
          @if (source.lastSuccessAt; as at) {
            <span class="row-meta">{{ 'sources.lastSuccess' | t: { at: (at | forumTime: 'moment') } }}</span>
          }
          @if (source.error ?? source.review ?? lastChange(source); as news) {
            <span class="meta" [class.error]="source.error">{{ news }}</span>
          }
          @if (source.cancelled) {
            <span class="meta">{{ 'sources.toRemove' | t: { count: source.cancelled } }}</span>
          }
        </span>
        <span class="badge" [class]="badges[source.state].tone">{{ badges[source.state].label | t }}</span>
      </a>
    }
  `,
  styles: `
    .row-main {
      overflow-wrap: anywhere;
    }
  `,
})
export class SourceListComponent {
  readonly sources = input.required<LinkedSource[]>();

  protected readonly kinds = KIND_LABELS;
  protected readonly badges = STATE_BADGES;

  protected lastChange({ runs }: LinkedSource): string | undefined {
    return runs.find(({ outcome }) => outcome === 'applied')?.text;
  }
}
