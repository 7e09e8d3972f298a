import { computed, inject, Injectable } from '@angular/core';
import { searchableText, searchWords } from '@core/utils/text/fold-text';
import { inEveryLocale } from '@core/utils/i18n/own-texts';
import type { SearchResults, Session } from '../../types/agenda';
import { Agenda } from './agenda.service';
import { DescriptionSearch } from './description-search.service';

/** Finds sessions in any of the forum's languages, without case or accents. */
@Injectable({ providedIn: 'root' })
export class SessionSearch {
  private readonly agenda = inject(Agenda);
  private readonly descriptions = inject(DescriptionSearch);

  private readonly index = computed(() =>
    this.agenda.sessions().map((session) => {
      const details = [
        inEveryLocale(session, 'track', 'typeName'),
        inEveryLocale(this.agenda.room(session.roomId), 'name'),
        ...this.agenda.speakersOf(session).map((speaker) => inEveryLocale(speaker, 'name')),
      ];
      const title = searchableText(inEveryLocale(session, 'title'));
      return { session, title, listed: `${title} ${searchableText(details.join(' '))}` };
    }),
  );

  /** Makes the first keystroke as quick as the rest, and lets `ranked` search descriptions. */
  prepare(): void {
    this.index();
    this.descriptions.prepare();
  }

  /** By title, speaker, room, track and own type, in order of start. */
  find(query: string): readonly Session[] {
    const words = searchWords(query);
    if (words.length === 0) return this.agenda.sessions();
    return this.index().flatMap(({ session, listed }) =>
      words.every((word) => listed.includes(word)) ? session : [],
    );
  }

  /** The same and the matches in descriptions, by the best place that holds every word. */
  ranked(query: string): SearchResults {
    const words = searchWords(query);
    const descriptions = this.descriptions.texts();
    const results: SearchResults = { inTitle: [], inDetails: [], inDescription: [] };
    for (const { session, title, listed } of this.index()) {
      const missing = words.filter((word) => !listed.includes(word));
      if (words.every((word) => title.includes(word))) results.inTitle.push(session);
      else if (missing.length === 0) results.inDetails.push(session);
      else if (missing.every((word) => descriptions.get(session.id)?.includes(word)))
        results.inDescription.push(session);
    }
    return results;
  }
}
