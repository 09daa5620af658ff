import {
  captureScreen,
  captureScreenVariants,
  dismissSheet,
  expect,
  getButton,
  getComposer,
  getTab,
  holdRequests,
  openChat,
  test,
} from '../support';
import {
  denyPermissions,
  FAKE_CAMERA_OPTIONS,
  openAttachSource,
  pickFiles,
  sendCustomerFiles,
  throttleUploads,
} from '../support/attachments';
import {
  buildTextFile,
  drawPhoto,
  MEGABYTE,
  padFile,
  printPdf,
  recordVideo,
  showSceneInCamera,
} from '../support/sampleFiles';

const SCENES = [
  { wallColor: '#D9CDBA', potColor: '#C26540' },
  { wallColor: '#BFD3D9', potColor: '#F1EDE4' },
  { wallColor: '#E8C9BF', potColor: '#4A6580' },
  { wallColor: '#CBD8BC', potColor: '#D9A441' },
];
const FILE_URL = /\/media\/[^/]+(\/pages\/\d+)?\?token=/;

test.use(FAKE_CAMERA_OPTIONS);

function drawPhotos(page, count) {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      drawPhoto(page, `planter-${index + 1}.jpg`, SCENES[index % SCENES.length])
    )
  );
}

async function sendTray(page, lastFileName) {
  await expect(getButton(page, `Remove ${lastFileName}`)).toBeVisible();
  await getButton(page, 'Send').click();
}

test('messages with attachments', async ({ store, adminDevice: { page } }) => {
  const { customer } = await store.startChat('Order #48213, the terracotta planter');
  await sendCustomerFiles(customer, [await drawPhoto(page, 'crack.jpg')], 'It arrived cracked');
  await openChat(page, 'Maya Okafor');
  await pickFiles(page, 'Document', [await printPdf(page, 'Return-label.pdf')]);
  await getComposer(page).fill('So sorry, Maya. Here is your return label.');
  await sendTray(page, 'Return-label.pdf');
  await expect(getButton(page, 'Open Return-label.pdf')).toBeVisible();
  await captureScreenVariants(page, 'media-image-and-document');

  await sendCustomerFiles(customer, [await recordVideo(page, 'unboxing.mp4')]);
  await sendCustomerFiles(customer, [
    buildTextFile('Everything that was in the parcel when it arrived on Monday.txt'),
  ]);
  await pickFiles(page, 'Photo or video', await drawPhotos(page, 3));
  await sendTray(page, 'planter-3.jpg');
  await expect(getButton(page, 'Open photo planter-3.jpg')).toBeVisible();
  await captureScreenVariants(page, 'media-video-and-grid');

  await sendCustomerFiles(customer, await drawPhotos(page, 8));
  await expect(getButton(page, 'Open photo planter-8.jpg').locator('img')).toHaveJSProperty(
    'naturalWidth',
    800
  );
  await page.route(/\/thumbnail\?/, route => route.abort());
  await sendCustomerFiles(customer, [await drawPhoto(page, 'lost.jpg')]);
  await expect(page.getByText('Photo unavailable').last()).toBeVisible();
  await captureScreen(page, 'media-unavailable');

  await page.unroute(/\/thumbnail\?/);
  await page.getByRole('button', { name: /customer details$/ }).click();
  await page.getByRole('button', { name: /^Show all/ }).scrollIntoViewIfNeeded();
  await captureScreenVariants(page, 'media-shared-files');
});

