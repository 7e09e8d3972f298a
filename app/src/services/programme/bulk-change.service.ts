import { computed, inject, Injectable } from '@angular/core';
import type { BulkPatch, BulkReport, BulkValues } from '@core/types/api/programme-tools';
import { findClashes } from '@core/utils/time/clashes';
import { CurrentForum } from '../../lib/data/current-forum';
import { t, wording } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { PreviewedAction } from '../../lib/previews/previewed-action';
import type { Session } from '../../types/agenda';
import type { BulkEdit } from '../../types/bulk-edit';
import { bulkPatches } from '../../utils/programme/bulk-patches';
import { typeChoice } from '../../utils/programme/type-choice';
import { Agenda } from './agenda.service';
import { ClashLabels } from './clash-labels.service';
import { OwnTypes } from './own-types.service';

type Change = BulkReport['changes'][number];

/** One change of several sessions, from its preview to its push. */
@Injectable()
export class BulkChange extends PreviewedAction<BulkReport> {
  private readonly agenda = inject(Agenda);
  private readonly api = inject(Api);
  private readonly clashLabels = inject(ClashLabels);
  private readonly ownTypes = inject(OwnTypes);
  private readonly zone = inject(CurrentForum).zone;
  private ids: readonly string[] = [];
  private edit: BulkEdit = {};
  /** As previewed. They hold final values, so sending them again after a lost answer moves nothing twice. */
  private patches: BulkPatch[] = [];

  /** The clashes that the change would add, as sentences. */
  readonly clashes = computed(() => {
    const changes = new Map(this.report()?.changes.map(({ id, to }) => [id, to]));
    const after = this.agenda.sessions().map((session): Session => {
      const to = changes.get(session.id);
      return to ? { ...session, ...to, start: Date.parse(to.start), end: Date.parse(to.end) } : session;
    });
    const keyOf = ({ id, first, second }: { id: string; first: Session; second: Session }): string =>
      [id, first.id, second.id].sort().join();
    const known = new Set(findClashes(this.agenda.sessions()).map(keyOf));
    return findClashes(after.sort((a, b) => a.start - b.start))
      .filter((clash) => !known.has(keyOf(clash)))
      .map((clash) =>
        t('bulk.clash', {
          name: this.clashLabels.nameOf(clash),
          first: clash.first.title,
          second: clash.second.title,
        }),
      );
  });

  show(ids: readonly string[], edit: BulkEdit): Promise<void> {
    [this.ids, this.edit] = [ids, edit];
    return this.preview();
  }

  /** A line for each field that changes. */
  detailsOf({ from, to }: Change): string[] {
    const [before, after] = [this.describe(from), this.describe(to)];
    return after.flatMap((text, index) =>
      text === before[index] ? [] : t('bulk.change', { from: before[index] ?? '', to: text }),
    );
  }

  protected fetchPreview(signal: AbortSignal): Promise<BulkReport> {
    const sessions = this.ids.flatMap((id) => this.agenda.session(id) ?? []);
    this.patches = bulkPatches(sessions, this.edit, this.zone());
    return this.api.call('PATCH /sessions', {
      query: { dryRun: 'true' },
      body: { sessions: this.patches },
      signal,
    });
  }

  protected send({ fingerprint }: BulkReport): Promise<BulkReport> {
    return this.api.call('PATCH /sessions', { query: {}, body: { sessions: this.patches, fingerprint } });
  }

  protected linesOf({ changes }: BulkReport): string[] {
    return changes.map((change) => [change.title, ...this.detailsOf(change)].join(' · '));
  }

  protected override async comeBack(previewed: BulkReport): Promise<void> {
    await this.agenda.reload();
    return super.comeBack(previewed);
  }

  private describe(values: BulkValues): string[] {
    return [
      `${wording().moment(Date.parse(values.start))}–${wording().time(Date.parse(values.end))}`,
      this.agenda.room(values.roomId)?.name ?? t('programme.noRoom'),
      this.ownTypes.labelOf(typeChoice(values)),
      values.track ?? t('bulk.noTrack'),
      t(values.cancelled ? 'programme.cancelled' : 'bulk.scheduled'),
      t(values.liveEnabled ? 'bulk.liveOn' : 'bulk.liveOff'),
    ];
  }
}
