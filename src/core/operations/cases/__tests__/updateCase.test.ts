import { aCase, aMoneyEntry, CASE_ID } from 'test/builders';
import { TestPhone } from 'test/TestPhone';

import { updateCase } from '../updateCase';

describe('updateCase', () => {
  it('refuses another currency once money is recorded', async () => {
    const { services } = await TestPhone.create({
      cases: [aCase()],
      moneyEntries: [aMoneyEntry()],
    });

    expect(await updateCase(services, CASE_ID, { currency: 'JPY' })).toMatchObject({
      status: 'refused',
    });
  });

  it.each([
    ['2027-01-03', 'refused'],
    ['2027-01-04', 'saved'],
  ])('for a purchase on 4 January has a deadline of %s %s', async (deadline, status) => {
    const { services } = await TestPhone.create({ cases: [aCase({ incidentDate: '2027-01-04' })] });

    expect(await updateCase(services, CASE_ID, { deadline })).toMatchObject({ status });
  });
});
