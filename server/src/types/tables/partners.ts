export interface PartnersTables {
  partners: {
    id: string;
    name: string;
    tier: string | null;
    description: string | null;
    /** A JSON array. */
    links: string;
    logoId: string | null;
    booth: string | null;
    /** A `BoothPin` in JSON. */
    pin: string | null;
    order: number;
  };
  partnerStaff: { partnerId: string; registrationId: string };
  partnerSessions: { partnerId: string; sessionId: string };
  partnerVisits: { partnerId: string; userId: string };
  /** It copies nothing of the person: their details are read from their account whenever they are shown. */
  leads: {
    id: string;
    partnerId: string;
    userId: string;
    /** Staff never see a `declined` row. It only keeps them from asking again at once. */
    state: 'scanned' | 'shared' | 'declined';
    source: 'page' | 'scan';
    /** When it reached this state. */
    at: number;
  };
  leadNotes: {
    leadId: string;
    /** Chosen by the author's device. */
    id: string;
    /** Whom it is about. */
    userId: string;
    authorId: string;
    text: string;
    createdAt: number;
  };
}

export type PartnerRow = PartnersTables['partners'];
export type LeadRow = PartnersTables['leads'];
