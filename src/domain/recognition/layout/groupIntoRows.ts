import { calculateMeanAngle, getDistance, type TextBox } from './TextBox';

interface SlopedBox extends TextBox {
  slope: number;
}

interface BoxPair {
  first: TextBox;
  second: TextBox;
  /** The vertical distance from `second` to the continuation of `first`, in text heights. */
  offset: number;
}

/** The number of boxes above and below a box that it is compared with. */
const NEIGHBOR_COUNT = 12;
/** Keeps a box's own slope, which is imprecise for short text, from outweighing its neighbours'. */
const SMOOTHING_TEXT_HEIGHTS = 3;
const MAX_OFFSET_TEXT_HEIGHTS = 0.7;
const MAX_OVERLAP_FRACTION = 0.5;

/** Curl and perspective vary the slope across a receipt, so near and wide boxes count most. */
function estimateSlope(box: TextBox, neighbors: TextBox[]): number {
  const angleRadians = calculateMeanAngle(neighbors, ({ center, width }) => {
    const distance = getDistance(box.center, center) + SMOOTHING_TEXT_HEIGHTS * box.height;
    return width / distance ** 2;
  });
  return Math.tan(angleRadians);
}

function createPair(first: SlopedBox, second: SlopedBox): BoxPair {
  const slope = (first.slope + second.slope) / 2;
  const expectedY = first.center.y + slope * (second.center.x - first.center.x);
  const textHeight = (first.height + second.height) / 2;
  return { first, second, offset: Math.abs(second.center.y - expectedY) / textHeight };
}

/** Returns the pairs that can share a row, the best aligned first. */
function listAlignedPairs(sortedBoxes: SlopedBox[]): BoxPair[] {
  return sortedBoxes
    .flatMap((box, index) => {
      const nextBoxes = sortedBoxes.slice(index + 1, index + 1 + NEIGHBOR_COUNT);
      return nextBoxes.map((nextBox) => createPair(box, nextBox));
    })
    .filter(({ offset }) => offset < MAX_OFFSET_TEXT_HEIGHTS)
    .sort((first, second) => first.offset - second.offset);
}

function isSameColumn(first: TextBox, second: TextBox): boolean {
  const overlap = Math.min(first.end.x, second.end.x) - Math.max(first.start.x, second.start.x);
  return overlap > MAX_OVERLAP_FRACTION * Math.min(first.width, second.width);
}

function hasSharedColumn(firstRow: TextBox[], secondRow: TextBox[]): boolean {
  return firstRow.some((first) => secondRow.some((second) => isSameColumn(first, second)));
}

/** Returns the rows of roughly horizontal `boxes` from top to bottom, each from left to right. */
export function groupIntoRows(boxes: TextBox[]): TextBox[][] {
  const sortedBoxes = [...boxes].sort((first, second) => first.center.y - second.center.y);
  const slopedBoxes = sortedBoxes.map((box, index) => {
    const startIndex = Math.max(0, index - NEIGHBOR_COUNT);
    const neighbors = sortedBoxes.slice(startIndex, index + 1 + NEIGHBOR_COUNT);
    return { ...box, slope: estimateSlope(box, neighbors) };
  });

  const rowByBox = new Map<TextBox, TextBox[]>();
  const getRow = (box: TextBox): TextBox[] => rowByBox.get(box) ?? [box];
  for (const { first, second } of listAlignedPairs(slopedBoxes)) {
    const firstRow = getRow(first);
    const secondRow = getRow(second);
    if (firstRow !== secondRow && !hasSharedColumn(firstRow, secondRow)) {
      const row = [...firstRow, ...secondRow].sort((left, right) => left.center.x - right.center.x);
      row.forEach((box) => rowByBox.set(box, row));
    }
  }
  return [...new Set(slopedBoxes.map(getRow))];
}
