import { computed, inject, Injectable, linkedSignal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import type { ParticipantImportReport } from '@core/types/api/participant-import';
import { MINUTE } from '@core/types/limits/common';
import { DESK_LIMITS } from '@core/types/limits/participant';
import type { ImportApproval } from '@core/types/preview';
import { phrase } from '@core/types/messages/phrase';
import { Api } from '../../lib/net/api';
import { PreviewedImport, type Upload, UPLOAD_SHARE } from '../../lib/previews/previewed-import';
import { Socket } from '../../lib/net/socket';
import { t } from '../../lib/i18n/wording';

const REMOVED_PER_REQUEST = DESK_LIMITS.removedAtOnce / 10;

/** The import of a participant list. */
@Injectable()
export class ParticipantImport extends PreviewedImport<ParticipantImportReport> {
  private readonly api = inject(Api);
  protected readonly stepLabels = {
    sending: 'participantImport.sending',
    reading: 'participantImport.reading',
  } as const;

  private readonly organisers = computed(() =>
    this.report()
      ?.organisersRequested.map(({ email }) => email)
      .join(),
  );

  /** Holds only for the people whom the preview named when it was ticked. */
  readonly confirmOrganisers = linkedSignal({ source: this.organisers, computation: () => false });

  constructor() {
    super();
    inject(Socket)
      .on('participants:progress')
      .pipe(takeUntilDestroyed())
      .subscribe(({ done, total }) => {
        const key = this.stage() === 'saving' ? 'participantImport.saved' : 'participantImport.checked';
        const label = phrase(key, { done, total });
        const percent = UPLOAD_SHARE + ((100 - UPLOAD_SHARE) * done) / total;
        this.step.set({ label, percent });
      });
  }

  /** Each request's people leave the report as it succeeds, so a failure can be retried for the rest. */
  async removeCancelled(ids: string[]): Promise<void> {
    for (let start = 0; start < ids.length; start += REMOVED_PER_REQUEST) {
      const batch = new Set(ids.slice(start, start + REMOVED_PER_REQUEST));
      await this.api.call('POST /desk/removals', { body: { ids: [...batch] }, timeoutMs: 2 * MINUTE });
      this.report.update(
        (report) => report && { ...report, cancelled: report.cancelled.filter(({ id }) => !batch.has(id)) },
      );
    }
  }

  protected post(upload: Upload, approval?: ImportApproval): Promise<ParticipantImportReport> {
    const body = {
      ...approval,
      mapping: this.mapping,
      confirmOrganisers: !!approval && this.confirmOrganisers(),
    };
    return this.api.call('POST /import/participants', {
      ...upload,
      query: { dryRun: String(!approval) },
      body,
    });
  }

  protected effectsOf({ added, changed, problems, notes }: ParticipantImportReport): string[] {
    return [
      t('participantImport.newPeople', { count: added }),
      t('participantImport.changedPeople', { count: changed }),
      ...[...problems, ...notes].map(({ value, reason }) =>
        t('importing.remark', { subject: value, reason }),
      ),
    ];
  }

  protected changesNothing({ added, changed }: ParticipantImportReport): boolean {
    return added + changed === 0 && !this.confirmOrganisers();
  }
}
