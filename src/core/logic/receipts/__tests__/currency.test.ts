import { readReceipt } from '../readReceipt';

import {
  AMERICAN,
  AUSTRALIAN,
  BRITISH,
  CANADIAN,
  GERMAN,
  NORWEGIAN,
  WITHOUT_REGION,
} from './phones';

describe('the currency of a receipt', () => {
  it.each([
    ['Total 5,00 €', 'EUR'],
    ['TOTALE EURO 5,00', 'EUR'],
    ['Total £5.00', 'GBP'],
    ['Total (CHF) 5.00', 'CHF'],
    ['Razem 5,00 zł', 'PLN'],
    ['Celkem 5,00 Kč', 'CZK'],
    ['Total R$ 5,00', 'BRL'],
    ['Total $5.00 CAD', 'CAD'],
    ['Total NZD $5.00', 'NZD'],
    ['合計 ¥500', 'JPY'],
    ['合计 ¥35.50', 'CNY'],
  ])('is the one printed in "%s", whatever the phone’s', (text, currency) => {
    expect(readReceipt(text, AMERICAN).currency).toBe(currency);
  });

  it.each([
    ['$', CANADIAN],
    ['$', AUSTRALIAN],
    ['kr', NORWEGIAN],
  ])('is the phone’s own where that is written "%s"', (sign, phone) => {
    expect(readReceipt(`Total ${sign} 5.00`, phone).currency).toBe(phone.currency);
  });

  it('is the US dollar for "$" on a phone that has no dollar', () => {
    expect(readReceipt('Total $5.00', GERMAN).currency).toBe('USD');
  });

  it.each([
    ['Halifax NS B3H 2Y9', AMERICAN, 'CAD'],
    ['ABN 12 345 678 901', AMERICAN, 'AUD'],
    ['Portland, OR 97205', CANADIAN, 'USD'],
  ])('is the dollar of the shop at "%s"', (mark, phone, currency) => {
    expect(readReceipt(`${mark}\nTotal $5.00`, phone).currency).toBe(currency);
  });

  it('is the total’s, and not that of a conversion below it', () => {
    expect(readReceipt('Total CHF 20.00\nKurs 1.05 EUR 21.00', GERMAN).currency).toBe('CHF');
  });

  it('is not a word in an item’s name', () => {
    expect(readReceipt('GEL PEN 2.50\nTEA CUP 4.00\nTotal 6.50', BRITISH).currency).toBe('GBP');
  });

  it('is the phone’s when the total has no sign', () => {
    expect(readReceipt('Summe 5,00', GERMAN).currency).toBe('EUR');
  });

  it('is empty when there is no amount', () => {
    expect(readReceipt('See you soon', GERMAN).currency).toBeNull();
  });

  it.each([null, 'XXX'])('is empty when none is printed and the phone says %s', (currency) => {
    expect(readReceipt('Total 5.00', { ...WITHOUT_REGION, currency }).currency).toBeNull();
  });
});
