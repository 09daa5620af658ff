import { createTestServices, FakeServer } from '../../test';
import { MEGABYTE } from './fileFormats';
import { prepareFile } from './prepareFile';

let services;

beforeEach(() => {
  services = createTestServices(new FakeServer());
});

function prepareNamedFile(name, sizeBytes, mime = null) {
  const file = { uri: 'file:///tmp/1', name, mime, sizeBytes, width: null, height: null };
  return prepareFile(services, file);
}

describe.each([
  ['a.gif', 'image', 10],
  ['a.mov', 'video', 100],
  ['a.xlsx', 'document', 25],
])('%s', (name, kind, maxMegabytes) => {
  it('is accepted at the size limit', async () => {
    await expect(prepareNamedFile(name, maxMegabytes * MEGABYTE)).resolves.toMatchObject({ kind });
  });

  it('is refused one byte over the size limit', async () => {
    services.imageResizer.resultSizesBytes = [1];

    const result = await prepareNamedFile(name, maxMegabytes * MEGABYTE + 1);

    expect(result).toEqual({ reason: 'tooLarge', name, maxMegabytes });
  });
});

it.each([
  ['IMG_1.JPG', 'image/jpg', 'image/jpeg'],
  ['Invoice.PDF', 'application/octet-stream', 'application/pdf'],
  ['Invoice 12.03.2027', 'application/pdf', 'application/pdf'],
])('recognizes %s with the reported type %s', async (name, reportedMime, mime) => {
  await expect(prepareNamedFile(name, 1, reportedMime)).resolves.toMatchObject({ name, mime });
});

it.each([
  ['Designs.zip', 'application/zip'],
  ['logo.svg', 'image/svg+xml'],
  ['server.log', 'text/plain'],
  ['pdf', null],
])('refuses %s as unsupported', async (name, mime) => {
  await expect(prepareNamedFile(name, 1, mime)).resolves.toEqual({ reason: 'unsupported', name });
});

it('refuses an empty file', async () => {
  await expect(prepareNamedFile('a.pdf', 0)).resolves.toMatchObject({ reason: 'empty' });
});

it('resizes a photo over 10 MB until it fits, as a JPEG', async () => {
  services.imageResizer.resultSizesBytes = [11 * MEGABYTE, 4 * MEGABYTE];

  await expect(prepareNamedFile('scan.png', 30 * MEGABYTE)).resolves.toMatchObject({
    name: 'scan.jpg',
    mime: 'image/jpeg',
    sizeBytes: 4 * MEGABYTE,
  });
});

it.each([
  ['stays too large', [12 * MEGABYTE, 11 * MEGABYTE]],
  ['cannot be decoded', []],
])('refuses a photo over 10 MB that %s', async (_case, resultSizesBytes) => {
  services.imageResizer.resultSizesBytes = resultSizesBytes;

  const result = await prepareNamedFile('a.jpg', 30 * MEGABYTE);

  expect(result).toMatchObject({ reason: 'tooLarge', maxMegabytes: 10 });
});

it('deletes the temporary copy of a refused file', async () => {
  await prepareNamedFile('a.pdf', 30 * MEGABYTE);

  expect(services.files.deletedTemporaryUris).toEqual(['file:///tmp/1']);
});

it('reports a file that cannot be stored', async () => {
  services.files.importError = new Error('No space left on device');

  await expect(prepareNamedFile('a.pdf', 1)).resolves.toMatchObject({ reason: 'unreadable' });
});
