import {
  ChangeDetectionStrategy,
  ChangeDetectorRef,
  Component,
  computed,
  inject,
  signal,
} from '@angular/core';
import { takeUntilDestroyed, toObservable } from '@angular/core/rxjs-interop';
import type { DoorPerson } from '@core/types/api/check-in';
import { HOUR, MINUTE, SECOND } from '@core/types/limits/common';
import { DESK_LIMITS } from '@core/types/limits/participant';
import { searchOutline, videocam, videocamOffOutline } from 'ionicons/icons';
import { exhaustMap, filter, interval, merge, type Observable, throttleTime } from 'rxjs';
import { CurrentForum } from '../../lib/data/current-forum';
import { resumed } from '../../lib/device/resumed';
import { stayAwake } from '../../lib/device/stay-awake';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { Clock } from '../../lib/net/clock';
import { Connectivity } from '../../lib/net/connectivity';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { ScannerComponent } from '../../lib/ui/scanner.component';
import { SearchComponent } from '../../lib/ui/search.component';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { Agenda } from '../programme/agenda.service';
import { Admission } from './admission.service';
import { DoorList } from './door-list.service';
import { Doors } from './doors.service';
import { RecentScansComponent } from './recent-scans.component';
import { Scans } from './scans.service';
import { VerdictComponent } from './verdict.component';

/** A code counts again once it has been out of the camera's view for this long. */
const OUT_OF_VIEW = 3 * SECOND;
/** One word with a digit, or a long one, as a hand scanner types it. */
const TYPED_CODE = /^(\S*\d\S*|\S{16,})$/;

@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    ForumTimePipe,
    IconComponent,
    PageComponent,
    RecentScansComponent,
    RowDirective,
    ScannerComponent,
    SearchComponent,
    SteadyPipe,
    TPipe,
    VerdictComponent,
  ],
  templateUrl: './door.page.html',
  styles: `
    .controls {
      padding: var(--s2) var(--s4);
      border-bottom: 1px solid var(--rule);
    }
    select {
      width: 100%;
      font-weight: 600;
      text-overflow: ellipsis;
    }
    .tally {
      position: static;
      flex-wrap: wrap;
    }
    app-scanner {
      --finder-ratio: 4 / 3;
    }
  `,
})
export class DoorPage {
  private readonly admission = inject(Admission);
  private readonly agenda = inject(Agenda);
  private readonly connectivity = inject(Connectivity);
  private readonly scans = inject(Scans);
  private readonly time = inject(Clock).time;
  private readonly view = inject(ChangeDetectorRef);
  /** When the camera last saw each code. */
  private readonly seen = new Map<string, number>();

  protected readonly doors = inject(Doors);
  protected readonly list = inject(DoorList);
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly online = this.connectivity.online;
  protected readonly icons = { searchOutline, videocam, videocamOffOutline };
  protected readonly mostResults = DESK_LIMITS.volunteerResults;
  protected readonly inView = signal(false);
  protected readonly camera = signal(true);
  protected readonly text = signal('');

  protected readonly unsent = this.scans.unsentCount;
  protected readonly count = computed(() => this.scans.countAt(this.doors.sessionId()));
  protected readonly listIsOld = computed(() => this.time() - (this.list.head()?.loadedAt ?? 0) > 6 * HOUR);
  /** Undefined while nobody is searched for. One character is a whole name in Chinese. */
  protected readonly found = computed(() => (this.text().trim() ? this.list.search(this.text()) : undefined));
  protected readonly choices = computed(() =>
    this.doors.offered().map(({ sessionId, roomId, start }) => ({
      id: sessionId,
      label: [
        this.agenda.source.byId().get(sessionId)?.title ?? t('door.closedSession'),
        this.agenda.room(roomId)?.name,
        wording().moment(Date.parse(start)),
      ]
        .filter(Boolean)
        .join(' · '),
    })),
  );

  constructor() {
    stayAwake();
    const back = merge(toObservable(this.inView), this.connectivity.recovered, resumed);
    // Someone who is not found may have been added at the desk a moment ago.
    const missed = toObservable(this.found).pipe(
      filter((people) => people?.length === 0),
      throttleTime(10 * SECOND),
    );
    this.whileInView(merge(back, missed, interval(2 * MINUTE)), () => this.list.reload());
    this.whileInView(merge(back, interval(MINUTE)), () => this.doors.reload());
    this.whileInView(interval(10 * SECOND), () => this.doors.reloadPresence());
  }

  ionViewDidEnter(): void {
    this.inView.set(true);
  }

  /** Ionic keeps a hidden page without change detection, so it is run here to remove the scanner and stop the camera. */
  ionViewWillLeave(): void {
    this.inView.set(false);
    this.admission.clear();
    this.view.detectChanges();
  }

  protected readonly read = async (text: string): Promise<void> => {
    const now = performance.now();
    for (const [code, at] of this.seen) if (now - at > OUT_OF_VIEW) this.seen.delete(code);
    // While a search covers the answer, nobody is let in unseen.
    const isNew = !this.seen.has(text) && !this.found();
    this.seen.set(text, now);
    if (isNew) await this.admission.scan(text);
  };

  protected choose(sessionId: string): void {
    this.admission.clear();
    void this.doors.choose(sessionId);
  }

  protected pick(person: DoorPerson): void {
    this.text.set('');
    this.admission.judge(person);
  }

  /** A hand scanner types the code and presses Enter, faster than the field reports its text. */
  protected enter({ target }: Event): void {
    if (!(target instanceof HTMLInputElement)) return;
    const typed = target.value.trim();
    if (!TYPED_CODE.test(typed) || this.list.search(typed).length > 0) return;
    target.value = '';
    target.dispatchEvent(new Event('input', { bubbles: true }));
    this.checkTyped(typed);
  }

  protected checkTyped(code = this.text()): void {
    this.text.set('');
    void this.admission.scan(code);
  }

  private whileInView(trigger: Observable<unknown>, reload: () => Promise<void>): void {
    trigger
      .pipe(
        filter(() => this.inView() && !document.hidden),
        exhaustMap(reload),
        takeUntilDestroyed(),
      )
      .subscribe();
  }
}
