import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { LIVE_GRACE } from '@core/types/limits/common';
import { offsetLabel } from '@core/utils/time/forum-time';
import { TPipe } from '../../lib/i18n/t.pipe';
import { CurrentForum } from '../../lib/data/current-forum';
import { Agenda } from '../programme/agenda.service';
import type { LiveSession } from './live-session';

/** The header's line under a session's title: whether it is live, until when, and where. */
@Component({
  selector: 'app-live-status',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe],
  template: `
    @if (live().session(); as session) {
      @switch (live().phase()) {
        @case ('live') {
          <span class="badge live">{{ 'live.title' | t }}</span>
          <span>{{
            'live.until' | t: { time: { time: session.end }, zone: offsetLabel(session.end, zone()) }
          }}</span>
        }
        @case ('grace') {
          <span class="badge cue">{{ 'live.ended' | t }}</span>
          <span>{{
            'live.openUntil'
              | t: { time: { time: session.end + grace }, zone: offsetLabel(session.end, zone()) }
          }}</span>
        }
        @case ('early') {
          <span class="badge cue">{{ 'live.standBy' | t }}</span>
          <span>{{
            'live.opensAt' | t: { time: { moment: session.start }, zone: offsetLabel(session.start, zone()) }
          }}</span>
        }
        @case ('cancelled') {
          <span class="badge danger">{{ 'live.cancelled' | t }}</span>
        }
        @case ('off') {
          <span class="badge">{{ 'live.closed' | t }}</span>
          <span>{{ 'live.featuresOff' | t }}</span>
        }
        @default {
          <span class="badge">{{ 'live.closed' | t }}</span>
          <span>{{
            'live.endedAt' | t: { time: { moment: session.end }, zone: offsetLabel(session.end, zone()) }
          }}</span>
        }
      }
      <span class="grow truncate if-roomy"
        ><bdi>{{ place() }}</bdi></span
      >
    }
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: var(--s1) var(--s2);
      padding: 0 var(--s4) var(--s3);
      font-size: var(--text-meta);
    }
    :host(:empty) {
      display: none;
    }
    .grow {
      flex-basis: auto;
      color: var(--muted);
    }
  `,
})
export class LiveStatusComponent {
  readonly live = input.required<LiveSession>();

  private readonly agenda = inject(Agenda);

  protected readonly zone = inject(CurrentForum).zone;
  protected readonly offsetLabel = offsetLabel;
  protected readonly grace = LIVE_GRACE;
  protected readonly place = computed(() => this.agenda.room(this.live().session()?.roomId ?? null)?.name);
}
