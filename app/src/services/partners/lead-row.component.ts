import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Lead } from '@core/types/api/leads';
import { TPipe } from '../../lib/i18n/t.pipe';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { LinkDirective } from '../../lib/ui/link.directive';

/** A link to a lead and its notes. */
@Component({
  selector: 'app-lead-row',
  host: { style: 'display: block' },
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AvatarComponent, LinkDirective, TPipe],
  template: `
    @let shown = lead();
    <a class="row" [appLink]="'lead/' + shown.id">
      <app-avatar class="if-roomy" [name]="shown.displayName ?? ''" [photoUrl]="shown.photoUrl" />
      <span class="row-main">
        <span class="cluster">
          <span class="row-title" dir="auto">{{ shown.displayName ?? ('leads.hiddenPerson' | t) }}</span>
          @if (shown.state === 'scanned') {
            <span class="badge cue">{{ 'leads.awaiting' | t }}</span>
          } @else {
            <span class="badge go">{{ 'leads.shared' | t }}</span>
          }
        </span>
        <span class="row-meta truncate"
          ><bdi>{{ shown.organisation ?? shown.title }}</bdi></span
        >
        @if (shown.notes.at(-1); as note) {
          <span class="row-meta truncate"
            ><i
              ><bdi>{{ note.text }}</bdi></i
            ></span
          >
        }
      </span>
    </a>
  `,
})
export class LeadRowComponent {
  readonly lead = input.required<Lead>();
}
