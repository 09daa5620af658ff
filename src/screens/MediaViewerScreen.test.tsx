import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, buildAttachment } from '../../test';
import { pressButton, renderMediaChat } from '../../test/mediaChat';

const video = buildAttachment({ kind: 'video', name: 'a.mp4', mime: 'video/mp4' });
const pdf = buildAttachment({ kind: 'document', name: 'a.pdf', mime: 'application/pdf' });

async function failPlayback() {
  fireEvent(screen.getByTestId('video-player'), 'error');
  await advanceTime();
}

it('plays from a renewed URL after the cached one has expired', async () => {
  const { server } = await renderMediaChat([video]);
  server.http.setHandler('GET /media/:id/url', () => ({ ...video, url: 'https://renewed' }));
  await pressButton('Play video a.mp4');

  await failPlayback();

  expect(screen.getByTestId('video-player')).toHaveProp('uri', 'https://renewed');
});

it('offers Retry when a current URL fails to play', async () => {
  await renderMediaChat([video]);
  await pressButton('Play video a.mp4');
  await failPlayback();

  await pressButton('Retry');

  expect(screen.getByTestId('video-player')).toBeOnTheScreen();
});

it('explains that the file was deleted', async () => {
  const { server } = await renderMediaChat([video]);
  await pressButton('Play video a.mp4');
  server.http.failNext('GET /media/:id/url', 404, 'media_not_found');

  await failPlayback();

  expect(screen.getByText('This file was deleted.')).toBeOnTheScreen();
});

it('pauses a video in the background', async () => {
  const { services } = await renderMediaChat([video]);
  await pressButton('Play video a.mp4');

  act(() => services.lifecycle.setValue(false));
  await advanceTime();

  expect(screen.getByTestId('video-player')).toHaveProp('isPaused', true);
});

it('shares a password-protected PDF instead of displaying it', async () => {
  const { services } = await renderMediaChat([{ ...pdf, page_count: null }]);

  await pressButton('Open a.pdf');

  expect(services.shareSheet.sharedFiles).toMatchObject([{ url: pdf.url }]);
});

it('explains a share that fails offline', async () => {
  const { server } = await renderMediaChat([{ ...pdf, page_count: 2 }]);
  await pressButton('Open a.pdf');
  server.setReachable(false);

  await pressButton('Share');

  expect(screen.getByText('Check your connection and try again.')).toBeOnTheScreen();
});
