import { readReceipt } from '../readReceipt';

import { BRITISH } from './phones';

function referenceOf(text: string) {
  return readReceipt(text, BRITISH).reference;
}

describe('the reference of a purchase', () => {
  it.each([
    'Order #AB-99/4471',
    'Your order number is AB-99/4471.',
    'Order ID:\nAB-99/4471',
    'Booking reference: AB-99/4471',
    'Bestell-Nr.: AB-99/4471',
    'Ihre Bestellnummer lautet AB-99/4471',
    'Commande n° AB-99/4471 du 4 mai',
    'N.º de pedido: AB-99/4471',
    'Ordine n. AB-99/4471',
    'Je bestelling (AB-99/4471)',
    'Factuurnummer AB-99/4471',
  ])('is found in %j', (text) => {
    expect(referenceOf(text)).toBe('AB-99/4471');
  });

  it('may be a booking code without digits', () => {
    expect(referenceOf('Booking reference: QXKTRM')).toBe('QXKTRM');
  });

  it.each([
    ['Order', 'Invoice'],
    ['Receipt', 'Transaction'],
  ])('prefers "%s no." to "%s no."', (better, worse) => {
    expect(referenceOf(`${worse} no. 70012\n${better} no. 44718`)).toBe('44718');
  });

  it.each([
    'Order 04/05/2026',
    'Receipt 12:36:58',
    'Invoice 1,249.99',
    'Order 12',
    'ORDER CONFIRMED',
    'Order: PICKUP',
    'Customer no. 44718',
    `Order ${'7'.repeat(81)}`,
  ])('is empty for "%s"', (text) => {
    expect(referenceOf(text)).toBeNull();
  });
});
