import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  input,
  signal,
  ViewEncapsulation,
} from '@angular/core';
import { ReactiveFormsModule } from '@angular/forms';
import { languageName } from '../i18n/language-name';
import { SayPipe, TPipe } from '../i18n/t.pipe';
import { t } from '../i18n/wording';
import { type Segment, SegmentsComponent } from '../ui/segments.component';
import { FieldComponent } from './field.component';
import type { FormLanguages, SourceText } from './form-languages';

/** Fields that take more characters than this get several lines. */
const ONE_LINE = 500;

/**
 * A tab for each of the forum's languages, and nothing where it has one. The first tab shows the fields that follow
 * this element in its form. Any other shows their translations in their place.
 */
@Component({
  selector: 'app-language-tabs',
  changeDetection: ChangeDetectionStrategy.OnPush,
  // The styles reach the elements after this one.
  encapsulation: ViewEncapsulation.None,
  imports: [FieldComponent, ReactiveFormsModule, SayPipe, SegmentsComponent, TPipe],
  host: { class: 'stack', '[class.single]': 'tabs().length < 2', '[class.translating]': 'translating()' },
  template: `
    @if (tabs().length > 1 && languages(); as languages) {
      <app-segments [label]="'translations.tabs' | t" [options]="tabs()" [(value)]="languages.shown" />
      @for (locale of languages.locales().slice(1); track locale) {
        @if (locale === languages.shown()) {
          <p class="meta">{{ 'translations.fallback' | t: { language: firstName() } }}</p>
          @for (source of fields(); track source.field) {
            @let max = languages.limits[source.field] ?? 0;
            @let control = languages.control(locale, source.field);
            <app-field
              [label]="source.label | say"
              [hint]="hintFor(source)"
              [max]="max"
              [path]="'translations.' + locale + '.' + source.field"
            >
              <p class="source-text" dir="auto" [attr.lang]="languages.locales()[0]">{{ source.text }}</p>
              @if (max > oneLine) {
                <textarea rows="6" dir="auto" [attr.lang]="locale" [formControl]="control"></textarea>
              } @else {
                <input autocomplete="off" dir="auto" [attr.lang]="locale" [formControl]="control" />
              }
            </app-field>
          } @empty {
            <p class="notice">{{ 'translations.nothingYet' | t: { language: firstName() } }}</p>
          }
        }
      }
      @if (!translating() && outdated()) {
        <p class="notice cue" role="status">{{ 'translations.checkOthers' | t }}</p>
      }
    }
  `,
  styles: `
    app-language-tabs.single.single,
    app-language-tabs.translating ~ :not(app-submit) {
      display: none !important;
    }
    app-language-tabs .source-text {
      margin-block-end: var(--s2);
      padding-inline-start: var(--s3);
      border-inline-start: 2px solid var(--rule);
      overflow-wrap: anywhere;
      white-space: pre-wrap;
    }
    app-language-tabs .source-text:empty {
      display: none;
    }
  `,
})
export class LanguageTabsComponent {
  readonly of = input.required<{ languages?: FormLanguages }>();

  private readonly edits = signal(0);
  protected readonly oneLine = ONE_LINE;
  protected readonly languages = computed(() => this.of().languages);
  private readonly locales = computed(() => this.languages()?.locales() ?? []);
  private readonly sources = computed(() => {
    this.edits();
    return this.languages()?.sources() ?? [];
  });

  protected readonly firstName = computed(() => languageName(this.locales()[0] ?? 'en'));
  protected readonly translating = computed(
    () => this.locales().indexOf(this.languages()?.shown() ?? '') > 0,
  );
  protected readonly tabs = computed(() =>
    this.locales().map((locale, index): Segment<string> => {
      const language = languageName(locale);
      const count = index && this.sources().filter((source) => this.isMissing(source, locale)).length;
      return { value: locale, label: count ? t('translations.tabMissing', { language, count }) : language };
    }),
  );
  /** Once a field has been shown it stays, so that it does not vanish while its text is replaced. */
  private readonly offered = new Set<string>();
  protected readonly fields = computed(() =>
    this.sources().filter(({ field, text }) => {
      if (text.trim() || this.hasTranslation(field)) this.offered.add(field);
      return this.offered.has(field);
    }),
  );
  protected readonly outdated = computed(() =>
    this.sources().some((source) => this.hasTranslation(source.field) && this.languages()?.reworded(source)),
  );

  constructor() {
    effect((onCleanup) => {
      const edits = this.languages()?.form.valueChanges.subscribe(() =>
        this.edits.update((count) => count + 1),
      );
      this.edits.update((count) => count + 1);
      onCleanup(() => edits?.unsubscribe());
    });
  }

  protected hintFor(source: SourceText): string {
    const locale = this.languages()?.shown() ?? '';
    if (this.isMissing(source, locale)) return t('translations.missing');
    if (this.languages()?.reworded(source)) return t('translations.checkThis');
    return source.field === 'track' ? t('translations.wholeTrack') : '';
  }

  private textIn(locale: string, field: string): string {
    return this.languages()?.text(locale, field).trim() ?? '';
  }

  private hasTranslation(field: string): boolean {
    return this.locales().some((locale) => this.textIn(locale, field));
  }

  private isMissing({ field, text }: SourceText, locale: string): boolean {
    return text.trim() !== '' && !this.textIn(locale, field);
  }
}
