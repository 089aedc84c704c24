import * as fc from 'fast-check';

import { LOCALES } from 'test/fakes/FakeSystem';

import { CURRENCIES } from '../currencies';
import { formatFigure, formatMoney } from '../formatMoney';
import { parseAmount } from '../parseAmount';

const { germany, us } = LOCALES;
const anyMinor = fc.integer({ min: 0, max: 100_000_000 });
const anyLocale = fc.constantFrom(...Object.values(LOCALES));

describe('parseAmount', () => {
  describe.each([us, germany])('on a $tag phone', (locale) => {
    it.each([
      ['49.99', 4999],
      ['49,99', 4999],
      ['1,234.50', 123450],
      ['1.234,50', 123450],
      ['1 234,50', 123450],
      ['1\u202f234,50', 123450],
      ["1'234.50", 123450],
      ['1’234.50', 123450],
      ['1,23,456.70', 12345670],
      ['€49.99', 4999],
      [' 49,99 EUR ', 4999],
      ['49,99 Euro', 4999],
      ['49,– €', 4900],
      ['.5', 50],
      ['7.', 700],
      ['４９．９９', 4999],
      ['٤٩٫٩٩', 4999],
      ['0', 0],
    ])('reads %s as %i', (typed, minor) => {
      expect(parseAmount(typed, 'EUR', locale)).toEqual({ status: 'read', minor });
    });
  });

  it.each([
    ['1.234', us, 1234],
    ['1.234', germany, 1234000],
    ['1,234', us, 1234000],
    ['1,234', germany, 1234],
    ['0.500', germany, 500],
  ])('lets the phone decide what a lone separator in %s means', (typed, locale, minor) => {
    expect(parseAmount(typed, 'JOD', locale)).toMatchObject({ minor });
  });

  it.each([
    ['49.999', 'EUR', 'An amount in EUR has at most 2 decimals.'],
    ['1.000', 'EUR', 'An amount in EUR has at most 2 decimals.'],
    ['48.5', 'JPY', 'An amount in JPY has no decimals.'],
    ['$49.99', 'EUR', 'Enter the amount in EUR.'],
    ['49.99 usd', 'EUR', 'Enter the amount in EUR.'],
    ['A$49.99', 'USD', 'Enter the amount in USD.'],
    ['-5', 'EUR', 'The amount cannot be negative.'],
    ['1000000.01', 'USD', 'The amount cannot be more than $1,000,000.00.'],
    ['100000001', 'JPY', 'The amount cannot be more than ¥100,000,000.'],
  ])('names what is wrong with %s %s', (typed, currency, message) => {
    expect(parseAmount(typed, currency, us)).toEqual({ status: 'refused', message });
  });

  it.each(['', 'fifty', '1e3', '5k', '5 mio', '1,2,3', '12 34', '1.234.5', '4 9.99'])(
    'takes no guess at "%s"',
    (typed) => {
      expect(parseAmount(typed, 'EUR', us)).toMatchObject({
        message: 'Enter an amount such as 49.99.',
      });
    },
  );

  it('takes a dollar sign for whichever dollar is chosen', () => {
    expect(parseAmount('$5', 'CAD', us)).toMatchObject({ minor: 500 });
  });

  it('reads back the figure that the field shows, in any currency', () => {
    fc.assert(
      fc.property(
        anyMinor,
        fc.constantFrom(...CURRENCIES),
        anyLocale,
        (minor, { code }, locale) => {
          expect(
            parseAmount(formatFigure(minor, code, locale.decimalMark), code, locale),
          ).toMatchObject({ minor });
        },
      ),
    );
  });

  it('reads back an amount as the app displays it', () => {
    fc.assert(
      fc.property(
        anyMinor,
        fc.constantFrom('EUR', 'USD', 'JPY', 'JOD', 'CHF'),
        anyLocale,
        (minor, code, locale) => {
          expect(parseAmount(formatMoney(minor, code, locale.tag), code, locale)).toMatchObject({
            minor,
          });
        },
      ),
    );
  });

  it('gives a whole number or a refusal for any text', () => {
    const anyText = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^[\d.,' €-]{0,14}$/),
    );
    fc.assert(
      fc.property(anyText, (typed) => {
        const amount = parseAmount(typed, 'EUR', us);
        expect(amount.status === 'refused' || Number.isSafeInteger(amount.minor)).toBe(true);
      }),
    );
  });
});
