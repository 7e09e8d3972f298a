import type { MenuEntry } from '../../types/feature';

export interface MenuGroup {
  name: string;
  entries: MenuEntry[];
}

/** The groups that have entries, in the order of `names`. */
export const menuGroups = (names: readonly string[], entries: MenuEntry[]): MenuGroup[] =>
  names
    .map((name) => ({
      name,
      entries: entries.filter((entry) => entry.group === name).sort((a, b) => a.order - b.order),
    }))
    .filter((group) => group.entries.length > 0);
