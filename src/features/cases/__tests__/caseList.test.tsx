import { PALETTES } from '@/theme/palette';
import { aCase, aMoneyEntry, anEmail, anotherCase, aPromise } from 'test/builders';
import { openApp, screen, tap, type, waitUntil } from 'test/user';

const SEARCH = 'Search cases and evidence';

describe('the case list', () => {
  it('shows yen without decimals', async () => {
    await openApp({ cases: [aCase({ amountMinor: 4800, currency: 'JPY' })] });

    expect(screen.getByRole('button', { name: /Broken kettle/ })).toHaveTextContent(/¥4,800(?!\.)/);
  });

  it('says in red what is overdue', async () => {
    await openApp({ cases: [aCase()], promises: [aPromise({ dueOn: '2027-01-04' })] });

    expect(screen.getByText('Promise 3 days overdue')).toHaveStyle({ color: PALETTES.light.red });
  });

  it('turns a deadline overdue as midnight passes', async () => {
    await openApp({ cases: [aCase({ deadline: '2027-01-07' })] });
    expect(screen.getByText('Deadline today')).toBeOnTheScreen();

    await waitUntil(new Date(2027, 0, 8));

    expect(screen.getByText('Deadline 1 day overdue')).toBeOnTheScreen();
  });

  it('keeps only the cases of the chosen status', async () => {
    await openApp({ cases: [aCase(), anotherCase({ status: 'closed' })] });

    await tap('Closed', 'radio');

    expect(screen.getByText(/Broken kettle|Late parcel/)).toHaveTextContent('Late parcel');
  });

  it('keeps only the cases that match the search', async () => {
    await openApp({ cases: [aCase(), anotherCase()] });

    await type(SEARCH, 'kett');

    expect(screen.getByText(/Broken kettle|Late parcel/)).toHaveTextContent('Broken kettle');
  });

  it('says when nothing matches', async () => {
    await openApp({ cases: [aCase()] });

    await type(SEARCH, 'zebra');

    expect(screen.getByText('No cases match')).toBeOnTheScreen();
  });

  it('shows the words that matched inside evidence, and in which item', async () => {
    const email = anEmail({ caption: 'Their reply', text: 'About order ORD-99-44718 of Monday' });
    await openApp({ cases: [aCase()], evidence: [email] });

    await type(SEARCH, '4471');

    expect(screen.getByText('Found in Their reply')).toBeOnTheScreen();
    expect(screen.getByText('ORD-99-44718')).toHaveStyle({ color: PALETTES.light.amber });
  });

  it('shows what is outstanding and not what was paid', async () => {
    await openApp({
      cases: [aCase()],
      moneyEntries: [aMoneyEntry({ kind: 'refund', amountMinor: 1000 })],
    });

    expect(screen.getByRole('button', { name: /Broken kettle/ })).toHaveTextContent(/€39.99/);
  });

  it.each([
    ['owed', '€69.98'],
    ['won back', '€30.00'],
  ])('sums up what is %s across cases', async (_what, sum) => {
    const other = anotherCase();
    const refunds = [
      aMoneyEntry({ kind: 'refund', amountMinor: 1000 }),
      aMoneyEntry({ kind: 'refund', amountMinor: 2000, caseId: other.id }),
    ];

    await openApp({ cases: [aCase(), other], moneyEntries: refunds });

    expect(screen.getByText(sum)).toBeOnTheScreen();
  });

  it('has no summary while no money is involved', async () => {
    await openApp({ cases: [aCase({ amountMinor: null })] });

    expect(screen.queryByText('Still owed to you')).toBeNull();
  });
});
