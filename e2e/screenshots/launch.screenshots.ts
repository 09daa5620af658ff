import { captureScreen, holdRequests, test } from '../support';

// The preview draws the same icon on the same background as the native splash screens.
test('launch', async ({ page, settings }) => {
  await holdRequests(page, /config\.json$/);
  await page.goto(settings.previewUrl);
  await captureScreen(page, 'launch');
});
