import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { createExpoFilePicker } from './createExpoFilePicker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const CANCELLED_RESULT = { canceled: true, assets: null };
const filePicker = createExpoFilePicker();

it('returns no photos when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

  expect(await filePicker.pickPhotos(50)).toEqual([]);
});

it('returns no documents when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);

  expect(await filePicker.pickDocuments({ mimeTypes: ['*/*'], allowsMultiple: true })).toEqual([]);
});

it.each([
  ['IMG_0042.HEIC', 'IMG_0042.HEIC'],
  [null, 'copy.heic'],
])('names a photo whose fileName is %s', async (fileName, expected) => {
  const uri = 'file:///cache/copy.heic';
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri, fileName }] });

  expect(await filePicker.pickPhotos(50)).toEqual([{ uri, name: expected }]);
});

it('returns the photos picked before Android destroyed the activity', async () => {
  const uri = 'file:///cache/copy.jpg';
  getPendingResultAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, fileName: 'a.jpg' }],
  });

  expect(await filePicker.getPendingPhotos()).toEqual([{ uri, name: 'a.jpg' }]);
});

it.each([null, { code: 'ERR_FAILED', message: 'Failed' }])(
  'has no pending photos for the result %j',
  async (result) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await filePicker.getPendingPhotos()).toEqual([]);
  },
);
