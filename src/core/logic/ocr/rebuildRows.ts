import type { Box, Point } from './boxes';
import { straighten } from './straighten';

export interface TextLine {
  text: string;
  frame?: { left: number; top: number; width: number; height: number };
  /** Clockwise from the top left of the print. */
  cornerPoints?: readonly Point[];
}

// As a share of their height, how far apart two lines of one row may lie.
const MAX_OFFSET = 0.6;
const MAX_COLUMNS = 12;

function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function boxOfCorners({ text, cornerPoints }: TextLine): Box | null {
  const [topLeft, topRight, bottomRight] = cornerPoints ?? [];
  if (!topLeft || !topRight || !bottomRight) return null;
  return {
    text,
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
    width: distance(topLeft, topRight),
    height: distance(topRight, bottomRight),
    angle: Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x),
  };
}

function boxOfFrame({ text, frame }: TextLine): Box | null {
  if (!frame) return null;
  const { left, top, width, height } = frame;
  return { text, x: left + width / 2, y: top + height / 2, width, height, angle: null };
}

function boxOf(line: TextLine): Box | null {
  return boxOfCorners(line) ?? boxOfFrame(line);
}

function areLevel(a: Box, b: Box): boolean {
  return Math.abs(a.y - b.y) < (MAX_OFFSET * (a.height + b.height)) / 2;
}

function areStacked(a: Box, b: Box): boolean {
  const overlap = (a.width + b.width) / 2 - Math.abs(a.x - b.x);
  return overlap > Math.min(a.width, b.width) / 2;
}

function belongsIn(row: readonly Box[], box: Box): boolean {
  const others = row.slice(-MAX_COLUMNS);
  return (
    others.some((other) => areLevel(box, other)) && !others.some((other) => areStacked(box, other))
  );
}

function groupIntoRows(boxes: readonly Box[]): Box[][] {
  const rows: Box[][] = [];
  for (const box of straighten(boxes)) {
    const row = rows.at(-1);
    if (row && belongsIn(row, box)) row.push(box);
    else rows.push([box]);
  }
  return rows.map((row) => row.sort((a, b) => a.x - b.x));
}

/**
 * A recogniser cuts a row at every wide gap, which parts "TOTAL" from its price. This gives the
 * rows as they were printed. Lines without a position follow at the end.
 */
export function rebuildRows(lines: readonly TextLine[]): string {
  const printed = lines.filter(({ text }) => text.trim() !== '');
  const placed = groupIntoRows(printed.flatMap((line) => boxOf(line) ?? []));
  const unplaced = printed.filter((line) => !boxOf(line)).map((line) => [line]);
  return [...placed, ...unplaced]
    .map((row) => row.map(({ text }) => text.trim()).join(' '))
    .join('\n');
}
