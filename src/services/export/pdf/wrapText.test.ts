import { wrapText } from './wrapText';

const FONT = { size: 10 };
/** Ten digits fit on a line. */
const LINE_WIDTH = 67;

it.each([
  ['', []],
  ['1234 5678 9012', ['1234 5678', '9012']],
  ['12\r\n\r\n34', ['12', '34']],
  ['1234 567\u00A0890', ['1234', '567\u00A0890']],
  ['123456-789012', ['123456-', '789012']],
  ['123456789012345', ['1234567890', '12345']],
  ['🚗🚗🚗🚗🚗🚗', ['🚗🚗🚗🚗🚗', '🚗']],
])('breaks %j into %j', (text, expected) => {
  expect(wrapText(text, LINE_WIDTH, FONT)).toEqual(expected);
});
