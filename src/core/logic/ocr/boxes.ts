export interface Point {
  x: number;
  y: number;
}

/** A line of text, placed by its centre. */
export interface Box extends Point {
  text: string;
  width: number;
  height: number;
  /** The way that the line runs, in radians clockwise. An upright frame does not tell. */
  angle: number | null;
}

export const DEGREE = Math.PI / 180;

/** The boxes as they lie once the photo is turned back by its tilt. */
export function level(boxes: readonly Box[], tilt: number): Box[] {
  const [sin, cos] = [Math.sin(tilt), Math.cos(tilt)];
  return boxes.map(({ text, x, y, width, height, angle }) => {
    // An upright frame around a tilted line is taller than its print, by the line's rise.
    const rise = angle === null ? width * Math.abs(sin / cos) : 0;
    return {
      text,
      x: x * cos + y * sin,
      y: y * cos - x * sin,
      width,
      height: Math.max(height - rise, height / 4),
      angle: angle === null ? null : angle - tilt,
    };
  });
}

export function median(values: readonly number[]): number {
  return new Float64Array(values).sort()[Math.floor(values.length / 2)] ?? 0;
}
