import { NgTemplateOutlet } from '@angular/common';
import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { parseRichText } from '../../utils/rich-text';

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
          <ol [start]="block.start">
            @for (item of block.items; track $index) {
              <li dir="auto"><ng-container *ngTemplateOutlet="line; context: { $implicit: item }" /></li>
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
    ul,
    ol {
      padding-inline-start: 1.6em;
    }
    ul {
      list-style: square;
    }
  `,
})
export class RichTextComponent {
  readonly text = input.required<string>();
  protected readonly blocks = computed(() => parseRichText(this.text()));
}
