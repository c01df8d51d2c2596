// Dimensions are in pixels.
const PAPER_WIDTH = 620;
const PAPER_PADDING = 44;
const BACKGROUND_MARGIN = 90;
const LINE_HEIGHT = 52;
const TOOTH_SIZE = 10;
const TEXT_WIDTH = PAPER_WIDTH - 2 * PAPER_PADDING;
const TILT_RADIANS = -0.008;
const FONT_FAMILY = '"Liberation Mono", Menlo, Consolas, monospace';
const JPEG_QUALITY = 0.88;

export const SEPARATOR_LINE = '---';

function drawPaper(context: CanvasRenderingContext2D, paperHeight: number): void {
  const shading = context.createLinearGradient(0, 0, PAPER_WIDTH, paperHeight);
  shading.addColorStop(0, '#fffefb');
  shading.addColorStop(1, '#f3efe6');

  context.save();
  context.shadowColor = '#3a2a1a55';
  context.shadowBlur = 30;
  context.shadowOffsetY = 10;
  context.fillStyle = shading;
  context.moveTo(PAPER_WIDTH, 0);
  context.lineTo(0, 0);
  for (let index = 0; index * TOOTH_SIZE <= PAPER_WIDTH; index += 1) {
    context.lineTo(index * TOOTH_SIZE, paperHeight + (index % 2) * TOOTH_SIZE);
  }
  context.fill();
  context.restore();
}

function drawSeparator(context: CanvasRenderingContext2D, y: number): void {
  context.strokeStyle = '#b3aca3';
  context.lineWidth = 2;
  context.setLineDash([10, 8]);
  context.beginPath();
  context.moveTo(PAPER_PADDING, y);
  context.lineTo(PAPER_PADDING + TEXT_WIDTH, y);
  context.stroke();
}

function getFont(line: string, index: number): string {
  if (index === 0) {
    return `bold 38px ${FONT_FAMILY}`;
  }
  return `${line.startsWith('TOTAL') ? 'bold 34px' : '30px'} ${FONT_FAMILY}`;
}

function drawText(context: CanvasRenderingContext2D, line: string, y: number): void {
  const [label = '', value] = line.split('\t');
  if (value === undefined) {
    context.textAlign = 'center';
    context.fillText(label, PAPER_WIDTH / 2, y, TEXT_WIDTH);
    return;
  }
  context.textAlign = 'left';
  context.fillText(label, PAPER_PADDING, y, TEXT_WIDTH - context.measureText(` ${value}`).width);
  context.textAlign = 'right';
  context.fillText(value, PAPER_PADDING + TEXT_WIDTH, y);
}

/**
 * Draws a photo of a till receipt and returns it as the `data:` URL of a JPEG. The first line is
 * the heading. A line with a tab has a left and a right column; any other line is centred.
 */
export function drawReceiptImage(lines: string[]): string {
  const paperHeight = lines.length * LINE_HEIGHT + 2 * PAPER_PADDING;
  const canvas = document.createElement('canvas');
  canvas.width = PAPER_WIDTH + 2 * BACKGROUND_MARGIN;
  canvas.height = paperHeight + 2 * BACKGROUND_MARGIN;
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The canvas has no 2D context.');
  }

  context.fillStyle = '#b5a591';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(BACKGROUND_MARGIN, BACKGROUND_MARGIN);
  context.rotate(TILT_RADIANS);
  drawPaper(context, paperHeight);

  context.fillStyle = '#26221f';
  context.textBaseline = 'middle';
  lines.forEach((line, index) => {
    const y = PAPER_PADDING + (index + 0.5) * LINE_HEIGHT;
    if (line === SEPARATOR_LINE) {
      drawSeparator(context, y);
    } else {
      context.font = getFont(line, index);
      drawText(context, line, y);
    }
  });
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}
