import type { SessionType } from '@core/types/api/agenda';
import { foldText } from '@core/utils/text/fold-text';

const PAUSE =
  /\b(break|breaks|breakfast|lunch|dinner|coffee|tea|meal|refreshments|registration|check-in|pause|mittagessen|mittagspause|kaffeepause|dejeuner|almuerzo|pauze)\b/;

const KINDS: [SessionType, RegExp][] = [
  ['keynote', /\bkey ?notes?\b/],
  ['panel', /\b(panels?|podium|podiumsdiskussion|round ?table|fireside|debate|table ronde|mesa redonda)\b/],
  ['workshop', /\b(workshops?|tutorials?|hands.on|training|master ?class|labs?|atelier|taller)\b/],
  // Sessionize calls breaks, meals and registration "service sessions".
  ['break', new RegExp(`^service$|${PAUSE.source}`)],
  ['talk', /\b(talks?|lectures?|presentations?|sessions?|vortrag|charla)\b/],
];

/** A title names its kind before a colon or as its last word; "Solar panel design" is no panel. */
const TITLES: [SessionType, RegExp][] = [
  ['keynote', /^(\w+ )?keynote\b|\bkeynote\W?$/],
  ['panel', /^\W?panel( discussion)?( ?[:\])–—-]|$)|[([]panel[)\]]$|\bpanel discussion$/],
  ['workshop', /^\W?(workshop|tutorial)( ?[:\])–—-]|$)|\bworkshop\W?$/],
];

const firstMatch = (table: [SessionType, RegExp][], text: string): SessionType | undefined =>
  table.find(([, pattern]) => pattern.test(text))?.[0];

/** The type that a file's word stands for, if it names a kind of session at all. */
export const typeOfKind = (kind: string): SessionType | undefined =>
  firstMatch(KINDS, foldText(kind.slice(0, 200)));

/** Most systems call nearly everything a talk or a lecture, so the title may say more; our own word `talk` is final. */
export function sessionTypeOf(kind: string, title: string, hasSpeakers: boolean): SessionType {
  const named = typeOfKind(kind);
  if (named && (named !== 'talk' || kind.toLowerCase() === 'talk')) return named;
  const words = foldText(title);
  const isPause = !hasSpeakers && words.split(' ').length <= 4 && PAUSE.test(words);
  return firstMatch(TITLES, words) ?? (isPause ? 'break' : 'talk');
}