test('composer and uploads', async ({ store, adminDevice }) => {
  const { page } = adminDevice;
  await store.startChat('Which colors does the planter come in?');
  await openChat(page, 'Maya Okafor');
  await getButton(page, 'Attach').click();
  await captureScreenVariants(page, 'media-attach-sheet');
  await dismissSheet(page);

  await denyPermissions(page, 'library');
  await openAttachSource(page, 'Photo or video');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'media-library-denied');
  await denyPermissions(page, '');

  await pickFiles(page, 'Document', [buildTextFile('Designs.zip')]);
  await expect(page.getByText('Designs.zip')).toBeVisible();
  await captureScreen(page, 'media-unsupported-file');

  const pdf = await printPdf(page, 'Catalogue.pdf');
  await pickFiles(page, 'Document', [padFile(pdf, 30)]);
  await expect(page.getByText('File too large (max 25 MB)')).toBeVisible();
  await captureScreenVariants(page, 'media-file-too-large');

  const photo = padFile(await drawPhoto(page, 'planter.jpg'), 8);
  await pickFiles(page, 'Photo or video', [photo, await recordVideo(page, 'colors.mp4')]);
  await pickFiles(page, 'Document', [padFile(pdf, 12)]);
  await getComposer(page).fill('Here are all four colors');
  await captureScreenVariants(page, 'media-tray');

  await throttleUploads(page, 0.3 * MEGABYTE);
  await sendTray(page, 'Catalogue.pdf');
  await expect(page.getByText(/^[1-9]\d% of/)).toBeVisible();
  await captureScreenVariants(page, 'media-uploading');
  await getButton(page, 'Cancel upload').first().click();

  await pickFiles(page, 'Photo or video', await drawPhotos(page, 9));
  await expect(page.getByText('A message can have up to 10 attachments')).toBeVisible();
  await captureScreen(page, 'media-too-many');
  await getButton(page, 'Attach').click();
  await captureScreen(page, 'media-attach-sheet-full');
});

test('rejected upload', async ({ store, adminDevice: { page } }) => {
  await store.startChat();
  await openChat(page, 'Maya Okafor');
  const portrait = await drawPhoto(page, 'tall.jpg', { ...SCENES[2], width: 900, height: 1600 });
  await pickFiles(page, 'Photo or video', [portrait]);
  await sendTray(page, 'tall.jpg');
  const pdf = await printPdf(page, 'Invoice.pdf');
  await pickFiles(page, 'Document', [{ ...pdf, buffer: pdf.buffer.subarray(0, 400) }]);
  await sendTray(page, 'Invoice.pdf');
  await expect(getButton(page, 'Discard')).toBeVisible();
  await captureScreen(page, 'media-upload-rejected');
});

test('viewer', async ({ store, adminDevice: { page } }) => {
  const { customer } = await store.startChat();
  await sendCustomerFiles(customer, [
    ...(await drawPhotos(page, 3)),
    await recordVideo(page, 'unboxing.mp4'),
    await printPdf(page, 'Return-label.pdf'),
  ]);
  await openChat(page, 'Maya Okafor');

  const releaseDownloads = await holdRequests(page, FILE_URL);
  await getButton(page, 'Open photo planter-2.jpg').click();
  await captureScreen(page, 'media-viewer-loading');
  await getButton(page, 'Share').click();
  await captureScreen(page, 'media-viewer-sharing');
  releaseDownloads();
  await captureScreenVariants(page, 'media-viewer-image');
  await page.mouse.dblclick(195, 420, { delay: 30 });
  await captureScreen(page, 'media-viewer-zoomed');
  await getButton(page, 'Back').click();

  await getButton(page, 'Play video unboxing.mp4').click();
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
  await captureScreen(page, 'media-viewer-video');
  await getButton(page, 'Back').click();

  await page.route(FILE_URL, route => route.abort());
  await getButton(page, 'Open Return-label.pdf').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'media-viewer-failed');
  await page.unroute(FILE_URL);
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreenVariants(page, 'media-viewer-pdf');
});

test('camera', async ({ store, adminDevice: { page } }) => {
  await store.startChat();
  await openChat(page, 'Maya Okafor');
  await showSceneInCamera(page);
  await denyPermissions(page, 'camera');
  await openAttachSource(page, 'Camera');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'media-camera-denied');
  await getButton(page, 'Back').click();

  await denyPermissions(page, 'microphone');
  await openAttachSource(page, 'Camera');
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await captureScreenVariants(page, 'media-camera-photo');
  await getButton(page, 'Take photo').click();
  await captureScreenVariants(page, 'media-camera-review');
  await getButton(page, 'Retake').click();
  await getTab(page, 'Video').click();
  await captureScreen(page, 'media-camera-microphone-denied');
  await getButton(page, 'Start recording').click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await captureScreen(page, 'media-camera-recording');
});
