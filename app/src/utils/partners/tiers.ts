import type { Partner } from '@core/types/api/partners';
import { foldText } from '@core/utils/text/fold-text';

export interface Tier {
  name: string | null;
  partners: Partner[];
}

/** Each tier stands where its first partner does, and partners with no tier come last. */
export function byTier(ordered: readonly Partner[]): Tier[] {
  const tiers = new Map<string, Tier>();
  for (const partner of ordered) {
    const key = foldText(partner.tier ?? '');
    const tier = tiers.get(key) ?? { name: partner.tier, partners: [] };
    tier.partners.push(partner);
    tiers.set(key, tier);
  }
  return [...tiers.values()].sort((a, b) => Number(a.name === null) - Number(b.name === null));
}
