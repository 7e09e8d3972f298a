import {
  ChangeDetectionStrategy,
  ChangeDetectorRef,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  signal,
} from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { cloudOfflineOutline } from 'ionicons/icons';
import { fromEvent, map } from 'rxjs';
import { Clock } from '../../lib/net/clock';
import { Connectivity } from '../../lib/net/connectivity';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { PageComponent } from '../../lib/ui/page.component';
import { SegmentsComponent, type Segment } from '../../lib/ui/segments.component';
import { Connections } from './connections.service';
import { MyBadgeComponent } from './my-badge.component';
import { ScanBadgeComponent } from './scan-badge.component';

type Side = 'mine' | 'scan';

@Component({
  selector: 'app-badge-page',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    EmptyComponent,
    LinkDirective,
    MyBadgeComponent,
    PageComponent,
    ScanBadgeComponent,
    SegmentsComponent,
  ],
  template: `
    <app-page heading="Badge">
      <app-segments toolbar label="Badge" [options]="sides" [(value)]="side" />
      @if (side() === 'mine') {
        @if (newRequest(); as request) {
          <a class="row tracked arrived" [appLink]="'person/' + request.person.id">
            <span class="row-main row-title">{{ request.person.displayName }} would like to connect</span>
            <span class="badge cue">Answer</span>
          </a>
        }
        <app-my-badge />
      } @else if (!online()) {
        <app-empty
          heading="You're offline"
          text="Scanning needs a connection. It comes back by itself."
          [icon]="offlineIcon"
        />
      } @else if (inView() && inFront()) {
        <app-scan-badge />
      }
    </app-page>
  `,
  styles: `
    .arrived {
      --track: var(--cue);
      background: var(--sunken);
    }
  `,
})
export class BadgePage {
  /** `?show=scan` opens the scanner. */
  readonly show = input<string>();

  private readonly incoming = inject(Connections).incoming;
  private readonly openedAt = inject(Clock).now();
  private readonly view = inject(ChangeDetectorRef);

  protected readonly online = inject(Connectivity).online;
  protected readonly offlineIcon = cloudOfflineOutline;
  protected readonly side = linkedSignal<Side>(() => (this.show() === 'scan' ? 'scan' : 'mine'));
  protected readonly sides: Segment<Side>[] = [
    { value: 'mine', label: 'My badge' },
    { value: 'scan', label: 'Scan' },
  ];
  /** Whoever has just scanned the badge is standing there, waiting. */
  protected readonly newRequest = computed(() =>
    this.incoming().find(({ createdAt }) => Date.parse(createdAt) >= this.openedAt),
  );

  protected readonly inView = signal(false);
  protected readonly inFront = toSignal(
    fromEvent(document, 'visibilitychange').pipe(map(() => !document.hidden)),
    { initialValue: true },
  );

  ionViewDidEnter(): void {
    this.inView.set(true);
  }

  /** The page lives on, undrawn, under other screens and tabs. It is drawn once more so that the camera stops. */
  ionViewWillLeave(): void {
    this.inView.set(false);
    this.view.detectChanges();
  }
}
