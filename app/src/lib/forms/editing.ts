import { computed, signal } from '@angular/core';
import type { Text } from '@core/types/messages/phrase';
import type { Translatable } from '@core/types/translations';
import { asWritten } from '@core/utils/i18n/own-texts';
import { translationChanges, withTranslations } from '@core/utils/i18n/translation-changes';
import { afterSave, contested, differences, pending } from '../../utils/forms/field-changes';
import { ApiError } from '../net/api-error';
import type { Sender } from '../sends/sender';
import type { Conflict, EditState } from './edit-state';
import type { EditingOptions, Existing } from './editing-options';
import { FollowedRecord } from './followed-record';
import { FormDraft } from './form-draft';
import { formSender } from './form-sender';
import { type Submission, submission } from './submission';
import { say } from '../i18n/wording';
import { FormLanguages, type SourceText, withoutTranslations } from './form-languages';

type Fields = Record<string, unknown>;

/** How often a save is tried when it meets only changes that the user has no part in. */
const TRIES = 3;

const inWords = (value: unknown): string => (Array.isArray(value) ? value.join('\n') : String(value));

/**
 * A form that edits or creates something. It sends only what was touched, follows the server in the
 * other fields, asks which version to keep where two people changed one, and keeps typed text in a draft.
 */
export class Editing<Values extends Fields, Stored, Body extends Fields> implements Submission, EditState {
  private readonly followed: FollowedRecord<Stored>;
  private readonly draft: FormDraft<Values>;
  private readonly submission: Submission;
  private readonly sender: Sender;
  readonly languages?: FormLanguages;
  private readonly asking = signal(false);
  /** What a form for a new one starts with, read once its component has set it up. */
  private blank?: Values;

  private readonly isNew = computed(() => {
    const { create, existing, id } = this.options;
    return !existing || (create !== undefined && !id?.());
  });
  private readonly stored = computed((): Values | undefined => {
    // Without the languages, a draft's translations would be dropped as unknown fields.
    if (this.languages?.locales().length === 0) return undefined;
    if (this.isNew()) return { ...(this.blank ??= this.values()), ...this.languages?.valuesOf({}) };
    const record = this.record();
    return record && this.valuesOf(record);
  });
  private readonly changes = computed(() => pending(this.draft.changes(), this.stored() ?? {}));
  private readonly contested = computed(() =>
    this.isNew() || this.gone() ? [] : contested(this.changes(), this.stored() ?? {}),
  );

  readonly state: EditState = this;
  readonly record = computed(() => this.followed.value());
  readonly busy = computed(() => this.submission.busy());
  readonly error = computed(() => this.submission.error());
  readonly notice = computed(() => this.sender.notice());
  readonly restored = computed(() => this.draft.restored());
  readonly gone = computed(() => this.followed.gone() && !this.closing());
  readonly recreates: boolean;
  readonly unsaved = computed(
    () => Object.keys(this.changes()).length > 0 || (this.options.image?.changed() ?? false),
  );
  readonly conflicts = computed(() =>
    this.asking() ? this.contested().map((each) => this.describe(each)) : [],
  );
  private readonly closing = signal(false);

  constructor(private readonly options: EditingOptions<Values, Stored, Body>) {
    const { name, id, scope, label, form, schema, existing, create, translates } = options;
    const key = (): string => ['form', name, id?.() ?? scope?.() ?? ''].join(':');
    this.recreates = create !== undefined;
    this.languages = translates && this.languagesFor(translates);
    const fit = (values: Values): void => {
      this.languages?.addControls();
      options.fit?.(values);
    };
    const record = (): Stored | undefined => {
      const shown = existing?.record();
      return shown && asWritten(shown);
    };
    this.followed = new FollowedRecord(record, existing?.fetch);
    this.draft = new FormDraft({ form, key, label, fit, stored: this.stored });
    options.image?.keepIn(this.draft);
    this.sender = formSender({
      key,
      creates: computed(() => create !== undefined && this.isNew()),
      changes: this.draft.changes,
      image: this.draft.image,
      discard: () => this.discard(),
    });
    this.submission = submission({
      form,
      schema,
      body: () => this.request(),
      send: () => this.save(),
    });
  }

  async run(): Promise<void> {
    this.asking.set(this.contested().length > 0);
    if (this.asking()) return;
    const sending = this.submission.run();
    this.languages?.revealError();
    await sending;
  }

  touched(field: keyof Values & string): boolean {
    return field in this.changes();
  }

  choose(field: string, version: 'mine' | 'theirs'): void {
    const { [field]: change, ...others } = this.changes();
    const kept = { [field]: { base: this.stored()?.[field], mine: change?.mine } };
    this.draft.keep(version === 'mine' ? { ...others, ...kept } : others);
    this.asking.set(this.contested().length > 0);
  }

