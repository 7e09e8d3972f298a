import { NgTemplateOutlet } from '@angular/common';
import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { parseRichText } from '../../utils/text/rich-text';

/** Stored text with its paragraphs, lists and links. It is only ever bound as text, so no markup runs. */
@Component({
  selector: 'app-rich-text',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [NgTemplateOutlet],
  host: { class: 'prose' },
  template: `
    <ng-template #line let-spans>
      @for (span of spans; track $index) {
        @if (span.href) {
          <a target="_blank" rel="noopener noreferrer" [href]="span.href">{{ span.text }}</a>
        } @else {
          <span>{{ span.text }}</span>
        }
      }
    </ng-template>
    @for (block of blocks(); track $index) {
      @switch (block.kind) {
        @case ('bullets') {
          <ul>
            @for (item of block.items; track $index) {
              <li dir="auto"><ng-container *ngTemplateOutlet="line; context: { $implicit: item }" /></li>
            }
          </ul>
        }
        @case ('numbers') {
          <ol>
            @for (item of block.items; track $index) {
              <li dir="auto">
                <span class="marker">{{ block.markers?.[$index] }}&nbsp;</span>
                <span><ng-container *ngTemplateOutlet="line; context: { $implicit: item }" /></span>
              </li>
            }
          </ol>
        }
        @default {
          <p dir="auto"><ng-container *ngTemplateOutlet="line; context: { $implicit: block.items[0] }" /></p>
        }
      }
    }
  `,
  styles: `
    :host {
      display: flex;
      flex-direction: column;
      gap: 0.75em;
      overflow-wrap: anywhere;
    }
    ul {
      padding: 0;
    }
    /* The indent is on each item, because each has its own direction. */
    ul > li {
      margin-inline-start: 1.6em;
      list-style: square;
    }
    ol {
      padding: 0;
    }
    ol > li {
      display: flex;
    }
    .marker {
      flex: none;
      min-width: 1.6em;
    }
  `,
})
export class RichTextComponent {
  readonly text = input.required<string>();
  protected readonly blocks = computed(() => parseRichText(this.text()));
}
