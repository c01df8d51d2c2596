import { createTestContext } from '../../../test/support/createTestContext';
import {
  createCategoryFixture,
  createDayEntryFixture,
  createDayTypeFixture,
  createPlaceFixture,
  createReceiptFixture,
  createShortcutFixture,
  RECORD_FIXTURES,
} from '../../../test/support/fixtures';
import {
  listStoredRecords,
  seedRecords,
  type SeedRecords,
} from '../../../test/support/seedRecords';
import type { ArchivableItemType } from '../../domain/catalog/CatalogItemType';
import { loadSettings } from '../settings/loadSettings';
import { listHiddenItemIds } from './listHiddenItemIds';
import { removeCatalogItem } from './removeCatalogItem';
import { restoreCatalogItem } from './updateCatalogItems';

it.each(['category', 'dayType', 'place', 'shortcut'] as const)(
  'deletes an unused %s',
  async (type) => {
    const context = await createTestContext();
    const item = RECORD_FIXTURES[type];
    await seedRecords(context, { [type]: [item] });

    await removeCatalogItem(context, type, item.id);

    expect(await listStoredRecords(context, type)).not.toContainEqual(
      expect.objectContaining({ id: item.id }),
    );
  },
);

it.each<[ArchivableItemType, string, SeedRecords]>([
  ['category', 'a day', { dayEntry: [createDayEntryFixture()] }],
  ['category', 'a day type', { dayType: [createDayTypeFixture()] }],
  ['category', 'a receipt', { receipt: [createReceiptFixture({ categoryId: 'teaching' })] }],
  [
    'category',
    'a correction rule',
    { correctionRule: [{ ...RECORD_FIXTURES.correctionRule, categoryId: 'teaching' }] },
  ],
  ['dayType', 'a day', { dayEntry: [createDayEntryFixture({ dayTypeId: 'course-day' })] }],
  ['dayType', 'a shortcut', { shortcut: [createShortcutFixture()] }],
  ['dayType', 'the usual week', { weeklySchedule: [RECORD_FIXTURES.weeklySchedule] }],
  ['place', 'a day', { dayEntry: [createDayEntryFixture({ placeId: 'campus' })] }],
  ['place', 'a day type', { dayType: [createDayTypeFixture()] }],
  ['place', 'a shortcut', { shortcut: [createShortcutFixture({ placeId: 'campus' })] }],
])('hides a %s that %s uses', async (type, _referrer, referringRecords) => {
  const context = await createTestContext();
  const item = RECORD_FIXTURES[type];
  await seedRecords(context, { [type]: [item], ...referringRecords });

  await removeCatalogItem(context, type, item.id);

  expect(await listStoredRecords(context, type)).toContainEqual({ ...item, archived: true });
});

it('deletes a category when days use only other categories', async () => {
  const context = await createTestContext();
  await seedRecords(context, {
    category: [createCategoryFixture({ id: 'teach' })],
    dayEntry: [createDayEntryFixture()],
  });

  const plan = await removeCatalogItem(context, 'category', 'teach');

  expect(plan).toEqual({ action: 'delete', reason: 'unused' });
});

it('hides an unused built-in category', async () => {
  const context = await createTestContext();

  await removeCatalogItem(context, 'category', 'books');

  expect(await listHiddenItemIds(context, 'category')).toEqual(['books']);
});

it('removes a deleted shortcut from the usual week', async () => {
  const context = await createTestContext();
  const shortcut = { kind: 'shortcut', id: 'lyon-trip' } as const;
  const dayType = { kind: 'dayType', id: 'course-day' } as const;
  await seedRecords(context, {
    shortcut: [createShortcutFixture()],
    weeklySchedule: [
      { id: 'default', templates: [null, shortcut, dayType, null, null, null, null] },
    ],
  });

  await removeCatalogItem(context, 'shortcut', 'lyon-trip');

  const { weeklySchedule } = await loadSettings(context);
  expect(weeklySchedule.templates).toEqual([null, null, dayType, null, null, null, null]);
});

describe('a deleted place', () => {
  const syncedDay = createDayEntryFixture({ placeId: 'campus' });

  async function createContextWithDeletedPlace() {
    const context = await createTestContext();
    await seedRecords(context, { place: [createPlaceFixture()] });
    await removeCatalogItem(context, 'place', 'campus');
    return context;
  }

  it('is not listed as hidden', async () => {
    const context = await createContextWithDeletedPlace();

    expect(await listHiddenItemIds(context, 'place')).toEqual([]);
  });

  it('keeps its name for days that arrive from another device', async () => {
    const context = await createContextWithDeletedPlace();

    const { catalog } = await loadSettings(context);

    expect(catalog.places).toMatchObject([{ id: 'campus', name: 'Campus', archived: true }]);
  });

  it('is listed as hidden once a day from another device uses it', async () => {
    const context = await createContextWithDeletedPlace();

    await seedRecords(context, { dayEntry: [syncedDay] });

    expect(await listHiddenItemIds(context, 'place')).toEqual(['campus']);
  });

  it('exists again after it is restored', async () => {
    const context = await createContextWithDeletedPlace();

    await restoreCatalogItem(context, 'place', 'campus');

    expect(await listStoredRecords(context, 'place')).toEqual([createPlaceFixture()]);
  });
});
