import { openApp } from './support/phoneActions';
import { expect, test } from './support/test';

// The watch face is part of the panel, which only a wide window shows.
test.use({ viewport: { width: 1000, height: 900 } });

test('shows a shortcut tapped on the watch in the open day editor', async ({ page }) => {
  await openApp(page, 'sample');
  const watchFace = page.getByRole('group', { name: 'Watch face' });

  await watchFace.getByRole('button', { name: /^Lyon trip/ }).click();
  await watchFace.getByRole('button', { name: 'Replace' }).click();

  await expect(page.getByRole('textbox', { name: 'Distance' })).toHaveValue('124');
});
