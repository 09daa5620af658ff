import { expect, getButton, getTab, holdRequests, openChat, sendReply, test } from './support';
import {
  FAKE_CAMERA_OPTIONS,
  listCustomerAttachments,
  openAttachSource,
  pickFiles,
  sendCustomerFiles,
  throttleUploads,
} from './support/attachments';
import {
  buildTextFile,
  drawPhoto,
  MEGABYTE,
  padFile,
  printPdf,
  readHeicPhoto,
  recordVideo,
} from './support/sampleFiles';

const UPLOAD_URL = /\/media\?store_id=/;

test.use(FAKE_CAMERA_OPTIONS);

async function attachFile(page, source, file, attachedName = file.name) {
  await pickFiles(page, source, [file]);
  await expect(getButton(page, `Remove ${attachedName}`)).toBeVisible();
}

test(
  'a 3 MB photo is pending, then sent, opens full screen and reaches the widget',
  { tag: '@acceptance' },
  async ({ store, adminDevice: { page } }) => {
    const { customer } = await store.startChat();
    await openChat(page, 'Maya Okafor');
    const releaseUpload = await holdRequests(page, UPLOAD_URL);
    await attachFile(page, 'Photo or video', padFile(await drawPhoto(page, 'planter.jpg'), 3));

    await getButton(page, 'Send').click();

    await expect(page.getByLabel('Sending', { exact: true })).toBeVisible();
    releaseUpload();
    await expect(page.getByLabel('Sent', { exact: true })).toBeVisible();
    await getButton(page, 'Open photo planter.jpg').click();
    const image = page.getByRole('img', { name: 'planter.jpg' });
    await expect(image).toHaveJSProperty('naturalWidth', 1500);
    await expect.poll(async () => (await image.boundingBox()).width).toBe(390);
    const { message } = customer.events.findLast(({ type }) => type === 'message.created');
    const response = await fetch(message.attachments[0].url);
    expect(response.headers.get('content-type')).toBe('image/jpeg');
  }
);

test(
  'a 30 MB document is refused and nothing is uploaded',
  { tag: '@acceptance' },
  async ({ store, adminDevice: { page } }) => {
    await store.startChat();
    await openChat(page, 'Maya Okafor');
    const uploads = [];
    page.on('request', request => UPLOAD_URL.test(request.url()) && uploads.push(request));

    await pickFiles(page, 'Document', [padFile(await printPdf(page, 'Catalogue.pdf'), 30)]);

    await expect(page.getByText('File too large (max 25 MB)', { exact: true })).toBeVisible();
    await expect(getButton(page, 'Send')).toBeDisabled();
    expect(uploads).toEqual([]);
  }
);

test('a photo and two texts sent offline arrive in order, once each, after a restart', async ({
  store,
  adminDevice,
}) => {
  const { page } = adminDevice;
  const { customer } = await store.startChat();
  await openChat(page, 'Maya Okafor');
  await adminDevice.goOffline();
  await attachFile(page, 'Photo or video', await drawPhoto(page, 'planter.jpg'));
  await getButton(page, 'Send').click();
  await sendReply(page, '1');
  await sendReply(page, '2');
  await expect(page.getByLabel('Sending', { exact: true })).toHaveCount(3);

  await adminDevice.restart();
  await adminDevice.goOnline();

  await expect
    .poll(async () => (await customer.listMessages()).map(m => m.attachments[0]?.name ?? m.body))
    .toEqual(['Where is my order?', 'planter.jpg', '1', '2']);
});

test('a HEIC photo arrives as a JPEG in both directions', async ({
  store,
  adminDevice: { page },
}) => {
  const { customer } = await store.startChat();
  await openChat(page, 'Maya Okafor');

  await sendCustomerFiles(customer, [readHeicPhoto('from-customer.heic')]);
  await attachFile(page, 'Photo or video', readHeicPhoto('from-agent.heic'));
  await getButton(page, 'Send').click();

  const thumbnail = getButton(page, 'Open photo from-customer.jpg').locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 96);
  await expect
    .poll(async () => (await listCustomerAttachments(customer))[1])
    .toMatchObject({ name: 'from-agent.jpg', mime: 'image/jpeg' });
});

