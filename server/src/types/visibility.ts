import type { Viewer } from '@core/types/visibility';

/** The stored facts that decide who sees which session, as of one moment. */
export interface VisibilityRules {
  agendaPublished: boolean;
}

/** What one viewer may see of the programme. Features pass it on, and never read its fields. */
export interface View {
  viewer: Viewer;
  rules: VisibilityRules;
}
