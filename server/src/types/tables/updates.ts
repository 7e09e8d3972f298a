export interface UpdatesTables {}
