/** The items whose ids days and receipts store. A shortcut only copies its values into a day. */
export type ArchivableItemType = 'category' | 'dayType' | 'place';

export type CatalogItemType = ArchivableItemType | 'shortcut';
