import * as fc from 'fast-check';

import { caseSchema } from '@/core/models/Case';

import { currencyDigits } from '../../money/currencies';
import { joinFacts } from '../../text/wording';
import { readReceipt } from '../readReceipt';

import { AMERICAN, BRITISH, GERMAN, JAPANESE, WITHOUT_REGION } from './phones';

function detailsOf(text: string) {
  const { merchant, total, currency, date, reference } = readReceipt(text, BRITISH);
  return joinFacts(merchant, total, currency, date, reference);
}

describe('a whole document', () => {
  it('reads an order confirmation', () => {
    const text = `From: "Lumora.com" <auto-confirm@example.com>
      Date: Tue, May 5, 2026 at 12:04 AM
      Subject: Your Lumora.com order #112-7730418-5529036
      Hello Ana,
      Arriving:
      Friday, May 8, 2026
      Placed on Monday, May 4, 2026
      Desk lamp $54.99
      Item Subtotal: $54.99
      Shipping & Handling: $5.99
      Promotion applied: -$15.00
      Total Before Tax: $45.98
      Estimated Tax: $3.79
      Order Total: $49.77
      Free delivery on orders over $100.00`;

    expect(detailsOf(text)).toBe('Lumora.com · 49.77 · USD · 2026-05-04 · 112-7730418-5529036');
  });

  it('reads a subscription’s receipt', () => {
    const text = `Your receipt from Tunewell, Inc.
      Receipt #2291-4407
      We charged £10.99 to your Visa ending in 4242 on 4 May 2026.
      Your plan renews on 4 June 2026, when you will be charged £12.99.`;

    expect(detailsOf(text)).toBe('Tunewell · 10.99 · GBP · 2026-05-04 · 2291-4407');
  });

  it('reads an invoice whose labels stand above their values', () => {
    const text = `INVOICE
      Harbour Broadband Ltd
      Invoice number Invoice date Due date
      HB-20931 04/05/2026 18/05/2026
      Fibre 500 1 35.00 35.00
      VAT 20% 7.00
      Total GBP 42.00
      Amount paid 42.00
      Amount due 0.00`;

    expect(detailsOf(text)).toBe('Harbour Broadband Ltd · 42.00 · GBP · 2026-05-04 · HB-20931');
  });

  it('reads a German order e-mail', () => {
    const text = `Vielen Dank für Ihre Bestellung bei Möbelwerk Nord!
      Guten Tag Frau Roy,
      Bestellnummer: 4471-8820
      Voraussichtliche Lieferung: 18.05.2026
      Bestelldatum: 04.05.2026
      Zwischensumme 1.199,00 €
      Versandkosten 49,90 €
      Gesamtsumme inkl. 19 % MwSt. 1.248,90 €
      Enthaltene MwSt. 199,40 €`;

    expect(detailsOf(text)).toBe('Möbelwerk Nord · 1248.90 · EUR · 2026-05-04 · 4471-8820');
  });

  it('reads a French order e-mail', () => {
    const text = `De : Maison Clairon <commandes@example.fr>
      Objet : Confirmation de votre commande n° FR88213
      Commande passée le 1er août 2026
      Sous-total 84,00 €
      Frais de livraison 4,90 €
      Total TTC 88,90 € dont TVA 14,82 €
      Maison Clairon SAS au capital de 50 000 €`;

    expect(detailsOf(text)).toBe('Maison Clairon · 88.90 · EUR · 2026-08-01 · FR88213');
  });

  it('reads a Spanish order e-mail', () => {
    const text = `¡Hola, Ana!
      Gracias por tu compra en Casa Almendro.
      Número de pedido: ES-550912
      Fecha del pedido: 4 de mayo de 2026
      Gastos de envío 3,95 €
      Total (IVA incluido) 63,90 €`;

    expect(detailsOf(text)).toBe('Casa Almendro · 63.90 · EUR · 2026-05-04 · ES-550912');
  });

  it('reads an Italian till receipt', () => {
    const text = `FERRAMENTA BELLINI S.R.L.
      VIA DEI MILLE 14
      DOCUMENTO COMMERCIALE
      TRAPANO 22% 79,00
      TOTALE COMPLESSIVO 79,00
      di cui IVA 14,25
      Importo pagato EURO 79,00
      04-05-2026 17:42
      DOCUMENTO N. 0412-0087`;

    expect(detailsOf(text)).toBe(
      'FERRAMENTA BELLINI S.R.L. · 79.00 · EUR · 2026-05-04 · 0412-0087',
    );
  });

  it('reads a Dutch subscription e-mail', () => {
    const text = `Van: Sportclub Veer <info@example.nl>
      Verzonden: maandag 4 mei 2026 08:15
      Onderwerp: Je factuur 2026-00318
      Beste Ana,
      Het bedrag van € 29,95 is van je rekening afgeschreven.
      Volgende incasso: 4 juni 2026`;

    expect(detailsOf(text)).toBe('Sportclub Veer · 29.95 · EUR · 2026-05-04 · 2026-00318');
  });

  it('reads a Japanese till receipt', () => {
    const text = `領収書
      みどり書店
      2026年5月4日(月) 14:05
      小計 ¥4,364
      消費税 ¥436
      合計(税込) ¥4,800
      お預り ¥5,000
      お釣り ¥200`;

    expect(detailsOf(text)).toBe('みどり書店 · 4800 · JPY · 2026-05-04');
  });

  it('finds nothing in an empty text', () => {
    expect(Object.values(readReceipt('', BRITISH))).toEqual([null, null, null, null, null]);
  });
});

describe('any text at all', () => {
  const scraps = fc.oneof(
    fc.constantFrom(...'Total |Order |From: |May|¥|€|KWD|Ltd|@|.|,|/|-|(| |\n'.split('|')),
    fc.nat(40).map(String),
    fc.nat().map(String),
    fc.string({ unit: 'binary' }),
  );
  const texts = fc.array(scraps, { maxLength: 200, size: 'max' }).map((parts) => parts.join(''));
  const phones = fc.constantFrom(AMERICAN, GERMAN, JAPANESE, WITHOUT_REGION);

  it('never makes the reader throw', () => {
    fc.assert(
      fc.property(texts, phones, (text, phone) => {
        expect(() => readReceipt(text, phone)).not.toThrow();
      }),
    );
  });

  it('gives only details that a case can hold', () => {
    const details = caseSchema.pick({ company: true, incidentDate: true, reference: true });

    fc.assert(
      fc.property(texts, phones, (text, phone) => {
        const { merchant: company, date: incidentDate, reference } = readReceipt(text, phone);

        expect(details.safeParse({ company, incidentDate, reference }).error).toBeUndefined();
      }),
    );
  });

  it('gives a total no more decimals than its currency has', () => {
    fc.assert(
      fc.property(texts, phones, (text, phone) => {
        const { total, currency } = readReceipt(text, phone);

        const decimals = total?.split('.')[1] ?? '';
        expect(decimals.length).toBeLessThanOrEqual(currencyDigits(currency ?? 'EUR'));
      }),
    );
  });
});
