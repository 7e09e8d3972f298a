import {
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  effect,
  type ElementRef,
  inject,
  input,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import { chatbubblesOutline, flagOutline, personOutline } from 'ionicons/icons';
import { filter } from 'rxjs';
import { loader } from '../../lib/data/resource';
import { inFront } from '../../lib/device/resumed';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Socket } from '../../lib/net/socket';
import { Announcer } from '../../lib/ui/announcer';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { Blocks, type NamedPerson } from '../safety/blocks.service';
import { ReportOrBlockComponent } from '../safety/report-or-block.component';
import { Safety } from '../safety/safety.service';
import { Inbox } from './inbox.service';
import { MessageBoxComponent } from './message-box.component';
import { MessageQueue } from './message-queue.service';

@Component({
  selector: 'app-conversation',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    ForumTimePipe,
    IconComponent,
    LinkDirective,
    LoadStateComponent,
    MessageBoxComponent,
    PageComponent,
    ReportOrBlockComponent,
    RowDirective,
    TPipe,
  ],
  templateUrl: './conversation.page.html',
  styleUrl: './conversation.page.css',
})
export class ConversationPage {
  /** The other person's. */
  readonly id = input.required<string>();

  private readonly blocks = inject(Blocks);
  private readonly dialogs = inject(Dialogs);
  private readonly inbox = inject(Inbox);
  private readonly socket = inject(Socket);
  private readonly inFront = inFront();
  private readonly visible = signal(true);
  private readonly scroller = viewChild<ElementRef<HTMLElement>>('scroller');
  protected readonly queue = inject(MessageQueue);
  protected readonly safety = inject(Safety);
  protected readonly icons = { chatbubblesOutline, flagOutline, personOutline };

  protected readonly latest = loader(() => this.inbox.fetch(this.id()), {
    reloadOn: [
      this.socket.connects,
      this.socket.on('connections:changed'),
      this.socket.on('meetings:changed'),
      this.socket.on('blocks:changed'),
    ],
  });
  /** Offline, a new conversation knows no name. */
  protected readonly person = computed<NamedPerson>(
    () =>
      this.inbox.conversation(this.id())?.person ??
      this.latest.value()?.person ?? { id: this.id(), displayName: t('safety.unnamed') },
  );
  protected readonly messages = computed(() => this.inbox.messages(this.id()));
  protected readonly unsent = computed(() => this.queue.unsent(this.id()));
  protected readonly firstSeq = computed(() => this.messages()[0]?.seq ?? 1);
  protected readonly blocked = computed(() => this.blocks.ids().has(this.id()));
  protected readonly loadingEarlier = signal(false);

  constructor() {
    effect((onCleanup) => {
      if (!this.visible() || !this.inFront()) return;
      this.inbox.shownId.set(this.id());
      onCleanup(() => this.inbox.shownId.set(undefined));
      const last = this.messages().at(-1);
      if (last && this.inbox.conversation(this.id())?.unread)
        untracked(() => this.inbox.markRead(this.id(), last.seq));
    });

    const announcer = inject(Announcer);
    const spoken = this.socket
      .on('direct-message')
      .pipe(filter(({ fromUserId }) => fromUserId === this.id() && this.visible()))
      .subscribe(({ text }) => announcer.say(text));
    inject(DestroyRef).onDestroy(() => spoken.unsubscribe());
  }

  ionViewWillEnter(): void {
    this.visible.set(true);
  }

  ionViewDidLeave(): void {
    this.visible.set(false);
  }

  protected showLatest(): void {
    this.scroller()?.nativeElement.scrollTo({ top: 0 });
  }

  protected async loadEarlier(): Promise<void> {
    this.loadingEarlier.set(true);
    await this.dialogs.attempt(this.inbox.fetch(this.id(), this.firstSeq()));
    this.loadingEarlier.set(false);
  }
}
