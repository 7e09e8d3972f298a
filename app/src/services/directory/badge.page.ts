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
import { cloudOfflineOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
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
    TPipe,
  ],
  template: `
    <app-page [heading]="'people.badge' | t">
      <app-segments toolbar [label]="'people.badge' | t" [options]="sides()" [(value)]="side" />
      @if (side() === 'mine') {
        @if (newRequest(); as request) {
          <a class="row tracked arrived" [appLink]="'person/' + request.person.id">
            <span class="row-main row-title">{{
              'people.wantsToConnect' | t: { name: request.person.displayName }
            }}</span>
            <span class="badge cue">{{ 'people.answer' | t }}</span>
          </a>
        }
        <app-my-badge />
      } @else if (!online()) {
        <app-empty [heading]="'common.offline' | t" [text]="'people.scanOffline' | t" [icon]="offlineIcon" />
      } @else if (inView()) {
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
  protected readonly sides = computed<Segment<Side>[]>(() => [
    { value: 'mine', label: t('people.myBadge') },
    { value: 'scan', label: t('people.scan') },
  ]);
  /** A request that arrived while this page was open, usually from the person who just scanned the badge. */
  protected readonly newRequest = computed(() =>
    this.incoming().find(({ createdAt }) => Date.parse(createdAt) >= this.openedAt),
  );

  protected readonly inView = signal(false);

  ionViewDidEnter(): void {
    this.inView.set(true);
  }

  /** Ionic keeps a hidden page without change detection, so it is run here to remove the scanner and stop the camera. */
  ionViewWillLeave(): void {
    this.inView.set(false);
    this.view.detectChanges();
  }
}
