import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { TextInput } from 'react-native';
import { createBrowserAdapters } from '../adapters/browser/createBrowserAdapters';
import { PreviewPage } from './PreviewPage';
import { createPreviewApi } from './createPreviewApi';
import { storeRequestedDataSet } from './storeRequestedDataSet';

async function startPreview(): Promise<void> {
  // BottomSheetTextInput calls this function on blur, and react-native-web does not define it.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  const adapters = createBrowserAdapters();
  await storeRequestedDataSet(adapters);
  const api = createPreviewApi(adapters);
  window.mensioPreview = api;
  registerRootComponent(() => createElement(PreviewPage, { api }));
}

void startPreview();
