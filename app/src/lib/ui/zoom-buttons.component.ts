import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { add, remove } from 'ionicons/icons';
import { IconComponent } from './icon.component';
import type { ZoomViewComponent } from './zoom-view.component';

/** Zooms without a pinch. They stand apart from the view, so that they cover none of it. */
@Component({
  selector: 'app-zoom-buttons',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent],
  template: `
    @if (view(); as view) {
      <button type="button" class="icon-btn" aria-label="Zoom out" (click)="view.zoomOut()">
        <app-icon [icon]="icons.remove" />
      </button>
      <button type="button" class="icon-btn" aria-label="Zoom in" (click)="view.zoomIn()">
        <app-icon [icon]="icons.add" />
      </button>
    }
  `,
  styles: ':host { display: flex; }',
})
export class ZoomButtonsComponent {
  readonly view = input.required<ZoomViewComponent | undefined>();
  protected readonly icons = { add, remove };
}
