import { shareAsync } from 'expo-sharing';
import { createExpoSharing } from './createExpoSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ZIP_URI = 'file:///cache/report.zip';

beforeEach(() => {
  shareAsync.mockReset().mockResolvedValue(undefined);
});

it('declares the file type for both platforms', async () => {
  await createExpoSharing().shareFile(ZIP_URI, 'zip');

  expect(shareAsync).toHaveBeenCalledWith(ZIP_URI, {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
});

it('opens one sheet for overlapping calls', async () => {
  const sharing = createExpoSharing();

  await Promise.all([sharing.shareFile(ZIP_URI, 'zip'), sharing.shareFile(ZIP_URI, 'zip')]);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

it('opens the sheet again after a failure', async () => {
  const sharing = createExpoSharing();
  shareAsync.mockRejectedValueOnce(new Error('No activity'));
  await expect(sharing.shareFile(ZIP_URI, 'zip')).rejects.toThrow('No activity');

  await sharing.shareFile(ZIP_URI, 'zip');

  expect(shareAsync).toHaveBeenCalledTimes(2);
});
