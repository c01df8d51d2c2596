import { CATEGORY_COLORS, type Category, type CategoryKind } from './Category';

/** Returns the colour for a new category of `kind`. Colours repeat once all are in use. */
export function getUnusedColor(categories: readonly Category[], kind: CategoryKind): string {
  const usedColors = categories
    .filter((category) => category.kind === kind)
    .map(({ color }) => color);
  const unusedColor = CATEGORY_COLORS.find((color) => !usedColors.includes(color));
  return (
    unusedColor ?? CATEGORY_COLORS[usedColors.length % CATEGORY_COLORS.length] ?? CATEGORY_COLORS[0]
  );
}
