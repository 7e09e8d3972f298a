import { computed, DestroyRef, inject, type Signal, signal } from '@angular/core';
import { type ImageChooser, imageChooser } from '../ui/image-chooser';

/** An image in a form. Like the text beside it, it changes only when the form is saved. */
export interface StagedImage extends ImageChooser {
  /** The address to show. */
  url: Signal<string | null>;
  /** The chosen image, for a create that takes it along. */
  file: Signal<Blob | undefined>;
  changed: Signal<boolean>;
  commit(): Promise<void>;
  reset(): void;
}

interface StagedImageOptions {
  stored: () => string | null | undefined;
  upload: (file: Blob) => Promise<unknown>;
  remove: () => Promise<unknown>;
  denied?: string;
}

export function stagedImage({ stored, upload, remove, denied }: StagedImageOptions): StagedImage {
  /** A new image, `null` to remove the stored one, or `undefined` to keep it. */
  const choice = signal<{ file: Blob; url: string } | null | undefined>(undefined);

  function stage(file: Blob | null | undefined): void {
    const before = choice();
    if (before) URL.revokeObjectURL(before.url);
    choice.set(file && { file, url: URL.createObjectURL(file) });
  }

  async function commit(): Promise<void> {
    const chosen = choice();
    if (chosen === undefined) return;
    await (chosen ? upload(chosen.file) : remove());
    if (choice() === chosen) stage(undefined);
  }

  inject(DestroyRef).onDestroy(() => stage(undefined));
  return {
    ...imageChooser({
      upload: async (file) => stage(file),
      remove: async () => stage(stored() ? null : undefined),
      denied,
      announcement: 'Changed. Save the form to keep it.',
    }),
    url: computed(() => (choice() === undefined ? stored() : choice()?.url) ?? null),
    file: computed(() => choice()?.file),
    changed: computed(() => choice() !== undefined),
    commit,
    reset: () => stage(undefined),
  };
}
