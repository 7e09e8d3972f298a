import { computed, inject, linkedSignal } from '@angular/core';
import { FormControl, type FormGroup } from '@angular/forms';
import type { Text } from '@core/types/messages/phrase';
import type { Translatable, Translations } from '@core/types/translations';
import { fromTexts, type TranslatedText } from '@core/utils/i18n/translation-changes';
import { CurrentForum } from '../data/current-forum';
import { fieldErrorsOf } from './schema-validator';
import { languageName } from '../i18n/language-name';
import { t } from '../i18n/wording';

type Fields = Record<string, unknown>;

/** A field that can be translated, with what it holds in the first language. */
export interface SourceText {
  field: string;
  label: Text;
  text: string;
}

const controlName = (locale: string, field: string): string => `${locale}:${field}`;

export const withoutTranslations = <Values extends Fields>(values: Values): Values =>
  Object.fromEntries(Object.entries(values).filter(([name]) => !name.includes(':'))) as Values;

/**
 * The translations in a form. Each text of each language is a control of its own, such as `fr:title`, so drafts
 * and conflicts treat it like any other field.
 */
export class FormLanguages {
  private readonly forum = inject(CurrentForum).forum;

  /** The first is that of the form's own fields. Empty until the forum has loaded. */
  readonly locales = computed(() => (this.forum() ? (this.forum()?.locales ?? ['en']) : []), {
    equal: (a, b) => a.join() === b.join(),
  });
  /** The language whose tab is open. */
  readonly shown = linkedSignal(() => this.locales()[0] ?? '');

  constructor(
    readonly form: FormGroup,
    /** The most characters of each field. */
    readonly limits: Record<string, number>,
    readonly sources: () => SourceText[],
    /** Whether a first-language text differs from the saved one. */
    readonly reworded: (source: SourceText) => boolean,
  ) {}

  control(locale: string, field: string): FormControl<string> {
    const name = controlName(locale, field);
    if (!this.form.controls[name])
      this.form.addControl(name, new FormControl('', { nonNullable: true }), { emitEvent: false });
    return this.form.controls[name] as FormControl<string>;
  }

  text(locale: string, field: string): string {
    return String(this.form.controls[controlName(locale, field)]?.value ?? '');
  }

  addControls(): void {
    for (const [locale, field] of this.pairs()) this.control(locale, field);
  }

  /** Sets one field in every language but the first. */
  fill(field: string, textIn: (locale: string) => string | undefined): void {
    for (const locale of this.locales().slice(1)) this.control(locale, field).setValue(textIn(locale) ?? '');
  }

  /** A record's translations as the form holds them. */
  valuesOf({ translations }: Translatable): Fields {
    return Object.fromEntries(
      this.pairs().map(([locale, field]) => [
        controlName(locale, field),
        translations?.[locale]?.[field] ?? '',
      ]),
    );
  }

  translationsIn(values: Fields): Translations {
    return fromTexts(
      this.pairs().map(([locale, field]): TranslatedText => [
        locale,
        field,
        String(values[controlName(locale, field)] ?? ''),
      ]),
    );
  }

  /** Such as "Title (French)", for the name of a control that holds a translation. */
  labelOf(name: string): string | undefined {
    const [locale = '', field] = name.split(':');
    const source = this.sources().find((each) => each.field === field);
    return source && t('translations.fieldIn', { field: source.label, language: languageName(locale) });
  }

  /** Opens a tab that has an invalid field, unless the open one has. */
  revealError(): void {
    const locales = Object.keys(fieldErrorsOf(this.form)).map((path) => {
      const [part, locale] = path.split('.');
      return (part === 'translations' && locale) || this.locales()[0];
    });
    if (locales[0] && !locales.includes(this.shown())) this.shown.set(locales[0]);
  }

  private pairs(): [locale: string, field: string][] {
    const fields = Object.keys(this.limits);
    return this.locales()
      .slice(1)
      .flatMap((locale) => fields.map((field): [string, string] => [locale, field]));
  }
}
