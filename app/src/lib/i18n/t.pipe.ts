import { Pipe, type PipeTransform } from '@angular/core';
import type { MessageKey, ParamsFor, Text } from '@core/types/messages/phrase';
import { say, t } from './wording';

// Both are impure, so that they follow a change of language.

/** `{{ 'agenda.count' | t: { count } }}` */
@Pipe({ name: 't', pure: false })
export class TPipe implements PipeTransform {
  transform<Key extends MessageKey>(key: Key, ...params: ParamsFor<Key>): string {
    return t(key, ...params);
  }
}

/** Words a phrase, a time, a length of time or a list: `{{ { duration: left } | say }}`. */
@Pipe({ name: 'say', pure: false })
export class SayPipe implements PipeTransform {
  transform(text: Text): string {
    return say(text);
  }
}
