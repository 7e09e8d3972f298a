import type { Context } from '../../lib/runtime/context';
import { changeRooms, readRooms } from '../programme/rooms.service';
import { addFloor, replacePlan } from './venue.service';

const WIDTH = 1000;
const HEIGHT = 1000;

type Space = [name: string, x: number, y: number, width: number, height: number];

const CORE: Space[] = [
  ['Stairs', 60, 560, 150, 130],
  ['Lift', 210, 560, 110, 130],
  ['Toilets', 760, 560, 180, 130],
];

const FLOORS: Record<string, Space[]> = {
  'Ground floor': [
    ['Main Hall', 60, 60, 560, 420],
    ['Harbour Room', 620, 60, 320, 420],
    ['Registration', 60, 690, 260, 250],
    ['Harbour Café', 560, 690, 380, 250],
    ...CORE,
  ],
  'First floor': [
    ['Lighthouse Room', 60, 60, 440, 420],
    ['Dock Studio', 500, 60, 440, 420],
    ['Chart Room', 60, 690, 380, 250],
    ['Quiet room', 440, 690, 220, 250],
    ['Partner lounge', 660, 690, 280, 250],
    ...CORE,
  ],
};

/** A room with a pin gets rows of seats; any other space gets its name. */
function drawSpace([name, x, y, width, height]: Space, pinned: boolean): string {
  const walls = `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${pinned ? '#dbe8f6' : '#e6e9ed'}" stroke="#39424f" stroke-width="6"/>`;
  const door = `<path d="M${x + width / 2 - 30} ${y < 500 ? y + height : y}h60" stroke="#fff" stroke-width="8"/>`;
  const seats = Array.from(
    { length: Math.floor((height - 80) / 40) },
    (_, row) => `M${x + 44} ${y + 60 + row * 40}h${width - 88}`,
  );
  const inside = pinned
    ? `<path d="${seats.join('')}" stroke="#b3c9e2" stroke-width="16" stroke-dasharray="18 9"/>`
    : `<text x="${x + width / 2}" y="${y + height / 2 + 11}" text-anchor="middle" font-family="sans-serif" font-size="32" fill="#39424f">${name}</text>`;
  return walls + door + inside;
}

export async function addSampleFloors(ctx: Context): Promise<void> {
  const roomIds = new Map((await readRooms(ctx.db, null)).map(({ id, name }) => [name, id]));
  for (const [name, spaces] of Object.entries(FLOORS)) {
    const plan = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}"><rect width="100%" height="100%" fill="#fff"/>
${spaces.map((space) => drawSpace(space, roomIds.has(space[0]))).join('')}
<rect x="60" y="60" width="880" height="880" fill="none" stroke="#14181f" stroke-width="12"/></svg>`;
    const { id: floorId } = await addFloor(ctx, { name });
    await replacePlan(ctx, floorId, plan, 1400);
    const patch = spaces.flatMap(([room, x, y, width, height]) => {
      const id = roomIds.get(room);
      return id ? { id, floorId, x: (x + width / 2) / WIDTH, y: (y + height / 2) / HEIGHT } : [];
    });
    await ctx.write((tx) => changeRooms(ctx, tx, { patch }));
  }
}
