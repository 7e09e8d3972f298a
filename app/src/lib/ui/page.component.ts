import {
  booleanAttribute,
  ChangeDetectionStrategy,
  Component,
  type ElementRef,
  inject,
  input,
  viewChild,
} from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { arrowBack, chevronBack, cloudOfflineOutline } from 'ionicons/icons';
import { Connectivity } from '../net/connectivity';
import { CurrentForum } from '../data/current-forum';
import { Navigation } from '../navigation/navigation';
import { IconComponent } from './icon.component';
import { ImageDirective } from './image.directive';

/** The frame of a screen: the console with its title and Back, the offline banner, and a body that scrolls. */
@Component({
  selector: 'app-page',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, ImageDirective],
  host: { class: 'ion-page', '[class.wide]': 'wide()', '[class.in-side-menu]': 'inSideMenu && !back()' },
  template: `
    <header class="page-header console">
      <div class="page-bar column">
        @if (hasBack) {
          <button
            type="button"
            class="icon-btn page-back"
            aria-label="Back"
            (click)="navigation.back(back())"
          >
            <app-icon [icon]="backIcon" />
          </button>
        } @else if (brand()?.logoUrl; as logo) {
          <img class="page-logo if-roomy" alt="" [appSrc]="logo" />
        }
        <div class="page-titles">
          @if (eyebrow() ?? (hasBack ? '' : brand()?.name); as text) {
            <p class="label" [class]="eyebrow() ? '' : 'truncate if-roomy'">{{ text }}</p>
          }
          <h1 class="two-lines" [class.long]="heading().length > 24">{{ heading() }}</h1>
        </div>
        <ng-content select="[actions]" />
      </div>
      <div class="column"><ng-content select="[console]" /></div>
    </header>
    <div role="status">
      @if (!online()) {
        <p class="offline-banner"><app-icon [icon]="offlineIcon" />Offline — showing saved info</p>
      }
    </div>
    <div class="page-toolbar column"><ng-content select="[toolbar]" /></div>
    <main #scroller class="page-body" [class.fixed]="!scroll()" [attr.tabindex]="scroll() ? 0 : null">
      <div class="column"><ng-content /></div>
    </main>
    <div class="page-footer column"><ng-content select="[footer]" /></div>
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
  readonly scroller = viewChild.required<ElementRef<HTMLElement>>('scroller');

  protected readonly navigation = inject(Navigation);
  protected readonly online = inject(Connectivity).online;
  protected readonly brand = inject(CurrentForum).brand;
  protected readonly backIcon = document.documentElement.classList.contains('ios') ? chevronBack : arrowBack;
  protected readonly offlineIcon = cloudOfflineOutline;

  private readonly segments = inject(ActivatedRoute).snapshot.pathFromRoot.flatMap((route) => route.url);
  protected readonly hasBack = this.segments.length > 1;
  protected readonly inSideMenu = this.segments.length === 2 && this.segments[0]?.path === 'manage';
}
