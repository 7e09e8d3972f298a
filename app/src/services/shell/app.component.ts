import { ChangeDetectionStrategy, Component, effect, inject } from '@angular/core';
import { IonApp } from '@ionic/angular/ion-app';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { CurrentForum } from '../../lib/data/current-forum';
import { Announcer } from '../../lib/ui/announcer';
import { ScreenFocus } from '../../lib/ui/screen-focus';
import { accentTokens } from '../../utils/theme/accent';
import { ViewedGroupBarComponent } from '../groups/viewed-group-bar.component';
import { viewedGroup } from '../../lib/net/viewed-group';

@Component({
  selector: 'app-root',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ViewedGroupBarComponent, IonApp, IonRouterOutlet],
  template: `
    @defer (when viewsGroup) {
      <app-viewed-group-bar />
    }
    <ion-app><ion-router-outlet [animated]="false" [swipeGesture]="false" /></ion-app>
    <div class="sr-only" aria-live="polite">
      @for (message of spoken(); track message) {
        <p>{{ message.text }}</p>
      }
    </div>
  `,
})
export class AppComponent {
  protected readonly viewsGroup = viewedGroup !== null;
  protected readonly spoken = inject(Announcer).spoken;

  constructor() {
    const { brand } = inject(CurrentForum);
    const { heading } = inject(ScreenFocus);
    effect(() => {
      const title = [heading(), brand()?.name].filter(Boolean).join(' · ');
      if (title) document.title = title;
    });
    effect(() => {
      const forum = brand();
      if (!forum) return;
      for (const [token, colour] of Object.entries(accentTokens(forum.accentColor))) {
        document.documentElement.style.setProperty(token, colour);
      }
    });
  }
}
