import { parseAmountInput } from './parseAmountInput';

it.each([
  ['12', 1200],
  ['12,5', 1250],
  ['12.50', 1250],
  ['19.99', 1999],
  ['12,', 1200],
  [',5', 50],
  ['0,500', 50],
  ['29, 98', 2998],
  ['  12.50\n', 1250],
  ['１２．５０', 1250],
  ['\u200e12.50', 1250],
])('reads the decimal notation %j', (text, cents) => {
  expect(parseAmountInput(text)).toEqual({ cents });
});

it.each([
  ['1 234,50', 123450],
  ['1\u00a0234,50', 123450],
  ['1\u202f234,50', 123450],
  ['1.234,50', 123450],
  ['1,234.50', 123450],
  ["1'234.50", 123450],
  ['1 234', 123400],
  ['1.234.567', 123456700],
  ['9,999,999.99', 999999999],
])('reads the digit grouping in %j', (text, cents) => {
  expect(parseAmountInput(text)).toEqual({ cents });
});

it.each([
  ['€12', 1200],
  ['12,50 €', 1250],
  ['12€50', 1250],
  ['12,- €', 1200],
  ['1.234,-', 123400],
  ['$.50', 50],
  ['R$ 12,50', 1250],
  ['eur 12.50', 1250],
  ['Fr. 12.50', 1250],
  ['Fr.12', 1200],
  ['12,50 лв.', 1250],
])('reads the currency notation %j', (text, cents) => {
  expect(parseAmountInput(text)).toEqual({ cents });
});

it.each([
  ['', 'required'],
  ['1,234', 'ambiguous'],
  ['1.234', 'ambiguous'],
  ['-5', 'negative'],
  ['−5', 'negative'],
  ['€-5', 'negative'],
  ['5.00-', 'negative'],
  ['(5.00)', 'negative'],
  ['abc', 'notANumber'],
  ['12k', 'notANumber'],
  ['1e3', 'notANumber'],
  ['12 50', 'notANumber'],
  ['1,2,3', 'notANumber'],
  ['1.234.50', 'notANumber'],
  ['12.3456', 'tooManyDecimals'],
  ['10000000', 'tooLarge'],
])('rejects %j as %s', (text, errorCode) => {
  expect(parseAmountInput(text)).toEqual({ errorCode });
});
