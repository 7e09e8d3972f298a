import type { Question } from '@core/types/api/questions';

/** A question as anyone sees it but its author and the organisers. */
export const withoutAnonymousAuthor = (question: Question): Question =>
  question.anonymous ? { ...question, userId: null, authorName: null } : question;

export const questionFor = (question: Question, viewer: { id: string; role: string }): Question =>
  viewer.role === 'organiser' || viewer.id === question.userId ? question : withoutAnonymousAuthor(question);
