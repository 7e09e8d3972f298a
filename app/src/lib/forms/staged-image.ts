import { computed, DestroyRef, effect, inject, type Signal, signal, untracked } from '@angular/core';
import type { PlainKey } from '@core/types/messages/phrase';
import { randomId } from '../device/random-id';
import { type ImageChooser, imageChooser } from '../ui/image-chooser';
import type { FormDraft } from './form-draft';

type ImageDraft = Pick<FormDraft<never>, 'image' | 'keepImage' | 'setFile' | 'getFile'>;

/** An image in a form. Like the text beside it, it changes only when the form is saved. */
export interface StagedImage extends ImageChooser {
  /** The address to show. */
  url: Signal<string | null>;
  /** The chosen image, for a create that takes it along. */
  file: Signal<Blob | undefined>;
  changed: Signal<boolean>;
  /** Keeps the choice in a form's draft. Call it once, in an injection context. */
  keepIn(draft: ImageDraft): void;
  /** Resolves when `file` agrees with the draft. */
  ready(): Promise<void>;
  commit(): Promise<void>;
  reset(): void;
}

interface StagedImageOptions {
  stored: () => string | null | undefined;
  upload: (file: Blob) => Promise<unknown>;
  remove: () => Promise<unknown>;
  denied?: PlainKey;
}

export function stagedImage({ stored, upload, remove, denied }: StagedImageOptions): StagedImage {
  /** A new image, `null` to remove the stored one, or `undefined` to keep it. */
  const choice = signal<{ id: string; file: Blob; url: string } | null | undefined>(undefined);
  let draft: ImageDraft | undefined;
  let pending = Promise.resolve();

  function show(chosen: { id: string; file: Blob } | null | undefined): void {
    const before = choice();
    if (before) URL.revokeObjectURL(before.url);
    choice.set(chosen && { ...chosen, url: URL.createObjectURL(chosen.file) });
  }

  function stage(file: Blob | null | undefined): void {
    const chosen = file && { id: randomId(), file };
    show(chosen);
    draft?.keepImage(chosen && chosen.id);
  }

  async function choose(file: Blob): Promise<void> {
    await draft?.setFile(file);
    stage(file);
  }

  async function restore(from: ImageDraft, id: string | null | undefined): Promise<void> {
    if (!id) return show(id === null ? null : undefined);
    if (id === choice()?.id) return;
    const file = await from.getFile();
    if (from.image() === id) show(file && { id, file });
  }

  function keepIn(from: ImageDraft): void {
    draft = from;
    effect(() => {
      const id = from.image();
      pending = untracked(() => restore(from, id));
    });
  }

  async function commit(): Promise<void> {
    const chosen = choice();
    if (chosen === undefined) return stage(undefined);
    await (chosen ? upload(chosen.file) : remove());
    if (choice() === chosen) stage(undefined);
  }

  inject(DestroyRef).onDestroy(() => show(undefined));
  return {
    ...imageChooser({
      upload: (file) => (pending = choose(file)),
      remove: async () => stage(stored() ? null : undefined),
      denied,
      announcement: 'ui.imageStaged',
    }),
    url: computed(() => (choice() === undefined ? stored() : choice()?.url) ?? null),
    file: computed(() => choice()?.file),
    changed: computed(() => choice() !== undefined),
    keepIn,
    ready: () => pending,
    commit,
    reset: () => stage(undefined),
  };
}
