import { ChangeDetectorRef, computed, effect, inject, signal, untracked } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import type { FormGroup } from '@angular/forms';
import type { Text } from '@core/types/messages/phrase';
import {
  differences,
  type FieldChanges,
  merged,
  pending,
  sameValue,
  typedText,
  withInput,
} from '../../utils/forms/field-changes';
import { Drafts } from '../storage/drafts';

type Fields = Record<string, unknown>;

interface FormDraftOptions<Values> {
  form: FormGroup;
  key: () => string;
  label: () => Text;
  /** What untouched fields show; undefined until that is known. */
  stored: () => Values | undefined;
  fit?: (values: Values) => void;
}

/** Keeps a form's touched fields in `Drafts`, and shows the stored values in the others. */
export class FormDraft<Values extends Fields> {
  private readonly drafts = inject(Drafts);
  private readonly view = inject(ChangeDetectorRef);
  private readonly draft = computed(() => this.drafts.get<FieldChanges>(this.options.key()));
  private readonly held = signal(false);
  /** What the form held when it was last written or read. */
  private shown?: Values;
  private writing = false;
  private typed = false;

  readonly changes = computed(() => this.draft()?.value ?? {});
  readonly image = computed(() => this.draft()?.image);
  /** The form shows text from before it was opened. */
  readonly restored = signal(false);

  constructor(private readonly options: FormDraftOptions<Values>) {
    effect(() => {
      this.changes();
      this.image();
      options.stored();
      if (!this.held()) untracked(() => this.show());
    });
    options.form.valueChanges.pipe(takeUntilDestroyed()).subscribe(() => untracked(() => this.read()));
  }

  /** Brings the form up to date at once, without waiting for the next change detection. */
  show(): void {
    const stored = this.options.stored();
    if (!stored) return;
    const changes = pending(this.changes(), stored);
    this.keep(changes);
    const touched = Object.keys(changes).length > 0 || this.image() !== undefined;
    if (!touched || !this.typed) this.restored.set(touched);

    const { form, fit } = this.options;
    const values = (this.shown = merged(changes, stored));
    const news = differences(form.getRawValue() as Fields, values);
    if (Object.keys(news).length === 0) return;
    this.writing = true;
    fit?.(values);
    form.patchValue(news);
    this.writing = false;
    this.view.markForCheck();
  }

  keep(changes: FieldChanges): void {
    if (!sameValue(changes, this.changes())) this.store(changes, this.image());
  }

  keepImage(image: string | null | undefined): void {
    this.typed = true;
    if (image !== this.image()) this.store(this.changes(), image);
  }

  setFile(file: Blob): Promise<void> {
    return this.drafts.setFile(this.options.key(), file);
  }

  getFile(): Promise<Blob | undefined> {
    return this.drafts.getFile(this.options.key());
  }

  /** Leaves the fields as they are during `work`, so that a form does not go blank as it closes. */
  async holdDuring(work: () => unknown): Promise<void> {
    this.held.set(true);
    try {
      await work();
    } finally {
      this.held.set(false);
    }
  }

  private store(value: FieldChanges, image: string | null | undefined): void {
    const { key, label } = this.options;
    if (Object.keys(value).length === 0 && image === undefined) void this.drafts.remove(key());
    else void this.drafts.set(key(), { label: label(), value, text: typedText(value), image });
  }

  private read(): void {
    const stored = this.options.stored();
    if (this.writing || !this.shown || !stored) return;
    const [before, after] = [this.shown, this.options.form.getRawValue() as Values];
    if (Object.keys(differences(before, after)).length === 0) return;
    this.shown = after;
    this.typed = true;
    this.keep(pending(withInput(this.changes(), before, after), stored));
  }
}
