export interface SyncTables {
  syncHeads: { collection: string; rev: number };
  syncChanges: { collection: string; id: string; rev: number };
}
