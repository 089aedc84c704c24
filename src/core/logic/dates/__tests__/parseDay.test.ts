import * as fc from 'fast-check';

import { plusDays } from '../days';
import { formatDay, formatLongDay } from '../formatDate';
import { parseDay } from '../parseDay';

const DAY_FIRST = { isMonthFirst: false };

describe('parseDay', () => {
  it.each(['05/03/2027', '5.3.27', '2027-03-05', '5 mar 2027', 'March 5th, 2027', ' 5-3-2027 '])(
    'reads "%s"',
    (typed) => {
      expect(parseDay(typed, DAY_FIRST)).toBe('2027-03-05');
    },
  );

  it('reads the month first where that is the custom', () => {
    expect(parseDay('05/03/2027', { isMonthFirst: true })).toBe('2027-05-03');
  });

  it.each(['31/11/2026', '03/25/2027', '29/02/2027', '5/3', '5/3/202', 'soon', ''])(
    'takes no guess at "%s"',
    (typed) => {
      expect(parseDay(typed, DAY_FIRST)).toBeNull();
    },
  );

  it('reads back any day as the app writes it', () => {
    const anyDay = fc.nat(20_000).map((days) => plusDays('2012-01-01', days));
    fc.assert(
      fc.property(anyDay, fc.constantFrom(formatDay, formatLongDay), (day, format) => {
        expect(parseDay(format(day), DAY_FIRST)).toBe(day);
      }),
    );
  });
});
