import * as fc from 'fast-check';

import { aCase } from 'test/builders';

import { fileStem } from '../../text/fileName';
import { reportFileName } from '../reportFileName';

describe("a report's file name", () => {
  it.each([
    ['Northside Fitness', 'Northside-Fitness-2027-01-07.pdf'],
    ['Żółć Магазин 東京', 'Żółć-Магазин-東京-2027-01-07.pdf'],
    ['../A/B: "C"', 'A-B-C-2027-01-07.pdf'],
    ['🙂', 'Report-2027-01-07.pdf'],
    [null, 'Broken-kettle-2027-01-07.pdf'],
  ])('for the company %s is %s', (company, name) => {
    expect(reportFileName(aCase({ company }), '2027-01-07')).toBe(name);
  });

  it('is left as it is when it is made safe again for sharing', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' }), (company) => {
        const stem = reportFileName(aCase({ company }), '2027-01-07').replace(/\.pdf$/, '');

        expect(fileStem(stem, 'Claimfolio')).toBe(stem);
      }),
    );
  });
});
