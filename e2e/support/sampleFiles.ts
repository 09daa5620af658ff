import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/stack/paths';

export const MEGABYTE = 1024 * 1024;

export interface SampleFile {
  name: string;
  buffer: Buffer;
}

interface Scene {
  width: number;
  height: number;
  wallColor: string;
  potColor: string;
}

const DEFAULT_SCENE: Scene = {
  width: 1500,
  height: 1000,
  wallColor: '#D9CDBA',
  potColor: '#C26540',
};

/** A JPEG of a cracked planter. */
export async function drawPhoto(
  page: Page,
  name: string,
  scene: Partial<Scene> = {}
): Promise<SampleFile> {
  const canvas = await page.evaluateHandle(drawScene, { ...DEFAULT_SCENE, ...scene });
  const dataUrl = await canvas.evaluate(element => element.toDataURL('image/jpeg'));
  return { name, buffer: decodeDataUrl(dataUrl) };
}

/** A one-second MP4 of the same scene. */
export async function recordVideo(page: Page, name: string): Promise<SampleFile> {
  const canvas = await page.evaluateHandle(drawScene, {
    ...DEFAULT_SCENE,
    width: 640,
    height: 480,
  });
  const bytes = await canvas.evaluate(async element => {
    const recorder = new MediaRecorder(element.captureStream(), { mimeType: 'video/mp4' });
    const chunks: Blob[] = [];
    recorder.addEventListener('dataavailable', ({ data }) => chunks.push(data));
    recorder.start();
    for (let frameIndex = 0; frameIndex < 20; frameIndex++) {
      element.getContext('2d')?.drawImage(element.cloneNode() as HTMLCanvasElement, 0, 0);
      await new Promise(resolve => setTimeout(resolve, 50));
    }
    await new Promise(resolve => {
      recorder.addEventListener('stop', resolve);
      recorder.stop();
    });
    return [...new Uint8Array(await new Blob(chunks).arrayBuffer())];
  });
  return { name, buffer: Buffer.from(bytes) };
}

/** Replaces the fake camera's test pattern with the same scene, until the page reloads. */
export async function showSceneInCamera(page: Page): Promise<void> {
  const canvas = await page.evaluateHandle(drawScene, {
    ...DEFAULT_SCENE,
    width: 780,
    height: 1040,
  });
  await canvas.evaluate(element => {
    // A canvas stream emits a frame only after a draw call.
    setInterval(
      () => element.getContext('2d')?.drawImage(element.cloneNode() as HTMLCanvasElement, 0, 0),
      100
    );
    navigator.mediaDevices.getUserMedia = () => Promise.resolve(element.captureStream());
  });
}

/** A two-page PDF. */
export async function printPdf(page: Page, name: string): Promise<SampleFile> {
  const printPage = await page.context().newPage();
  await printPage.setContent(`
    <body style="font: 24px/1.5 sans-serif; margin: 64px">
      <h1>Return label</h1>
      <p>Fern &amp; Field Returns<br>14 Orchard Lane, Bristol</p>
      <div style="height: 140px; background: repeating-linear-gradient(90deg,
        #000 0 4px, #fff 4px 9px, #000 9px 11px, #fff 11px 14px, #000 14px 22px, #fff 22px 25px)"></div>
      <p>Order #48213</p>
      <h1 style="break-before: page; padding-top: 64px">How to pack it</h1>
      <p>Wrap the planter in paper and tape the label to the box.</p>
    </body>`);
  const buffer = await printPage.pdf({
    format: 'A5',
    landscape: true,
    scale: 0.8,
    printBackground: true,
  });
  await printPage.close();
  return { name, buffer };
}

export function buildTextFile(name: string): SampleFile {
  return { name, buffer: Buffer.from('Water once a week.\n') };
}

/** A browser cannot encode HEIC, so this one is a file of 96 by 64 pixels. */
export function readHeicPhoto(name: string): SampleFile {
  const buffer = readFileSync(path.join(ROOT_DIRECTORY, 'e2e/fixtures/photo.heic'));
  return { name, buffer };
}

/** Appends an MP4 `free` box. The readers of the other formats ignore trailing bytes. */
export function padFile(file: SampleFile, megabytes: number): SampleFile {
  const padding = Buffer.alloc(megabytes * MEGABYTE - file.buffer.length);
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  return { ...file, buffer: Buffer.concat([file.buffer, padding]) };
}

function decodeDataUrl(dataUrl: string): Buffer {
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

/** Runs in the page. The shapes are in a square of 100 units at the canvas's center. */
function drawScene({ width, height, wallColor, potColor }: Scene): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  const scale = Math.min(width, height) / 100;
  context.setTransform(scale, 0, 0, scale, width / 2 - 50 * scale, height / 2 - 50 * scale);
  const shapes = [
    [wallColor, 'M-200 -200h500v500h-500z'],
    ['#B8A585', 'M-200 76h500v200h-500z'],
    ['#4C8055', 'M49 48C30 42 26 20 31 10C46 14 54 34 49 48z'],
    ['#3E6E48', 'M50 48C46 30 54 10 68 7C73 22 66 42 50 48z'],
    [potColor, 'M27 46h46l-7 42h-32z'],
    ['#3D2012', 'M53 46l-5 12l7 6l-6 17l4 -16l-7 -6l5 -13z'],
  ] as const;
  for (const [color, outline] of shapes) {
    context.fillStyle = color;
    context.fill(new Path2D(outline));
  }
  return canvas;
}
