import { Pipe, type PipeTransform } from '@angular/core';
import { withFewLines } from '@core/types/characters';
import { SHORT_TEXT } from '@core/types/limits/common';

/** Keeps a short text that was stored with any number of line breaks to the height that a new one may have. */
@Pipe({ name: 'fewLines' })
export class FewLinesPipe implements PipeTransform {
  transform(text: string): string {
    return withFewLines(text, SHORT_TEXT.lines);
  }
}
