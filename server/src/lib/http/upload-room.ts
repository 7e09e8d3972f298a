import { tooSoon } from '@core/types/errors';
import { SECOND, SIZE_LIMITS } from '@core/types/limits';

/** Claims room for bytes that have arrived, or refuses. */
export type Hold = (bytes: number) => void;

const LARGEST_FILES_PER_SENDER = 2;

/** The memory of this node's uploads. Bytes count as they arrive, so a slow phone keeps nobody out. */
export class UploadRoom {
  private total = 0;
  private readonly bySender = new Map<string, number>();

  /** What `work` holds is given back when it ends. */
  async lend<T>(sender: string, largestFile: number, work: (hold: Hold) => Promise<T>): Promise<T> {
    let held = 0;
    try {
      return await work((bytes) => {
        held += bytes;
        const theirs = this.add(sender, bytes);
        if (theirs > LARGEST_FILES_PER_SENDER * largestFile || this.total > SIZE_LIMITS.heldUploadBytes) {
          throw tooSoon('Many files are being sent just now. Try again in a moment.', 5 * SECOND);
        }
      });
    } finally {
      this.add(sender, -held);
    }
  }

  private add(sender: string, bytes: number): number {
    const theirs = (this.bySender.get(sender) ?? 0) + bytes;
    this.total += bytes;
    if (theirs > 0) this.bySender.set(sender, theirs);
    else this.bySender.delete(sender);
    return theirs;
  }
}
