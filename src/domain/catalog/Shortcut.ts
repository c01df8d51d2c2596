export interface Shortcut {
  id: string;
  label: string;
  order: number;
  dayTypeId: string | null;
  placeId: string | null;
  km: number | null;
}
