import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  type ElementRef,
  inject,
  input,
  type OnInit,
  signal,
  viewChild,
} from '@angular/core';
import { countCharacters, isBlank } from '@core/types/characters';
import { SECOND } from '@core/types/limits/common';
import { OnOffDirective } from '../../lib/ui/choice.directives';
import type { Text } from '@core/types/messages/phrase';
import { SayPipe, TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { hasCode, messageOf } from '../../lib/net/api-error';
import { Clock } from '../../lib/net/clock';
import { Sender } from '../../lib/sends/sender';
import { Button } from '../../lib/ui/button.directive';
import { LiveDraft, type LiveText } from './live-draft';

export type Send = (content: LiveText, clientId: string) => Promise<void>;

let composers = 0;

/** The box for a question or a message. Its draft stays on the device until the server has it, also through a 401. */
@Component({
  selector: 'app-composer',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, OnOffDirective, SayPipe, TPipe],
  template: `
    <form (submit)="submit($event)">
      <div role="alert" [id]="noteId">
        @if (secondsToWait(); as seconds) {
          <p class="notice cue">
            {{ 'live.waitToSend' | t }}
            <span class="mono" aria-hidden="true">{{ 'live.seconds' | t: { seconds } }}</span>
          </p>
        } @else if (error(); as message) {
          <p class="notice danger">{{ message }}</p>
        } @else if (sender.notice(); as notice) {
          <p class="notice" [class]="notice.tone">{{ notice.text | say }}</p>
        }
      </div>
      <div class="line">
        <textarea
          #box
          rows="1"
          dir="auto"
          enterkeyhint="send"
          [attr.aria-label]="label()"
          [attr.aria-describedby]="noteId"
          [attr.aria-invalid]="excess() > 0"
          [placeholder]="label()"
          (input)="edit(box.value)"
          (keydown.enter)="submit($event)"
        ></textarea>
        <!-- The box keeps the focus, so that the keyboard stays open. -->
        <ion-button
          type="submit"
          [disabled]="disabled()"
          [busy]="sending() !== undefined"
          (mousedown)="$event.preventDefault()"
        >
          {{ action() }}
        </ion-button>
      </div>
      <div class="line notes">
        @if (question()) {
          <ion-checkbox
            [checked]="stored.value().anonymous"
            (ionChange)="stored.setAnonymous($event.detail.checked)"
            labelPlacement="end"
          >
            <span class="row-main">
              <span>{{ 'live.askAnonymously' | t }}</span>
              <span class="meta">{{ 'live.anonymousHint' | t }}</span>
            </span>
          </ion-checkbox>
        }
        @if (length() > max() / 2) {
          <span class="mono meta" [class.error]="excess() > 0">{{ length() }}/{{ max() }}</span>
        }
      </div>
    </form>
  `,
  styles: `
    :host {
      display: block;
      padding: var(--s2) var(--s4);
    }
    .line {
      display: flex;
      align-items: flex-end;
      gap: var(--s2);
    }
    .notes {
      align-items: center;
    }
    .notes .mono {
      margin-inline-start: auto;
    }
    .notes .error {
      color: var(--danger);
    }
    ion-checkbox {
      margin-top: var(--s2);
    }
    ion-checkbox .row-main {
      gap: 0;
    }
    ion-button {
      flex: none;
    }
    textarea {
      max-height: min(8.5rem, 25dvh);
      resize: none;
      field-sizing: content;
    }
    .notice {
      margin-bottom: var(--s2);
      padding-block: var(--s2);
      overflow-wrap: anywhere;
    }
  `,
})
export class ComposerComponent implements OnInit {
  readonly label = input.required<string>();
  readonly action = input.required<string>();
  readonly max = input.required<number>();
  /** The name under which the device keeps the draft. */
  readonly draft = input.required<string>();
  /** Names the draft when the user signs out. */
  readonly draftLabel = input.required<Text>();
  /** A question may be anonymous, and can be corrected while it awaits review. */
  readonly question = input(false);
  readonly send = input.required<Send>();
  /** Stops sending, never typing. */
  readonly disabled = input(false);

  private readonly clock = inject(Clock);
  private readonly box = viewChild.required<ElementRef<HTMLTextAreaElement>>('box');
  private readonly waitUntil = signal(0);
  private readonly content = computed<LiveText>(() => ({
    text: this.text().trim(),
    anonymous: this.question() && this.stored.value().anonymous,
  }));

  protected readonly stored = new LiveDraft(this.draft, this.draftLabel);
  protected readonly sender = new Sender({
    key: () => this.draft(),
    content: () => this.content(),
    summary: () => this.content().text,
    onArrived: () => void this.stored.setText(''),
    final: () => !this.question(),
  });
  protected readonly noteId = `composer-${++composers}`;
  protected readonly text = computed(() => this.stored.value().text);
  protected readonly sending = signal<string | undefined>(undefined);
  protected readonly error = signal<string | undefined>(undefined);
  protected readonly length = computed(() => countCharacters(this.content().text));
  protected readonly excess = computed(() => this.length() - this.max());
  protected readonly secondsToWait = computed(() => {
    this.clock.second();
    return Math.max(0, Math.ceil((this.waitUntil() - this.clock.now()) / SECOND));
  });

  constructor() {
    // Written only when it differs, which leaves the caret and a composing keyboard alone.
    effect(() => {
      const box = this.box().nativeElement;
      if (box.value !== this.text()) box.value = this.text();
    });
  }

  ngOnInit(): void {
    void this.stored.restore().then(() => this.sender.check());
  }

  protected edit(text: string): void {
    this.error.set(undefined);
    this.sender.edited();
    void this.stored.setText(text);
    if (!text) void this.sender.abandon();
  }

  protected async submit(event: Event): Promise<void> {
    if (event instanceof KeyboardEvent && event.isComposing) return;
    event.preventDefault();
    const [typed, content] = [this.text(), this.content()];
    if (isBlank(content.text)) return this.box().nativeElement.focus();
    if (this.disabled() || this.sending() === content.text) return;
    if (this.excess() > 0) return this.error.set(t('live.tooLong', { count: this.excess() }));

    this.error.set(undefined);
    this.sending.set(content.text);
    const send = this.send();
    try {
      await this.sender.run(async (clientId) => {
        await send(content, clientId);
        // What was typed in the meantime stays.
        if (this.text().startsWith(typed))
          await this.stored.setText(this.text().slice(typed.length).trimStart());
      });
    } catch (error) {
      if (hasCode(error, 'rate_limited') && error.retryAfter)
        this.waitUntil.set(this.clock.now() + error.retryAfter * SECOND);
      else this.error.set(messageOf(error));
    } finally {
      this.sending.set(undefined);
    }
  }
}
