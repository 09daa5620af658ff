import { advanceTime, buildLocalFile, FakeServer, startSignedInApp } from '../../test';
import { selectUploadProgress } from '../outbox/outboxSlice';
import { UPLOAD_STALL_TIMEOUT_MS } from './mediaApi';

const video = buildLocalFile({ kind: 'video', name: 'a.mp4', sizeBytes: 20_000_000 });

async function startUpload() {
  const server = new FakeServer();
  const conversationId = server.createConversation().id;
  const app = await startSignedInApp(server);
  const finishUpload = server.http.holdNextResponse('POST /media');
  await app.sendMessage(conversationId, '', { files: [video] });
  return { app, finishUpload, listUploads: () => server.http.listRequests('POST /media') };
}

it('finishes a 20 MB upload at 200 kB/s in one attempt, with progress', async () => {
  const { app, finishUpload, listUploads } = await startUpload();

  for (let sentBytes = 200_000; sentBytes <= video.sizeBytes; sentBytes += 200_000) {
    await advanceTime(1000);
    listUploads()[0].config.onUploadProgress({ progress: sentBytes / video.sizeBytes });
    expect(selectUploadProgress(app.state, video.path)).toBe(sentBytes / video.sizeBytes);
  }
  finishUpload();
  await advanceTime();

  expect(listUploads()).toHaveLength(1);
  expect(app.state.outbox.items).toEqual([]);
});

it('starts an upload again after 30 s without progress', async () => {
  const { listUploads } = await startUpload();

  await advanceTime(UPLOAD_STALL_TIMEOUT_MS + 1000);

  expect(listUploads()).toHaveLength(2);
});
