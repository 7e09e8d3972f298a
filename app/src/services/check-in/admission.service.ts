import { inject, Injectable, signal } from '@angular/core';
import { objectionTo } from '@core/guards/admission';
import type { DoorCheck, DoorPerson, StoredScan } from '@core/types/api/check-in';
import { DOOR_LIMITS } from '@core/types/limits/check-in';
import { SECOND } from '@core/types/limits/common';
import { wallTime } from '@core/utils/time/forum-time';
import { CurrentForum } from '../../lib/data/current-forum';
import { vibrate } from '../../lib/device/vibrate';
import { Api } from '../../lib/net/api';
import { Clock } from '../../lib/net/clock';
import { Connectivity } from '../../lib/net/connectivity';
import type { DoorRefusal, Scan, Verdict } from '../../types/check-in';
import { badgeCodeIn } from '../../utils/directory/badge-code';
import { DoorList } from './door-list.service';
import { Doors } from './doors.service';
import { Scans } from './scans.service';

/** For this long the person still stands at the door, so the server can correct the phone's answer. */
const CORRECTABLE = 3 * SECOND;
const VIBRATIONS = { yes: [60], no: [200, 100, 200] };

type Question = { code: string } | { personId: string };

/** Answers a scan at once from the saved list, and lets the server correct the answer where it can be reached. */
@Injectable({ providedIn: 'root' })
export class Admission {
  private readonly api = inject(Api);
  private readonly clock = inject(Clock);
  private readonly doors = inject(Doors);
  private readonly list = inject(DoorList);
  private readonly scans = inject(Scans);
  private readonly online = inject(Connectivity).online;
  private readonly zone = inject(CurrentForum).zone;
  private readonly shown = signal<Verdict | undefined>(undefined);

  readonly verdict = this.shown.asReadonly();

  constructor() {
    this.scans.confirmed.subscribe((answer) => this.correct(answer));
  }

  /** `text` is what a badge's or ticket's barcode holds. */
  async scan(text: string): Promise<void> {
    const code = (badgeCodeIn(text.trim()) ?? text.trim()).slice(0, DOOR_LIMITS.code);
    const [holder] = await Promise.all([this.list.holderOf(code), this.doors.restored]);
    if (!holder) this.refuse({ code }, 'unknown');
    else if (holder.ended) this.refuse({ code }, 'replaced', holder.person);
    else this.judge(holder.person, { code });
  }

  judge(person: DoorPerson, question: Question = { personId: person.id }): void {
    const rule = this.doors.rule();
    const refusal = rule ? objectionTo(person, rule) : 'no-rule';
    if (refusal) this.refuse(question, refusal, person);
    else {
      const scan = this.admit(person);
      if ('code' in question && this.online()) this.confirmCode(question.code, scan);
    }
  }

  /** Lets in someone who has no seat. */
  overrule(person: DoorPerson): void {
    this.admit(person, { overruled: true });
  }

  undo(scanId: string): void {
    this.scans.undo(scanId);
    const verdict = this.shown();
    if (verdict?.kind === 'yes' && verdict.scanId === scanId)
      this.shown.set({ kind: 'undone', person: verdict.person, shownAt: this.clock.now() });
  }

  clear(): void {
    this.shown.set(undefined);
  }

  private admit(
    { id, name, organisation, groupIds }: DoorPerson,
    { overruled = false, toldAt = 0 } = {},
  ): Scan {
    const person = { id, name, organisation, groupIds };
    const sessionId = this.doors.sessionId();
    const lastAt = Math.max(toldAt, this.scans.lastAt(id, sessionId) ?? 0);
    const earlierAt = this.isThisVisit(lastAt) ? lastAt : undefined;
    // A badge that is held up twice makes one scan, so that one undo takes it back.
    const own = this.scans
      .recent()
      .find(
        (scan) =>
          scan.person.id === id && scan.sessionId === sessionId && !scan.undone && this.isThisVisit(scan.at),
      );
    const scan = own ?? this.scans.add(person, sessionId, overruled);
    this.show({
      kind: 'yes',
      person,
      scanId: scan.id,
      earlierAt: earlierAt ?? own?.at,
      shownAt: this.clock.now(),
    });
    return scan;
  }

  /** The code may have ended, or gone to someone else, since the phone saved its list. */
  private confirmCode(code: string, scan: Scan): void {
    // Showing an ended badge does not take back an earlier entry with a valid one.
    const isNew = this.clock.now() - scan.at <= CORRECTABLE;
    this.ask({ code }).then(
      (check) => {
        if (check.person?.id === scan.person.id && check.refusal !== 'replaced') return;
        void this.list.reload();
        const verdict = this.shown();
        if (verdict?.kind !== 'yes' || verdict.scanId !== scan.id) return;
        if (isNew) this.scans.undo(scan.id);
        this.follow(check, this.clock.now());
      },
      () => undefined,
    );
  }

  private ask(question: Question): Promise<DoorCheck> {
    const body = { ...question, sessionId: this.doors.sessionId() };
    return this.api.call('POST /door/check', { body, timeoutMs: CORRECTABLE });
  }

  /** Replaces the phone's answer with the server's. */
  private follow({ person, refusal, earlierAt }: DoorCheck, shownAt: number): void {
    if (person && !refusal) this.admit(person, { toldAt: earlierAt ? Date.parse(earlierAt) : 0 });
    else this.show({ kind: 'no', person: person ?? undefined, refusal: refusal ?? 'unknown', shownAt });
  }

  /** People come through the entrance anew each day. */
  private isThisVisit(at: number): boolean {
    const dayOf = (time: number): string => wallTime(time, this.zone()).date;
    return at > 0 && (this.doors.sessionId() !== null || dayOf(at) === dayOf(this.clock.now()));
  }

  private refuse(question: Question, refusal: DoorRefusal, person?: DoorPerson): void {
    const no = { kind: 'no', person, refusal, shownAt: this.clock.now() } as const;
    if (!this.online()) return this.show({ ...no, unconfirmed: true });
    const unsure = refusal === 'unknown' || refusal === 'no-rule';
    const meanwhile: Verdict = unsure ? { kind: 'checking', person, shownAt: no.shownAt } : no;
    this.show(meanwhile);
    this.ask(question).then(
      (check) => this.shown() === meanwhile && this.follow(check, no.shownAt),
      () => this.shown() === meanwhile && this.show({ ...no, unconfirmed: true }),
    );
  }

  private correct({ id, objection, earlierAt }: StoredScan & { id: string }): void {
    const verdict = this.shown();
    const scan = this.scans.recent().find((each) => each.id === id);
    if (verdict?.kind !== 'yes' || verdict.scanId !== id || !scan) return;
    if (this.clock.now() - scan.at > CORRECTABLE) return;
    if (objection && !scan.overruled) {
      this.scans.undo(id);
      this.show({ kind: 'no', person: verdict.person, refusal: objection, shownAt: this.clock.now() });
    } else if (earlierAt && this.isThisVisit(Date.parse(earlierAt))) {
      this.show({ ...verdict, earlierAt: Date.parse(earlierAt) });
    }
  }

  private show(verdict: Verdict): void {
    const before = this.shown();
    this.shown.set(verdict);
    const isNews = before?.kind !== verdict.kind || before.shownAt !== verdict.shownAt;
    if (isNews && (verdict.kind === 'yes' || verdict.kind === 'no')) vibrate(VIBRATIONS[verdict.kind]);
  }
}
