import type { PlainKey } from '@core/types/messages/phrase';
import type { ReportOutcome, ReportReason } from '@core/types/api/people-safety';

export const REPORT_REASONS: Record<ReportReason, PlainKey> = {
  harassment: 'safety.harassment',
  spam: 'safety.spam',
  profile: 'safety.offensiveProfile',
  impersonation: 'safety.impersonation',
  other: 'safety.otherReason',
};

export const REPORT_OUTCOMES: Record<ReportOutcome, PlainKey> = {
  dismissed: 'personReports.dismissed',
  warned: 'personReports.warned',
  suspended: 'personReports.suspended',
};
