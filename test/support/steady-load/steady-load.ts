import { strict as assert } from 'node:assert';
import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { chunks } from '../../../server/src/utils/collections/chunks';
import type { TestForum } from '../forum';
import { Attendee } from './attendee';
import type { Hall } from './hall';
import { Ledger } from './ledger';
import { raceForSlot } from './meeting-race';

const WATCHERS = 4;
const SETTLING_MILLISECONDS = 30_000;

/** Milliseconds from one of a person's actions to their next of the same kind. */
export type Pace = Record<'vote' | 'bookmark' | 'message' | 'meeting', number>;

/** A hall that votes, bookmarks, talks and books meetings until it is stopped, whatever the server does. */
export class SteadyLoad {
  readonly ledger = new Ledger();
  readonly attendees: Attendee[];
  private readonly stopping = new AbortController();
  private readonly loops: Promise<void>[] = [];

  constructor(
    private readonly hall: Hall,
    url: string,
    pace: Pace,
  ) {
    setMaxListeners(0, this.stopping.signal);
    this.attendees = hall.people.map(
      (person, index) => new Attendee(hall, this.ledger, url, person, index < WATCHERS),
    );
    this.each(this.attendees, pace.vote, (attendee, turn) => attendee.changeVote(turn));
    this.each(this.attendees, pace.bookmark, (attendee, turn) => attendee.toggleBookmark(turn));
    this.each(this.attendees, pace.message, (attendee) => attendee.speak());
    const trios = chunks(this.attendees, 3).filter((trio) => trio.length === 3);
    this.each(trios, pace.meeting, (trio, turn) => raceForSlot(hall, this.ledger, trio, turn));
  }

  /** Repeats an action for each actor, spread evenly over the pause. */
  each<Actor>(actors: Actor[], pause: number, act: (actor: Actor, turn: number) => unknown) {
    const { signal } = this.stopping;
    const rest = (milliseconds: number) => sleep(milliseconds, true, { signal }).catch(() => false);
    const repeat = async (actor: Actor, index: number) => {
      for (let turn = 0; await rest(turn === 0 ? (pause * index) / actors.length : pause); turn++) {
        await act(actor, turn + (index % 7));
      }
    };
    for (const [index, actor] of actors.entries()) {
      this.loops.push(repeat(actor, index).catch((error) => void this.ledger.problems.push(String(error))));
    }
  }

  /** Waits until more writes of these kinds have been acknowledged. */
  async progress(kinds = Object.keys(this.ledger.acknowledged) as (keyof Ledger['acknowledged'])[], by = 1) {
    const { acknowledged, problems } = this.ledger;
    const before = { ...acknowledged };
    await this.ledger.persist(async () => {
      assert.deepEqual(problems, []);
      return kinds.every((kind) => acknowledged[kind] >= before[kind] + by) || undefined;
    });
  }

  /** Lets the writes under way finish, then throws unless the database and the devices hold just what was acknowledged. */
  async stopAndVerify({ ctx: { db } }: TestForum) {
    const { ledger, hall, attendees } = this;
    this.stopping.abort();
    await Promise.all(this.loops);
    assert.deepEqual(ledger.problems, []);
    for (const some of chunks(attendees, 50)) {
      await Promise.all(some.flatMap((attendee) => [attendee.checkVote(), attendee.checkBookmarks()]));
    }

    const stored = (await db.selectFrom('chatMessages').select('text').orderBy('seq').execute()).map(
      ({ text }) => text,
    );
    assert.deepEqual(stored.toSorted(), [...ledger.messageIds].sort(), 'Messages were lost or doubled.');

    const meetings = await db.selectFrom('meetings').selectAll().execute();
    const accepted = meetings.filter(({ state }) => state === 'accepted');
    const slots = new Set(meetings.map(({ inviteeId, start }) => `${inviteeId} ${start}`));
    assert.deepEqual(
      accepted.map(({ id }) => id).sort(),
      [...ledger.acceptedIds].sort(),
      'Accepts were lost or made up.',
    );
    assert.deepEqual(
      [accepted.length, meetings.length],
      [slots.size, slots.size * 2],
      'Each slot has two requests and one meeting.',
    );

    const counts = Object.fromEntries(
      hall.optionIds.map((id) => [id, attendees.filter(({ vote }) => vote === id).length]),
    );
    await this.eventually(() => {
      assert(
        attendees.every(({ connected }) => connected),
        'A client did not reconnect.',
      );
      for (const { view } of attendees.filter(({ watches }) => watches)) {
        assert.deepEqual(view?.polls[0]?.counts, counts, 'A device shows wrong counts.');
        const shown = view.chat.messages.map(({ text }) => text);
        assert.deepEqual(shown, stored.slice(-Math.max(shown.length, 50)), 'A device missed messages.');
      }
    });
  }

  leave() {
    this.stopping.abort();
    for (const attendee of this.attendees) attendee.leave();
  }

  private async eventually(check: () => void) {
    for (const deadline = Date.now() + SETTLING_MILLISECONDS; ; await sleep(100)) {
      try {
        return check();
      } catch (error) {
        if (Date.now() > deadline) throw error;
      }
    }
  }
}
