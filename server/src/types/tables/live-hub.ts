export interface LiveHubTables {
  stageLinks: { id: string; sessionId: string; hash: string; createdAt: number };
}
