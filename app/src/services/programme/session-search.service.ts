import { computed, inject, Injectable } from '@angular/core';
import { searchableText, searchWords } from '@core/utils/text/fold-text';
import { inEveryLocale } from '@core/utils/i18n/own-texts';
import type { Session } from '../../types/agenda';
import { Agenda } from './agenda.service';

/** Finds sessions by title, speaker, room and track, in any of the forum's languages and without case or accents. */
@Injectable({ providedIn: 'root' })
export class SessionSearch {
  private readonly agenda = inject(Agenda);

  /** One text for each of `agenda.sessions()`. Reading it early makes the first keystroke as quick as the rest. */
  readonly texts = computed(() =>
    this.agenda.sessions().map((session) => {
      const speakers = this.agenda.speakersOf(session).map((speaker) => inEveryLocale(speaker, 'name'));
      return searchableText(
        [
          inEveryLocale(session, 'title', 'track'),
          inEveryLocale(this.agenda.room(session.roomId), 'name'),
          ...speakers,
        ].join(' '),
      );
    }),
  );

  find(query: string): readonly Session[] {
    const words = searchWords(query);
    if (words.length === 0) return this.agenda.sessions();
    const texts = this.texts();
    return this.agenda.sessions().filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  }
}
