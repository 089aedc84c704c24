import * as fc from 'fast-check';

import { insideMargins, paperFor } from '../../paper';
import { layOutImage } from '../imageLayout';

const paper = paperFor('US');
const side = fc.integer({ min: 1, max: 30_000 });
const anyImage = fc.record({ width: side, height: side });

describe('laying out an image', () => {
  it.each([
    ['a photo', 1500, 2000],
    ['a screenshot', 1080, 2400],
    ['a panorama', 6000, 500],
  ])('keeps %s in one piece', (_, width, height) => {
    expect(layOutImage({ width, height }, paper).strips).toBe(1);
  });

  it('does not enlarge a small image', () => {
    expect(layOutImage({ width: 80, height: 60 }, paper)).toEqual({
      width: 80,
      height: 60,
      strips: 1,
    });
  });

  it('cuts a long screenshot into strips that are wide enough to read', () => {
    expect(layOutImage({ width: 520, height: 5770 }, paper)).toMatchObject({
      width: 225,
      strips: 5,
    });
  });

  it('leaves room on the page for the heading', () => {
    fc.assert(
      fc.property(anyImage, (image) => {
        expect(layOutImage(image, paper).height).toBeLessThan(insideMargins(paper).height - 120);
      }),
    );
  });

  it('shows the whole length of any image', () => {
    fc.assert(
      fc.property(anyImage, (image) => {
        const { width, height, strips } = layOutImage(image, paper);

        expect(height * strips).toBeGreaterThan((image.height * width) / image.width - 0.001);
      }),
    );
  });
});
