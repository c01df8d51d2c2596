import { getReceiptEntryName, getZipFileName } from './exportFileNames';

const RECEIPT = { number: 1, date: '2027-03-02', merchant: 'Paul', invoiceAmount: 123_450 };

it.each([
  ['Café', 'cafe'],
  ['Cafe\u0301', 'cafe'],
  ['Лидл', 'lidl'],
  ['Ґанок Ștefan', 'ganok-stefan'],
  ['McDonald’s', 'mcdonalds'],
  ['A;"B"', 'a-b'],
  ['../x/y', 'x-y'],
  ['=1+1', '1-1'],
  ['<b>&', 'b'],
  ['', 'receipt'],
  ['寿司 🍣', 'receipt'],
  ['abc '.repeat(75), 'abc-abc-abc-abc-abc-abc-abc-abc-abc-abc'],
])('writes the merchant %j as %s', (merchant, expected) => {
  expect(getReceiptEntryName({ ...RECEIPT, merchant }, { receipts: [RECEIPT] })).toBe(
    `receipts/01_2027-03-02_${expected}_1234.50.jpg`,
  );
});

it.each([
  [99, 'receipts/01_2027-03-02_paul_1234.50.jpg'],
  [100, 'receipts/001_2027-03-02_paul_1234.50.jpg'],
])('pads the number for a report of %i receipts', (receiptCount, expected) => {
  const receipts = Array(receiptCount).fill(RECEIPT);

  expect(getReceiptEntryName(RECEIPT, { receipts })).toBe(expected);
});

it.each([
  ["Zoé O'Neil", 'Mensio_2027-03_zoe-oneil.zip'],
  ['', 'Mensio_2027-03.zip'],
])('names the ZIP of %j', (name, expected) => {
  expect(getZipFileName({ month: '2027-03', details: { name } })).toBe(expected);
});
