import * as fc from 'fast-check';

import { readReceipt } from '../readReceipt';

import { AMERICAN, BRITISH, JAPANESE } from './phones';

function dateOf(text: string, phone = BRITISH) {
  return readReceipt(text, phone).date;
}

describe('how a date is written', () => {
  it.each([
    '22/03/2026',
    '22-3-26 14:05',
    '22. 03. 2026',
    '03/22/26',
    '03.22.2026',
    '22/03/2614:05',
    '2026-03-22T14:05:00Z',
    '2026/3/22',
    '22/3-2026',
    '2026. 03. 22.',
    '2026年3月22日',
    '2026년 3월 22일',
    'Date: 20260322',
    '22 03 26 14:05',
    'Sunday, March 22, 2026',
    '22nd of March 2026',
    "Mar22'26 02:05PM",
    '22-MAR-26',
    '22. März 2026',
    '22 mars 2026',
    '22 de marzo de 2026',
    '22 mrt. 2026',
    '22 marca 2026',
  ])('reads "%s"', (text) => {
    expect(dateOf(text)).toBe('2026-03-22');
  });

  it.each(['Table 4 May 12, 2026', 'Till 4- 12/05/2026', '12/05/2026 - 10.10'])(
    'keeps the number beside it out of the date in "%s"',
    (text) => {
      expect(dateOf(text)).toBe('2026-05-12');
    },
  );

  it.each(['30/02/2026', 'Tel 01.39.02.36.03', 'Tel 01.02.03.04.05', '2 Mars 12.50', 'March 2026'])(
    'sees no date in "%s"',
    (text) => {
      expect(dateOf(text)).toBeNull();
    },
  );

  it('reads back any day as the phone’s country formats it', () => {
    const days = fc.date({
      min: new Date('2001-01-01'),
      max: new Date('2049-12-31'),
      noInvalidDate: true,
    });
    const tags = fc.constantFrom(
      'en-US',
      'en-GB',
      'de-DE',
      'fr-FR',
      'es-ES',
      'it-IT',
      'nl-NL',
      'pt-PT',
      'sv-SE',
      'ja-JP',
    );
    const styles = fc.constantFrom('short', 'medium', 'long');

    fc.assert(
      fc.property(days, tags, styles, (day, tag, dateStyle) => {
        const text = day.toLocaleDateString(tag, { dateStyle, timeZone: 'UTC' });

        const { date } = readReceipt(text, { tag, country: null, currency: null });

        expect(date).toBe(day.toISOString().slice(0, 10));
      }),
    );
  });
});

describe('the order of day and month', () => {
  it.each([
    [BRITISH, '2012-05-04'],
    [AMERICAN, '2012-04-05'],
    [JAPANESE, '2004-05-12'],
  ])('is the phone’s when the receipt does not tell', (phone, day) => {
    expect(dateOf('04/05/12', phone)).toBe(day);
  });

  it('is that of another date on the receipt', () => {
    expect(dateOf('04/05/2026\nReturn by 04/19/2026', BRITISH)).toBe('2026-04-05');
  });

  it('is month first at a US address', () => {
    expect(dateOf('Austin, TX 78701\n04/05/2026', BRITISH)).toBe('2026-04-05');
  });

  it('is day first for a payment in euros', () => {
    expect(dateOf('04/05/2026\nTotal 9,00 €', AMERICAN)).toBe('2026-05-04');
  });

  it('is day first between points', () => {
    expect(dateOf('04.05.2026', AMERICAN)).toBe('2026-05-04');
  });
});

describe('which date is the purchase’s', () => {
  it('prefers the day of the order to the day of the e-mail', () => {
    expect(dateOf('Date: 6 May 2026 09:12\nOrder placed on 4 May 2026')).toBe('2026-05-04');
  });

  it('prefers a date with a time to a code that looks like one', () => {
    expect(dateOf('Unit 1-10-12\n04-05-26 09:12')).toBe('2026-05-04');
  });

  it.each([
    'Due date: 18/05/2026',
    'Arriving:\nMonday, 18 May 2026',
    'Gültig bis 18.05.2026',
    'Livraison prévue le 18 mai 2026',
    'Fecha de entrega 18/05/2026',
    'Scadenza 18/05/2026',
    'Bezorgdatum 18-05-2026',
  ])('never takes %j', (text) => {
    expect(dateOf(text)).toBeNull();
  });
});

describe('an everyday word that starts like a month', () => {
  it('is a month before a full year', () => {
    expect(dateOf('12 OUT 2026 14:02')).toBe('2026-10-12');
  });

  it.each(['Check out 12/24', '2 LED 24 W'])('makes no date of "%s"', (text) => {
    expect(dateOf(text)).toBeNull();
  });
});
