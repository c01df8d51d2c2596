import { createCategoryFixture } from '../../../test/support/fixtures';
import { buildRingSegments } from './buildRingSegments';

const CATEGORIES = [
  createCategoryFixture({ id: 'teaching', color: '#EA7600' }),
  createCategoryFixture({ id: 'admin', color: '#1F9AA5' }),
];

it('closes the ring for a single category', () => {
  expect(buildRingSegments([{ categoryId: 'admin', hours: 3 }], CATEGORIES)).toEqual([
    { color: '#1F9AA5', startFraction: 0, endFraction: 1 },
  ]);
});

it('divides the ring in proportion to the hours, with a gap after each category', () => {
  const hours = [
    { categoryId: 'teaching', hours: 6 },
    { categoryId: 'admin', hours: 2 },
  ];

  expect(buildRingSegments(hours, CATEGORIES)).toEqual([
    { color: '#EA7600', startFraction: 0, endFraction: 0.74 },
    { color: '#1F9AA5', startFraction: 0.75, endFraction: 0.99 },
  ]);
});

it('orders the segments like the categories', () => {
  const hours = [
    { categoryId: 'admin', hours: 2 },
    { categoryId: 'teaching', hours: 6 },
  ];

  expect(buildRingSegments(hours, CATEGORIES)).toMatchObject([
    { color: '#EA7600' },
    { color: '#1F9AA5' },
  ]);
});
