import { createWatchCommandFixture } from '../../../test/support/watchFixtures';
import { parseWatchCommand } from './parseWatchCommand';

it('parses the JSON that the watch encodes', () => {
  const json =
    '{"template":{"id":"lyon","kind":"shortcut"},"tapTime":1805360400000,"date":"2027-03-18","id":"A1"}';

  expect(parseWatchCommand(json)).toEqual({
    id: 'A1',
    date: '2027-03-18',
    tapTime: 1805360400000,
    template: { kind: 'shortcut', id: 'lyon' },
  });
});

it.each(['', '{"id":', 'null', '[]', '{}'])('rejects the text %j', (json) => {
  expect(parseWatchCommand(json)).toBeNull();
});

it.each([
  { id: '' },
  { date: '2027-02-30' },
  { date: '20270318' },
  { tapTime: '1805360400000' },
  { tapTime: 1805360400.5 },
  { tapTime: -1 },
  { tapTime: 1e300 },
  { template: undefined },
  { template: { kind: 'place', id: 'campus' } },
])('rejects a command with %p', (invalidFields) => {
  const json = JSON.stringify(createWatchCommandFixture(invalidFields));

  expect(parseWatchCommand(json)).toBeNull();
});
