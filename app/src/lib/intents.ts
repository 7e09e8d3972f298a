import { signal } from '@angular/core';

/** Choices that show at once and are then sent: one request in flight for each key, and the last choice wins. */
export class Intents<Value> {
  private readonly wanted = signal<ReadonlyMap<string, Value>>(new Map());

  /** What the user chose, until the server has it or has refused it. */
  get(key: string): Value | undefined {
    return this.wanted().get(key);
  }

  async want(key: string, value: Value, send: (value: Value) => Promise<void>): Promise<void> {
    const sending = this.wanted().has(key);
    this.wanted.update((all) => new Map(all).set(key, value));
    if (sending) return;
    try {
      let sent: Value | undefined;
      while (sent !== this.get(key)) {
        sent = this.get(key) as Value;
        await send(sent);
      }
    } finally {
      this.wanted.update((all) => new Map([...all].filter(([other]) => other !== key)));
    }
  }
}
