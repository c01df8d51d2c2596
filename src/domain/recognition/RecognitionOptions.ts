import type { IsoDate } from '../calendar/IsoDate';
import type { Language } from '../preferences/Language';

/** `language` and `region` only settle what a receipt leaves ambiguous: `03/04/2026` or `$`. */
export interface RecognitionOptions {
  today: IsoDate;
  language: Language;
  /** The device's ISO 3166 country code, such as `FR`. */
  region: string | null;
}
