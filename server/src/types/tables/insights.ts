export interface InsightsTables {
  ratings: { sessionId: string; userId: string; stars: number; comment: string | null };
}
