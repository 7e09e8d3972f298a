export interface MemoryRules {
  /** Bytes for one holder. A holder's only claim may be larger. */
  each: number;
  /** Bytes for all holders together. */
  total: number;
}

/** Memory that one transfer holds. */
export interface Claim {
  /** Counts more bytes. This may evict claims, this one included. */
  grow(bytes: number): void;
  /** From now on the bytes are being worked on, so the claim cannot be evicted. */
  pin(): void;
  release(): void;
}

interface Entry {
  bytes: number;
  evict: (() => void) | null;
}

interface Holder {
  bytes: number;
  /** Oldest first. */
  entries: Set<Entry>;
}

const oldestEvictable = ({ entries }: Holder): Entry | undefined => [...entries].find(({ evict }) => evict);

/**
 * Limits the memory of transfers in progress. A holder who is over their share loses their oldest claim. When
 * the total is reached, the holder who uses the most loses their oldest claim.
 */
export class MemoryShares {
  private total = 0;
  private readonly holders = new Map<string, Holder>();

  constructor(private readonly rules: MemoryRules) {}

  /** `evict` must end the transfer, so that its memory is freed. */
  claim(key: string, evict: () => void): Claim {
    const holder = this.holders.get(key) ?? { bytes: 0, entries: new Set<Entry>() };
    const entry: Entry = { bytes: 0, evict };
    holder.entries.add(entry);
    this.holders.set(key, holder);
    return {
      grow: (bytes) => {
        if (!holder.entries.has(entry)) return;
        entry.bytes += bytes;
        holder.bytes += bytes;
        this.total += bytes;
        while (holder.bytes > this.rules.each && holder.entries.size > 1 && this.evictFrom(key));
        while (this.total > this.rules.total && this.evictFrom(this.largestHolder()));
      },
      pin: () => void (entry.evict = null),
      release: () => this.remove(key, entry),
    };
  }

  private largestHolder(): string {
    let largest = { key: '', bytes: -1 };
    for (const [key, holder] of this.holders) {
      if (holder.bytes > largest.bytes && oldestEvictable(holder)) largest = { key, bytes: holder.bytes };
    }
    return largest.key;
  }

  private evictFrom(key: string): boolean {
    const holder = this.holders.get(key);
    const entry = holder && oldestEvictable(holder);
    if (!entry) return false;
    this.remove(key, entry);
    entry.evict?.();
    return true;
  }

  private remove(key: string, entry: Entry): void {
    const holder = this.holders.get(key);
    if (!holder?.entries.delete(entry)) return;
    holder.bytes -= entry.bytes;
    this.total -= entry.bytes;
    if (holder.entries.size === 0) this.holders.delete(key);
  }
}
