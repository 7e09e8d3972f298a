import { computed, effect, inject, type Signal, untracked } from '@angular/core';
import type { FieldChanges } from '../../utils/forms/field-changes';
import { Drafts } from '../storage/drafts';
import { Sender } from '../sends/sender';

interface FormSenderOptions {
  /** The key of the form's draft. */
  key: () => string;
  /** False while the form edits something that exists. */
  creates: () => boolean;
  changes: Signal<FieldChanges>;
  image: Signal<string | null | undefined>;
  discard(): void;
}

/** The fields that name what a form sent, best first. */
const NAMING_FIELDS = ['title', 'name', 'question', 'label', 'email'];

/** The `Sender` of a form that creates. It compares touched fields alone, since defaults may follow the clock. */
export function formSender({ key, creates, changes, image, discard }: FormSenderOptions): Sender {
  const drafts = inject(Drafts);
  const typed = computed((): Record<string, unknown> => ({
    ...Object.fromEntries(Object.entries(changes()).map(([field, change]) => [field, change?.mine])),
    ...(image() && { image: image() }),
  }));
  const isEmpty = computed(() => Object.keys(typed()).length === 0);
  const sender = new Sender({
    key,
    content: typed,
    summary: () => String(NAMING_FIELDS.map((field) => typed()[field]).find(Boolean) ?? ''),
    onArrived: discard,
  });

  effect(() => {
    if (!creates()) return;
    if (isEmpty()) void drafts.ready.then(() => isEmpty() && sender.abandon());
    else if (typed()) untracked(() => sender.edited());
  });
  effect(() => {
    if (creates() && key()) void drafts.ready.then(() => sender.check());
  });
  return sender;
}
