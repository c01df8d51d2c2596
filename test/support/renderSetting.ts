import { openTab, pressButton, renderApp } from './renderApp';
import type { SeedRecords } from './seedRecords';

/** Renders the app with `records`, and opens the Settings row that matches `rowName`. */
export async function renderSetting(rowName: RegExp, records: SeedRecords = {}) {
  const context = await renderApp(records);
  await openTab('Settings');
  await pressButton(rowName);
  return context;
}
