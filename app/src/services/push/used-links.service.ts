import { effect, inject, Injectable } from '@angular/core';
import { Credentials } from '../../lib/net/credentials';
import { preferences } from '../../lib/storage/preferences';

const KEY = 'used-sign-in-links';
const REMEMBERED = 10;

/** Enough to tell links apart, and too little to sign in with. */
const markOf = ({ hash }: URL): string | undefined => (hash.includes('token=') ? hash.slice(-12) : undefined);

/** The sign-in links that this phone has used. Android may hand over a link again when it remakes the app's screen. */
@Injectable({ providedIn: 'root' })
export class UsedLinks {
  private readonly user = inject(Credentials).user;
  private opened?: { mark: string; userId: string | undefined };

  constructor() {
    effect(() => {
      const userId = this.user()?.id;
      if (!userId || !this.opened || userId === this.opened.userId) return;
      void this.remember(this.opened.mark);
      this.opened = undefined;
    });
  }

  /** Whether the link may open. A sign-in link counts as used once someone signs in after it opened. */
  async admit(link: URL): Promise<boolean> {
    const used = await this.read();
    const mark = markOf(link);
    if (!mark) return true;
    if (used.includes(mark)) return false;
    this.opened = { mark, userId: this.user()?.id };
    return true;
  }

  private async read(): Promise<string[]> {
    return (await preferences.get<string[]>(KEY)) ?? [];
  }

  private async remember(mark: string): Promise<void> {
    await preferences.set(KEY, [...(await this.read()), mark].slice(-REMEMBERED));
  }
}
