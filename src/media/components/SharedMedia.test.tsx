import { screen } from '@testing-library/react-native';

import { advanceTime, buildAttachment, buildMessage, startSignedInApp } from '../../../test';
import { pressButton } from '../../../test/mediaChat';
import { renderWithProviders } from '../../../test/render';
import { SharedMedia } from './SharedMedia';

const ROUTE = 'GET /conversations/:id/media';
let app;

beforeEach(async () => {
  app = await startSignedInApp();
});

async function renderSharedMedia(attachments, onBeforeOpen = jest.fn()) {
  app.server.http.setHandler(ROUTE, () => ({ items: [buildMessage({ attachments })] }));
  await renderWithProviders(<SharedMedia conversationId="c1" onBeforeOpen={onBeforeOpen} />, app);
  await advanceTime(100);
}

it('displays the remaining photos on request', async () => {
  await renderSharedMedia(Array.from({ length: 10 }, () => buildAttachment()));

  await pressButton('Show all 10');

  expect(screen.getAllByRole('button', { name: /^Open photo/ })).toHaveLength(10);
});

it('does not share a document before the enclosing sheet has closed', async () => {
  const onBeforeOpen = jest.fn();
  await renderSharedMedia([buildAttachment({ kind: 'document', name: 'a.txt' })], onBeforeOpen);

  await pressButton(/^a\.txt/);

  expect(onBeforeOpen).toHaveBeenCalledTimes(1);
  expect(app.server.http.listRequests('GET /media/:id/url')).toEqual([]);
});

it('loads the files on Retry after a failure', async () => {
  app.server.http.failNext(ROUTE, 500);
  await renderSharedMedia([buildAttachment()]);

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Open photo photo.jpg' })).toBeOnTheScreen();
});
