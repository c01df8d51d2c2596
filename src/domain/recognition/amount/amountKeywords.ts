import { createKeywordPattern } from '../text/createKeywordPattern';

export const AMOUNT_DUE = createKeywordPattern({
  en: `grand total, amount due, total due, balance due, to pay, to be paid, payable,
    rounded total, total rounded, nett total, net amt, net total, invoice total, order total`,
  fr: 'à payer, à régler, montant dû, total dû, total ttc, montant ttc, total facture',
  de: 'zu zahlen, zahlbetrag, endbetrag, endsumme, gesamtbetrag, gesamtsumme, rechnungsbetrag',
  es: 'a pagar, a abonar, importe total, total factura',
  pt: 'a pagar, valor total',
  ro: 'de plată, total lei',
  ru: 'к оплате, итог, итого',
  uk: 'до сплати, до оплати',
  bg: 'обща сума, за плащане',
});

export const TOTAL = createKeywordPattern({
  common: 'total, tot, tota',
  en: 'amount, amt, balance, ttl',
  fr: 'montant, somme, ttc, reste',
  de: 'summe, gesamt, betrag, brutto',
  es: 'importe',
  pt: 'valor, montante',
  ro: 'suma',
  ru: 'всего, сумма',
  uk: 'сума, всього, разом',
  bg: 'сума, общо, всичко, тотал',
});

export const SUBTOTAL = createKeywordPattern({
  common: 'sub total',
  en: 'excl, excluding, ex vat, before tax, pre tax, taxable',
  fr: 'sous total, ht, h.t, hors tax',
  de: 'zwischensumme, netto, ohne mwst, exkl',
  es: 'base imponible, sin iva',
  pt: 'sem iva, incidência',
  ro: 'fără tva',
  ru: 'подытог, без ндс',
  uk: 'підсумок, без пдв',
  bg: 'междинна, данъчна основа, без ддс',
});

/** In till typefaces, the V of `TVA` is often read as U. */
export const TAX = createKeywordPattern({
  en: 'tax, taxes, sales tax, total tax, tax total, vat, gst, hst, pst',
  fr: 'tva, tua, t.v.a, taxe, tps, tvq',
  de: 'mwst, ust, steuer',
  es: 'iva, i.v.a, impuesto, cuota',
  pt: 'iva, imposto, tributos, trib, icms',
  ro: 'tva',
  ru: 'ндс, налог',
  uk: 'пдв, податок, акциз',
  bg: 'ддс, данък',
});

export const INCLUDING = createKeywordPattern({
  common: 'incl, inc, inclu',
  en: 'with, after',
  fr: 'ttc, compris, avec, après',
  de: 'inkl, inklusive, mit, nach',
  es: 'con',
  pt: 'com',
  ro: 'cu',
  ru: 'с ндс, со скидкой, с учетом',
  uk: 'з пдв, зі знижкою',
  bg: 'с ддс',
});

/** Includes payments by an unnamed method, since they too can exceed the total. */
export const CASH = createKeywordPattern({
  en: 'cash, tender, cash tend, received, paid, payment',
  fr: 'espèce, reçu, liquide, comptant, paiement, règlement, payé',
  de: 'bar, bargeld, barzahlung, gegeben, geg, bezahlt',
  es: 'efectivo, entregado, entrega, contado, metálico, pagado',
  pt: 'dinheiro, numerário, entregue, recebido, pago',
  ro: 'numerar, plătit',
  ru: 'наличн, получено, оплата',
  uk: 'готівк, отримано',
  bg: 'в брой, платено',
});

export const CARD = createKeywordPattern({
  common: 'visa, master, maestro, amex, american express, debit, credit, paypal, emv, contactless',
  en: 'card, discover, eftpos',
  fr: 'carte, cb, c.b, bancaire, chèque',
  de: 'karte, girocard, ec, unbar',
  es: 'tarjeta, tarj',
  pt: 'cartão, multibanco, mb way, pix',
  ro: 'card',
  ru: 'безнал, карта, картой, электронными',
  uk: 'безго, картк',
  bg: 'карта, дебитна, кредитна',
});

export const CHANGE = createKeywordPattern({
  en: 'change, cash back',
  fr: 'rendu, à rendre, monnaie',
  de: 'rückgeld, zurück, wechselgeld, retourgeld',
  es: 'cambio, vuelto, a devolver, devolución',
  pt: 'troco',
  ro: 'rest',
  ru: 'сдача',
  uk: 'решта, здача',
  bg: 'ресто',
});

export const ROUNDING = createKeywordPattern({
  en: 'round, adj, adjust, rnd',
  fr: 'arrondi',
  de: 'rundung',
  es: 'redondeo',
  pt: 'arredond',
  ro: 'rotunjire',
  ru: 'округл',
  uk: 'заокругл',
  bg: 'закръгл',
});

export const TIP = createKeywordPattern({
  en: 'tip, tips, gratuity',
  fr: 'pourboire',
  de: 'trinkgeld',
  es: 'propina',
  pt: 'gorjeta',
  ro: 'bacșiș',
  ru: 'чаевые',
  uk: 'чайові',
  bg: 'бакшиш',
});

/** Savings, loyalty balances, counts and share capital: figures that nobody pays. */
export const UNRELATED = createKeywordPattern({
  common: 'capital, bonus, promo, coupon',
  en: 'discount, disc, saving, saved, you save, points, qty, quantity, remaining, new balance',
  fr: 'remise, réduction, économi, avantage, fidélité, cagnot, solde, cumul, éligible, frf, en franc',
  de: 'rabatt, nachlass, vorteil, gespart, ersparnis, sie sparen, punkte, guthaben',
  es: 'descuento, dto, ahorr, puntos, saldo',
  pt: 'desconto, poupa, poupou, pontos, acumul, itens',
  ro: 'reducere, economisit, puncte',
  ru: 'скидк, бонус, баллы, баллов, баланс',
  uk: 'знижк, балів, балами',
  bg: 'отстъпк, спести, точки, курс',
});
