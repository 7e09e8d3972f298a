import { computed, inject, Injectable, signal } from '@angular/core';
import type { DoorPerson, StoredScan } from '@core/types/api/check-in';
import { phrase } from '@core/types/messages/phrase';
import { toIso } from '@core/utils/time/forum-time';
import { Subject } from 'rxjs';
import { randomId } from '../../lib/device/random-id';
import { Api } from '../../lib/net/api';
import { Clock } from '../../lib/net/clock';
import { WriteQueue } from '../../lib/writes/write-queue';
import type { QueuedScan, Scan } from '../../types/check-in';
import { DoorStorage } from './door-storage.service';
import { Presence } from './presence.service';

const KEPT = 50;

/** The scans of this phone. Each is a write of its own in the queue, which its undo replaces. */
@Injectable({ providedIn: 'root' })
export class Scans {
  private readonly api = inject(Api);
  private readonly clock = inject(Clock);
  private readonly presence = inject(Presence);
  private readonly storage = inject(DoorStorage);
  private readonly latest = signal<readonly Scan[]>([]);
  private readonly restored = this.storage
    .get<Scan[]>('recent')
    .then((saved = []) => this.latest.update((scans) => [...scans, ...saved]));
  private readonly writes = inject(WriteQueue).register<QueuedScan>('scan', {
    send: (id, scan) => this.send(id, scan),
    refresh: ({ sessionId }) => this.presence.reload(sessionId).catch(() => undefined),
  });

  /** Newest first. */
  readonly recent = this.latest.asReadonly();
  readonly unsentCount = computed(() => this.writes.unsent().size);
  /** Emits the server's answer to a scan that stands. */
  readonly confirmed = new Subject<StoredScan & { id: string }>();

  add(person: DoorPerson, sessionId: string | null, overruled = false): Scan {
    const scan = {
      id: randomId(),
      person,
      sessionId,
      at: Math.round(this.clock.now()),
      undone: false,
      overruled,
    };
    this.keep((scans) => [scan, ...scans].slice(0, KEPT));
    this.queue(scan);
    return scan;
  }

  undo(id: string): void {
    const scan = this.recent().find((each) => each.id === id);
    if (!scan || scan.undone) return;
    this.change(id, { undone: true });
    this.queue({ ...scan, undone: true });
  }

  /** When a person last went through a door, as far as this phone knows. */
  lastAt(personId: string, sessionId: string | null): number | undefined {
    const own = this.unsentAt(sessionId).filter((scan) => scan.personId === personId);
    const told = this.presence.at(sessionId).get(personId);
    const times = own.filter(({ undone }) => !undone).map(({ at }) => at);
    if (told !== undefined && !own.some(({ undone, at }) => undone && told <= at)) times.push(told);
    return times.length > 0 ? Math.max(...times) : undefined;
  }

  countAt(sessionId: string | null): number {
    const told = this.presence.at(sessionId);
    const [gained, lost] = [new Set<string>(), new Set<string>()];
    const unsent = this.unsentAt(sessionId);
    for (const { personId, undone, at } of unsent)
      if (undone && told.get(personId) === at) lost.add(personId);
    for (const { personId, undone } of unsent)
      if (!undone && (lost.has(personId) || !told.has(personId))) gained.add(personId);
    return told.size + gained.size - lost.size;
  }

  private unsentAt(sessionId: string | null): QueuedScan[] {
    return [...this.writes.unsent().values()].filter((scan) => scan.sessionId === sessionId);
  }

  private queue({ id, person, sessionId, at, undone }: Scan): void {
    const label = person.name ? phrase('door.scanOf', { name: person.name }) : phrase('door.scan');
    void this.writes.add(id, { personId: person.id, sessionId, at, undone }, label);
  }

  private async send(id: string, scan: QueuedScan): Promise<void> {
    const body = { ...scan, at: toIso(scan.at) };
    const answer = await this.api.call('PUT /door/scans/:id', { params: { id }, body });
    const earlierAt = answer.earlierAt === null ? null : Date.parse(answer.earlierAt);
    this.presence.note(
      scan.sessionId,
      scan.personId,
      scan.undone ? earlierAt : Math.max(scan.at, earlierAt ?? 0),
    );
    if (scan.undone) return;
    await this.restored;
    if (answer.objection) this.change(id, { objection: answer.objection });
    this.confirmed.next({ id, ...answer });
  }

  private change(id: string, patch: Partial<Scan>): void {
    this.keep((scans) => scans.map((scan) => (scan.id === id ? { ...scan, ...patch } : scan)));
  }

  private keep(change: (scans: readonly Scan[]) => readonly Scan[]): void {
    this.latest.update(change);
    void this.restored.then(() => this.storage.set('recent', this.recent()));
  }
}
