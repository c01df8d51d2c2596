import type { BuiltInCategoryId } from '../../catalog/Category';
import { createKeywordPattern, type KeywordTable } from '../text/createKeywordPattern';

export type CategoryPatterns = [BuiltInCategoryId, RegExp][];

/** Item names hold many words, so that short keywords would match by chance: `conserver`. */
const MIN_SUBSTRING_LENGTH = 8;

function createCategoryPattern(table: KeywordTable): RegExp {
  return createKeywordPattern(table, MIN_SUBSTRING_LENGTH);
}

const BOOKSHOP = createCategoryPattern({
  en: 'book shop, book store, bookseller, books',
  fr: 'librairie, bouquiniste',
  de: 'buchhandlung, buchladen, bücher, antiquariat',
  es: 'librería',
  pt: 'livraria',
  ro: 'librărie, librăria, anticariat',
  ru: 'книжный, книги',
  uk: 'книгарня',
  bg: 'книжарница',
});

const EQUIPMENT_SHOP = createCategoryPattern({
  en: 'stationer, office supplies, hardware, electronics, computer',
  fr: 'papeterie, bureautique, informatique, bricolage, quincaillerie',
  de: 'schreibwaren, bürobedarf, baumarkt, elektronik',
  es: 'papelería, informática, ferretería',
  pt: 'papelaria, ferragens',
  ro: 'papetărie, birotică, bricolaj',
  ru: 'канцтовары, канцеляр, электроника',
  uk: 'канцтовари, електроніка',
  bg: 'канцеларски, офис консумативи, железария',
});

const TRAVEL_BUSINESS = createCategoryPattern({
  common: 'hotel, hostel, motel, taxi, parking',
  en: 'airlines, airways, railway, car park, car rental, service station, petrol',
  fr: 'autoroute, station service',
  de: 'tankstelle, parkhaus, bahn, verkehrsbetrieb, autovermietung',
  es: 'gasolinera, estación de servicio, aparcamiento, autopista, hostal',
  pt: 'auto posto, combustíveis, estacionamento, comboios, pousada',
  ro: 'benzinărie, parcare, pensiune',
  ru: 'азс, гостиница, отель, такси, парковка',
  uk: 'готель, таксі, залізниця',
  bg: 'бензиностанция, хотел, паркинг',
});

const EATERY = createCategoryPattern({
  common:
    'restaurant, ristorante, café, caffè, cafeteria, bistro, bistrot, pizza, pizzeria, burger, burgers, sushi, grill',
  en: 'coffee, bakery, diner, pub, deli, kitchen, steakhouse',
  fr: 'brasserie, boulangerie, pâtisserie, crêperie, traiteur',
  de: 'bäckerei, backstube, konditorei, gasthaus, gasthof, gaststätte, brauhaus, imbiss',
  es: 'panadería, cervecería, taberna, tapas',
  pt: 'padaria, pastelaria, lanchonete, churrascaria',
  ro: 'cafenea, brutărie, cofetărie, patiserie',
  ru: 'ресторан, кафе, столовая, кофейня, пекарня',
  uk: "їдальня, кав'ярня, піцерія",
  bg: 'механа, пицария, закусвалня, сладкарница',
});

const READING_COURSE = createCategoryPattern({
  en: 'reading course, reading class, reading lesson, course fee, tuition',
  fr: 'cours de lecture, atelier de lecture, stage de lecture, frais de formation',
  de: 'lesekurs, lektürekurs, kursgebühr, seminargebühr',
  es: 'curso de lectura, taller de lectura',
  pt: 'curso de leitura, oficina de leitura',
  ro: 'curs de lectură, curs de citire, taxă de curs',
  ru: 'курс чтения, курсы чтения, скорочтени',
  uk: 'курс читання, курси читання, швидкочитання',
  bg: 'курс по четене, бързо четене',
});

const BOOK = createCategoryPattern({
  common: 'isbn',
  en: 'paperback, hardback, hardcover, textbook',
  fr: 'livre de poche',
  de: 'taschenbuch, fachbuch',
  es: 'libro, libros',
  pt: 'livros',
  ro: 'cărți',
  ru: 'книга, учебник',
  uk: 'книжка, підручник',
});

const EQUIPMENT = createCategoryPattern({
  common: 'usb, hdmi, toner, laptop',
  en: 'printer, keyboard, ink cartridge, stapler',
  fr: 'imprimante, clavier, ordinateur, ramette, fournitures de bureau',
  de: 'drucker, tastatur, kopierpapier',
  es: 'impresora, teclado, ordenador',
  pt: 'impressora, computador, tinteiro',
  ro: 'imprimantă',
  ru: 'принтер, клавиатура, ноутбук, картридж',
  uk: 'клавіатура',
  bg: 'лаптоп, тонер',
});

const TRAVEL_PURCHASE = createCategoryPattern({
  common: 'diesel',
  en: 'unleaded, fuel, pump, gallons, fare, toll, train ticket, off peak, boarding pass',
  fr: 'gazole, sans plomb, sp95, sp98, carburant, péage, nuitée, taxe de séjour, aller retour, aller simple, tgv',
  de: 'benzin, super e10, säule, fahrkarte, fahrschein, fahrpreis, übernachtung',
  es: 'gasolina, gasóleo, peaje, alojamiento, ida y vuelta',
  pt: 'etanol, portagem, pedágio, alojamento',
  ro: 'motorină, cazare, rovinietă',
  ru: 'бензин, дизель, дизельное, топливо, аи-92, аи-95, проезд',
  uk: 'паливо, пальне, проїзд',
  bg: 'гориво, нощувка, винетка',
});

const TABLE_SERVICE = createCategoryPattern({
  en: 'dine in, eat in, take away, take out, gratuity, server, waiter, guests',
  fr: 'couverts, sur place, à emporter, serveur, plat du jour',
  de: 'tisch nr, bewirtung, außer haus, im haus, kellner',
  es: 'mesa, camarero, comensales, menú del día',
  pt: 'garçom, refeição, prato do dia',
  ro: 'ospătar, meniul zilei, bacșiș',
  ru: 'официант, бизнес-ланч',
  uk: 'офіціант',
  bg: 'сервитьор',
});

/** Kinds of business, as a merchant's name or the line beside it states them. */
export const BUSINESS_PATTERNS: CategoryPatterns = [
  ['books', BOOKSHOP],
  ['equipment', EQUIPMENT_SHOP],
  ['meals', EATERY],
  ['travel', TRAVEL_BUSINESS],
];

/** Goods and services, which may stand anywhere on a receipt. */
export const PURCHASE_PATTERNS: CategoryPatterns = [
  ['readingCourses', READING_COURSE],
  ['books', BOOK],
  ['travel', TRAVEL_PURCHASE],
  ['equipment', EQUIPMENT],
  ['meals', TABLE_SERVICE],
];
