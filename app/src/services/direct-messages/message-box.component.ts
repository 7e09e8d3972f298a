import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  type ElementRef,
  inject,
  input,
  output,
  viewChild,
} from '@angular/core';
import { countCharacters, isBlank } from '@core/types/characters';
import { DIRECT_MESSAGE_LIMITS } from '@core/types/limits/direct-messages';
import { phrase } from '@core/types/messages/phrase';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Drafts } from '../../lib/storage/drafts';
import { Button } from '../../lib/ui/button.directive';
import type { NamedPerson } from '../safety/blocks.service';
import { MessageQueue } from './message-queue.service';

/** The box for a direct message. What is typed stays on the device as a draft, and sending works offline. */
@Component({
  selector: 'app-message-box',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, TPipe],
  template: `
    <div role="alert">
      @if (excess() > 0) {
        <p class="notice danger">{{ 'live.tooLong' | t: { count: excess() } }}</p>
      }
    </div>
    <form (submit)="submit($event)">
      <textarea
        #box
        rows="1"
        dir="auto"
        enterkeyhint="send"
        [attr.aria-label]="'chat.write' | t"
        [attr.aria-invalid]="excess() > 0"
        [placeholder]="'chat.write' | t"
        (input)="edit(box.value)"
        (keydown.enter)="submit($event)"
      ></textarea>
      <!-- The box keeps the focus, so that the keyboard stays open. -->
      <ion-button type="submit" (mousedown)="$event.preventDefault()">{{ 'messages.send' | t }}</ion-button>
    </form>
  `,
  styles: `
    :host {
      display: block;
      border-top: 1px solid var(--rule);
    }
    form {
      display: flex;
      align-items: flex-end;
      gap: var(--s2);
      padding: var(--s2) var(--s4);
    }
    ion-button {
      flex: none;
    }
    textarea {
      max-height: min(8.5rem, 25dvh);
      resize: none;
      field-sizing: content;
    }
  `,
})
export class MessageBoxComponent {
  readonly person = input.required<NamedPerson>();
  readonly sent = output();

  private readonly drafts = inject(Drafts);
  private readonly queue = inject(MessageQueue);
  private readonly box = viewChild.required<ElementRef<HTMLTextAreaElement>>('box');
  private readonly key = computed(() => `direct-message:${this.person().id}`);
  private readonly text = computed(() => this.drafts.get<string>(this.key())?.value ?? '');
  protected readonly excess = computed(
    () => countCharacters(this.text().trim()) - DIRECT_MESSAGE_LIMITS.text,
  );

  constructor() {
    // Written only when it differs, which leaves the caret and a composing keyboard alone.
    effect(() => {
      const box = this.box().nativeElement;
      if (box.value !== this.text()) box.value = this.text();
    });
  }

  protected edit(text: string): void {
    const label = phrase('messages.labelTo', { name: this.person().displayName });
    void (text ? this.drafts.set(this.key(), { label, value: text, text }) : this.drafts.remove(this.key()));
  }

  protected submit(event: Event): void {
    if (event instanceof KeyboardEvent && event.isComposing) return;
    event.preventDefault();
    const [text, box] = [this.text().trim(), this.box().nativeElement];
    if (isBlank(text) || this.excess() > 0) return box.focus();
    void this.queue.send(this.person(), text);
    box.value = '';
    this.edit('');
    this.sent.emit();
  }
}
