import { computed, inject, Injectable, type Signal } from '@angular/core';
import type { Room, SessionRow, Speaker } from '@core/types/api/agenda';
import type { Collections } from '@core/types/collections';
import { compareText } from '@core/utils/text/compare-text';
import { foldText } from '@core/utils/text/fold-text';
import { asWritten } from '@core/utils/i18n/own-texts';
import { t, wording } from '../../lib/i18n/wording';
import type { Collection } from '../../lib/data/collection';
import { Socket } from '../../lib/net/socket';
import { Sync } from '../../lib/data/sync';
import type { Session } from '../../types/agenda';
import { trackColour } from '../../utils/programme/session-labels';

const LISTS = ['sessions', 'rooms', 'speakers'];
const TEXTS = ['sessionTexts', 'speakerTexts'];

/** In alphabetical order. */
const tracksOf = (sessions: () => readonly SessionRow[]): Signal<readonly string[]> =>
  computed(
    () =>
      [...new Set(sessions().map(({ track }) => track))]
        .filter((track) => track !== null)
        .sort((a, b) => compareText(foldText(a), foldText(b))),
    { equal: (a, b) => a.join('\n') === b.join('\n') },
  );

/** The sessions, rooms and speakers that are saved on this device. */
@Injectable({ providedIn: 'root' })
export class Agenda {
  private readonly sync = inject(Sync);
  /** An unchanged row stays the same object, so lists redraw only what changed. */
  private readonly parsed = new WeakMap<SessionRow, Session>();

  /** For `<app-load-state [source]>`. */
  readonly source = this.sync.collection('sessions');
  readonly roomSource = this.sync.collection('rooms');
  readonly speakerSource = this.sync.collection('speakers');
  readonly ready = computed(() => this.source.state() === 'ready');

  /** By name. */
  readonly rooms = computed<readonly Room[]>(() =>
    [...this.roomSource.rows()].sort((a, b) => wording().compare(a.name, b.name)),
  );
  /** By start, with keynotes first and then by room. Cancelled ones are included. */
  readonly sessions = computed<readonly Session[]>(() => {
    const rooms = this.roomSource.byId();
    const roomOf = ({ roomId }: Session): string => rooms.get(roomId ?? '')?.name ?? '';
    return this.source
      .rows()
      .map((row) => this.parse(row))
      .sort(
        (a, b) =>
          a.start - b.start ||
          Number(b.type === 'keynote') - Number(a.type === 'keynote') ||
          compareText(roomOf(a), roomOf(b)) ||
          compareText(a.id, b.id),
      );
  });
  /** In the reader's language. */
  readonly tracks = tracksOf(this.source.rows);
  /** In the forum's first language, which gives a track the same colour for every reader. */
  readonly writtenTracks = tracksOf(() => [...this.source.written().values()]);

  constructor() {
    inject(Socket)
      .on('session:changed')
      .subscribe(({ rev, sessions, removed }) => this.source.apply(rev, sessions, removed));
    inject(Socket)
      .on('view:changed')
      .subscribe(({ spreadMs }) => setTimeout(() => void this.sync.refreshAll(), Math.random() * spreadMs));
  }

  session(id: string): Session | undefined {
    const row = this.source.byId().get(id);
    return row && this.parse(row);
  }

  room(id: string | null): Room | undefined {
    return id ? this.roomSource.byId().get(id) : undefined;
  }

  speaker(id: string): Speaker | undefined {
    return this.speakerSource.byId().get(id);
  }

  speakersOf({ speakerIds }: Pick<Session, 'speakerIds'>): Speaker[] {
    return speakerIds.flatMap((id) => this.speaker(id) ?? []);
  }

  speakerNames(session: Pick<Session, 'speakerIds'>): string {
    return this.speakersOf(session)
      .map(({ name }) => name)
      .join(', ');
  }

  /** The speakers' names, and then the chairs', marked as such. */
  billing(session: Pick<Session, 'speakerIds' | 'chairIds'>): string {
    const { speakers, chairs } = this.peopleOf(session);
    return [
      ...speakers.map(({ name }) => name),
      ...chairs.map(({ name }) => t('programme.asChair', { name })),
    ].join(', ');
  }

  peopleOf({
    speakerIds,
    chairIds = [],
  }: Pick<Session, 'speakerIds' | 'chairIds'>): Record<'speakers' | 'chairs', Speaker[]> {
    return {
      speakers: this.speakersOf({ speakerIds: speakerIds.filter((id) => !chairIds.includes(id)) }),
      chairs: this.speakersOf({ speakerIds: chairIds }),
    };
  }

  colourOf(session: Pick<Session, 'track'>): string | null {
    return trackColour(asWritten(session).track, this.writtenTracks());
  }

  /** The sessions that a participant presents. */
  presentedBy(userId: string): Session[] {
    return this.sessions().filter(({ speakerIds }) =>
      speakerIds.some((id) => this.speaker(id)?.userId === userId),
    );
  }

  /** Descriptions, links and files by session id. They load after the first screen; a session with none has no row. */
  descriptions(): Collection<Collections['sessionTexts']> {
    return this.sync.collection('sessionTexts', { background: true });
  }

  /** Bios by speaker id. They also load after the first screen. */
  bios(): Collection<Collections['speakerTexts']> {
    return this.sync.collection('speakerTexts', { background: true });
  }

  /** Await it after a write. */
  reload(): Promise<void> {
    return this.sync.refresh([...LISTS, ...TEXTS]);
  }

  private parse(row: SessionRow): Session {
    let session = this.parsed.get(row);
    if (!session) {
      session = { ...row, start: Date.parse(row.start), end: Date.parse(row.end) };
      this.parsed.set(row, session);
    }
    return session;
  }
}
