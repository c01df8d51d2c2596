import { calculateMileageTotal } from './calculateMileageTotal';
import { findDecreasingBoundaries } from './findDecreasingBoundaries';
import { MILEAGE_PRESETS } from './mileagePresets';

it.each([
  ['FR-3', 'tiers', 422_500],
  ['FR-4', 'tiers', 473_000],
  ['FR-5', 'tiers', 496_500],
  ['FR-5', 'electricTiers', 595_800],
  ['FR-6', 'tiers', 519_700],
  ['FR-7', 'tiers', 545_500],
  ['DE', 'tiers', 300_000],
  ['ES', 'tiers', 260_000],
  ['PT', 'tiers', 400_000],
])('prices 10,000 km on %s %s at %i cents', (id, variant, expected) => {
  const preset = MILEAGE_PRESETS.find((candidate) => candidate.id === id);

  expect(calculateMileageTotal(preset[variant], 10_000).amount).toBe(expected);
});

it('has no scale whose total falls at a boundary', () => {
  const scales = MILEAGE_PRESETS.flatMap((preset) => [preset.tiers, preset.electricTiers ?? []]);

  expect(scales.flatMap(findDecreasingBoundaries)).toEqual([]);
});
