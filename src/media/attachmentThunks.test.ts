import { advanceTime, buildLocalFile, FakeServer, startSignedInApp } from '../../test';
import { selectDraft } from '../drafts/draftsSlice';
import { cancelUpload } from './attachmentThunks';

let app;
let conversationId;
const file = buildLocalFile();

beforeEach(async () => {
  const server = new FakeServer();
  conversationId = server.createConversation().id;
  app = await startSignedInApp(server);
});

async function startUpload(text, content = {}) {
  const releaseUpload = app.server.http.holdNextResponse('POST /media');
  await app.sendMessage(conversationId, text, { files: [file], ...content });
  return { item: app.state.outbox.items[0], releaseUpload };
}

it('sends nothing after a cancellation', async () => {
  const { item, releaseUpload } = await startUpload('Label');

  app.dispatch(cancelUpload(item));
  releaseUpload();
  await advanceTime(10_000);

  expect(app.server.http.listRequests('POST /conversations/:id/messages')).toEqual([]);
});

it('returns a cancelled message to the draft, ahead of newer text', async () => {
  const { item } = await startUpload('Label');
  app.changeDraft(conversationId, { text: 'Thanks' });

  app.dispatch(cancelUpload(item));

  expect(selectDraft(app.state, conversationId)).toMatchObject({
    text: 'Label\nThanks',
    files: [file],
  });
});

it('keeps the local file of a cancelled message', async () => {
  const { item } = await startUpload('');

  app.dispatch(cancelUpload(item));
  await advanceTime();

  expect(app.services.files.deletedPaths).toEqual([]);
});

it('returns a cancelled note as a note', async () => {
  const { item } = await startUpload('Looks fake', { isNote: true });
  app.changeDraft(conversationId, { isNote: false });

  app.dispatch(cancelUpload(item));

  expect(selectDraft(app.state, conversationId).isNote).toBe(true);
});

it('ignores a second cancellation', async () => {
  const { item } = await startUpload('Label');

  app.dispatch(cancelUpload(item));
  app.dispatch(cancelUpload(item));

  expect(selectDraft(app.state, conversationId).files).toEqual([file]);
});

it('rejects a message whose local file is missing', async () => {
  await app.services.files.deleteFile(file.path);

  await app.sendMessage(conversationId, '', { files: [file] });

  expect(app.state.outbox.items).toMatchObject([
    { status: 'rejected', errorCode: 'local_file_missing' },
  ]);
});
