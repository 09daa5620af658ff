import { writeFile } from 'node:fs/promises';

import { test, type Page } from '@playwright/test';

import type { CustomerClient } from '../../dev/clients/CustomerClient';
import type { Schemas } from '../../dev/clients/schemas';
import { findChromiumPath } from '../../dev/stack/chromium';
import { getButton } from './chat';
import type { SampleFile } from './sampleFiles';

type AttachSource = 'Photo or video' | 'Camera' | 'Document';

/** For `test.use` at the top of a file. */
export const FAKE_CAMERA_OPTIONS = {
  launchOptions: {
    executablePath: findChromiumPath(),
    args: ['--use-fake-device-for-media-stream'],
  },
  permissions: ['camera', 'microphone'],
};

export async function openAttachSource(page: Page, source: AttachSource): Promise<void> {
  await getButton(page, 'Attach').click();
  await page.getByRole('button', { name: new RegExp(`^${source},`) }).click();
}

export async function pickFiles(
  page: Page,
  source: AttachSource,
  files: SampleFile[]
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openAttachSource(page, source),
  ]);
  // Playwright takes many seconds to send a large buffer to the browser, but passes a path at once.
  const paths = [];
  for (const { name, buffer } of files) {
    const filePath = test.info().outputPath(name);
    await writeFile(filePath, buffer);
    paths.push(filePath);
  }
  await fileChooser.setFiles(paths);
}

/** Takes a comma-separated list of `library`, `camera` and `microphone`. */
export async function denyPermissions(page: Page, names: string): Promise<void> {
  await page.evaluate(value => sessionStorage.setItem('deniedPermissions', value), names);
}

export async function throttleUploads(page: Page, bytesPerSecond: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: bytesPerSecond,
  });
}

export async function sendCustomerFiles(
  customer: CustomerClient,
  files: SampleFile[],
  text: string | null = null
): Promise<Schemas['Attachment'][]> {
  const attachments = [];
  for (const { buffer, name } of files) {
    attachments.push(await customer.uploadFile(new File([new Uint8Array(buffer)], name)));
  }
  await customer.sendMessage(text, { attachments });
  return attachments;
}

export async function listCustomerAttachments(
  customer: CustomerClient
): Promise<Schemas['Attachment'][]> {
  return (await customer.listMessages()).flatMap(({ attachments }) => attachments);
}
