import { PALETTES } from './palettes';

const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** The relative luminance of WCAG 2. */
function calculateLuminance(hexColor) {
  const channels = hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
  return channels
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((total, value, index) => total + value * CHANNEL_WEIGHTS[index], 0);
}

function calculateContrast(firstColor, secondColor) {
  const ratio = (calculateLuminance(firstColor) + 0.05) / (calculateLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_colorScheme, colors) => {
  it.each([
    [colors.secondaryText, colors.background],
    [colors.onPrimary, colors.primary],
    [colors.inverseSecondaryText, colors.inverseSurface],
    [colors.inverseAccent, colors.inverseSurface],
    ...Object.values(colors.tones).flatMap((tone) => [
      [tone.foreground, tone.background],
      [tone.foreground, colors.card],
    ]),
  ])('gives text %s on %s a contrast of at least 4.5', (textColor, backgroundColor) => {
    expect(calculateContrast(textColor, backgroundColor)).toBeGreaterThanOrEqual(4.5);
  });
});
