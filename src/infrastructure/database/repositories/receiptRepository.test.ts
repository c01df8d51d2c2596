import { createTestContext } from '../../../../test/support/createTestContext';
import { createReceiptFixture } from '../../../../test/support/fixtures';
import { deleteStoredRecord, seedRecords } from '../../../../test/support/seedRecords';
import { findDuplicateReceipt } from './receiptRepository';

describe('findDuplicateReceipt', () => {
  let context;

  async function findReason(criteria) {
    const emptyCriteria = { id: 'new', fileHash: null, date: null, invoiceAmount: null };
    const match = await context.database.read((session) =>
      findDuplicateReceipt(session, { ...emptyCriteria, ...criteria }),
    );
    return match?.reason ?? null;
  }

  beforeEach(async () => {
    context = await createTestContext();
    await seedRecords(context, { receipt: [createReceiptFixture({ fileHash: 'abc' })] });
  });

  it.each([
    ['sameFile', { fileHash: 'abc' }],
    ['sameDateAndAmount', { fileHash: 'other', date: '2027-03-02', invoiceAmount: 4000 }],
    [null, { date: '2027-03-02', invoiceAmount: 4001 }],
    [null, { date: '2027-03-03', invoiceAmount: 4000 }],
    [null, { id: 'receipt-1', fileHash: 'abc' }],
    [null, {}],
  ])('finds %s for %j', async (expected, criteria) => {
    expect(await findReason(criteria)).toBe(expected);
  });

  it('ignores a deleted receipt', async () => {
    await deleteStoredRecord(context, 'receipt', 'receipt-1');

    expect(await findReason({ fileHash: 'abc' })).toBeNull();
  });
});
