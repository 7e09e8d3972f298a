import { ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import { takeUntilDestroyed, toObservable } from '@angular/core/rxjs-interop';
import type { ChatMessage } from '@core/types/api/chat';
import { SECOND, TEXT_LIMITS } from '@core/types/limits/common';
import { MUTED_NOTICE } from '@core/types/limits/live';
import { flag, flagOutline, trashOutline } from 'ionicons/icons';
import { asyncScheduler, throttleTime } from 'rxjs';
import { phrase } from '@core/types/messages/phrase';
import { TPipe } from '../../lib/i18n/t.pipe';
import { say, t } from '../../lib/i18n/wording';
import { Credentials } from '../../lib/net/credentials';
import { Announcer } from '../../lib/ui/announcer';
import { IconComponent } from '../../lib/ui/icon.component';
import { Sheets } from '../../lib/ui/sheets';
import { ComposerComponent, type Send } from '../live-session/composer.component';
import type { LiveSession } from '../live-session/live-session';
import { Blocks } from '../safety/blocks.service';
import { Safety } from '../safety/safety.service';
import { Chat } from './chat.service';
import { tellOfHiddenMessages } from './hidden-notice';
import { type MessageOption, MessageOptionsSheet } from './message-options.sheet';
import { MessageComponent } from './message.component';
import { StreamComponent } from './stream.component';

/** A screen reader gets a lone message in full, and a count of several. */
const SPEAK_EVERY = 10 * SECOND;

/** The Discussion segment. */
@Component({
  selector: 'app-discussion',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ComposerComponent, IconComponent, MessageComponent, StreamComponent, TPipe],
  host: { class: 'pane' },
  template: `
    <app-stream
      [live]="live()"
      [messages]="messages()"
      [emptyText]="live().closed() ? undefined : ('chat.invitation' | t)"
    >
      <ng-template let-message>
        @let own = message.userId === user()?.id;
        <app-message [class.own]="own" [message]="message">
          @if (unshownLabels().get(message.id); as label) {
            <span badges class="badge cue">{{ label }}</span>
          }
          <button
            type="button"
            class="plain-button icon"
            [attr.aria-label]="
              own ? ('chat.delete' | t) : ('chat.reportFrom' | t: { name: message.authorName })
            "
            [disabled]="live().interrupted()"
            (click)="own ? chat.delete(live(), message) : showOptions(message)"
          >
            <app-icon
              [icon]="
                own ? icons.trashOutline : reportedIds().has(message.id) ? icons.flag : icons.flagOutline
              "
            />
          </button>
        </app-message>
      </ng-template>
    </app-stream>
    <div role="status">
      @if (silenced(); as reason) {
        <p class="notice cue">{{ reason }}</p>
      }
    </div>
    @if (!live().closed()) {
      <app-composer
        [label]="'chat.write' | t"
        [action]="'chat.send' | t"
        [max]="max"
        [draft]="'message-draft:' + live().sessionId"
        [draftLabel]="draftLabel()"
        [send]="send"
        [disabled]="!live().accepting() || !!silenced()"
      />
    }
  `,
  styles: `
    app-composer {
      border-top: 1px solid var(--rule);
    }
    .own {
      box-shadow: inset 3px 0 var(--accent);
    }
    .own:dir(rtl) {
      box-shadow: inset -3px 0 var(--accent);
    }
    .plain-button {
      color: var(--muted);
      font-size: 13px;
    }
  `,
})
export class DiscussionComponent {
  readonly live = input.required<LiveSession>();
  /** In view, so that new messages are worth speaking. */
  readonly heard = input.required<boolean>();

  private readonly sheets = inject(Sheets);
  private readonly safety = inject(Safety);
  private readonly blocked = inject(Blocks).ids;
  private readonly stream = viewChild.required(StreamComponent);
  private readonly mine = computed(() => this.live().mine.value());
  /** The user's own messages that nobody else sees. */
  private readonly unshown = computed(() => {
    const shown = this.live().messages();
    const { heldMessages = [], hiddenMessages = [] } = this.mine() ?? {};
    return [
      ...heldMessages.map((one) => ({ ...one, label: t('questions.pendingBadge') })),
      ...hiddenMessages.map((one) => ({ ...one, label: t('chat.hiddenFromOthers') })),
    ].filter(({ id }) => !shown.some((one) => one.id === id));
  });

  protected readonly chat = inject(Chat);
  protected readonly user = inject(Credentials).user;
  protected readonly icons = { flag, flagOutline, trashOutline };
  protected readonly draftLabel = computed(() => {
    const title = this.live().session()?.title;
    return title ? phrase('chat.draftIn', { title }) : phrase('chat.draft');
  });
  protected readonly max = TEXT_LIMITS.chatMessage;
  protected readonly unshownLabels = computed(
    () => new Map(this.unshown().map(({ id, label }) => [id, label])),
  );
  protected readonly reportedIds = computed(() => new Set(this.mine()?.reportedIds));
  protected readonly messages = computed(() => {
    const blocked = this.blocked();
    const shown = this.live()
      .messages()
      .filter(({ userId }) => !blocked.has(userId));
    return this.unshown().length > 0 ? [...shown, ...this.unshown()].sort((a, b) => a.seq - b.seq) : shown;
  });
  protected readonly silenced = computed(() => {
    if (this.live().closed()) return undefined;
    if (this.mine()?.muted) return say(MUTED_NOTICE);
    return this.live().chatPaused() ? t('chat.pausedNotice') : undefined;
  });

  constructor() {
    tellOfHiddenMessages(this.mine);
    const announcer = inject(Announcer);
    let known: number | undefined;
    toObservable(this.messages)
      .pipe(
        throttleTime(SPEAK_EVERY, asyncScheduler, { leading: true, trailing: true }),
        takeUntilDestroyed(),
      )
      .subscribe((messages) => {
        const news = messages.filter(
          ({ seq, userId }) => seq > (known ?? Infinity) && userId !== this.user()?.id,
        );
        known = Math.max(known ?? 0, messages.at(-1)?.seq ?? 0);
        if (!news[0] || !this.heard()) return;
        announcer.say(
          news.length > 1
            ? t('chat.newMessages', { count: news.length })
            : t('chat.spoken', { name: news[0].authorName, text: news[0].text }),
        );
      });
  }

  protected readonly send: Send = async ({ text }, clientId) => {
    await this.chat.send(this.live(), text, clientId);
    this.stream().follow();
  };

  protected async showOptions(message: ChatMessage): Promise<void> {
    const reported = this.reportedIds().has(message.id);
    const option = await this.sheets.open<MessageOption>(t('chat.reportOrBlock'), MessageOptionsSheet, {
      message,
      reported,
    });
    if (option === 'report') await this.chat.report(this.live(), message);
    if (option === 'block') await this.safety.block({ id: message.userId, displayName: message.authorName });
  }
}
