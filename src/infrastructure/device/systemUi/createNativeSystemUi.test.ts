import { Appearance } from 'react-native';
import { createNativeSystemUi } from './createNativeSystemUi';

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('sets the colour scheme for the %s appearance to %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

  createNativeSystemUi().setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
