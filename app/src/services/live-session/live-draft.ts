import { computed, inject, type Signal, signal } from '@angular/core';
import type { Text } from '@core/types/messages/phrase';
import { DeviceCache } from '../../lib/storage/device-cache';
import { Drafts } from '../../lib/storage/drafts';

export interface LiveText {
  text: string;
  anonymous: boolean;
}

/** The choice that a new question starts with: the last one made, in any session. */
const LAST_CHOICE = 'ask-anonymously';

/** A question or message for one session, the same in every browser tab. Its text and its flag are stored as one. */
export class LiveDraft {
  private readonly drafts = inject(Drafts);
  private readonly cache = inject(DeviceCache);
  private readonly lastChoice = signal(false);

  readonly value: Signal<LiveText> = computed(
    () => this.drafts.get<LiveText>(this.key())?.value ?? { text: '', anonymous: this.lastChoice() },
  );

  constructor(
    private readonly key: Signal<string>,
    private readonly label: Signal<Text>,
  ) {}

  async restore(): Promise<void> {
    await this.drafts.ready;
    this.lastChoice.set((await this.cache.get<boolean>(LAST_CHOICE, 'queue')) ?? false);
    // Version 1.0.0 stored the text alone, under the same name.
    const text = await this.cache.get<string>(this.key(), 'queue');
    if (!text) return;
    if (!this.value().text) await this.setText(text);
    await this.cache.remove(this.key(), 'queue');
  }

  setText(text: string): Promise<void> {
    return this.store({ ...this.value(), text });
  }

  setAnonymous(anonymous: boolean): void {
    void this.store({ ...this.value(), anonymous });
    void this.cache.set(LAST_CHOICE, anonymous, 'queue');
  }

  private store(value: LiveText): Promise<void> {
    this.lastChoice.set(value.anonymous);
    if (!value.text) return this.drafts.remove(this.key());
    return this.drafts.set(this.key(), { label: this.label(), value, text: value.text });
  }
}
