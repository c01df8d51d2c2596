import type { Appearance } from '../../../domain/preferences/Preferences';

/** What the system draws for the app: date pickers, dialogs and the keyboard. */
export interface SystemUi {
  setAppearance(appearance: Appearance): void;
}
