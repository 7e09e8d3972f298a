import { Pipe, type PipeTransform } from '@angular/core';
import type { PlainKey } from '@core/types/messages/phrase';
import { STAND_IN_NAMES } from '@core/types/stand-in-names';
import { t } from './wording';

const MESSAGES = new Map<string, PlainKey>([
  [STAND_IN_NAMES.deleted, 'standIn.deleted'],
  [STAND_IN_NAMES.private, 'standIn.private'],
  [STAND_IN_NAMES.newcomer, 'standIn.newcomer'],
  [STAND_IN_NAMES.author, 'standIn.author'],
]);

/** A name from the server, or in the reader's language the words that stand in for one. */
export function personName(name: string): string {
  const key = MESSAGES.get(name);
  return key ? t(key) : name;
}

@Pipe({ name: 'personName', pure: false })
export class PersonNamePipe implements PipeTransform {
  readonly transform = personName;
}
