import * as fc from 'fast-check';

import { formatFigure, formatMoney } from '../../money/formatMoney';
import { readReceipt } from '../readReceipt';

import { AMERICAN, GERMAN, JAPANESE } from './phones';

function totalOf(text: string, phone = GERMAN) {
  return readReceipt(text, phone).total;
}

describe('which amount is the total', () => {
  it.each([
    ['English', 'Subtotal 10.00\nTax 1.90\nTotal 11.90\nCash 20.00\nChange 8.10'],
    ['German', 'Netto 10,00\nMwSt 19% 1,90\nSUMME 11,90\nGegeben 20,00\nRückgeld 8,10'],
    ['French', 'Total HT 10,00\nTotal TVA 1,90\nTotal TTC 11,90\nEspèces 20,00\nRendu 8,10'],
    ['Spanish', 'Base imponible 10,00\nIVA 1,90\nTOTAL 11,90\nEntregado 20,00\nCambio 8,10'],
    ['Italian', 'TOTALE COMPLESSIVO 11,90\ndi cui IVA 1,90\nPagamento contante 20,00\nResto 8,10'],
    ['Dutch', 'Subtotaal 13,90\nKorting 2,00\nTe betalen 11,90\nContant 20,00\nTerug 8,10'],
    ['Portuguese', 'Subtotal 13,90\nDesconto 2,00\nTotal a pagar 11,90\nDinheiro 20,00'],
    ['Swedish', 'Att betala 11,90\nVarav moms 2,38\nKontant 20,00'],
    ['Polish', 'SUMA PTU 2,23\nSUMA PLN 11,90\nGotówka 20,00'],
    ['Czech', 'DPH celkem 2,07\nCelkem 11,90\nHotovost 20,00'],
  ])('tells it from subtotal, tax, cash and change in %s', (_, text) => {
    expect(totalOf(text)).toBe('11.90');
  });

  it('goes by the arithmetic in a language that it does not know', () => {
    expect(totalOf('Mkate 3,40\nMaziwa 5,00\nJumla 8,40\nTaslimu 10,00\nChenji 1,60')).toBe('8.40');
  });

  it.each([
    ['a tip', 'Total 40.00\nVisa 40.00\nTip 6.00\nTotal 46.00', '46.00'],
    ['a discount', 'Total 40.00\nCoupon -5.00\nTotal 35.00', '35.00'],
    ['rounding', 'Total 40.02\nRounding -0.02\nTotal 40.00', '40.00'],
  ])('follows a first total through %s', (_, text, total) => {
    expect(totalOf(text)).toBe(total);
  });

  it.each(['Total savings 30.00', 'Total tendered 30.00', 'Total qty 30.00', 'Total 30'])(
    'is not misled by "%s"',
    (row) => {
      expect(totalOf(`Total 12.50\n${row}`)).toBe('12.50');
    },
  );

  it('takes a total that includes tax, and not the tax that a total includes', () => {
    expect(totalOf('Total incl. VAT 12.00\nTotal includes VAT of 2.00')).toBe('12.00');
  });

  it('trusts the arithmetic when the prices have slipped by a row', () => {
    expect(totalOf('Subtotal\nTax 18.00\nTotal 1.40\n19.40\nVisa 19.40')).toBe('19.40');
  });

  it('passes over the last row of a tax table', () => {
    expect(totalOf('Visa 12.00\nRate Net VAT\nTotal 10.00 2.00')).toBe('12.00');
  });

  it.each([
    ['in the row above', 'Lamp\n€80,00\nGesamtsumme:\n€64,00'],
    ['after', '$64.00 paid on 4 May 2026\nYearly plan $150.00'],
  ])('finds a label %s its price', (_, text) => {
    expect(totalOf(text)).toBe('64.00');
  });

  it.each([
    { source: 'the card payment', text: 'Boots 79,90\nAktion -15,00\nMastercard 64,90' },
    { source: 'the only price', text: 'Your membership now costs £64.90 a month.' },
  ])('takes $source when nothing is called the total', ({ text }) => {
    expect(totalOf(text)).toBe('64.90');
  });

  it.each([
    'Soup 4.50\nSalad 7.20\nSteak 19.00',
    'Call 0800 123 456',
    'Total 0.00',
    'Total due on May 4, 2026',
  ])('leaves it empty for %j', (text) => {
    expect(totalOf(text)).toBeNull();
  });
});

describe('how a total is written', () => {
  it.each([
    ['Total $1,234.50', '1234.50'],
    ['Summe 1.234,50 €', '1234.50'],
    ['Total 1\u202f234,50\u00a0€', '1234.50'],
    ["Total CHF 1'234.50", '1234.50'],
    ['Total Fr. 1’234.–', '1234.00'],
    ['Totalt 1 299:-', '1299.00'],
    ['Celkem 1 250,- Kč', '1250.00'],
    ['Grand Total ₹1,23,456.00', '123456.00'],
    ['Total Rs.450', '450.00'],
    ['Összesen 12 990 Ft', '12990.00'],
    ['Total Rp 125.000', '125000.00'],
    ['合計 ¥4,800', '4800'],
    ['合　計 ４，８００円', '4800'],
    ['합계 15,000원', '15000'],
    ['Total JPY 4800.00', '4800'],
    ['Total KWD 12.750', '12.750'],
    ['Total 12€50', '12.50'],
    ['Total $.99', '0.99'],
    ['TOTAL.......12.50', '12.50'],
  ])('reads "%s"', (text, total) => {
    expect(totalOf(text)).toBe(total);
  });

  it.each(['SUMME 33, 10', 'Summe 33 .10', 'T O T A L 33.10', 'TOTAL33.10'])(
    'forgives the spacing in "%s"',
    (text) => {
      expect(totalOf(text)).toBe('33.10');
    },
  );

  it.each(['T0TAL 33.10', 'Total 33.1O'])('forgives the mix-up of O and 0 in "%s"', (text) => {
    expect(totalOf(text)).toBe('33.10');
  });

  it('reads yen without a sign on a Japanese phone', () => {
    expect(totalOf('小計 4,364\n消費税 436\n合計 4,800\nお預り 5,000', JAPANESE)).toBe('4800');
  });

  it('does not take a quantity for thousands of dollars', () => {
    expect(totalOf('Total 3 365.00', AMERICAN)).toBe('365.00');
  });

  it('never rounds decimals that the currency lacks', () => {
    expect(totalOf('Total JPY 48.50')).toBeNull();
  });

  it('reads back any amount as its country formats it', () => {
    const places = fc.constantFrom(
      ...`en-US:USD de-DE:EUR fr-FR:EUR nl-NL:EUR de-CH:CHF sv-SE:SEK pl-PL:PLN cs-CZ:CZK pt-BR:BRL
        en-IN:INR ja-JP:JPY fr-CA:CAD en-GB:JOD`.split(/\s+/),
    );

    fc.assert(
      fc.property(places, fc.integer({ min: 1, max: 100_000_000 }), (place, minor) => {
        const [tag, currency] = place.split(':');
        const text = `Total ${formatMoney(minor, currency, tag)}`;

        expect(totalOf(text)).toBe(formatFigure(minor, currency, '.'));
      }),
    );
  });
});
