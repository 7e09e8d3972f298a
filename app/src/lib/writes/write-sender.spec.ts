import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { QueuedWrite } from '../../types/queued-write';
import { ApiError, offlineError } from '../net/api-error';
import { WriteLog, type WriteStore } from './write-log';
import { WriteSender } from './write-sender';

const OUTCOMES = {
  saved: undefined,
  'answer lost': offlineError(),
  unreachable: offlineError(),
  'signed out': new ApiError(401, { error: 'unauthorized', message: '' }),
  'not yet': new ApiError(404, { error: 'not_found', message: '', retryAfter: 60 }),
  refused: new ApiError(409, { error: 'closed', message: '' }),
};
type Outcome = keyof typeof OUTCOMES;

const rest = () => new Promise((resolve) => setImmediate(resolve));

/** One browser: its storage and locks, its tabs, and a server whose answers wait for the test. */
function browser({ storageWorks = true } = {}) {
  const storage = new Map<string, QueuedWrite>();
  const store: WriteStore = {
    ids: async () => [...storage.keys()],
    get: async (id) => structuredClone(storage.get(id)),
    put: async (write) => storageWorks && !!storage.set(write.id, structuredClone(write)),
    remove: async (id) => void storage.delete(id),
  };
  const locks = new Map<string, Promise<unknown>>();
  const server = new Map<string, unknown>();
  const arrived: QueuedWrite[] = [];
  const told: unknown[] = [];
  const requests: { write: QueuedWrite; tab: object; end(outcome: Outcome): void }[] = [];

  function openTab() {
    let close!: () => void;
    let open = true;
    const closed = new Promise<void>((resolve) => (close = resolve));
    const never = new Promise<never>(() => undefined);
    const log = new WriteLog(store, async () => undefined);
    const sender: WriteSender = new WriteSender(log, {
      send: (write) =>
        new Promise<void>((resolve, reject) => {
          const end = (outcome: Outcome) => {
            if (outcome === 'saved' || outcome === 'answer lost') {
              server.set(write.subject, write.value);
              arrived.push(write);
            }
            if (OUTCOMES[outcome]) reject(OUTCOMES[outcome]);
            else resolve();
          };
          requests.push({ write, tab: sender, end });
        }),
      exclusively(subject, work) {
        const done = (locks.get(subject) ?? Promise.resolve()).then(() => (open ? work() : never));
        const earlier = locks.get(subject);
        locks.set(subject, Promise.all([earlier, Promise.race([done, closed])]));
        return done;
      },
      refused: async ({ value }) => void told.push(value),
      postponed: () => undefined,
    });
    void sender.retry();
    return {
      log,
      sender,
      tap: (subject: string, value: unknown) => void sender.add({ kind: 'vote', subject, value }),
      shown: () => Object.fromEntries([...log.latest().values()].map((one) => [one.subject, one.value])),
      close() {
        open = false;
        requests.splice(0, Infinity, ...requests.filter(({ tab }) => tab !== sender));
        close();
      },
    };
  }
  const answer = (index: number, outcome: Outcome) => {
    requests.splice(index % Math.max(1, requests.length), 1)[0]?.end(outcome);
    return rest();
  };
  const inFlight = () => requests.map(({ write }) => write.value);
  return { storage, server, arrived, told, requests, openTab, answer, inFlight };
}

const tab = fc.nat(1);
const step = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ do: fc.constant('tap' as const), tab, subject: fc.constantFrom(...'abc') }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      do: fc.constant('answer' as const),
      index: fc.nat(5),
      outcome: fc.constantFrom(...(Object.keys(OUTCOMES) as Outcome[])),
    }),
  },
  fc.record({ do: fc.constantFrom('retry' as const, 'reload' as const), tab }),
);

it('ends with each last intent on the server or told as refused, whatever fails in two tabs', async () => {
  const property = fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
    const { storage, server, arrived, told, requests, openTab, answer } = browser();
    const tabs = [openTab(), openTab()];
    const last = new Map<string, number>();
    const settled = (subject: string, value: number) => server.get(subject) === value || told.includes(value);

    for (const [value, next] of steps.entries()) {
      if (next.do === 'answer') await answer(next.index, next.outcome);
      else if (next.do === 'tap') {
        tabs[next.tab]!.tap(next.subject, value);
        last.set(next.subject, value);
        expect(tabs[next.tab]!.shown()[next.subject], 'shows at once').toBe(value);
      } else if (next.do === 'retry') void tabs[next.tab]!.sender.retry();
      else {
        tabs[next.tab]!.close();
        tabs[next.tab] = openTab();
      }
      await rest();
      // The browser's storage event.
      await Promise.all(tabs.map(({ log }) => log.sync()));
      await rest();

      const subjects = requests.map(({ write }) => write.subject);
      expect(new Set(subjects).size, 'one request for each subject').toBe(subjects.length);
      expect(tabs[0]!.shown(), 'the tabs agree').toEqual(tabs[1]!.shown());
      for (const [subject, wanted] of last) {
        const shown = tabs[0]!.shown()[subject];
        if (shown !== wanted) expect([shown, settled(subject, wanted)]).toEqual([undefined, true]);
      }
    }

    while (requests.length > 0) await answer(0, 'saved');
    void tabs[0]!.sender.retry();
    await rest();
    while (requests.length > 0) await answer(0, 'saved');
    for (const [subject, wanted] of last) {
      expect(settled(subject, wanted)).toBe(true);
      const values = arrived.filter((write) => write.subject === subject).map(({ value }) => value as number);
      expect(values, 'no intent overtakes a later one').toEqual([...values].sort((a, b) => a - b));
    }
    expect(new Set(told).size, 'a refusal is told once').toBe(told.length);
    expect(storage.size).toBe(0);
  });
  await fc.assert(property, { seed: 12, numRuns: 200 });
});

it.each([true, false])(
  'skips the intents that a later one overtook (storage works: %s)',
  async (storageWorks) => {
    const { told, openTab, answer, inFlight } = browser({ storageWorks });
    const { tap, shown } = openTab();
    tap('a', 1);
    await rest();
    tap('a', 2);
    tap('b', 3);
    tap('a', 4);
    await rest();
    expect(inFlight()).toEqual([1, 3]);
    await answer(0, 'refused');
    expect([inFlight(), shown(), told]).toEqual([[3, 4], { a: 4, b: 3 }, []]);
    await answer(0, 'refused');
    await answer(0, 'saved');
    expect([inFlight(), shown(), told]).toEqual([[], {}, [3]]);
  },
);

it('sends a backlog four at a time, stops while the server is out of reach, and lets a new write pass', async () => {
  const { openTab, answer, inFlight } = browser();
  const earlier = openTab();
  for (let value = 0; value < 9; value++) earlier.tap(`s${value}`, value);
  await rest();
  earlier.close();

  const { tap, sender } = openTab();
  await rest();
  tap('new', 9);
  await rest();
  expect(inFlight()).toEqual([0, 1, 2, 3, 9]);
  await answer(4, 'saved');
  await answer(0, 'not yet');
  expect(inFlight()).toEqual([1, 2, 3, 4]);
  for (let count = 0; count < 4; count++) await answer(0, 'unreachable');
  expect([inFlight(), sender.delayed().size]).toEqual([[], 9]);
});
