import type { Catalog } from '../catalog/Catalog';

/** Identifies a day type or a shortcut: the two kinds of template that fill in a day. */
export interface DayTemplate {
  kind: 'dayType' | 'shortcut';
  id: string;
}

export interface NamedTemplate extends DayTemplate {
  name: string;
}

/** Returns the templates that pickers offer: day types, then shortcuts, in the user's order. */
export function listTemplates({ dayTypes, shortcuts }: Catalog): NamedTemplate[] {
  return [
    ...dayTypes
      .filter((dayType) => !dayType.archived)
      .map(({ id, name }): NamedTemplate => ({ kind: 'dayType', id, name })),
    ...shortcuts.map(({ id, label }): NamedTemplate => ({ kind: 'shortcut', id, name: label })),
  ];
}
