export interface TextLine {
  text: string;
  frame?: { left: number; top: number; width: number; height: number };
  cornerPoints?: readonly { x: number; y: number }[];
}

/** Joins the lines that a recogniser cut at wide gaps into the rows that were printed. */
export function rebuildRows(lines: readonly TextLine[]): string {
  const framed = lines.flatMap(({ text, frame }) =>
    frame ? [{ text, ...frame, middle: frame.top + frame.height / 2 }] : [],
  );
  const rows: (typeof framed)[] = [];
  for (const line of framed.sort((a, b) => a.middle - b.middle)) {
    const row = rows.at(-1);
    if (row?.[0] && line.middle - row[0].middle < line.height / 2) row.push(line);
    else rows.push([line]);
  }
  const unframed = lines.filter(({ frame }) => !frame).map((line) => [line]);
  return [...rows.map((row) => row.sort((a, b) => a.left - b.left)), ...unframed]
    .map((row) => row.map(({ text }) => text).join(' '))
    .join('\n');
}
