export interface SeatsTables {
  seats: {
    userId: string;
    sessionId: string;
    state: 'seated' | 'waiting';
    /** The order in which people asked, within a session. It has gaps where someone left. */
    turn: number;
    createdAt: number;
  };
}

export type SeatRow = SeatsTables['seats'];
