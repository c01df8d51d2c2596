import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createDeviceAdapters } from './src/infrastructure/device/createDeviceAdapters';

const adapters = createDeviceAdapters();

registerRootComponent(() => createElement(App, { adapters }));
