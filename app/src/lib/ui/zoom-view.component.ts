import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  type ElementRef,
  inject,
  input,
  output,
  signal,
  viewChild,
} from '@angular/core';
import Panzoom, { type PanzoomObject } from '@panzoom/panzoom';
import { ARROWS } from '../../utils/navigation/arrow-keys';

/** A pointer that moves further than this many pixels pans, and does not tap. */
const TAP_SLOP = 8;
const KEY_STEP = 40;
const SCALE = { least: 1, most: 8, step: 0.6 };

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
  /** The part of the content that the zoom buttons, and `reveal`, keep in the middle. */
  readonly subject = input<HTMLElement>();
  /** A click on the content that was not the end of a drag. */
  readonly tapped = output<MouseEvent>();

  private readonly frame = viewChild.required<ElementRef<HTMLElement>>('frame');
  private readonly stage = viewChild.required<ElementRef<HTMLElement>>('stage');

  private readonly currentScale = signal(1);
  private panzoom?: PanzoomObject;

  readonly scale = this.currentScale.asReadonly();

  constructor() {
    afterNextRender(() => this.attach(this.frame().nativeElement, this.stage().nativeElement));
    inject(DestroyRef).onDestroy(() => this.panzoom?.destroy());
  }

  zoomIn(): void {
    this.zoomBy(Math.exp(SCALE.step));
  }

  zoomOut(): void {
    this.zoomBy(Math.exp(-SCALE.step));
  }

  /** Pans to the subject, unless it is in view. */
  reveal(): void {
    const subject = this.subject()?.getBoundingClientRect();
    const { left, right, top, bottom } = this.frame().nativeElement.getBoundingClientRect();
    if (!subject) return;
    if (subject.left < left || subject.right > right || subject.top < top || subject.bottom > bottom)
      this.zoomBy(1);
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

  private zoomBy(factor: number): void {
    const { panzoom } = this;
    if (!panzoom) return;
    const scale = Math.min(SCALE.most, Math.max(SCALE.least, panzoom.getScale() * factor));
    const stage = this.stage().nativeElement;
    const drawn = stage.getBoundingClientRect();
    const subject = this.subject()?.getBoundingClientRect();
    const pan = panzoom.getPan();
    // Panzoom pans in unscaled pixels from the middle. Its own limits follow the drawn size, which lags a frame.
    const along = (axis: 'x' | 'y', side: 'width' | 'height', size: number): number => {
      const middleOf = (box: DOMRect): number => box[axis] + box[side] / 2;
      const wanted = subject ? ((middleOf(drawn) - middleOf(subject)) / drawn[side]) * size : pan[axis];
      const limit = (size * (1 - 1 / scale)) / 2;
      return Math.min(limit, Math.max(-limit, wanted));
    };
    const target = [
      along('x', 'width', stage.offsetWidth),
      along('y', 'height', stage.offsetHeight),
    ] as const;
    const options = { animate: true, contain: undefined };
    panzoom.zoom(scale, options);
    panzoom.pan(...target, options);
  }

  private attach(frame: HTMLElement, stage: HTMLElement): void {
    const panzoom = Panzoom(stage, {
      contain: 'outside',
      minScale: SCALE.least,
      maxScale: SCALE.most,
      step: SCALE.step,
      cursor: 'grab',
      overflow: 'clip',
    });
    this.panzoom = panzoom;
    stage.addEventListener('panzoomchange', () => {
      stage.style.setProperty('--zoom', String(panzoom.getScale()));
      this.currentScale.set(panzoom.getScale());
    });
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
