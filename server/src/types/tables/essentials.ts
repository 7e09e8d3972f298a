export interface EssentialsTables {}
