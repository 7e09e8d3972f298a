import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  ElementRef,
  inject,
  input,
} from '@angular/core';
import type { PreviewChanges } from '../../utils/forms/preview-changes';
import { TPipe } from '../i18n/t.pipe';
import { t } from '../i18n/wording';

const LINES_SHOWN = 6;

/** Says why a preview came back. It scrolls into view, since the button that was tapped may be far from it. */
@Component({
  selector: 'app-preview-changes',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'notice cue stack tight', role: 'alert' },
  imports: [TPipe],
  template: `
    <strong>{{ changes().unanswered ? ('ui.maybeDone' | t) : ('ui.notApplied' | t) }}</strong>
    @for (part of parts(); track part.heading) {
      <div>
        <span class="label">{{ part.heading }}</span>
        <ul>
          @for (line of part.lines; track $index) {
            <li>{{ line }}</li>
          }
          @if (part.more > 0) {
            <li>{{ 'ui.andMore' | t: { count: part.more } }}</li>
          }
        </ul>
      </div>
    }
    <span>{{ 'ui.previewFresh' | t }}</span>
  `,
  styles: `
    :host {
      overflow-wrap: anywhere;
      scroll-margin: var(--s4);
    }
    ul {
      margin: 0;
      padding-inline-start: 1.25em;
    }
  `,
})
export class PreviewChangesComponent {
  readonly changes = input.required<PreviewChanges>();

  protected readonly parts = computed(() =>
    [
      { heading: t('ui.now'), all: this.changes().added },
      { heading: t('ui.noLonger'), all: this.changes().gone },
    ]
      .filter(({ all }) => all.length > 0)
      .map(({ heading, all }) => ({
        heading,
        lines: all.slice(0, LINES_SHOWN),
        more: all.length - LINES_SHOWN,
      })),
  );

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterRenderEffect(() => {
      this.changes();
      host.scrollIntoView({ block: 'start' });
    });
  }
}
