import { advanceTime, buildLocalFile, CONVERSATION_ID, startAppInChat } from '../../test';

const SEND_ROUTE = 'POST /conversations/:id/messages';

it('does not repeat a finished upload on a retry', async () => {
  const app = await startAppInChat();
  app.server.http.failNext(SEND_ROUTE, 503);

  await app.sendMessage(CONVERSATION_ID, 'Photo', { files: [buildLocalFile()] });
  await advanceTime(1000);

  expect(app.server.listAgentBodies(CONVERSATION_ID)).toEqual(['Photo']);
  expect(app.server.http.listRequests('POST /media')).toHaveLength(1);
});

it('uploads again on upload_expired', async () => {
  const app = await startAppInChat();
  app.server.http.failNext(SEND_ROUTE, 503);
  app.server.http.failNext(SEND_ROUTE, 422, 'upload_expired');

  await app.sendMessage(CONVERSATION_ID, 'Photo', { files: [buildLocalFile()] });
  await advanceTime(1000);

  expect(app.server.listAgentBodies(CONVERSATION_ID)).toEqual(['Photo']);
  expect(app.server.http.listRequests('POST /media')).toHaveLength(2);
});

it('deletes the local file only when the send is confirmed', async () => {
  const app = await startAppInChat();
  const file = buildLocalFile();
  const deleteFile = jest.spyOn(app.services.files, 'deleteFile');
  const releaseRequest = app.server.http.holdNextRequest(SEND_ROUTE);
  await app.sendMessage(CONVERSATION_ID, '', { files: [file] });
  expect(deleteFile).not.toHaveBeenCalled();

  releaseRequest();
  await advanceTime();

  expect(deleteFile.mock.calls).toEqual([[file.path]]);
});
