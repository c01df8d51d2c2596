import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createDayEntryFixture } from '../../../test/support/fixtures';
import { seedRecords } from '../../../test/support/seedRecords';
import {
  createWatchCommandFixture,
  createWatchTestContext,
} from '../../../test/support/watchFixtures';
import { loadWatchState } from './loadWatchState';

const swiftSource = ['WatchState.swift', 'WatchCommand.swift']
  .map((fileName) => readFileSync(path.join(__dirname, '../../../targets/watch', fileName), 'utf8'))
  .join('\n');

function listSwiftProperties(structName) {
  const [structSource] = swiftSource.match(new RegExp(`struct ${structName}:[^}]+`));
  return structSource.match(/(?<=let )\w+/g).sort();
}

it.each([
  ['WatchState', (state) => state],
  ['WatchDay', (state) => state.days[0]],
  ['WatchRingSegment', (state) => state.days[0].segments[0]],
  ['WatchSection', (state) => state.sections[0]],
  ['WatchItem', (state) => state.sections[0].items[0]],
  ['DayTemplate', (state) => state.sections[0].items[0].template],
  ['WatchLabels', (state) => state.labels],
])('sends the properties that the Swift struct %s decodes', async (structName, selectValue) => {
  const context = await createWatchTestContext();
  await seedRecords(context, { dayEntry: [createDayEntryFixture()] });

  const state = await loadWatchState(context);

  expect(Object.keys(selectValue(state)).sort()).toEqual(listSwiftProperties(structName));
});

it('expects the properties that the Swift struct WatchCommand encodes', () => {
  expect(Object.keys(createWatchCommandFixture()).sort()).toEqual(
    listSwiftProperties('WatchCommand'),
  );
});
