import { inject, type Signal, signal } from '@angular/core';
import { SIZE_LIMITS } from '@core/types/limits/common';
import type { PlainKey } from '@core/types/messages/phrase';
import { messageOf } from '../net/api-error';
import type { Picked } from '../device/gallery';
import { Announcer } from './announcer';
import { t } from '../i18n/wording';

export interface ImageChooser {
  busy: Signal<boolean>;
  error: Signal<string | undefined>;
  /** Sends the outcome of `pickImage()` or `takePhoto()`. */
  use(picked: Promise<Picked>): Promise<void>;
  remove(): Promise<void>;
}

interface ImageChooserOptions {
  upload: (file: Blob) => Promise<unknown>;
  remove?: () => Promise<unknown>;
  /** What to say when the system refuses access. */
  denied?: PlainKey;
  /** What a screen reader says afterwards. */
  announcement?: PlainKey;
}

/** The state of one image that is handed on as soon as it is chosen. */
export function imageChooser(options: ImageChooserOptions): ImageChooser {
  const { upload, remove, denied = 'ui.photosDenied', announcement = 'common.saved' } = options;
  const announcer = inject(Announcer);
  const busy = signal(false);
  const error = signal<string | undefined>(undefined);

  async function save(request: () => Promise<unknown>): Promise<void> {
    busy.set(true);
    error.set(undefined);
    await request().then(
      () => announcer.say(t(announcement)),
      (failure: unknown) => error.set(messageOf(failure)),
    );
    busy.set(false);
  }

  async function use(picked: Promise<Picked>): Promise<void> {
    const file = await picked.catch(() => undefined);
    if (file === 'cancelled') return;
    if (file === 'denied') error.set(t(denied));
    else if (file === 'not-an-image') error.set(t('ui.notPicture'));
    else if (!file) error.set(t('ui.unreadable'));
    else if (file.size > SIZE_LIMITS.imageBytes) {
      error.set(t('ui.tooLarge', { size: SIZE_LIMITS.imageBytes / 1024 ** 2 }));
    } else await save(() => upload(file));
  }

  return { busy, error, use, remove: async () => remove && save(remove) };
}
