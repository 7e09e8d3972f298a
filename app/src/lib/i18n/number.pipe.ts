import { Pipe, type PipeTransform } from '@angular/core';
import { wording } from './wording';

/** A number with the reader's separators. It is impure, so that it follows a change of language. */
@Pipe({ name: 'localNumber', pure: false })
export class LocalNumberPipe implements PipeTransform {
  transform(value: number): string {
    return wording().number(value);
  }
}
