import * as fc from 'fast-check';

import { MARGINS, paperFor } from '../../paper';
import { placePage } from '../placement';

const paper = paperFor('IE');
const side = fc.integer({ min: 10, max: 5000 });
const anyPage = fc.record({ width: side, height: side });
const anyRotation = fc.constantFrom(0, 90, 180, 270);

describe('placing a page on a sheet', () => {
  it('keeps any page inside the margins, clear of the footer', () => {
    fc.assert(
      fc.property(anyPage, anyRotation, fc.boolean(), (page, rotation, isFirst) => {
        const { frame, sheet } = placePage(page, rotation, paper, isFirst);

        expect(frame.y).toBeGreaterThan(MARGINS.bottom - 0.001);
        expect(frame.y + frame.height).toBeLessThan(sheet.height - MARGINS.top);
        expect(frame.x + frame.width).toBeLessThan(sheet.width - MARGINS.right + 0.001);
      }),
    );
  });

  it('lands the middle of a turned page in the middle of its frame', () => {
    fc.assert(
      fc.property(anyPage, anyRotation, (page, rotation) => {
        const { frame, origin, scale } = placePage(page, rotation, paper, true);

        const angle = (-rotation * Math.PI) / 180;
        const [x, y] = [(page.width * scale) / 2, (page.height * scale) / 2];
        expect(origin.x + x * Math.cos(angle) - y * Math.sin(angle)).toBeCloseTo(
          frame.x + frame.width / 2,
        );
        expect(origin.y + x * Math.sin(angle) + y * Math.cos(angle)).toBeCloseTo(
          frame.y + frame.height / 2,
        );
      }),
    );
  });
});
