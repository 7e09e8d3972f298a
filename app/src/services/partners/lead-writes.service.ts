import { inject, Injectable, signal } from '@angular/core';
import type { Lead } from '@core/types/api/leads';
import { phrase } from '@core/types/messages/phrase';
import { Api } from '../../lib/net/api';
import { WriteQueue } from '../../lib/writes/write-queue';
import { MyPartners } from './my-partners.service';

export interface Scan {
  partnerId: string;
  code: string;
  /** ISO 8601. */
  at: string;
  note?: { id: string; text: string };
}

/** A note's text, or null to delete it. */
interface NoteChange {
  leadId: string;
  text: string | null;
}

const badgeKey = ({ partnerId, code }: Scan): string => `${partnerId} ${code}`;

/** Scans and notes, which wait on the device until there is a connection. Their labels name nobody. */
@Injectable({ providedIn: 'root' })
export class LeadWrites {
  private readonly api = inject(Api);
  private readonly mine = inject(MyPartners);
  private readonly queue = inject(WriteQueue);
  private readonly leadIds = signal<Record<string, string>>({});

  private readonly scans = this.queue.register<Scan>('lead-scan', {
    send: async (_subject, scan) => {
      const { partnerId, ...body } = scan;
      const lead = await this.api.call('POST /partners/:id/scans', { params: { id: partnerId }, body });
      await this.mine.source.reload();
      this.leadIds.update((ids) => ({ ...ids, [badgeKey(scan)]: lead.id }));
    },
    refresh: () => this.mine.source.reload(),
  });
  private readonly notes = this.queue.register<NoteChange>('lead-note', {
    send: async (noteId, { leadId, text }) => {
      const params = { id: leadId, noteId };
      if (text === null) await this.api.call('DELETE /leads/:id/notes/:noteId', { params });
      else await this.api.call('PUT /leads/:id/notes/:noteId', { params, body: { text } });
      await this.mine.source.reload();
    },
    refresh: () => this.mine.source.reload(),
  });

  readonly unsentNotes = this.notes.unsent;

  /** Each note has a subject of its own, so that scanning the badge again does not replace it. */
  scan(scan: Scan): Promise<void> {
    return this.scans.add(scan.note?.id ?? badgeKey(scan), scan, phrase('leads.scanLabel'));
  }

  /** How many different badges wait to be sent for this partner. */
  waiting(partnerId: string): number {
    const scans = [...this.scans.unsent().values()].filter((scan) => scan.partnerId === partnerId);
    return new Set(scans.map(({ code }) => code)).size;
  }

  isWaiting(scan: Scan): boolean {
    return this.scans.unsent().has(badgeKey(scan));
  }

  /** What a scan that was sent since the app started became. */
  leadOf(scan: Scan): Lead | undefined {
    const leadId = this.leadIds()[badgeKey(scan)];
    return this.mine.leads().find(({ id }) => id === leadId);
  }

  setNote(leadId: string, noteId: string, text: string | null): Promise<void> {
    return this.notes.add(noteId, { leadId, text }, phrase('leads.noteLabel'));
  }
}
