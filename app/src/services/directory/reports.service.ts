import { computed, inject, Injectable } from '@angular/core';
import type { PersonReport, ReportOutcome } from '@core/types/api/people-safety';
import { Api } from '../../lib/net/api';
import { Credentials } from '../../lib/net/credentials';
import { loader } from '../../lib/data/resource';
import { Socket } from '../../lib/net/socket';
import { Staleness } from '../../lib/net/staleness';

/** The open reports about one person, who is dealt with once. */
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
        body: { reason: 'Reported by participants.' },
      });
    }
    // A suspension has been made, whoever closed the reports first.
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

  /** Their reports go with them. */
  async remove({ reported }: Case): Promise<void> {
    await this.api.call('DELETE /desk/people/:id', { params: { id: reported.deskId } });
    await this.list.reload();
  }
}
