import type { ReportOutcome, ReportReason } from '@core/types/api/people-safety';

export const REPORT_REASONS: Record<ReportReason, string> = {
  harassment: 'Harassment or threats',
  spam: 'Spam or unwanted selling',
  profile: 'Offensive name, photo or bio',
  impersonation: 'Pretending to be someone else',
  other: 'Something else',
};

export const REPORT_OUTCOMES: Record<ReportOutcome, string> = {
  dismissed: 'Dismissed',
  warned: 'Spoken to',
  suspended: 'Suspended',
};
