import { Refusal } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import type { RequestRule } from '../types/meetings';
import type { Bit } from '../types/tables/columns';

export interface AskFacts {
  /** The invitee's own switch. */
  meetingsEnabled: Bit;
  /** The rules of the restricted groups that the invitee is in. */
  rules: RequestRule[];
  senderGroupIds: readonly string[];
}

/** Every rule must allow the sender, so that joining a second group never opens a guest to more people. */
export const mayAsk = ({ meetingsEnabled, rules, senderGroupIds }: AskFacts): boolean =>
  meetingsEnabled === 1 &&
  rules.every(({ fromGroupIds }) => fromGroupIds.some((id) => senderGroupIds.includes(id)));

/** A rule and a switch that is off answer alike, so that nobody learns who is in a group. */
export function requireMayAsk(facts: AskFacts): void {
  if (!mayAsk(facts)) throw new Refusal(403, 'meetings_off', phrase('refusal.noMeetings'));
}
