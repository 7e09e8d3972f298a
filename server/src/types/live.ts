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
 * - `polls`, `questions`: something that the room sees or saw.
 * - `privateQuestions`: something that only moderators see.
 * - `chat`: a message appeared or left.
 * - `settings`: the pause, or the question on stage.
 * - `desk`: drafts, mutes, or messages to review.
 * - `stage`: anything else that a projector shows.
 */
export type RoomPart =
  'counts' | 'upvotes' | 'polls' | 'questions' | 'privateQuestions' | 'chat' | 'settings' | 'desk' | 'stage';

export type RoomChanges = Partial<Record<RoomPart, string[]>>;
