import {
  ChangeDetectionStrategy,
  Component,
  ContentChild,
  ContentChildren,
  QueryList,
  ViewChild,
} from '@angular/core';
import { IonTabs } from '@ionic/angular/common';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { IonTabBar } from '@ionic/angular/ion-tab-bar';

/**
 * Ionic's routed tabs, on its own base class. `@ionic/angular/ion-tabs` imports the index of all Ionic's
 * components, which puts each one that any screen uses into the first download.
 */
@Component({
  selector: 'ion-tabs',
  // The base class checks the tab bar after each change detection.
  changeDetection: ChangeDetectionStrategy.Default,
  imports: [IonRouterOutlet],
  template: `
    <ng-content />
    <div #tabsInner class="tabs-inner">
      <ion-router-outlet
        tabs="true"
        (stackWillChange)="onStackWillChange($event)"
        (stackDidChange)="onStackDidChange($event)"
      />
    </div>
  `,
  styles: `
    :host {
      position: absolute;
      inset: 0;
      display: flex;
      flex-direction: column;
    }
    :host,
    div {
      contain: layout size style;
    }
    div {
      position: relative;
      flex: 1;
    }
  `,
})
export class RoutedTabsComponent extends IonTabs {
  @ViewChild(IonRouterOutlet) outlet: IonRouterOutlet | undefined;
  @ContentChild(IonTabBar) tabBar: IonTabBar | undefined;
  @ContentChildren(IonTabBar) tabBars = new QueryList<IonTabBar>();
  /** Tabs without a route, of which the app has none. */
  readonly tabs = new QueryList<never>();
}
