import type { Icon } from 'iconsax-react-nativejs';
import CalendarEdit from 'iconsax-react-nativejs/dist/cjs/CalendarEdit';
import Category from 'iconsax-react-nativejs/dist/cjs/Category';
import Flash from 'iconsax-react-nativejs/dist/cjs/Flash';
import Location from 'iconsax-react-nativejs/dist/cjs/Location';
import type { CatalogItemType } from '../../domain/catalog/CatalogItemType';

export const CATALOG_ICONS: Record<CatalogItemType, Icon> = {
  category: Category,
  dayType: CalendarEdit,
  shortcut: Flash,
  place: Location,
};
