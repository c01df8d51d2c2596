import { Appearance } from 'react-native';
import type { SystemUi } from './SystemUi';

export function createNativeSystemUi(): SystemUi {
  return {
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
