import archives from './archives.json';
import backup from './backup.json';
import catalog from './catalog.json';
import common from './common.json';
import day from './day.json';
import exportMessages from './export.json';
import month from './month.json';
import onboarding from './onboarding.json';
import preview from './preview.json';
import rates from './rates.json';
import receipts from './receipts.json';
import reminders from './reminders.json';
import settings from './settings.json';
import sync from './sync.json';
import syncScreens from './syncScreens.json';
import visuals from './visuals.json';
import watch from './watch.json';

export const pt = {
  common,
  onboarding,
  day,
  month,
  receipts,
  export: exportMessages,
  preview,
  visuals,
  archives,
  settings,
  catalog,
  rates,
  sync,
  syncScreens,
  backup,
  reminders,
  watch,
};
