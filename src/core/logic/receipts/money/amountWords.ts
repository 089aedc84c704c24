import { wordList } from '../wordList';

export const FINAL_TOTAL = wordList({
  en: `grand total, order total, invoice total, final total, total due, amount due, amt due,
    payable, to pay, to be paid, rounded total, total rounded, after round*, after adj*,
    total charged, amount charged`,
  de: 'zu zahlen*, zahlbetrag, endbetrag, endsumme, gesamtsumme, gesamtbetrag, rechnungsbetrag',
  fr: 'total ttc, montant ttc, à payer, à régler, montant dû, montant total, total de la commande',
  es: 'a pagar, importe total, total del pedido, total factura',
  it: 'totale complessivo, da pagare, totale ordine, totale documento, totale fattura',
  nl: 'te betalen, totaalbedrag, eindtotaal, factuurbedrag',
  other: `att betala, å betale, at betale, maksettava, do zapłaty, k platbě, k úhradě, fizetendő,
    za platiti, mokėti, de plată, ご請求*, 实付, 결제 금액`,
});

export const TOTAL = wordList({
  en: 'total*, ttl, tot, net amount, net amt, nett, bill amount, balance due, bal due',
  fr: 'ttc',
  de: 'summe*, gesamt*, rechnungssumme, bonsumme',
  nl: 'totaal',
  other: `summa, sum, i alt, yhteensä, kokku, suma, razem, celkem, celkom, spolu, ukupno, skupaj,
    összesen, toplam, kopā, iš viso, jumlah, 合 計, 合 计, 總計, 总计, 總數, 합 계`,
  spacedOut: 't o t a l, t o t a l e, t o t a a l, s u m m e',
  misread: 't0tal, tota, totai, otal, iotal, tatal, sunne, sumne',
});

export const SUBTOTAL = wordList({
  en: `sub tot*, sub ttl, s total, item total, items total, excl*, ex vat, ex gst, before, pre tax,
    without`,
  de: 'zwischensumme, zw summe, netto*, exkl, ohne',
  fr: 'sous total, ht, hors',
  es: 'base, sin iva',
  it: 'imponibile, parziale, escl*',
  other: 'delsumma, mellomsum, mezisoučet, 小 計, 小 计',
});

export const TAX = wordList({
  en: 'tax, taxes, total tax, sales tax, vat, total vat, gst, total gst, cgst, sgst, hst, pst',
  de: 'mwst, ust, *steuer',
  fr: 'tva, tps, tvq, taxe',
  es: 'iva, impuesto*, cuota',
  it: 'imposta, imposte',
  nl: 'btw',
  other: 'moms, mva, alv, ptu, podatek, dph, pdv, porez, pvm, áfa, kdv, sst, tributos, 税',
});

/** Makes "Total incl. VAT" a total, where "Total VAT" is a tax. */
export const INCLUDING = wordList({
  en: 'inc, incl*, total incl*, with, after',
  de: 'inkl*, mit',
  fr: 'ttc, compris*',
  es: 'con',
  it: 'compres*',
  other: 'med, včetně, s dph, z vat, com, 税込',
});

/** Makes "Total includes VAT of" a tax again. */
export const SHARE_OF = wordList({
  en: 'total includes*, included in, total included, of which',
  de: 'davon, enth*',
  fr: 'dont',
  it: 'di cui',
  nl: 'waarvan',
  other: 'varav, herav, heraf, w tym',
});

export const CHANGE = wordList({
  en: 'change, change due, chg, cash back',
  de: 'rückgeld, zurück, wechselgeld, retourgeld, restgeld',
  fr: 'rendu, monnaie, à rendre',
  es: 'cambio, vuelto, devolución, a devolver',
  it: 'resto',
  nl: 'wisselgeld, terug, retour',
  other: 'troco, växel, tillbaka, tilbake, byttepenge, reszta, vráceno, kembali*, baki, 釣, 找',
});

export const CASH = wordList({
  en: 'cash, *tender*, received',
  de: 'bar, bargeld, barzahlung, gegeben',
  fr: 'espèces, reçu',
  es: 'efectivo, entrega*',
  it: 'contant*',
  other: 'dinheiro, numerário, kontant*, gotówka, hotovost, gotovina, tunai, 預, 現金, 现金',
});

export const PAYMENT = wordList({
  cards: 'visa*, master*, maestro, amex, american express, discover, paypal, eftpos',
  en: 'paid, payment, charged, billed, card, credit*, debit*, amount, amt, purchase, sale, balance',
  de: '*karte, karten*, ec, girocard, betrag, bezahlt, zahlung, abgebucht, belastet',
  fr: 'carte, cb, montant, payé, paiement, règlement, prélevé*',
  es: 'tarjeta*, importe, pagado, pago, cobrado',
  it: 'carta, bancomat, importo, pagato, pagamento, addebit*',
  nl: 'pin, pinnen, bedrag, betaald, betaling, afgeschreven',
  other: 'cartão, multibanco, valor, *kort, köp, belopp, beløp, beløb, karta, kwota, částka',
});

/** Added to a first total, or taken off it, on the way to the last. */
export const ADJUSTMENT = wordList({
  en: `discount*, disc, coupon*, voucher*, promo*, round*, adj*, tip, tips, gratuity, service charge,
    svc, shipping, postage, delivery, fee, fees, commission`,
  de: '*rabatt*, gutschein, trinkgeld, versand*, pfand',
  fr: 'remise*, réduction*, pourboire, livraison, frais',
  es: 'descuento*, dto, propina, envío',
  it: 'scont*, arrotondamento, spedizione',
  nl: '*korting, afronding, verzend*, statiegeld',
  other: 'desconto*, rabat, sleva, 値引, 割引',
});

/** A subscription's next payment is only a price so far. */
export const UPCOMING = wordList({
  all: 'next, renews, will be, nächste*, prochain*, próxim*, prossim*, volgende',
});

/** Figures that stand under the word "total" or beside it, and are not what was paid. */
export const ASIDE = wordList({
  en: `sav*, total sav*, qty, quantity, count, number of, no of, points, suggest*, taxable, remaining,
    previous, new balance, card balance`,
  de: 'gespart, ersparnis, sparen, anzahl, punkte, guthaben',
  fr: 'économi*, nombre, fidélité',
  es: 'ahorr*, puntos, comensal*',
  it: 'risparmi*, punti, pezzi',
  nl: 'voordeel, bespaard, aantal, punten',
  other: 'antal, 点数, ポイント, 対象',
});
