export interface LiveSession {
  id: string;
  title: string;
  start: number;
  end: number;
  cancelled: boolean;
  liveEnabled: boolean;
}

/**
 * What changed in a session. Polls and questions are named by id.
 *
 * - `counts`, `upvotes`: only a number.
 * - `polls`, `questions`: something that the channel sees or saw.
 * - `privateQuestions`: something that only moderators see.
 * - `chat`: a message appeared or left.
 * - `settings`: the pause, or the question on stage.
 * - `moderation`: drafts, mutes, or messages to review.
 * - `stage`: anything else that a projector shows.
 */
export type LivePart =
  | 'counts'
  | 'upvotes'
  | 'polls'
  | 'questions'
  | 'privateQuestions'
  | 'chat'
  | 'settings'
  | 'moderation'
  | 'stage';

export type LiveChanges = Partial<Record<LivePart, string[]>>;
