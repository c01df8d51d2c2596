import { createKeywordPattern } from '../text/createKeywordPattern';

/** A shorter keyword would match inside names: `mart` in `Martin`. */
const MIN_SUBSTRING_LENGTH = 8;

/** Document titles, greetings, staff and table headings. */
export const BOILERPLATE = createKeywordPattern({
  common: 'ticket de, ticket no, duplicat, client, transac, descri, contactless, www, http',
  en: `receipt, invoice, bill to, s copy, merchant copy, customer, welcome, thank, please,
    cashier, manager, server, order no, your order, order number, see you, come again, returnable,
    loyalty, rewards, subtotal, cash sale, purchase, approved, authoriz, qty, feedback, survey,
    opening hours, cash bill, guest check`,
  fr: `facture, reçu, copie, bienvenue, bonjour, merci de, remercie, à bientôt, caiss, vendeu,
    serveu, ouvert du, ouvert de, ouverture, vous avez, horaires, lundi, qté, désignation,
    carte bancaire, sans contact, votre`,
  de: `rechnung, quittung, beleg, kassenbon, kopie, willkommen, vielen dank, danke,
    öffnungszeiten, datum, kunde`,
  es: 'factura, recibo, copia, bienvenid, gracias, fecha, caja',
  pt: 'fatura, cupom, documento, extrato, nfc e, nfce, qtd, bem vindo, obrigad, consumidor, código',
  ro: 'bon fiscal, chitanță, bine ați venit, mulțum, casier',
  ru: 'чек, кассов, кассир, касса, квитанция, копия, пожаловать, спасибо, приход, смена',
  uk: 'фіскальний, касир, каса, копія, ласкаво просимо, вітаємо, дякуємо',
  bg: 'фактура, касов бон, копие, оригинал, добре дошли, благодарим, касиер',
});

/** Card slips name the bank above the merchant. */
export const BANK = createKeywordPattern({
  common: 'bank, banco, banca, банк, банка',
  fr: 'banque, crédit',
  de: 'sparkasse',
});

/** Introduces the buyer's name on an invoice. */
export const RECIPIENT = createKeywordPattern({
  en: 'bill to, billed to, ship to, sold to, invoice to, billing address, attn',
  fr: 'facturé à, adresse de facturation, adresse de livraison, destinataire, mme, mlle',
  de: 'rechnungsadresse, rechnungsanschrift, lieferadresse, empfänger, herrn, frau',
  es: 'facturar a, datos del cliente, dirección de facturación',
  pt: 'faturado a, destinatário, adquirente',
  ro: 'cumpărător, beneficiar',
  ru: 'покупатель, заказчик',
  uk: 'покупець, замовник',
  bg: 'получател, купувач',
});

/** Introduces the maker of the till or of its software. */
export const SOFTWARE_CREDIT = createKeywordPattern({
  common: 'software, powered by',
  fr: 'logiciel, propulsé par',
  de: 'kassensystem',
  es: 'desarrollado por',
  pt: 'emitido por, processado por',
});

/** Contact details and registration numbers. */
export const CONTACT = createKeywordPattern({
  common: 'tel, fax, telef, teleph, e mail, iban',
  en: 'phone, ph, vat, gst, reg no, co reg, co no, company no, registration',
  fr: 'siret, siren, rcs, tva, capital de, capital social',
  de: 'fon, ust, uid, steuer',
  es: 'tlf, telf, cif, c.i.f, nif, n.i.f',
  pt: 'fone, cnpj, contrib, nipc',
  ro: 'cui, cod fiscal',
  ru: 'тел, горячая линия, инн, ккт, огрн, сайт',
  uk: 'гаряча лінія, пн, іпн, єдрпоу',
  bg: 'еик, булстат, зддс, унп',
});

export const STREET = createKeywordPattern({
  common: 'avenue, av, boulevard, blvd, plaza, jalan, jln, lorong, persiaran',
  en: 'street, st, road, rd, ave, drive, dr, lane, hwy, highway, pkwy, parkway, freeway, suite, floor, level, unit, lot, po box',
  fr: 'rue, bd, route, rte, place, chemin, allée, quai, cours, impasse, lieu dit, rond point, zac, zi, za, cedex, bp, cc, centre commercial',
  de: 'straße, str, platz, weg, gasse, postfach',
  es: 'calle, avda, avenida, paseo, ctra, carrer, carretera, polígono',
  pt: 'rua, estrada, praça, largo, rodovia, travessa, bairro',
  ro: 'strada, bulevard, calea, șos, jud, județ, mun',
  ru: 'ул, улица, проспект, шоссе, обл',
  uk: 'вул, вулиця',
  bg: 'бул, гр, жк',
});

/** Sites that host many merchants, and so name a branch. */
export const SHARED_SITE = createKeywordPattern(
  {
    common: 'shopping, centre, center, terminal',
    en: 'mall, airport, retail park, square',
    fr: 'gare, aéroport, aire de, galerie marchande',
    de: 'bahnhof, hauptbahnhof, hbf, flughafen',
    es: 'centro comercial, aeropuerto',
    pt: 'aeroporto',
    ru: 'тц, трц, аэропорт, вокзал',
    uk: 'аеропорт',
    bg: 'летище',
  },
  MIN_SUBSTRING_LENGTH,
);

/** Words that can be part of a name, but are no name on their own. */
export const GENERIC_NAME = createKeywordPattern({
  common: 'eur, euro, ticket, original, terminal',
  en: 'store, shop, supermarket, order, table, sale, copy, date, time, item, page',
  fr: 'magasin, supermarché, vente, accueil',
  de: 'filiale, supermarkt, kasse, seite',
  es: 'tienda, supermercado',
  pt: 'loja',
  ro: 'magazin',
  ru: 'магазин, азс',
});

/** Kinds of business that imply no category. The others are in `BUSINESS_PATTERNS`. */
export const TRADE = createKeywordPattern(
  {
    common: 'international, holding, holdings, distribution, boutique, restoran',
    en: `enterprise, trading, marketing, services, retail, wholesale, market, mart, supermarket, grocery,
      foods, pharmacy, florist, gift, gifts, cosmetics, fashion, electrical, car wash`,
    fr: 'supermarché, hypermarché, épicerie, boucherie, charcuterie, poissonnerie, pharmacie, fleuriste',
    de: 'markt, handels, betriebs, vertriebs, gastronomie, elektro, apotheke, drogerie, metzgerei',
    es: 'supermercado, hipermercado, farmacia, carnicería, frutería, comercial',
    pt: 'mercado, mercearia, drogaria, hortifruti, comércio, unipessoal',
    ro: 'farmacie, alimentara, florărie',
    ru: 'супермаркет, аптека, торговый дом',
    uk: 'крамниця, маркет',
    bg: 'хранителни стоки, дрогерия',
  },
  MIN_SUBSTRING_LENGTH,
);
