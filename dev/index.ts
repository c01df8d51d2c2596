/* eslint-disable @typescript-eslint/no-require-imports -- Each entry throws when it is imported on the other platform. */
import '@expo/metro-runtime';
import { Platform } from 'react-native';

if (Platform.OS === 'web') {
  require('./preview/main');
} else {
  require('../index');
}
