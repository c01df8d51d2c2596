export interface Clock {
  /** Returns milliseconds since the epoch. */
  getCurrentTime(): number;
}
