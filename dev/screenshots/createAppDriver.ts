import type { Locator, Page } from '@playwright/test';
import type { Language } from '../../src/domain/preferences/Language';
import { createLocalization, type Localization } from '../../src/i18n/createLocalization';
import type { DeviceLocale } from '../../src/infrastructure/device/localeProvider/LocaleProvider';
import type { TabParamList } from '../../src/navigation/TabParamList';
import { saveScreenshot, saveScrolledScreenshots } from './saveScreenshot';

/** Matches no language, so each language takes its default locale, as the page does. */
const UNKNOWN_LOCALE: DeviceLocale = {
  languageTag: 'und',
  languageCode: null,
  regionCode: null,
  currencyCode: null,
  firstWeekday: 1,
};
const CONTROL_SELECTOR = '[role=button], [role=radio], [role=checkbox], [role=switch]';
/** Screens under another screen or under a modal overlay stay mounted. */
const FOREGROUND_SELECTOR = 'xpath=self::*[not(ancestor::*[@aria-hidden="true"])]';

export interface AppDriver extends Localization {
  page: Page;
  /** A screenshot is saved as `<pathPrefix>-<name>.png`. */
  pathPrefix: string;
  /** Taps the control that has `label` as its accessibility label or as one of its texts. */
  tapControl(label: string | RegExp): Promise<void>;
  fillField(label: string, text: string): Promise<void>;
  waitForText(text: string): Promise<void>;
  scrollToText(text: string): Promise<void>;
  openTab(name: keyof TabParamList): Promise<void>;
  /** Opens the Settings tab and taps the row `title`. */
  openSetting(title: string): Promise<void>;
  closeScreen(): Promise<void>;
  /** Taps Save and waits for the form to close. */
  saveForm(): Promise<void>;
  /** Captures the loaded screen without a toast, from its top and, when it scrolls, at its end. */
  captureScreen(name: string): Promise<void>;
  /** Captures a dialog or a sheet, then taps `buttonLabel`, which defaults to Cancel. */
  captureOverlay(name: string, buttonLabel?: string): Promise<void>;
  /** Captures the page as it is, with its toast, spinner and scroll position. */
  captureViewport(name: string): Promise<void>;
}

export function createAppDriver(page: Page, language: Language, pathPrefix: string): AppDriver {
  const localization = createLocalization(language, UNKNOWN_LOCALE);
  const { t } = localization;
  const findByText = (text: string | RegExp): Locator => page.getByText(text, { exact: true });
  const findByLabel = (label: string | RegExp): Locator => page.getByLabel(label, { exact: true });
  const findTopmost = (locator: Locator): Locator =>
    locator.locator(FOREGROUND_SELECTOR).filter({ visible: true }).last();

  const app: AppDriver = {
    ...localization,
    page,
    pathPrefix,
    async tapControl(label) {
      const controlsWithText = page.locator(CONTROL_SELECTOR, { has: findByText(label) });
      const labelledControls = page.locator(CONTROL_SELECTOR).and(findByLabel(label));
      await findTopmost(controlsWithText.or(labelledControls)).click();
    },
    async fillField(label, text) {
      const field = page.getByRole('textbox', { name: label, exact: true }).last();
      await field.fill(text);
      await field.blur();
    },
    waitForText: (text) => findTopmost(findByText(text)).waitFor(),
    scrollToText: (text) =>
      findTopmost(findByText(text)).evaluate((element) => element.scrollIntoView()),
    openTab: (name) =>
      page.getByRole('tab', { name: t(`common.tabs.${name}`), exact: true }).click(),
    async openSetting(title) {
      await app.openTab('Settings');
      await app.tapControl(title);
    },
    closeScreen: () => app.tapControl(t('common.actions.back')),
    async saveForm() {
      await app.tapControl(t('common.actions.save'));
      await findTopmost(findByLabel(t('common.actions.save'))).waitFor({ state: 'hidden' });
    },
    async captureScreen(name) {
      const busyElements = findByLabel(t('common.loading')).or(page.locator('[aria-busy=true]'));
      await findTopmost(busyElements).waitFor({ state: 'hidden' });
      await saveScrolledScreenshots(page, `${pathPrefix}-${name}`);
    },
    async captureOverlay(name, buttonLabel = t('common.actions.cancel')) {
      await page.getByRole('dialog').getByLabel(buttonLabel, { exact: true }).waitFor();
      await saveScrolledScreenshots(page, `${pathPrefix}-${name}`);
      await app.tapControl(buttonLabel);
    },
    captureViewport: (name) => saveScreenshot(page, `${pathPrefix}-${name}`),
  };
  return app;
}
