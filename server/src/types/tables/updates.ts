import type { Bit } from './columns';

export interface UpdatesTables {
  announcements: {
    id: string;
    title: string;
    body: string;
    imageId: string | null;
    pinned: Bit;
    pushed: Bit;
    mailed?: Bit;
    groupIds: string | null;
    publishedAt: number;
    scheduled: Bit;
    translations: string | null;
  };
}
