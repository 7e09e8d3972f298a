interface Pin {
  id: string;
  name: string;
  x: number;
  y: number;
}

export type LabelSide = 'above' | 'below';

/** In pixels, as floor-plan.component.css draws a label. `reach` runs from the pin to the label's far edge. */
const LABEL = { perLetter: 7.5, padding: 12, widest: 140, height: 22, reach: 34 };

interface Box {
  left: number;
  right: number;
  top: number;
}

const collide = (a: Box, b: Box): boolean =>
  a.left < b.right && b.left < a.right && Math.abs(a.top - b.top) < LABEL.height;

/**
 * The pins whose names fit on a plan drawn at this size, and on which side. No name covers another or leaves
 * the plan. Earlier pins choose first.
 */
export function placeLabels(
  pins: readonly Pin[],
  plan: { width: number; height: number },
): Map<string, LabelSide> {
  const taken: Box[] = [];
  const sides = new Map<string, LabelSide>();
  for (const { id, name, x, y } of pins) {
    const width = Math.min(LABEL.widest, name.length * LABEL.perLetter + LABEL.padding);
    // A label slides sideways with its pin's place, so that at an edge it lies wholly inside.
    const left = x * (plan.width - width);
    const tops = {
      above: y * plan.height - LABEL.reach,
      below: y * plan.height + LABEL.reach - LABEL.height,
    };
    const boxOn = (side: LabelSide): Box => ({ left, right: left + width, top: tops[side] });
    const side = (['above', 'below'] as const).find(
      (side) =>
        tops[side] >= 0 &&
        tops[side] + LABEL.height <= plan.height &&
        !taken.some((other) => collide(other, boxOn(side))),
    );
    if (!side) continue;
    taken.push(boxOn(side));
    sides.set(id, side);
  }
  return sides;
}
