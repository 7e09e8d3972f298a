import type { WritingFacts } from '../../guards/may-write';
import type { Db } from '../../types/database';
import { pairOf } from '../../utils/directory/pair';
import { readPersons } from '../directory/persons.service';
import { selectBlocksBy, selectConnectedPairs, selectMeetingPairs } from './acquaintance.queries';

interface Direction {
  fromUserId: string;
  toUserId: string;
}

const peopleIn = (directions: Direction[]): string[] => [
  ...new Set(directions.flatMap(({ fromUserId, toUserId }) => [fromUserId, toUserId])),
];

const pairIn = ({ fromUserId, toUserId }: Direction): string => pairOf(fromUserId, toUserId);

/** Reads what the guard needs for all these directions at once, and gives a function that answers for each. */
export async function writingFacts(
  db: Db,
  directions: Direction[],
): Promise<(direction: Direction) => WritingFacts> {
  const people = new Map((await readPersons(db, peopleIn(directions))).map((person) => [person.id, person]));
  const acquainted = new Set(await selectConnectedPairs(db, directions.map(pairIn)));
  const unconnected = directions.filter((direction) => !acquainted.has(pairIn(direction)));
  for (const pair of await selectMeetingPairs(db, peopleIn(unconnected))) acquainted.add(pair);
  const blockRows = await selectBlocksBy(
    db,
    [...people.values()].map(({ email }) => email),
  );
  const blocks = new Set(
    blockRows.map(({ blockerEmail, blockedEmail }) => `${blockerEmail} ${blockedEmail}`),
  );

  return (direction) => {
    const [from, to] = [people.get(direction.fromUserId), people.get(direction.toUserId)];
    return {
      acquainted: acquainted.has(pairIn(direction)),
      present: from?.suspendedAt === null && to?.suspendedAt === null,
      byMe: blocks.has(`${from?.email} ${to?.email}`),
      byThem: blocks.has(`${to?.email} ${from?.email}`),
    };
  };
}
