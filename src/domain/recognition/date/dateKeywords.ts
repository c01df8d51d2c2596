import { createKeywordPattern } from '../text/createKeywordPattern';

export const PURCHASE_DATE = createKeywordPattern({
  en: 'date, dated, issued, paid on, invoice',
  fr: 'le, facture, émis',
  de: 'datum, rechnung, vom',
  es: 'fecha, factura',
  pt: 'data, emissão, fatura',
  ro: 'data, factura',
  ru: 'дата, от',
  uk: 'дата, від',
  bg: 'дата, фактура',
});

/** Deadlines, validity periods and the dates of a stay, a delivery or an earlier balance. */
export const OTHER_DATE = createKeywordPattern({
  common: 'expir, exp, check in',
  en: 'due, due date, until, till, valid, offer, ends, before, return by, through, thru, since, arrival, delivery, order date, period',
  fr: 'jusqu, avant, valable, échéance, limite, à partir, au, solde, arrivée, livraison, la commande, de commande',
  de: 'bis, ab, gültig, fällig, zahlungsziel, anreise, liefer, bestelldatum, zeitraum',
  es: 'hasta, vencimiento, caduc, desde, llegada',
  pt: 'até, vencimento, prazo',
  ro: 'până, scaden, valabil, termen',
  ru: 'до, срок, действител, заезд',
  uk: 'термін, дійсн, заїзд',
  bg: 'падеж, валид, след',
});