  discard(): void {
    this.draft.keep({});
    this.options.image?.reset();
  }

  /** Drops the draft and runs `leave`, after the user has deleted what the form edits. */
  async close(leave: () => unknown): Promise<void> {
    this.closing.set(true);
    this.discard();
    await this.draft.holdDuring(leave);
    this.closing.set(false);
  }

  private values(): Values {
    return this.options.form.getRawValue() as Values;
  }

  private creates(): boolean {
    return this.isNew() || (this.gone() && this.recreates);
  }

  private valuesOf(record: Stored): Values {
    return {
      ...this.options.existing?.fields(record),
      ...this.languages?.valuesOf(record as Translatable),
    } as Values;
  }

  private languagesFor(limits: Record<string, number>): FormLanguages {
    const { form, existing, sources } = this.options;
    const labels = (existing?.labels ?? {}) as Record<string, Text>;
    const textsIn =
      sources ??
      ((values: Values): SourceText[] =>
        Object.keys(limits).map((field) => ({
          field,
          label: labels[field] ?? field,
          text: String(values[field]),
        })));
    const reworded = ({ text }: SourceText): boolean => {
      const stored = this.stored();
      return !this.isNew() && !!stored && !textsIn(stored).some((saved) => saved.text === text);
    };
    return new FormLanguages(form, limits, () => textsIn(this.values()), reworded);
  }

  private request(): Partial<Body> {
    const { body, existing } = this.options;
    const [values, stored] = [this.values(), this.creates() ? undefined : this.stored()];
    const translations = translationChanges(
      this.languages?.translationsIn(stored ?? {}),
      this.languages?.translationsIn(values),
    );
    const whole = body(withoutTranslations(values));
    if (!stored) return { ...whole, ...withTranslations(translations) };
    const always = Object.fromEntries(existing?.always?.().map((part) => [part, whole[part]]) ?? []);
    const changed = differences(body(withoutTranslations(stored)), whole);
    return { ...always, ...changed, ...withTranslations(translations) } as Partial<Body>;
  }

  private async save(): Promise<void> {
    const { confirm, create, existing, done } = this.options;
    await this.options.image?.ready();
    if (confirm && !(await confirm(this.request()))) return;
    if (create && this.creates()) {
      const body = this.request() as Body;
      const add = async (clientId: string): Promise<void> => {
        const made = await create(body, clientId);
        await this.close(() => done(made));
      };
      await (this.options.repeatable ? add('') : this.sender.run(add));
    } else if (existing) {
      const saved = await this.update(existing);
      if (saved) await done(saved);
    }
  }

  /** Resolves to undefined when the user has something to decide first. */
  private async update(existing: Existing<Values, Stored, Body>): Promise<Stored | undefined> {
    for (let tries = 1; ; tries++) {
      try {
        // The image first, since the change after it may publish.
        await this.options.image?.commit();
        this.draft.show();
        this.asking.set(this.contested().length > 0);
        return this.asking() ? undefined : await this.sendChanges(existing);
      } catch (failure) {
        const current = failure instanceof ApiError ? failure.body.current : undefined;
        if (current && tries < TRIES) this.followed.set({ ...this.record(), ...current } as Stored);
        else {
          // A refusal may mean that the record has changed in another way, or is gone.
          if (failure instanceof ApiError && !failure.temporary) await this.followed.refetch();
          if (this.gone()) return undefined;
          throw failure;
        }
      }
    }
  }

  private async sendChanges({ update }: Existing<Values, Stored, Body>): Promise<Stored> {
    const [sent, patch, record] = [this.values(), this.request(), this.record() as Stored];
    const parts = Object.keys(patch);
    const seen: Fields = { translations: {}, ...record };
    const base = Object.fromEntries(parts.map((part) => [part, seen[part]]));
    const saved = parts.length > 0 ? await update({ ...patch, base }, this.options.id?.() ?? '') : record;
    this.followed.set(saved);
    this.draft.keep(afterSave(this.draft.changes(), sent, this.valuesOf(saved)));
    return saved;
  }

  private describe(field: string): Conflict {
    const { labels, words } = this.options.existing as Existing<Fields, unknown, Fields>;
    const spell = words?.[field] ?? inWords;
    const [mine, theirs] = [this.changes()[field]?.mine, this.stored()?.[field]];
    return {
      field,
      label: this.languages?.labelOf(field) ?? say((labels as Record<string, Text>)[field] ?? field),
      mine: spell(mine),
      theirs: spell(theirs),
    };
  }
}
