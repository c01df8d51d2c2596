import type { Language } from './Language';

export type Appearance = 'system' | 'light' | 'dark';

/** Choices that belong to one device. */
export interface Preferences {
  /** `null` until the user chooses one; the device's language applies until then. */
  language: Language | null;
  appearance: Appearance;
  isOnboarded: boolean;
}
