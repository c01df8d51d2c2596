import type { Line, Word } from 'tesseract.js';
import type { TextFragment } from '../../src/domain/recognition/layout/TextFragment';

const MAX_GAP_TEXT_HEIGHTS = 1.5;

function groupWords({ words, rowAttributes }: Line): Word[][] {
  const maxGapPx = MAX_GAP_TEXT_HEIGHTS * rowAttributes.rowHeight;
  const groups: Word[][] = [];
  let previousRight = -Infinity;
  for (const word of words) {
    if (word.bbox.x0 - previousRight > maxGapPx) {
      groups.push([]);
    }
    groups.at(-1)?.push(word);
    previousRight = word.bbox.x1;
  }
  return groups;
}

/** Tesseract's word boxes are axis-aligned, so the corners follow the baseline of the line. */
function createFragment(words: Word[], { baseline, rowAttributes }: Line): TextFragment {
  const slope = (baseline.y1 - baseline.y0) / Math.max(1, baseline.x1 - baseline.x0);
  const getBaselineY = (x: number): number => baseline.y0 + slope * (x - baseline.x0);
  const left = Math.min(...words.map(({ bbox }) => bbox.x0));
  const right = Math.max(...words.map(({ bbox }) => bbox.x1));
  return {
    text: words.map(({ text }) => text).join(' '),
    cornerPoints: [
      { x: left, y: getBaselineY(left) - rowAttributes.rowHeight },
      { x: right, y: getBaselineY(right) - rowAttributes.rowHeight },
      { x: right, y: getBaselineY(right) },
      { x: left, y: getBaselineY(left) },
    ],
  };
}

/** Splits a line at its wide gaps, as the phones' recognisers do. */
export function splitIntoFragments(line: Line): TextFragment[] {
  return groupWords(line).map((words) => createFragment(words, line));
}
