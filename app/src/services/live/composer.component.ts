import {
  ChangeDetectionStrategy,
  Component,
  computed,
  type ElementRef,
  inject,
  input,
  type OnInit,
  signal,
  viewChild,
} from '@angular/core';
import { SECOND } from '@core/types/limits';
import { countOf } from '@core/utils/count-of';
import { hasCode, messageOf } from '../../lib/api-error';
import { Clock } from '../../lib/clock';
import { DeviceCache } from '../../lib/device-cache';
import { randomId } from '../../lib/random-id';

export type Send = (text: string, clientId: string) => Promise<void>;

let composers = 0;

/** The box for a question or a message. Its text stays on the device until the server has it, also through a 401. */
@Component({
  selector: 'app-composer',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <form (submit)="submit($event)">
      <div role="alert" [id]="noteId">
        @if (secondsToWait(); as seconds) {
          <p class="notice cue">
            Please wait a moment, then send it again.
            <span class="mono" aria-hidden="true">{{ seconds }} s</span>
          </p>
        } @else if (error(); as message) {
          <p class="notice danger">{{ message }}</p>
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
        <button
          class="btn primary"
          [disabled]="disabled()"
          [attr.aria-busy]="sending() !== undefined"
          (mousedown)="$event.preventDefault()"
        >
          {{ action() }}
        </button>
      </div>
      <div class="line notes">
        <ng-content />
        @if (text().length > max() / 2) {
          <span class="mono meta" [class.error]="excess() > 0">{{ text().trim().length }}/{{ max() }}</span>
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
      margin-left: auto;
    }
    .notes .error {
      color: var(--danger);
    }
    .btn {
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
    }
  `,
})
export class ComposerComponent implements OnInit {
  readonly label = input.required<string>();
  readonly action = input.required<string>();
  readonly max = input.required<number>();
  /** The name under which the device keeps the text. */
  readonly draft = input.required<string>();
  readonly send = input.required<Send>();
  /** Stops sending, never typing. */
  readonly disabled = input(false);

  private readonly cache = inject(DeviceCache);
  private readonly clock = inject(Clock);
  private readonly box = viewChild.required<ElementRef<HTMLTextAreaElement>>('box');
  private readonly waitUntil = signal(0);
  /** A retry of the same text has the same id, so the server stores it once. */
  private attempt?: { text: string; clientId: string };

  protected readonly noteId = `composer-${++composers}`;
  protected readonly text = signal('');
  protected readonly sending = signal<string | undefined>(undefined);
  protected readonly error = signal<string | undefined>(undefined);
  protected readonly excess = computed(() => this.text().trim().length - this.max());
  protected readonly secondsToWait = computed(() => {
    this.clock.second();
    return Math.max(0, Math.ceil((this.waitUntil() - this.clock.now()) / SECOND));
  });

  ngOnInit(): void {
    void this.cache
      .get<string>(this.draft(), 'queue')
      .then((saved) => saved && !this.text() && this.show(saved));
  }

  protected edit(text: string): void {
    this.text.set(text);
    this.error.set(undefined);
    void (text ? this.cache.set(this.draft(), text, 'queue') : this.cache.remove(this.draft(), 'queue'));
  }

  protected async submit(event: Event): Promise<void> {
    if (event instanceof KeyboardEvent && event.isComposing) return;
    event.preventDefault();
    const typed = this.text();
    const text = typed.trim();
    if (!text) return this.box().nativeElement.focus();
    if (this.disabled() || this.sending() === text) return;
    if (this.excess() > 0) return this.error.set(`This is ${countOf(this.excess(), 'character')} too long.`);

    if (this.attempt?.text !== text) this.attempt = { text, clientId: randomId() };
    this.error.set(undefined);
    this.sending.set(text);
    try {
      await this.send()(text, this.attempt.clientId);
      this.attempt = undefined;
      // What was typed in the meantime stays.
      if (this.text().startsWith(typed)) this.show(this.text().slice(typed.length).trimStart());
    } catch (error) {
      if (hasCode(error, 'rate_limited') && error.retryAfter)
        this.waitUntil.set(this.clock.now() + error.retryAfter * SECOND);
      else this.error.set(sendFailure(error));
    } finally {
      this.sending.set(undefined);
    }
  }

  private show(text: string): void {
    this.box().nativeElement.value = text;
    this.edit(text);
  }
}

const sendFailure = (error: unknown): string =>
  hasCode(error, 'timeout') || hasCode(error, 'server') ? "Couldn't send — try again." : messageOf(error);
