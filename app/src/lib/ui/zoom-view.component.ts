import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  type ElementRef,
  inject,
  input,
  output,
  viewChild,
} from '@angular/core';
import Panzoom, { type PanzoomObject } from '@panzoom/panzoom';
import { ARROWS } from '../../utils/arrow-keys';

/** A pointer that moves further than this many pixels pans, and does not tap. */
const TAP_SLOP = 8;
const KEY_STEP = 40;

/** Zooms its content by pinch and wheel, and pans by dragging and arrow keys. `--zoom` holds the scale. */
@Component({
  selector: 'app-zoom-view',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div
      #frame
      class="frame"
      role="group"
      tabindex="0"
      [attr.aria-label]="label()"
      (keydown)="panByKey($event)"
    >
      <div #stage class="stage"><ng-content /></div>
    </div>
  `,
  styles: `
    :host {
      position: relative;
      display: block;
      background: var(--sunken);
    }
    .frame {
      position: absolute;
      inset: 0;
    }
    .stage {
      display: grid;
      place-items: center;
      width: 100%;
      height: 100%;
      container-type: size;
    }
  `,
})
export class ZoomViewComponent {
  readonly label = input.required<string>();
  /** A click on the content that was not the end of a drag. */
  readonly tapped = output<MouseEvent>();

  private readonly frame = viewChild.required<ElementRef<HTMLElement>>('frame');
  private readonly stage = viewChild.required<ElementRef<HTMLElement>>('stage');

  private panzoom?: PanzoomObject;

  constructor() {
    afterNextRender(() => this.attach(this.frame().nativeElement, this.stage().nativeElement));
    inject(DestroyRef).onDestroy(() => this.panzoom?.destroy());
  }

  zoomIn(): void {
    this.panzoom?.zoomIn();
  }

  zoomOut(): void {
    this.panzoom?.zoomOut();
  }

  reset(): void {
    this.panzoom?.reset({ animate: false });
  }

  protected panByKey(event: KeyboardEvent): void {
    const arrow = ARROWS[event.key];
    if (!arrow || event.defaultPrevented) return;
    event.preventDefault();
    this.panzoom?.pan(-arrow[0] * KEY_STEP, -arrow[1] * KEY_STEP, { relative: true });
  }

  private attach(frame: HTMLElement, stage: HTMLElement): void {
    const panzoom = Panzoom(stage, {
      contain: 'outside',
      minScale: 1,
      maxScale: 8,
      step: 0.6,
      cursor: 'grab',
      overflow: 'clip',
    });
    this.panzoom = panzoom;
    stage.addEventListener('panzoomchange', () =>
      stage.style.setProperty('--zoom', String(panzoom.getScale())),
    );
    frame.addEventListener('wheel', panzoom.zoomWithWheel, { passive: false });

    let pressed = { x: 0, y: 0 };
    frame.addEventListener('pointerdown', ({ x, y }) => (pressed = { x, y }), true);
    frame.addEventListener(
      'click',
      (event) => {
        const byKeyboard = event.detail === 0;
        if (byKeyboard) return;
        if (Math.hypot(event.x - pressed.x, event.y - pressed.y) > TAP_SLOP) event.stopPropagation();
        else this.tapped.emit(event);
      },
      true,
    );
  }
}
