import { screen } from '@testing-library/react-native';

import { chooseAttachSource, pressButton, renderMediaChat } from '../../../test/mediaChat';
import { MEGABYTE } from '../fileFormats';

let services;

beforeEach(async () => {
  ({ services } = await renderMediaChat());
});

function buildPickedFile(name, sizeBytes = 2048) {
  return { uri: `file:///tmp/${name}`, name, mime: null, sizeBytes, width: null, height: null };
}

async function pickFromLibrary(result) {
  services.libraryPicker.result = Array.isArray(result)
    ? { status: 'picked', files: result }
    : result;
  await chooseAttachSource('Photo or video');
}

const listRemoveButtons = () => screen.queryAllByRole('button', { name: /^Remove / });

it('keeps the acceptable files of a selection and names the refused one', async () => {
  await pickFromLibrary([buildPickedFile('a.jpg'), buildPickedFile('b.mov', 101 * MEGABYTE)]);

  expect(listRemoveButtons()).toHaveLength(1);
  expect(screen.getByText('File too large (max 100 MB)')).toBeOnTheScreen();
  expect(screen.getByText('b.mov')).toBeOnTheScreen();
});

it('removes a problem when it is dismissed', async () => {
  await pickFromLibrary([buildPickedFile('a.zip')]);

  await pressButton('Dismiss');

  expect(screen.queryByText('a.zip')).toBeNull();
});

it('attaches at most 10 files', async () => {
  await pickFromLibrary(Array.from({ length: 12 }, (_, index) => buildPickedFile(`${index}.jpg`)));

  expect(listRemoveButtons()).toHaveLength(10);
  expect(screen.getByText('10.jpg, 11.jpg')).toBeOnTheScreen();
});

it('limits the next selection to the remaining count', async () => {
  await pickFromLibrary([buildPickedFile('a.jpg')]);

  await pickFromLibrary({ status: 'cancelled' });

  expect(services.libraryPicker.lastMaxFileCount).toBe(9);
});

it('deletes the local copy of a removed file', async () => {
  await pickFromLibrary([buildPickedFile('a.jpg')]);

  await pressButton('Remove a.jpg');

  expect(services.files.deletedPaths).toEqual([services.files.importedPaths[0]]);
});

it('offers the system settings when photo access is denied', async () => {
  await pickFromLibrary({ status: 'denied' });

  await pressButton('Open Settings');

  expect(services.links.hasOpenedSettings).toBe(true);
});

it('explains a picker failure', async () => {
  await pickFromLibrary(new Error('errorCode=others'));

  expect(screen.getByText("Couldn't open your selection")).toBeOnTheScreen();
});
