import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, buildAttachment } from '../../../test';
import { renderWithProviders } from '../../../test/render';
import { MessageAttachments } from './MessageAttachments';

const photo = buildAttachment();
let app;

beforeEach(async () => {
  app = await renderWithProviders(<MessageAttachments attachments={[photo]} tone="incoming" />);
  app.server.http.setHandler('GET /media/:id/url', () => photo);
});

const getThumbnailSource = () => screen.getByTestId('thumbnail').props.source[0];

async function failThumbnail() {
  fireEvent(screen.getByTestId('thumbnail'), 'error', { nativeEvent: { error: 'HTTP 401' } });
  await advanceTime();
}

it('renews an expired URL and keeps the cache key', async () => {
  const { cacheKey } = getThumbnailSource();
  const renewedPhoto = { ...photo, url: 'https://renewed', thumbnail_url: 'https://renewed/small' };
  app.server.http.setHandler('GET /media/:id/url', () => renewedPhoto);

  await failThumbnail();

  expect(getThumbnailSource()).toEqual({ uri: 'https://renewed/small', cacheKey });
});

it('shows that a photo is unavailable when its current URL fails', async () => {
  await failThumbnail();

  expect(screen.getByText('Photo unavailable')).toBeOnTheScreen();
});

it('loads a photo that failed offline again after the reconnect', async () => {
  await app.setOnline(false);
  await failThumbnail();

  await app.setOnline(true);
  await advanceTime(1000);

  expect(getThumbnailSource().uri).toBe(photo.thumbnail_url);
});

it("keeps no failure when a recycled cell gets another message's photo", async () => {
  const otherPhoto = buildAttachment();
  await failThumbnail();

  screen.rerender(<MessageAttachments attachments={[otherPhoto]} tone="own" />);

  expect(getThumbnailSource().uri).toBe(otherPhoto.thumbnail_url);
});
