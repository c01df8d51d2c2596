import { calculateMeanAngle, createTextBox, rotateTextBox, type TextBox } from './TextBox';
import type { TextFragment } from './TextFragment';
import { groupIntoRows } from './groupIntoRows';

const MAX_DEVIATION_RADIANS = Math.PI / 4;
const MIN_WIDE_BOX_FRACTION = 0.25;

/** Sideways text is taller than wide when its corners are ordered relative to the image. */
function hasReadingDirection(boxes: TextBox[]): boolean {
  const wideBoxes = boxes.filter(({ width, height }) => width > height);
  return wideBoxes.length > MIN_WIDE_BOX_FRACTION * boxes.length;
}

function isParallel(box: TextBox, angleRadians: number): boolean {
  return Math.cos(calculateMeanAngle([box]) - angleRadians) > Math.cos(MAX_DEVIATION_RADIANS);
}

/**
 * Returns the printed rows in reading order, followed by any text that runs across them, such as
 * that in a margin. Without usable corner points, returns the fragments' texts in the given order.
 */
export function joinFragmentsIntoRows(fragments: TextFragment[]): string[] {
  const boxes = fragments.map(createTextBox);
  if (!boxes.every((box) => box !== null) || !hasReadingDirection(boxes)) {
    return fragments.map(({ text }) => text);
  }
  const approximateAngleRadians = calculateMeanAngle(boxes);
  const bodyBoxes = boxes.filter((box) => isParallel(box, approximateAngleRadians));
  const marginBoxes = boxes.filter((box) => !isParallel(box, approximateAngleRadians));
  const angleRadians = calculateMeanAngle(bodyBoxes, ({ width }) => width);
  const rows = groupIntoRows(bodyBoxes.map((box) => rotateTextBox(box, -angleRadians)));
  return [
    ...rows.map((row) => row.map(({ text }) => text).join(' ')),
    ...marginBoxes.map(({ text }) => text),
  ];
}
