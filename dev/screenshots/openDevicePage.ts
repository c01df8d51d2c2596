import type { Browser, Page } from '@playwright/test';
import { DEFAULT_LOCALES } from '../../src/i18n/languages';
import { PHONE_CONTEXT_OPTIONS, setReferenceTime } from '../automation/simulatedPhone';
import { getStaticPreviewPorts, toLoopbackUrl } from '../ports';
import type { ScreenshotOptions } from './parseOptions';

/** At a tablet's width the preview would otherwise show a phone frame and the panel. */
const FRAMELESS_CSS = `
  html:has(#root) { width: 100%; height: 100%; }
  #root .panel { display: none; }
  #root .phone { flex: 1; height: 100%; border-radius: 0; box-shadow: none; }`;

/** Opens a blank page that has its own storage and the system settings in `options`. */
export async function openDevicePage(browser: Browser, options: ScreenshotOptions): Promise<Page> {
  const [width, height] = options.size.split('x');
  const context = await browser.newContext({
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: toLoopbackUrl(getStaticPreviewPorts().preview),
    viewport: { width: Number(width), height: Number(height) },
    deviceScaleFactor: 2,
    // Chromium applies text-size-adjust only to a mobile page.
    isMobile: true,
    locale: DEFAULT_LOCALES[options.language],
    colorScheme: options.theme,
    reducedMotion: 'reduce',
  });
  await setReferenceTime(context);
  await context.addInitScript(
    (css) => {
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync(css);
      document.adoptedStyleSheets = [styleSheet];
    },
    `${FRAMELESS_CSS} #root { text-size-adjust: ${options.textScale * 100}%; }`,
  );
  return context.newPage();
}
