import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  untracked,
} from '@angular/core';
import type { Mute } from '@core/types/api/chat';
import { eyeOffOutline, pause, play, volumeMute, volumeMuteOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { IconComponent } from '../../lib/ui/icon.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { Decisions } from '../live-session/decisions.service';
import type { SessionModeration } from '../live-session/session-moderation';
import { MessageCaseComponent } from './message-case.component';
import { MessageComponent } from './message.component';
import { StreamComponent } from './stream.component';
import { PersonNamePipe } from '../../lib/i18n/person-name';

type View = 'review' | 'all' | 'hidden' | 'muted';

/** A session's discussion for its moderators. People whom they have blocked are shown here. */
@Component({
  selector: 'app-discussion-moderation',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    PersonNamePipe,
    AvatarComponent,
    Button,
    IconComponent,
    MessageCaseComponent,
    MessageComponent,
    RowDirective,
    SteadyPipe,
    StreamComponent,
    TPipe,
  ],
  host: { class: 'pane' },
  templateUrl: './discussion-moderation.component.html',
  styles: `
    .pause {
      padding: var(--s2) var(--s4);
      border-top: 1px solid var(--rule);
    }
    ion-button.icon {
      font-size: 15px;
    }
  `,
})
export class DiscussionModerationComponent {
  readonly moderation = input.required<SessionModeration>();

  private readonly api = inject(Api);
  private readonly decisions = inject(Decisions);
  private readonly dialogs = inject(Dialogs);

  protected readonly wording = wording;
  protected readonly icons = { eyeOffOutline, pause, play, volumeMute, volumeMuteOutline };
  protected readonly view = linkedSignal<View>(() =>
    untracked(this.moderation().toReview).length > 0 ? 'review' : 'all',
  );
  protected readonly hidden = computed(() => this.moderation().review.value()?.hidden ?? []);
  protected readonly mutes = computed(() =>
    (this.moderation().review.value()?.mutes ?? []).map((mute) => ({ ...mute, id: mute.userId })),
  );
  protected readonly mutedIds = computed(() => new Set(this.mutes().map(({ userId }) => userId)));
  protected readonly views = computed<{ value: View; label: string; count?: number }[]>(() => [
    { value: 'review', label: t('moderation.toReview'), count: this.moderation().toReview().length },
    { value: 'all', label: t('chat.all') },
    { value: 'hidden', label: t('chat.hiddenView'), count: this.hidden().length },
    { value: 'muted', label: t('chat.mutedView'), count: this.mutes().length },
  ]);

  protected async unmute(mute: Mute): Promise<void> {
    await this.decisions.mute(this.moderation().live.sessionId, mute, false);
  }

  protected async setPaused(chatPaused: boolean): Promise<void> {
    const params = { sessionId: this.moderation().live.sessionId };
    await this.dialogs.attempt(this.api.call('PATCH /live/:sessionId', { params, body: { chatPaused } }));
  }
}
