import { inject, type Signal, signal } from '@angular/core';
import { SIZE_LIMITS } from '@core/types/limits/common';
import { messageOf } from '../net/api-error';
import type { Picked } from '../device/gallery';
import { Announcer } from './announcer';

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
  denied?: string;
  /** What a screen reader says afterwards. */
  announcement?: string;
}

const DENIED = "The app may not use your photos. You can allow it in the phone's settings.";
const NOT_AN_IMAGE = 'This file is not a picture. Save it as a JPEG, PNG or SVG, and choose that.';

/** The state of one image that is handed on as soon as it is chosen. */
export function imageChooser(options: ImageChooserOptions): ImageChooser {
  const { upload, remove, denied = DENIED, announcement = 'Saved.' } = options;
  const announcer = inject(Announcer);
  const busy = signal(false);
  const error = signal<string | undefined>(undefined);

  async function save(request: () => Promise<unknown>): Promise<void> {
    busy.set(true);
    error.set(undefined);
    await request().then(
      () => announcer.say(announcement),
      (failure: unknown) => error.set(messageOf(failure)),
    );
    busy.set(false);
  }

  async function use(picked: Promise<Picked>): Promise<void> {
    const file = await picked.catch(() => undefined);
    if (file === 'cancelled') return;
    if (file === 'denied') error.set(denied);
    else if (file === 'not-an-image') error.set(NOT_AN_IMAGE);
    else if (!file) error.set('This picture could not be read. Choose another.');
    else if (file.size > SIZE_LIMITS.imageBytes) {
      error.set(`Choose a picture under ${SIZE_LIMITS.imageBytes / 1024 ** 2} MB.`);
    } else await save(() => upload(file));
  }

  return { busy, error, use, remove: async () => remove && save(remove) };
}
