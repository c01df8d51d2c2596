import fc from 'fast-check';
import { joinFragmentsIntoRows } from './joinFragmentsIntoRows';
import { rotatePoint } from './rotatePoint';

function createFragment(text, left, top, height = 20) {
  const right = left + text.length * 12;
  return {
    text,
    cornerPoints: [
      { x: left, y: top },
      { x: right, y: top },
      { x: right, y: top + height },
      { x: left, y: top + height },
    ],
  };
}

function transformFragments(fragments, transformPoint) {
  return fragments.map(({ text, cornerPoints }) => ({
    text,
    cornerPoints: cornerPoints.map(transformPoint),
  }));
}

function rotateFragments(fragments, angleDegrees) {
  return transformFragments(fragments, (point) =>
    rotatePoint(point, (angleDegrees * Math.PI) / 180),
  );
}

const FRAGMENTS = [
  createFragment('10,40', 440, 26),
  createFragment('2,00', 452, 52),
  createFragment('12,40', 440, 78),
  createFragment('50,00', 440, 104),
  createFragment('ROMAN DE POCHE', 0, 26),
  createFragment('CARTE POSTALE', 0, 52),
  createFragment('TOTAL', 0, 78),
  createFragment('ESPECES', 0, 104),
  createFragment('LIBRAIRIE DU PARC', 150, -20),
];
const ROWS = [
  'LIBRAIRIE DU PARC',
  'ROMAN DE POCHE 10,40',
  'CARTE POSTALE 2,00',
  'TOTAL 12,40',
  'ESPECES 50,00',
];

it('joins a column of labels and a column of amounts into rows', () => {
  expect(joinFragmentsIntoRows(FRAGMENTS)).toEqual(ROWS);
});

it.each([4, -12, 45, 90, 180, -178, 270])('reads a photo rotated by %d degrees', (angleDegrees) => {
  expect(joinFragmentsIntoRows(rotateFragments(FRAGMENTS, angleDegrees))).toEqual(ROWS);
});

it.each([26, -26])('follows rows whose right end curls by %d pixels', (curlPx) => {
  const fragments = transformFragments(FRAGMENTS, ({ x, y }) => ({
    x,
    y: y + curlPx * (x / 500) ** 2,
  }));

  expect(joinFragmentsIntoRows(fragments)).toEqual(ROWS);
});

it('follows rows that perspective tilts in opposite directions', () => {
  const fragments = transformFragments(
    [
      createFragment('ROMAN', 0, -400),
      createFragment('10,40', 440, -400),
      createFragment('TOTAL', 0, 400),
      createFragment('12,40', 440, 400),
    ],
    ({ x, y }) => ({ x, y: y * (1 + x / 4000) }),
  );

  expect(joinFragmentsIntoRows(fragments)).toEqual(['ROMAN 10,40', 'TOTAL 12,40']);
});

it('orders three columns from left to right', () => {
  const fragments = [
    createFragment('4,00', 452, 0),
    createFragment('STYLO', 0, 2),
    createFragment('2 x', 250, 4),
  ];

  expect(joinFragmentsIntoRows(fragments)).toEqual(['STYLO 2 x 4,00']);
});

it('joins a double-height amount with the label on its baseline', () => {
  const fragments = [
    createFragment('MERCI', 0, 0),
    createFragment('TOTAL', 0, 46),
    createFragment('12,40', 440, 26, 40),
  ];

  expect(joinFragmentsIntoRows(fragments)).toEqual(['MERCI', 'TOTAL 12,40']);
});

it('joins an amount between two labels with the nearer one only', () => {
  const fragments = [
    createFragment('REMISE', 0, 0),
    createFragment('TOTAL', 0, 20),
    createFragment('12,40', 440, 12),
  ];

  expect(joinFragmentsIntoRows(fragments)).toEqual(['REMISE', 'TOTAL 12,40']);
});

it('keeps an amount that is printed below its label on its own row', () => {
  const fragments = [createFragment('12,40', 440, 22), createFragment('TOTAL', 0, 0)];

  expect(joinFragmentsIntoRows(fragments)).toEqual(['TOTAL', '12,40']);
});

it('puts vertical text in the margin after the rows', () => {
  const marginFragments = rotateFragments([createFragment('PAPIER SANS BISPHENOL', -40, 20)], 90);

  expect(joinFragmentsIntoRows([...marginFragments, ...FRAGMENTS])).toEqual([
    ...ROWS,
    'PAPIER SANS BISPHENOL',
  ]);
});

it('keeps the given order when a fragment has no corner points', () => {
  const fragments = [
    createFragment('TOTAL', 0, 26),
    { text: '12,40', cornerPoints: [] },
    createFragment('MERCI', 0, 0),
  ];

  expect(joinFragmentsIntoRows(fragments)).toEqual(['TOTAL', '12,40', 'MERCI']);
});

it('keeps the given order when the corners of sideways text are relative to the image', () => {
  const fragments = [createFragment('TOTAL', 80, 0, 200), createFragment('MERCI', 0, 0, 200)];

  expect(joinFragmentsIntoRows(fragments)).toEqual(['TOTAL', 'MERCI']);
});

it('returns no rows for no fragments', () => {
  expect(joinFragmentsIntoRows([])).toEqual([]);
});

it('returns every fragment exactly once for any corner points', () => {
  const point = fc.record({ x: fc.nat(20), y: fc.nat(20) });
  const quadrilaterals = fc.array(fc.tuple(point, point, point, point), { size: 'medium' });

  fc.assert(
    fc.property(quadrilaterals, (cornerPointLists) => {
      const fragments = cornerPointLists.map((cornerPoints, index) => ({
        text: String(index),
        cornerPoints,
      }));

      const texts = joinFragmentsIntoRows(fragments).flatMap((row) => row.split(' '));

      expect(texts.sort()).toEqual(fragments.map(({ text }) => text).sort());
    }),
  );
});
