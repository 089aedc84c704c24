import { NOW } from 'test/clock';

import { offeredTime } from '../offers';

function offeredFor(dueOn, now = NOW) {
  return offeredTime({ dueOn, daysAhead: 3 }, '09:00', now);
}

describe('offeredTime', () => {
  it('is the usual time, the given days ahead', () => {
    expect(offeredFor('2027-01-20')).toEqual(new Date(2027, 0, 17, 9));
  });

  it('comes closer to the due day when that is too late', () => {
    expect(offeredFor('2027-01-09')).toEqual(new Date(2027, 0, 8, 9));
  });

  it('is in an hour when the usual time on the due day has gone', () => {
    expect(offeredFor('2027-01-07')).toEqual(new Date(2027, 0, 7, 11));
  });

  it('stays within the due day', () => {
    expect(offeredFor('2027-01-07', new Date(2027, 0, 7, 23, 30))).toEqual(
      new Date(2027, 0, 7, 23, 59),
    );
  });

  it('does not exist once the due day is over', () => {
    expect(offeredFor('2027-01-06')).toBeNull();
  });
});
