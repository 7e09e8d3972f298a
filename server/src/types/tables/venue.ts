export interface VenueTables {}
