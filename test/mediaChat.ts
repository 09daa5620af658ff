import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Attachment } from '../src/api/messageApi';
import { advanceTime } from './advanceTime';
import { FakeServer } from './FakeServer';
import { renderApp } from './render';

/** Longer than a sheet's animation. */
const SETTLE_TIME_MS = 500;

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(SETTLE_TIME_MS);
}

/** Renders the app and opens a chat in which the customer sent `attachments`. */
export async function renderMediaChat(attachments: Attachment[] = []) {
  const server = new FakeServer();
  const { id } = server.createConversation();
  if (attachments.length > 0) {
    server.createMessage(id, { body: null, attachments });
  }
  server.http.setHandler('GET /media/:id/url', ({ params }) =>
    attachments.find(attachment => attachment.id === params.id)
  );
  const app = await renderApp(server);
  await pressButton(/^Maya Chen, /);
  await advanceTime(SETTLE_TIME_MS);
  return app;
}

/** Jest runs as iOS, where a sheet continues from the native modal's `onDismiss`. */
export async function chooseAttachSource(name: string): Promise<void> {
  await pressButton('Attach');
  const { onDismiss } = screen.UNSAFE_getByProps({ visible: true, transparent: true }).props;
  await pressButton(new RegExp(`^${name},`));
  act(() => void onDismiss());
  await advanceTime();
  await advanceTime(SETTLE_TIME_MS);
}
