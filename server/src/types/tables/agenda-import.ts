export interface AgendaImportTables {}
