import {
  createReportContext,
  exportAndUnzip,
  saveReceiptsWithFiles,
} from '../../../test/support/reportContext';
import { seedRecords } from '../../../test/support/seedRecords';
import { updatePreferences } from '../preferences/preferences';

let context;

beforeEach(async () => {
  context = await createReportContext();
});

it('writes one table with a byte order mark and CRLF line breaks', async () => {
  const { csv } = await exportAndUnzip(context);

  expect(csv.replaceAll('"', '').split('\r\n')).toEqual([
    '\uFEFFRow type,Date,No.,Description,Category,Day type,Place,Status,Hours,Distance (km),Invoice amount,Invoice currency,Claimed amount,Currency,File',
    'Day,2027-03-01,,School visit,Work,Course day,Campus,Checked,,275.5,,,,,',
    'Hours,2027-03-01,,,Teaching,,,,7.5,,,,,,',
    'Hours,2027-03-01,,,Admin,,,,0.5,,,,,,',
    'Allowance,2027-03-01,,,,,,,,,,,18.50,EUR,',
    'Day,2027-03-02,,,Work,,,Draft,,124.5,,,,,',
    'Hours,2027-03-02,,,Teaching,,,,7.5,,,,,,',
    'Allowance,2027-03-02,,,,,,,,,,,18.50,EUR,',
    'Day,2027-03-03,,,Leave,,,Checked,,0,,,,,',
    'Day,2027-03-31,,,Recovery,,,Draft,,0,,,,,',
    'Mileage,2027-03-31,,Yearly counter from 4,800\u00A0km to 5,200\u00A0km,,,,,,,,,190.00,EUR,',
    'Receipt,2027-03-02,1,Librairie du Parc,Books,,,,,,40.00,EUR,20.00,EUR,receipts/01_2027-03-02_librairie-du-parc_40.00.jpg',
    '',
  ]);
});

it('uses semicolons and decimal commas without grouping in German', async () => {
  await updatePreferences(context, { language: 'de' });
  await saveReceiptsWithFiles(context, [{ invoiceAmount: 123_450 }]);

  expect((await exportAndUnzip(context)).csv).toContain(';1234,50;EUR;20,00;EUR;');
});

it('writes a negative adjustment as a number', async () => {
  await seedRecords(context, {
    mileageYear: [
      { year: 2027, startMonth: '2027-03', startingKm: 4800, startingReimbursed: 290_790 },
    ],
  });

  const { csvRows } = await exportAndUnzip(context);

  const amounts = csvRows.map((row) => row['Claimed amount']).filter(Boolean);
  expect(amounts).toEqual(['18.50', '18.50', '190.00', '-27.90', '20.00']);
});

it.each(['Café', 'Лидл', 'Ґанок Ștefan', 'A;"B"', '../x/y', '<b>&', '', 'a\nb', 'x'.repeat(300)])(
  'keeps the merchant %j unchanged',
  async (merchant) => {
    await saveReceiptsWithFiles(context, [{ merchant }]);

    expect((await exportAndUnzip(context)).csvRows.at(-1).Description).toBe(merchant);
  },
);

it.each(['=1+1', '+33 4', '-5', '@home', '\t=1+1', '=1+1\nsecond line'])(
  'escapes the merchant %j, which a spreadsheet would evaluate',
  async (merchant) => {
    await saveReceiptsWithFiles(context, [{ merchant }]);

    expect((await exportAndUnzip(context)).csvRows.at(-1).Description).toBe(`'${merchant}`);
  },
);

it('quotes text that contains the delimiter of another locale', async () => {
  await saveReceiptsWithFiles(context, [{ merchant: 'a;=1+1' }]);

  expect((await exportAndUnzip(context)).csv).toContain(',"a;=1+1",');
});
