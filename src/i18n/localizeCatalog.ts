import type { TFunction } from 'i18next';
import type { Catalog, NamedCatalog } from '../domain/catalog/Catalog';
import type { BuiltInCategoryId } from '../domain/catalog/Category';

/** Gives each built-in category that the user has not renamed its translated name. */
export function localizeCatalog(catalog: Catalog, t: TFunction): NamedCatalog {
  return {
    ...catalog,
    categories: catalog.categories.map((category) => ({
      ...category,
      name: category.name ?? t(`common.categories.${category.id as BuiltInCategoryId}`),
    })),
  };
}
