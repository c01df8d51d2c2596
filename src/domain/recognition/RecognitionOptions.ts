import type { IsoDate } from '../calendar/IsoDate';
import type { Language } from '../preferences/Language';

/** `language` and `region` only decide the order of day and month when the receipt does not. */
export interface RecognitionOptions {
  today: IsoDate;
  language: Language;
  /** The device's ISO 3166 country code, such as `FR`. */
  region: string | null;
}
