import { DEGREE, level, median, type Box } from './boxes';
import { findTilt } from './findTilt';

const NEIGHBOURS = 4;
// A line that is further off than this is a stamp or a note in the margin.
const MAX_BEND = 15 * DEGREE;

function downThePage(a: Box, b: Box): number {
  return a.y - b.y || a.x - b.x;
}

/** The slope of the lines laid end to end, so that a long line counts for more. */
function slopeOf(boxes: readonly Box[]): number {
  let [rise, run] = [0, 0];
  for (const { angle, width } of boxes) {
    if (angle === null || Math.cos(angle) < Math.cos(MAX_BEND)) continue;
    rise += width * Math.sin(angle);
    run += width * Math.cos(angle);
  }
  return run > 0 ? rise / run : 0;
}

/** The boxes from top to bottom, as they would lie in a flat scan. */
export function straighten(boxes: readonly Box[]): Box[] {
  const levelled = level(boxes, findTilt(boxes)).sort(downThePage);
  const middle = median(levelled.map(({ x }) => x));
  // Curled paper, or a camera held to one side, leaves each part of the page a slope of its own.
  return levelled
    .map((box, index) => {
      const nearby = levelled.slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS + 1);
      return { ...box, y: box.y - slopeOf(nearby) * (box.x - middle) };
    })
    .sort(downThePage);
}
