export interface Locale {
  /** BCP 47 tag that formats and parses numbers. */
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  /** 0 is Sunday. */
  firstWeekday: number;
  /** Null when the device does not report it, in which case the region decides. */
  uses24HourClock: boolean | null;
}
