export interface QuestionsTables {}
