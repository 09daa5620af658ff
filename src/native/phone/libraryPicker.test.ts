import { launchImageLibrary } from 'react-native-image-picker';

import { libraryPicker } from './libraryPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const ASSET = { uri: 'file:///tmp/1.jpg', fileName: 'IMG_1.jpg', type: 'image/jpg', fileSize: 9 };

it('maps an asset to a temporary file', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ ...ASSET, width: 40, height: 30 }] });

  await expect(libraryPicker.pickFiles(10)).resolves.toEqual({
    status: 'picked',
    files: [
      { uri: ASSET.uri, name: 'IMG_1.jpg', mime: 'image/jpg', sizeBytes: 9, width: 40, height: 30 },
    ],
  });
});

it('maps a dimension of 0 to null', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ ...ASSET, width: 0, height: 0 }] });

  const { files } = await libraryPicker.pickFiles(10);

  expect(files[0]).toMatchObject({ width: null, height: null });
});

it('limits the selection and asks for compatible formats', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await libraryPicker.pickFiles(3);

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 3, assetRepresentationMode: 'compatible' })
  );
});

it.each([
  ['cancelled', { didCancel: true }],
  ['denied', { errorCode: 'permission' }],
])('reports the status %s', async (status, response) => {
  launchImageLibrary.mockResolvedValue(response);

  await expect(libraryPicker.pickFiles(10)).resolves.toEqual({ status });
});

it('rejects when the picker cannot load an asset', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

  await expect(libraryPicker.pickFiles(10)).rejects.toThrow('errorCode=others');
});
