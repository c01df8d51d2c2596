import type { ReactNode } from 'react';

/** A category, day type, shortcut or place as its list shows it. */
export interface CatalogListItem {
  id: string;
  name: string;
  summary?: string;
  leading: ReactNode;
  archived?: boolean;
}
