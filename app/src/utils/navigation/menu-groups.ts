import type { PlainKey } from '@core/types/messages/phrase';
import type { MenuEntry } from '../../types/feature';

export interface MenuGroup {
  name: PlainKey;
  entries: MenuEntry[];
}

/** The groups that have entries, in the order of `names`. */
export const menuGroups = (names: readonly PlainKey[], entries: MenuEntry[]): MenuGroup[] =>
  names
    .map((name) => ({
      name,
      entries: entries.filter((entry) => entry.group === name).sort((a, b) => a.order - b.order),
    }))
    .filter((group) => group.entries.length > 0);
