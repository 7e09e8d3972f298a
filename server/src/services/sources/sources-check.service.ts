import type { LinkedSource } from '@core/types/api/sources';
import { SOURCE_LIMITS } from '@core/types/limits/sources';
import type { Db } from '../../types/database';
import type { Finding } from '../../types/finding';
import { fail, ok, warn } from '../../utils/operations/findings';
import { listSources } from './sources.service';

function judge(source: LinkedSource, now: number): Finding {
  const { kind, host, state, lastCheckAt, lastSuccessAt, runs, cancelled } = source;
  const change = runs.find(({ outcome }) => outcome === 'applied');
  const facts = [
    `${kind} at ${host}. Last success: ${lastSuccessAt ?? 'never'}.`,
    change && `Last change, at ${change.at}: ${change.text}`,
    cancelled && `Listed for removal: ${cancelled}.`,
  ];
  const text = facts.filter(Boolean).join(' ');
  if (state === 'failing') return fail(`${text} ${source.error}`);
  if (state === 'review') return warn(`${text} ${source.review} Review it under Manage › Linked sources.`);
  if (state === 'paused') return warn(`${text} It is paused.`);
  const isOverdue = !lastCheckAt || now - Date.parse(lastCheckAt) > SOURCE_LIMITS.longestPause;
  return isOverdue ? warn(`${text} It has not been checked lately. Is the server running?`) : ok(text);
}

/** For `conference doctor`: what the last runs found. It fetches nothing. */
export const checkSources = async (db: Db, now: number): Promise<Finding[]> =>
  (await listSources(db, 'en')).map((source) => judge(source, now));
