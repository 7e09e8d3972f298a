import { Pacer } from './pacer';

const LARGEST_GROUP = 200;
const REST_FOR_EACH_MILLISECONDS = 10;
const LONGEST_REST_MILLISECONDS = 100;

/** Starts callers in groups, so that their reads can share queries. A lone caller starts at once. */
export class Gathering {
  private readonly waiting: (() => void)[] = [];

  private readonly pacer: Pacer = new Pacer(() => {
    const group = this.waiting.splice(0, LARGEST_GROUP);
    for (const start of group) start();
    if (this.waiting.length === 0)
      return Math.min(group.length * REST_FOR_EACH_MILLISECONDS, LONGEST_REST_MILLISECONDS);
    this.pacer.request();
    return 0;
  });

  /** Resolves when the caller's group starts. */
  join(): Promise<void> {
    this.pacer.request();
    return new Promise((start) => this.waiting.push(start));
  }
}
