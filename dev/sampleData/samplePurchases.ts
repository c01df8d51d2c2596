import type { BuiltInCategoryId } from '../../src/domain/catalog/Category';
import type { Cents } from '../../src/domain/money/Cents';
import { sumNumbers } from '../../src/domain/sumNumbers';

interface Shop {
  name: string;
  address: string;
  categoryId: BuiltInCategoryId;
  vatPercentage: number;
}

export interface Purchase {
  shop: Shop;
  time: string;
  /** Prices by article name. */
  items: Record<string, Cents>;
}

const BOOKSHOP: Shop = {
  name: 'Librairie du Parc',
  address: '12 rue des Tilleuls',
  categoryId: 'books',
  vatPercentage: 5.5,
};
const STATION: Shop = {
  name: 'Gare Centrale',
  address: '1 place de la Gare',
  categoryId: 'travel',
  vatPercentage: 10,
};
const BISTRO: Shop = {
  name: 'Bistrot des Halles',
  address: '8 quai Saint-Antoine',
  categoryId: 'meals',
  vatPercentage: 10,
};
const STATIONER: Shop = {
  name: 'Bureau Plus',
  address: '45 avenue Berthelot',
  categoryId: 'equipment',
  vatPercentage: 20,
};
const WORKSHOP: Shop = {
  name: 'Atelier Lecture',
  address: '3 cours Lafayette',
  categoryId: 'readingCourses',
  vatPercentage: 20,
};

/** The confirmed purchases of each month, oldest month first, by day of the month. */
export const MONTHLY_PURCHASES: Record<number, Purchase>[] = [
  {
    6: {
      shop: STATIONER,
      time: '17:48',
      items: { 'Pointeur laser': 3490, 'Feutres tableau': 1150 },
    },
    14: { shop: BISTRO, time: '12:52', items: { 'Menu du midi': 1750, 'Eau gazeuse': 350 } },
    21: { shop: BOOKSHOP, time: '18:05', items: { 'Grammaire pratique': 2790 } },
    27: { shop: STATION, time: '07:26', items: { 'Billet aller-retour': 4320 } },
  },
  {
    3: { shop: WORKSHOP, time: '09:10', items: { 'Lecture à voix haute': 6000 } },
    9: { shop: BOOKSHOP, time: '13:20', items: { 'Atlas du monde': 3400, 'Contes choisis': 1480 } },
    18: { shop: BISTRO, time: '13:04', items: { 'Salade lyonnaise': 1390, 'Tarte praline': 580 } },
    25: { shop: STATION, time: '08:02', items: { 'Billet aller-retour': 3860, Parking: 900 } },
  },
  {
    2: {
      shop: BOOKSHOP,
      time: '17:15',
      items: { 'Manuel du formateur': 2850, 'Cahier pratique': 1150 },
    },
    5: { shop: STATION, time: '07:41', items: { 'Billet aller-retour': 5580, Parking: 900 } },
    9: { shop: BISTRO, time: '12:47', items: { 'Plat du jour': 1590, Café: 250 } },
    11: {
      shop: STATIONER,
      time: '18:22',
      items: { 'Casque avec micro': 8990, 'Clavier sans fil': 4000 },
    },
    15: { shop: WORKSHOP, time: '09:05', items: { 'Stage lecture rapide': 8000 } },
  },
];

export const UNREVIEWED_PURCHASE: Purchase = {
  shop: BOOKSHOP,
  time: '14:32',
  items: { 'Pédagogie active': 1990, 'Carnet de cours': 1260 },
};

/** The purchase whose receipt the simulated camera shows. */
export const UNSCANNED_PURCHASE: Purchase = {
  shop: BISTRO,
  time: '12:38',
  items: { 'Menu du midi': 1750, 'Eau gazeuse': 350, Café: 250 },
};

export function calculatePurchaseTotal({ items }: Purchase): Cents {
  return sumNumbers(Object.values(items));
}
