/** The items whose ids days and receipts store. A shortcut only copies its values into a day. */
export const ARCHIVABLE_ITEM_TYPES = ['category', 'dayType', 'place'] as const;

export type ArchivableItemType = (typeof ARCHIVABLE_ITEM_TYPES)[number];

export type CatalogItemType = ArchivableItemType | 'shortcut';
