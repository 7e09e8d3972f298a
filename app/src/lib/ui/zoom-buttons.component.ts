import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { add, remove } from 'ionicons/icons';
import { Button } from './button.directive';
import { IconComponent } from './icon.component';
import type { ZoomViewComponent } from './zoom-view.component';
import { TPipe } from '../i18n/t.pipe';

/** Zooms without a pinch. They stand apart from the view, so that they cover none of it. */
@Component({
  selector: 'app-zoom-buttons',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, Button, IconComponent],
  template: `
    @if (view(); as view) {
      <ion-button fill="clear" class="icon" [label]="'ui.zoomOut' | t" (click)="view.zoomOut()">
        <app-icon [icon]="icons.remove" />
      </ion-button>
      <ion-button fill="clear" class="icon" [label]="'ui.zoomIn' | t" (click)="view.zoomIn()">
        <app-icon [icon]="icons.add" />
      </ion-button>
    }
  `,
  styles: ':host { display: flex; }',
})
export class ZoomButtonsComponent {
  readonly view = input.required<ZoomViewComponent | undefined>();
  protected readonly icons = { add, remove };
}
