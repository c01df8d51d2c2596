export interface Place {
  id: string;
  name: string;
  order: number;
  /** Whether the day editor shows this place as a chip. */
  quick: boolean;
  defaultKm: number | null;
  archived: boolean;
}
