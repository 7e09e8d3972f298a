import { computed, inject, Injectable } from '@angular/core';
import type { PersonReport, ReportOutcome } from '@core/types/api/people-safety';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Credentials } from '../../lib/net/credentials';
import { loader } from '../../lib/data/resource';
import { Socket } from '../../lib/net/socket';
import { Staleness } from '../../lib/net/staleness';

/** All open reports about one person, which are closed together. */
export interface Case {
  id: string;
  reported: PersonReport['reported'];
  reports: PersonReport[];
}

/** Reports about people, for organisers. They are never saved on the device. */
@Injectable({ providedIn: 'root' })
export class Reports {
  private readonly api = inject(Api);
  private readonly isOrganiser = inject(Credentials).isOrganiser;

  readonly list = loader<PersonReport[]>(
    () => (this.isOrganiser() ? this.api.call('GET /person-reports') : Promise.resolve([])),
    { reloadOn: [inject(Socket).on('person-reports:changed'), inject(Staleness).suspected] },
  );
  readonly handled = computed(() => this.list.value()?.filter(({ outcome }) => outcome) ?? []);
  /** The most reported first, and then the longest waiting. */
  readonly open = computed<Case[]>(() => {
    const cases = new Map<string, Case>();
    for (const report of this.list.value() ?? []) {
      if (report.outcome) continue;
      const reports = cases.get(report.reported.email)?.reports ?? [];
      reports.push(report);
      cases.set(report.reported.email, { id: report.reported.deskId, reported: report.reported, reports });
    }
    return [...cases.values()].sort((one, other) => other.reports.length - one.reports.length);
  });

  async close({ reported, reports }: Case, outcome: ReportOutcome): Promise<void> {
    if (outcome === 'suspended') {
      await this.api.call('PUT /desk/people/:id/suspension', {
        params: { id: reported.deskId },
        body: { reason: t('personReports.suspensionReason') },
      });
    }
    // The person is now suspended, so that outcome is recorded even if another organiser closed the reports first.
    const seenState = outcome === 'suspended' ? undefined : 'open';
    await this.api
      .call('POST /person-reports/handle', { body: { ids: reports.map(({ id }) => id), outcome, seenState } })
      .finally(() => this.list.reload());
  }

  async reopen({ reports }: Case, outcome: ReportOutcome): Promise<void> {
    await this.api.call('POST /person-reports/reopen', {
      body: { ids: reports.map(({ id }) => id), outcome },
    });
    await this.list.reload();
  }

  /** Removing a person also deletes the reports about them. */
  async remove({ reported }: Case): Promise<void> {
    await this.api.call('DELETE /desk/people/:id', { params: { id: reported.deskId } });
    await this.list.reload();
  }
}
