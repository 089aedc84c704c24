import { DEGREE, level, median, type Box } from './boxes';

const STEP = DEGREE / 2;
const MAX_GUESS = 20 * DEGREE;
const SUPPORT_WEIGHT = 0.6;

function nearness(gap: number, reach: number): number {
  return Math.max(0, 1 - Math.abs(gap) / reach);
}

/** How many of the values have a neighbour within reach, counting a near one for more. */
function bunching(values: number[], reach: number): number {
  let count = 0;
  let previous = -Infinity;
  for (const value of new Float64Array(values).sort()) {
    count += nearness(value - previous, reach);
    previous = value;
  }
  return count;
}

/** How many of the values are within reach of the usual one. */
function evenness(values: number[], reach: number): number {
  const usual = median(values);
  return values.reduce((count, value) => count + nearness(value - usual, reach), 0);
}

/**
 * Rows alone would mislead, as a wrong tilt can pair every label with the next row's price.
 * Only the right one also straightens the margins and gives long and short lines one height.
 */
function neatness(boxes: readonly Box[], reach: number): number {
  const middles = boxes.map(({ y }) => y);
  const starts = boxes.map(({ x, width }) => x - width / 2);
  const ends = boxes.map(({ x, width }) => x + width / 2);
  const heights = boxes.map(({ height }) => height);
  const support = bunching(starts, reach) + bunching(ends, reach) + evenness(heights, reach);
  return bunching(middles, reach) + support * SUPPORT_WEIGHT;
}

/** The longest lines would not fit into their frames if they were any steeper. */
function steepestTilt(frames: readonly Box[]): number {
  const diagonals = frames.map(({ width, height }) => Math.atan2(height, width));
  return Math.min(MAX_GUESS, median(diagonals.sort((a, b) => a - b).slice(0, 3)));
}

function neatestTilt(frames: readonly Box[]): number {
  const reach = median(frames.map(({ height }) => height)) / 3;
  const steepest = steepestTilt(frames);
  const tilts = [0];
  for (let tilt = STEP; tilt <= steepest; tilt += STEP) tilts.push(tilt, -tilt);

  const scores = tilts.map((tilt) => neatness(level(frames, tilt), reach));
  return tilts[scores.indexOf(Math.max(...scores))] ?? 0;
}

/** How far the print is turned: as the lines say or, if they do not, as lines them up best. */
export function findTilt(boxes: readonly Box[]): number {
  const angles = boxes.flatMap(({ angle }) => angle ?? []);
  return angles.length > 0 ? median(angles) : neatestTilt(boxes);
}
