/** Renders assets/logo.svg to every icon and splash image: npx tsx dev/icons/generateIcons.ts */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { launchChromium } from '../launchChromium';

interface IconVariant {
  fileName: string;
  sizePx: number;
  /** The logo's width as a percentage of the image's. */
  logoPercentage: number;
  color: string;
  arcColor?: string;
  background?: string;
}

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');
const BRAND_GRADIENT = 'linear-gradient(200deg, #FF9F33, #EA7600 50%, #CF5A00)';
const LIGHT_COLORS = { color: '#1C1917', arcColor: '#EA7600' };
const DARK_COLORS = { color: '#FAFAF9', arcColor: '#F58A1F' };
const APPLE_ICON = { sizePx: 1024, logoPercentage: 72, color: 'white' };
// An Android launcher shows only the central two thirds of an adaptive icon.
const ADAPTIVE_ICON = { sizePx: 432, logoPercentage: 48, color: 'white' };
// Android masks the splash image with a circle.
const SPLASH_IMAGE = { sizePx: 640, logoPercentage: 80 };

const ICON_VARIANTS: IconVariant[] = [
  { ...APPLE_ICON, fileName: 'icon.png', background: BRAND_GRADIENT },
  { ...APPLE_ICON, ...DARK_COLORS, fileName: 'icon-dark.png' },
  { ...APPLE_ICON, fileName: 'icon-tinted.png', background: 'black' },
  { ...ADAPTIVE_ICON, fileName: 'adaptive-foreground.png' },
  {
    ...ADAPTIVE_ICON,
    fileName: 'adaptive-background.png',
    logoPercentage: 0,
    background: BRAND_GRADIENT,
  },
  { fileName: 'notification-icon.png', sizePx: 96, logoPercentage: 92, color: 'white' },
  { ...SPLASH_IMAGE, ...LIGHT_COLORS, fileName: 'splash.png' },
  { ...SPLASH_IMAGE, ...DARK_COLORS, fileName: 'splash-dark.png' },
];

function buildIconHtml(logoSvg: string, variant: IconVariant): string {
  const { logoPercentage, color, arcColor = color, background = 'none' } = variant;
  return `<style>
    body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
    svg { width: ${logoPercentage}vw; color: ${color} }
    #arc { stroke: ${arcColor} }
  </style>${logoSvg}`;
}

async function generateIcons(): Promise<void> {
  const logoSvg = await readFile(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const variant of ICON_VARIANTS) {
    await page.setViewportSize({ width: variant.sizePx, height: variant.sizePx });
    await page.setContent(buildIconHtml(logoSvg, variant));
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, variant.fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

void generateIcons();
