import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { AGENDA_IMPORT_LIMITS } from '@core/types/limits/agenda-import';
import type { SpeakerMatch } from '@core/types/api/agenda-import';
import { OnOffDirective } from '../../lib/ui/choice.directives';
import { linkOutline } from 'ionicons/icons';
import type { PlainKey } from '@core/types/messages/phrase';
import { Api } from '../../lib/net/api';
import { Connectivity } from '../../lib/net/connectivity';
import { loader } from '../../lib/data/resource';
import { Sync } from '../../lib/data/sync';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { KeepFocusDirective } from '../../lib/ui/keep-focus.directive';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { ShowMoreComponent } from '../../lib/ui/show-more.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';

const ROWS_AT_ONCE = 100;

const GROUPS: { heading: PlainKey; sure: boolean; holds: (match: SpeakerMatch) => boolean }[] = [
  {
    heading: 'speakerLinks.sameEmail',
    sure: true,
    holds: (match: SpeakerMatch): boolean => match.matchedBy === 'email',
  },
  {
    heading: 'speakerLinks.sameName',
    sure: true,
    holds: (match: SpeakerMatch): boolean => match.matchedBy === 'name',
  },
  {
    heading: 'speakerLinks.several',
    sure: false,
    holds: (match: SpeakerMatch): boolean => match.matchedBy === 'several',
  },
];

@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
    Button,
    EmptyComponent,
    OnOffDirective,
    KeepFocusDirective,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    ShowMoreComponent,
  ],
  templateUrl: './link-speakers.page.html',
  styles: `
    .match {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(min(18rem, 100%), 1fr));
      gap: var(--s1) var(--s4);
      overflow-wrap: anywhere;
    }
    .strip ion-button {
      margin: calc(var(--s1) * -1) calc(var(--s3) * -1);
      font-family: var(--sans);
    }
  `,
})
export class LinkSpeakersPage {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly sync = inject(Sync);
  /** The organiser's own ticks: an address, or `null` for none. */
  private readonly choices = signal<ReadonlyMap<string, string | null>>(new Map());
  private entered = false;

  protected readonly online = inject(Connectivity).online;
  protected readonly found = loader(() => this.api.call('GET /import/speaker-links'));
  protected readonly saving = signal(false);
  protected readonly shown = signal(ROWS_AT_ONCE);
  protected readonly icon = linkOutline;

  protected readonly groups = computed(() =>
    GROUPS.map((group) => ({
      ...group,
      matches: this.found.value()?.matches.filter(group.holds) ?? [],
    })).filter(({ matches }) => matches.length > 0),
  );

  protected readonly links = computed(() =>
    (this.found.value()?.matches ?? [])
      .flatMap((match) => {
        const email = this.chosenFor(match);
        return email ? [{ speakerId: match.speakerId, email }] : [];
      })
      .slice(0, AGENDA_IMPORT_LIMITS.linksAtOnce),
  );

  ionViewWillEnter(): void {
    if (this.entered) void this.found.reload();
    this.entered = true;
  }

  /** A link hands someone a speaker's profile, so only a match by address starts out ticked. */
  protected chosenFor({ speakerId, matchedBy, candidates }: SpeakerMatch): string | null {
    const choice = this.choices().get(speakerId);
    if (choice !== undefined) return choice;
    return matchedBy === 'email' ? (candidates[0]?.email ?? null) : null;
  }

  protected allChosen(matches: SpeakerMatch[]): boolean {
    return matches.every((match) => this.chosenFor(match));
  }

  protected toggle(match: SpeakerMatch, email: string): void {
    const choice = this.chosenFor(match) === email ? null : email;
    this.choices.update((choices) => new Map(choices).set(match.speakerId, choice));
  }

  protected toggleAll(matches: SpeakerMatch[]): void {
    const clear = this.allChosen(matches);
    const ticks = matches.map(
      ({ speakerId, candidates }) => [speakerId, clear ? null : (candidates[0]?.email ?? null)] as const,
    );
    this.choices.update((choices) => new Map([...choices, ...ticks]));
  }

  protected async save(): Promise<void> {
    this.saving.set(true);
    try {
      const { linked } = await this.api.call('POST /import/speaker-links', { body: { links: this.links() } });
      this.dialogs.toast(t('speakerLinks.linked', { count: linked }));
    } catch (error) {
      this.dialogs.failure(error);
    }
    await Promise.all([this.found.reload(), this.sync.refresh(['speakers'])]);
    this.saving.set(false);
  }
}
