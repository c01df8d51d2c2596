/** Identifies a day type or a shortcut: the two kinds of template that fill in a day. */
export interface DayTemplate {
  kind: 'dayType' | 'shortcut';
  id: string;
}
