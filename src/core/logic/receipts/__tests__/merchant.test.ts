import { readReceipt } from '../readReceipt';

import { BRITISH } from './phones';

function merchantOf(text: string) {
  return readReceipt(text, BRITISH).merchant;
}

describe('the merchant of a till receipt', () => {
  it.each(['TAX INVOICE', 'Kundenbeleg', '0042817', 'Ea Ka', '12 Mill Road', 'Tel: 0113 496 0000'])(
    'is the first name below "%s"',
    (row) => {
      expect(merchantOf(`${row}\nFern Cycles\nLeeds`)).toBe('Fern Cycles');
    },
  );

  it.each(['*** ', 'Welcome to ', 'Sold by: '])('leaves out "%s" before the name', (start) => {
    expect(merchantOf(`${start}Fern Cycles`)).toBe('Fern Cycles');
  });

  it.each([' ***', ' #0121', ' (482113-K)', ' - 12 Mill Road - Leeds', ', 12 Mill Road, Leeds'])(
    'leaves out "%s" after the name',
    (end) => {
      expect(merchantOf(`Fern Cycles${end}`)).toBe('Fern Cycles');
    },
  );

  it('is the legal name where that follows a slogan', () => {
    expect(merchantOf('Einfach gut\nRadhaus Lindner GmbH\nUferweg 4')).toBe('Radhaus Lindner GmbH');
  });

  it.each([
    ['Fern &', 'Daughters'],
    ['Fern Cycles', '(UK) Ltd'],
    ['Trattoria', 'Da Lucia'],
    ['Golden Lotus', 'Restaurant & Bar'],
  ])('joins "%s" to "%s" in the next row', (first, second) => {
    expect(merchantOf(`${first}\n${second}\n12 Mill Road`)).toBe(`${first} ${second}`);
  });

  it.each([
    ['Thank you for shopping at Fern Cycles. See you soon', 'Fern Cycles'],
    ['© 2026 Fern Cycles Ltd, 12 Mill Road', 'Fern Cycles Ltd'],
    ['www.ferncycles.co.uk', 'Ferncycles'],
  ])('comes from "%s" when the logo was not read', (foot, name) => {
    expect(merchantOf(`Inner tube 6.00\nTotal 6.00\n${foot}`)).toBe(name);
  });

  it('is empty rather than an item', () => {
    expect(merchantOf('12 Mill Road\nInner tube 6.00\nBrake pads\nTotal 6.00')).toBeNull();
  });

  it('fits the case’s company field', () => {
    expect(merchantOf('Fern '.repeat(35))).toHaveLength(120);
  });
});

describe('the merchant of an e-mail', () => {
  it.each([
    'From: Lumora <orders@mail.example.com>',
    'Von: "Lumora Kundenservice" <hilfe@example.de>',
    'De : Service client Lumora <aide@example.fr>',
    'From: no-reply@orders.lumora.co.uk',
    '> From: Lumora\n> Subject: Your order',
  ])('is the sender in %j', (header) => {
    expect(merchantOf(`${header}\nDesk lamp`)).toBe('Lumora');
  });

  it('is the shop and not the person who forwarded its message', () => {
    const text = 'From: Ana Roy <ana@example.org>\nForwarded message\nFrom: Lumora <a@example.com>';

    expect(merchantOf(text)).toBe('Lumora');
  });

  it('is not where a journey starts', () => {
    expect(merchantOf('Dales Coaches\nFrom: Leeds\nTo: York')).toBe('Dales Coaches');
  });

  it.each(['Hi Ana,\nDesk lamp', 'Invoice\nBill to:\nAna Roy', 'Order summary\nDesk lamp'])(
    'is not the customer or the goods in %j',
    (text) => {
      expect(merchantOf(text)).toBeNull();
    },
  );

  it('is not a sentence', () => {
    expect(merchantOf('The parcel was left at the wrong door again.')).toBeNull();
  });
});
