import { execFileSync } from 'node:child_process';

import * as fc from 'fast-check';

import { dayOf, hasDayEnded, noonOn, plusMonths } from '../days';

/** A process cannot change its time zone under Jest, so the expression runs in a new one. */
function inZone(zone, expression) {
  const script = `const days = require('../days.ts'), format = require('../formatDate.ts'); ${expression}`;
  const options = { cwd: __dirname, env: { ...process.env, TZ: zone }, encoding: 'utf8' };
  return execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--print', script],
    options,
  ).trim();
}

describe('a calendar day', () => {
  it('saved in Auckland reads the same in Honolulu', () => {
    const saved = inZone('Pacific/Auckland', 'days.dayOf(new Date(2027, 0, 4, 0, 30))');

    expect(inZone('Pacific/Honolulu', `format.formatDay('${saved}')`)).toBe('4 Jan 2027');
  });

  it('keeps 09:00 at 09:00 across a change of daylight saving', () => {
    const aWeekLater = "days.momentOn(days.plusDays('2027-03-25', 7), '09:00').toISOString()";

    expect(inZone('Europe/Berlin', aWeekLater)).toBe('2027-04-01T07:00:00.000Z');
  });

  it('survives the trip through a date picker', () => {
    const anyDay = fc
      .date({ min: new Date('2012-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10));
    fc.assert(fc.property(anyDay, (day) => void expect(dayOf(noonOn(day))).toBe(day)));
  });

  it.each([
    [new Date(2027, 0, 7, 23, 59), false],
    [new Date(2027, 0, 8, 0, 0), true],
  ])('ends at local midnight', (now, hasEnded) => {
    expect(hasDayEnded('2027-01-07', now)).toBe(hasEnded);
  });

  it.each([
    ['2026-08-31', '2027-02-28'],
    ['2027-08-31', '2028-02-29'],
  ])('six months from %s is %s', (start, end) => {
    expect(plusMonths(start, 6)).toBe(end);
  });
});