test('a 20 MB video on a slow network shows progress, arrives and plays', async ({
  store,
  adminDevice: { page },
}) => {
  await store.startChat();
  await openChat(page, 'Maya Okafor');
  await attachFile(page, 'Photo or video', padFile(await recordVideo(page, 'unboxing.mp4'), 20));
  await throttleUploads(page, 5 * MEGABYTE);

  await getButton(page, 'Send').click();

  await expect(page.getByText(/^\d\d% of 20 MB$/)).toBeVisible();
  await getButton(page, 'Play video unboxing.mp4').click();
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 640);
});

test('both pages of a PDF are displayed from our own server', async ({
  settings,
  store,
  adminDevice: { page },
}) => {
  const { customer } = await store.startChat();
  await sendCustomerFiles(customer, [await printPdf(page, 'Receipt.pdf')]);
  await openChat(page, 'Maya Okafor');

  await getButton(page, 'Open Receipt.pdf').click();

  const pages = page.frameLocator('iframe').locator(`img[src^="${settings.apiUrl}/"]`);
  await expect(pages).toHaveCount(2);
  await expect(pages.first()).toHaveJSProperty('naturalWidth', 1600);
  await expect(pages.last()).toHaveJSProperty('naturalWidth', 1600);
});

test('a text document is handed to the share sheet under its own name', async ({
  store,
  adminDevice: { page },
}) => {
  const { customer } = await store.startChat();
  await sendCustomerFiles(customer, [buildTextFile('Care notes.txt')]);
  await openChat(page, 'Maya Okafor');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Open Care notes.txt').click(),
  ]);

  expect(download.suggestedFilename()).toBe('Care notes.txt');
});

test('a long press on a photo opens the message actions instead of the viewer', async ({
  store,
  adminDevice: { page },
}) => {
  const { customer } = await store.startChat();
  await sendCustomerFiles(customer, [await drawPhoto(page, 'planter.jpg')]);
  await openChat(page, 'Maya Okafor');

  await getButton(page, 'Open photo planter.jpg').click({ delay: 600 });

  await getButton(page, 'Pin').click();
  await expect(page.getByLabel('Pinned', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Share')).toBeHidden();
});

test("the viewer pages through the chat's photos and zooms on a double tap", async ({
  store,
  adminDevice: { page },
}) => {
  const { customer } = await store.startChat();
  await sendCustomerFiles(customer, [await drawPhoto(page, 'front.jpg')]);
  await sendCustomerFiles(customer, [await drawPhoto(page, 'back.jpg')]);
  await openChat(page, 'Maya Okafor');
  await getButton(page, 'Open photo front.jpg').click();
  await expect(page.getByRole('img', { name: 'front.jpg' })).toHaveJSProperty('complete', true);

  await page.mouse.move(360, 420);
  await page.mouse.down();
  await page.mouse.move(30, 420, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByText('2 of 2')).toBeVisible();
  await page.mouse.dblclick(195, 420, { delay: 30 });

  const image = page.getByRole('img', { name: 'back.jpg' });
  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(2 * 390);
});

test('a photo and a video from the camera reach the customer', async ({
  store,
  adminDevice: { page },
}) => {
  const { customer } = await store.startChat();
  await openChat(page, 'Maya Okafor');

  await openAttachSource(page, 'Camera');
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();
  await openAttachSource(page, 'Camera');
  await getTab(page, 'Video').click();
  await page.waitForFunction(() => document.querySelector('video').srcObject?.getAudioTracks()[0]);
  await getButton(page, 'Start recording').click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Use video').click();
  await expect(getButton(page, 'Remove video.webm')).toBeVisible();
  await getButton(page, 'Send').click();

  await expect
    .poll(async () => (await listCustomerAttachments(customer)).map(({ kind }) => kind))
    .toEqual(['image', 'video']);
});
