import { ChangeDetectionStrategy, Component, ElementRef, inject, input, type OnChanges } from '@angular/core';
import { arrowBack, arrowForward, chevronBack, chevronForward, logOutOutline, send } from 'ionicons/icons';

/** Icons that point along the line of text, and so are mirrored in a right-to-left language. */
const DIRECTIONAL = new Set([arrowBack, arrowForward, chevronBack, chevronForward, logOutOutline, send]);

const drawings = new Map<string, DocumentFragment>();

function drawingOf(icon: string): Node {
  let drawing = drawings.get(icon);
  if (!drawing) {
    const template = document.createElement('template');
    template.innerHTML = icon.slice(icon.indexOf('<'));
    drawings.set(icon, (drawing = template.content));
  }
  return drawing.cloneNode(true);
}

/**
 * An icon in the text's colour. `icon` becomes markup, so it is only ever a constant from `ionicons/icons`.
 * It is drawn inline: as an image or a mask, each kind would cost the browser a document of its own.
 */
@Component({
  selector: 'app-icon',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { 'aria-hidden': 'true' },
  template: '',
})
export class IconComponent implements OnChanges {
  readonly icon = input.required<string>();

  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;

  ngOnChanges(): void {
    this.host.classList.toggle('directional', DIRECTIONAL.has(this.icon()));
    this.host.replaceChildren(drawingOf(this.icon()));
  }
}
