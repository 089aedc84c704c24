import * as fc from 'fast-check';

import { rebuildRows, type TextLine } from '../rebuildRows';

const RECEIPT = [
  ['FERN CYCLES, 12 MILL ROAD'],
  ['INNER TUBE', '6.00'],
  ['BRAKE PADS, FRONT', '14.00'],
  ['TAX', '4.00'],
  ['TOTAL', '24.00'],
  ['CASH', '30.00'],
];
const ROWS = RECEIPT.map((row) => row.join(' ')).join('\n');

const LETTER = { width: 14, height: 24 };
const ROW_PITCH = 32;
const PAPER_WIDTH = 600;

function lineAt(text: string, left: number, top: number, degrees = 0): TextLine {
  const [sin, cos] = [Math.sin, Math.cos].map((ratio) => ratio((degrees * Math.PI) / 180));
  const turn = (x: number, y: number) => ({
    x: Math.round(x * cos - y * sin),
    y: Math.round(x * sin + y * cos),
  });
  const [right, bottom] = [left + text.length * LETTER.width, top + LETTER.height];
  const cornerPoints = [turn(left, top), turn(right, top), turn(right, bottom), turn(left, bottom)];

  const [xs, ys] = [cornerPoints.map(({ x }) => x), cornerPoints.map(({ y }) => y)];
  const origin = { left: Math.min(...xs), top: Math.min(...ys) };
  const size = { width: Math.max(...xs) - origin.left, height: Math.max(...ys) - origin.top };
  return { text, cornerPoints, frame: { ...origin, ...size } };
}

function photo(degreesOfRow: (row: number) => number): TextLine[] {
  return RECEIPT.flatMap((cells, row) =>
    cells.map((text, column) => {
      const left = column === 0 ? 0 : PAPER_WIDTH - text.length * LETTER.width;
      return lineAt(text, left, row * ROW_PITCH, degreesOfRow(row));
    }),
  );
}

function frameOnly({ text, frame }: TextLine): TextLine {
  return { text, frame };
}

describe('rebuildRows', () => {
  it.each([0, 3, -8, 25, -40, 90, 180])('follows corner points through a tilt of %i°', (tilt) => {
    expect(rebuildRows(photo(() => tilt))).toBe(ROWS);
  });

  it.each([0, 2, -3, 4, -7, 12, -15])('finds a tilt of %i° from upright frames alone', (tilt) => {
    expect(rebuildRows(photo(() => tilt).map(frameOnly))).toBe(ROWS);
  });

  it('follows rows that fan out down the page', () => {
    expect(rebuildRows(photo((row) => row))).toBe(ROWS);
  });

  it('places a line without corner points by the tilt of the others', () => {
    const lines = photo(() => 9).map((line) => (line.text === '24.00' ? frameOnly(line) : line));

    expect(rebuildRows(lines)).toBe(ROWS);
  });

  it('gives the same rows whatever the order of the lines', () => {
    const lines = photo(() => 6).map(frameOnly);

    fc.assert(
      fc.property(fc.shuffledSubarray(lines, { minLength: lines.length }), (shuffled) => {
        expect(rebuildRows(shuffled)).toBe(ROWS);
      }),
    );
  });

  it('keeps tightly set lines apart when one lies above the other', () => {
    const lines = [lineAt('FERN CYCLES', 0, 0), lineAt('12 MILL ROAD', 0, 12)];

    expect(rebuildRows(lines)).toBe('FERN CYCLES\n12 MILL ROAD');
  });

  it('does not invent a tilt to join a price to the row above it', () => {
    const lines = [
      lineAt('BRAKE PADS, FRONT', 0, 0),
      lineAt('14.00', 530, 32),
      lineAt('INNER TUBE, 28 INCH', 0, 64),
      lineAt('16.00', 530, 96),
    ];

    expect(rebuildRows(lines.map(frameOnly)).split('\n')).toHaveLength(4);
  });

  it('puts lines without a position at the end, in their order', () => {
    const lines = [{ text: 'THANK' }, lineAt('TOTAL', 0, 0), { text: 'YOU' }];

    expect(rebuildRows(lines)).toBe('TOTAL\nTHANK\nYOU');
  });

  it('gives no text for blank lines', () => {
    expect(rebuildRows([lineAt(' ', 0, 0), { text: '' }])).toBe('');
  });

  it('loses no line, wherever the lines lie', () => {
    const pixels = fc.nat(500);
    const frame = fc.record({ left: pixels, top: pixels, width: pixels, height: pixels });
    const cornerPoints = fc.array(fc.record({ x: pixels, y: pixels }), { maxLength: 4 });
    const line = fc.record({ text: fc.uuid(), frame, cornerPoints }, { requiredKeys: ['text'] });

    fc.assert(
      fc.property(fc.array(line, { minLength: 1 }), (lines) => {
        const words = rebuildRows(lines).split(/\s/);

        expect(words.sort()).toEqual(lines.map(({ text }) => text).sort());
      }),
    );
  });
});
