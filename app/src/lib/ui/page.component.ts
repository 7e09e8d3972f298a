import {
  booleanAttribute,
  ChangeDetectionStrategy,
  Component,
  computed,
  CUSTOM_ELEMENTS_SCHEMA,
  inject,
  input,
  signal,
} from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import type { RefresherCustomEvent } from '@ionic/core';
import { cloudOfflineOutline } from 'ionicons/icons';
import type { Loadable } from '../../types/loadable';
import { Sync } from '../data/sync';
import { Connectivity } from '../net/connectivity';
import { CurrentForum } from '../data/current-forum';
import { Navigation } from '../navigation/navigation';
import { IconComponent } from './icon.component';
import { ImageDirective } from './image.directive';
import { IonicFrame } from './ionic-frame';
import { TPipe } from '../i18n/t.pipe';

/** With a mouse, a drag selects text and must not refresh. */
const HAS_TOUCH = matchMedia('(any-pointer: coarse)').matches;

/** The frame of a screen: the console with its title and Back, the offline banner, and a body that scrolls. */
@Component({
  selector: 'app-page',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, IconComponent, ImageDirective],
  schemas: [CUSTOM_ELEMENTS_SCHEMA],
  host: { class: 'ion-page', '[class.wide]': 'wide()', '[class.in-side-menu]': 'inSideMenu && !back()' },
  template: `
    <ion-header class="page-header console ion-no-border" role="banner">
      <ion-toolbar class="page-bar column">
        @if (hasBack) {
          <ion-back-button
            slot="start"
            text=""
            [attr.aria-label]="'common.back' | t"
            (click)="navigation.back(back())"
          />
        } @else if (brand()?.logoUrl; as logo) {
          <img slot="start" class="page-logo if-roomy" alt="" [appSrc]="logo" />
        }
        <ion-title class="page-titles">
          @if (eyebrow() ?? (hasBack ? '' : brand()?.name); as text) {
            <p class="label" dir="auto" [class]="eyebrow() ? '' : 'truncate if-roomy'">{{ text }}</p>
          }
          <h1 class="two-lines" dir="auto" [class.long]="heading().length > 24">{{ heading() }}</h1>
        </ion-title>
        <ion-buttons slot="end"><ng-content select="[actions]" /></ion-buttons>
      </ion-toolbar>
      <div class="column"><ng-content select="[console]" /></div>
    </ion-header>
    <div role="status">
      @if (!online()) {
        <p class="offline-banner"><app-icon [icon]="offlineIcon" />{{ 'common.offlineBanner' | t }}</p>
      }
    </div>
    <div class="page-toolbar column"><ng-content select="[toolbar]" /></div>
    <ion-content role="main" scroll-y="false" [class.fixed]="!scroll()">
      @for (scroller of pulled(); track scroller) {
        <ion-refresher slot="fixed" (ionRefresh)="refresh($event)"><ion-refresher-content /></ion-refresher>
      }
      <!-- Ionic's own scrolling element cannot take the focus, which a keyboard needs to scroll a text. -->
      <div class="page-body" [class.ion-content-scroll-host]="scroll()" [attr.tabindex]="scroll() ? 0 : null">
        <div class="column"><ng-content /></div>
      </div>
    </ion-content>
    <ion-footer class="page-footer column ion-no-border"><ng-content select="[footer]" /></ion-footer>
  `,
})
export class PageComponent {
  readonly heading = input.required<string>();
  /** A label above the title. On a tab's root it is the forum's name. */
  readonly eyebrow = input<string>();
  /** Where Back leads when nothing is behind this screen; by default the tab's root. */
  readonly back = input<string>();
  /** Uses a laptop's whole width, not the reading column. */
  readonly wide = input(false, { transform: booleanAttribute });
  /** False makes the body a flex column of fixed height, for a child that scrolls by itself. */
  readonly scroll = input(true);
  /** Adds pull to refresh, which reloads these sources and every saved list. */
  readonly refreshes = input<readonly Pick<Loadable, 'reload'>[]>();
  /** The child that scrolls when the body does not; see `ScrollHostDirective`. */
  readonly scrollingList = signal<HTMLElement | undefined>(undefined);

  private readonly ionic = inject(IonicFrame);
  private readonly sync = inject(Sync);

  protected readonly navigation = inject(Navigation);
  protected readonly online = inject(Connectivity).online;
  protected readonly brand = inject(CurrentForum).brand;
  protected readonly offlineIcon = cloudOfflineOutline;

  private readonly segments = inject(ActivatedRoute).snapshot.pathFromRoot.flatMap((route) => route.url);
  protected readonly hasBack = this.segments.length > 1;
  protected readonly inSideMenu = this.segments.length === 2 && this.segments[0]?.path === 'manage';

  /** What can be pulled, if anything. Ionic looks for it only once, so each new list gets a new refresher. */
  protected readonly pulled = computed(() => {
    const scroller = this.scroll() ? 'body' : this.scrollingList();
    return HAS_TOUCH && this.ionic.ready() && this.refreshes() && scroller ? [scroller] : [];
  });

  constructor() {
    if (this.hasBack) this.ionic.load();
  }

  protected async refresh(event: Event): Promise<void> {
    const sources = this.refreshes() ?? [];
    await Promise.allSettled([this.sync.refreshAll(), ...sources.map((source) => source.reload())]);
    (event as RefresherCustomEvent).detail.complete();
  }
}
