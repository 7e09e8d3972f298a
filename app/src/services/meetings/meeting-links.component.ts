import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import {
  chevronForward,
  gridOutline,
  peopleOutline,
  personOutline,
  removeCircleOutline,
} from 'ionicons/icons';
import { loader } from '../../lib/data/resource';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Socket } from '../../lib/net/socket';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { loadAreas } from './areas.service';

export interface MeetingLink {
  path: string;
  icon: string;
  title: string;
  hint: string;
}

/** The links of My meetings: to the user's work for others, if they have any, and to their own settings. */
export function meetingLinks(): {
  duties: () => MeetingLink[];
  settings: () => MeetingLink[];
  reload(): void;
} {
  const api = inject(Api);
  const socket = inject(Socket);
  const areas = loadAreas();
  const assistance = loader(() => api.call('GET /assistants'), {
    reloadOn: [socket.on('assistants:changed')],
  });
  return {
    duties: computed(() => [
      ...(assistance.value()?.assisting ?? [])
        .filter(({ userId }) => userId)
        .map(({ userId, name }) => ({
          path: `assisting/${userId}`,
          icon: personOutline,
          title: name ?? t('privacy.newParticipant'),
          hint: t('assistants.youAssist'),
        })),
      ...(areas.value() ?? [])
        .filter(({ hosting }) => hosting)
        .map(({ id, name }) => ({
          path: `tables/${id}`,
          icon: gridOutline,
          title: name,
          hint: t('tables.youHost'),
        })),
    ]),
    settings: computed(() => [
      {
        path: 'unavailable',
        icon: removeCircleOutline,
        title: t('unavailable.title'),
        hint: t('unavailable.hint'),
      },
      { path: 'assistants', icon: peopleOutline, title: t('assistants.title'), hint: t('assistants.hint') },
    ]),
    reload() {
      for (const source of [areas, assistance]) if (source.value()) void source.reload();
    },
  };
}

@Component({
  selector: 'app-meeting-links',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, LinkDirective],
  template: `
    @if (links().length > 0) {
      <h2 class="strip">{{ heading() }}</h2>
    }
    @for (link of links(); track link.path) {
      <a class="row" [appLink]="link.path">
        <app-icon class="row-icon" [icon]="link.icon" />
        <span class="row-main">
          <span class="row-title"
            ><bdi>{{ link.title }}</bdi></span
          >
          <span class="row-meta">{{ link.hint }}</span>
        </span>
        <app-icon [icon]="chevron" />
      </a>
    }
  `,
})
export class MeetingLinksComponent {
  readonly heading = input.required<string>();
  readonly links = input.required<MeetingLink[]>();
  protected readonly chevron = chevronForward;
}
