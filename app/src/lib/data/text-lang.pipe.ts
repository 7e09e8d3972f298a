import { inject, Pipe, type PipeTransform } from '@angular/core';
import type { Translated } from '@core/types/translations';
import { Sync } from './sync';

/** The language that one of the forum's own texts is shown in: `[attr.lang]="session | textLang: 'title'"`. */
@Pipe({ name: 'textLang', pure: false })
export class TextLangPipe implements PipeTransform {
  private readonly sync = inject(Sync);

  transform(row: object | null | undefined, field: string): string | undefined {
    if (field in ((row as Translated | undefined)?.untranslated ?? {})) return this.sync.textLocale();
    // A forum that has not picked its languages may be written in any.
    const locales = this.sync.forumLocales() ?? [];
    return locales.join() === 'en' ? undefined : locales[0];
  }
}
