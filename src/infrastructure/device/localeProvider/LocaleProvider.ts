export interface DeviceLocale {
  /** A BCP 47 tag such as `fr-CA`. */
  languageTag: string;
  languageCode: string | null;
  regionCode: string | null;
  currencyCode: string | null;
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekday: number;
}

export interface LocaleProvider {
  getDeviceLocale(): DeviceLocale;
}
