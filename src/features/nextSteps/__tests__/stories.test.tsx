import { aCase, aMessage, anEvent } from 'test/builders';
import { LOCALES } from 'test/fakes/FakeSystem';
import { choose, openCaseAt, pickDay, screen, tap, type, waitUntil } from 'test/user';

async function sayHowItWasPaid(method, dates = {}) {
  await tap('Add payment and dates');
  await choose('Paid by', method);
  for (const [field, day] of Object.entries(dates)) await pickDay(field, day);
  await tap('Save');
}

async function record(kind, amount, day) {
  await tap('Add a charge or refund');
  await tap(kind, 'radio');
  await type('Amount', amount);
  await pickDay('Date', day);
  await tap('Save');
}

describe('US, credit card: a gym charges twice more after cancellation', () => {
  async function recordTheCharges() {
    const gym = aCase({
      type: 'cancellation',
      amountMinor: 3999,
      currency: 'USD',
      incidentDate: '2026-11-01',
    });
    const phone = await openCaseAt('next-steps', { locale: LOCALES.us, cases: [gym] });
    await sayHowItWasPaid('Credit card');
    await record('Further charge', '39.99', '2026-12-01');
    await record('Further charge', '39.99', '2027-01-01');
    return phone;
  }

  it('lists three charges and their sum in the letter', async () => {
    await recordTheCharges();

    await tap('Write it');

    expect(screen.getByText(/^Dear/)).toHaveTextContent(
      '- 1 November 2026: $39.99 - 1 December 2026: $39.99 - 1 January 2027: $39.99 In all: $119.97',
      { exact: false },
    );
  });

  it('lists three charges and their sum in the report', async () => {
    const phone = await recordTheCharges();
    await tap('Back');

    await tap('Export PDF');
    await tap('Generate');

    expect(phone.device.printer.printed[0]).toMatch(/Charges(.*?\$39\.99){3}.*?\$119\.97/s);
  });

  it('gives each charge its own 60 days', async () => {
    await recordTheCharges();

    expect(
      screen.getAllByText(/^Write to your card issuer/).map((limit) => limit.props.children),
    ).toEqual([
      'Write to your card issuer by 30 Jan 2027',
      'Write to your card issuer by 2 Mar 2027',
      'Write to your card issuer: may have passed on 31 Dec 2026',
    ]);
  });
});

describe('UK, debit card: a parcel never came and a fifth was refunded', () => {
  async function recordTheRefund() {
    const parcel = aCase({
      type: 'delivery',
      amountMinor: 25000,
      currency: 'GBP',
      incidentDate: '2026-12-01',
    });
    await openCaseAt('next-steps', { locale: LOCALES.uk, cases: [parcel] });
    await sayHowItWasPaid('Debit card', { 'Expected delivery': '2026-12-05' });
    await record('Refund received', '50', '2026-12-20');
  }

  it('asks for the rest in the letter', async () => {
    await recordTheRefund();

    await tap('Write it');

    expect(screen.getByText(/^Dear/)).toHaveTextContent(
      /paid you £250.00.*£50.00 back.*please pay £200.00/,
    );
  });

  it('suggests a chargeback', async () => {
    await recordTheRefund();

    expect(screen.getByText('Ask for a chargeback by 5 Mar 2027')).toBeOnTheScreen();
  });

  it('does not suggest Section 75', async () => {
    await recordTheRefund();

    expect(screen.queryByText(/Section 75/)).toBeNull();
  });
});

describe('EU: a laptop fails in month 14', () => {
  async function giveTheDeliveryDate() {
    const laptop = aCase({ type: 'warranty', amountMinor: 94900, incidentDate: '2025-11-14' });
    const fault = anEvent({ text: 'It would not start', date: '2027-01-02' });
    await openCaseAt('next-steps', { cases: [laptop], events: [fault] });
    await sayHowItWasPaid('Bank transfer', { 'Delivery or contract date': '2025-11-20' });
  }

  it('counts two years from the delivery and not from the purchase or the fault', async () => {
    await giveTheDeliveryDate();

    expect(screen.getByText('Claim for faulty goods by 20 Nov 2027')).toBeOnTheScreen();
  });

  it('shows withdrawal as passed', async () => {
    await giveTheDeliveryDate();

    expect(screen.getByText(/^Withdraw/)).toHaveTextContent(/: passed on 4 Dec 2025/);
  });
});

describe('a first letter’s reply date passes with no refund', () => {
  it('moves the strip on to the final notice by itself', async () => {
    await openCaseAt('', { messages: [aMessage({ sentOn: '2026-12-24', replyBy: '2027-01-07' })] });
    expect(screen.getByText('Next: wait for a reply until 7 Jan')).toBeOnTheScreen();

    await waitUntil(new Date(2027, 0, 8));

    expect(screen.getByText('Next: send a final notice')).toBeOnTheScreen();
  });
});

describe('UK: goods delivered on 31 August', () => {
  it('ends six months on the last day of February', async () => {
    await openCaseAt('next-steps', { locale: LOCALES.uk, cases: [aCase({ type: 'warranty' })] });

    await sayHowItWasPaid('Debit card', { 'Delivery or contract date': '2026-08-31' });

    expect(screen.getByText('Report the fault by 28 Feb 2027')).toBeOnTheScreen();
  });
});
