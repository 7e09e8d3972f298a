import { computed, inject, Injectable } from '@angular/core';
import type { Speaker } from '@core/types/api/agenda';
import { searchableText, searchWords } from '@core/utils/text/fold-text';
import { inEveryLocale } from '@core/utils/i18n/own-texts';
import { wording } from '../../lib/i18n/wording';
import { Agenda } from './agenda.service';

@Injectable({ providedIn: 'root' })
export class SpeakerSearch {
  private readonly speakers = inject(Agenda).speakerSource.rows;
  private readonly index = computed(() =>
    this.speakers()
      .map((speaker) => ({ speaker, text: searchableText(inEveryLocale(speaker, 'name', 'organisation')) }))
      .sort((a, b) => wording().compare(a.speaker.name, b.speaker.name)),
  );

  /** By name or organisation, in alphabetical order. */
  find(query: string): Speaker[] {
    const words = searchWords(query);
    return this.index()
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ speaker }) => speaker);
  }
}
