import { createTestContext } from '../../../test/support/createTestContext';
import { createPlaceFixture } from '../../../test/support/fixtures';
import { listStoredRecords, seedRecords } from '../../../test/support/seedRecords';
import type { ServiceContext } from '../ServiceContext';
import { loadSettings } from '../settings/loadSettings';
import { addPlace } from './addCatalogItems';
import { removeCatalogItem } from './removeCatalogItem';
import { reorderCatalogItems, restoreCatalogItem, updateCatalogItem } from './updateCatalogItems';

async function createContextWithPlaces(...names: string[]) {
  const context = await createTestContext();
  await seedRecords(context, {
    place: names.map((name, order) => createPlaceFixture({ id: name, name, order })),
  });
  return context;
}

async function listVisibleNames(context: ServiceContext) {
  const { catalog } = await loadSettings(context);
  return catalog.places.filter((place) => !place.archived).map((place) => place.name);
}

it('keeps the fields that an update does not name', async () => {
  const context = await createContextWithPlaces('Lyon');

  await updateCatalogItem(context, 'place', 'Lyon', { name: 'Lyon centre' });

  expect(await listStoredRecords(context, 'place')).toMatchObject([
    { name: 'Lyon centre', defaultKm: 42 },
  ]);
});

it('keeps an edit of an item that was deleted meanwhile', async () => {
  const context = await createContextWithPlaces('Lyon');
  await removeCatalogItem(context, 'place', 'Lyon');

  await updateCatalogItem(context, 'place', 'Lyon', { name: 'Lyon centre' });

  expect(await listVisibleNames(context)).toEqual(['Lyon centre']);
});

it('stores a new order', async () => {
  const context = await createContextWithPlaces('Lyon', 'Nice', 'Paris');

  await reorderCatalogItems(context, 'place', ['Paris', 'Lyon', 'Nice']);

  expect(await listVisibleNames(context)).toEqual(['Paris', 'Lyon', 'Nice']);
});

it('does not restore a deleted item by reordering it', async () => {
  const context = await createContextWithPlaces('Lyon', 'Nice');
  await removeCatalogItem(context, 'place', 'Nice');

  await reorderCatalogItems(context, 'place', ['Nice', 'Lyon']);

  expect(await listVisibleNames(context)).toEqual(['Lyon']);
});

it('adds a new item at the end', async () => {
  const context = await createContextWithPlaces('Lyon', 'Nice');

  await addPlace(context, { name: 'Annecy', quick: true, defaultKm: null });

  expect(await listVisibleNames(context)).toEqual(['Lyon', 'Nice', 'Annecy']);
});

it('restores a hidden item at the end', async () => {
  const context = await createContextWithPlaces('Lyon', 'Nice');
  await updateCatalogItem(context, 'place', 'Lyon', { archived: true });

  await restoreCatalogItem(context, 'place', 'Lyon');

  expect(await listVisibleNames(context)).toEqual(['Nice', 'Lyon']);
});
