import type { Icon } from 'iconsax-react-nativejs';
import Category from 'iconsax-react-nativejs/dist/cjs/Category';
import Location from 'iconsax-react-nativejs/dist/cjs/Location';
import type { CatalogItemType } from '../domain/catalog/CatalogItemType';
import { TEMPLATE_ICONS } from './day/dayAppearance';

export const CATALOG_ICONS: Record<CatalogItemType, Icon> = {
  ...TEMPLATE_ICONS,
  category: Category,
  place: Location,
};
