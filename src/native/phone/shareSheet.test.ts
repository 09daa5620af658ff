import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { id: 'media-1', url: 'https://api.example.com/1', name: 'a.txt', mime: 'text/plain' };
const DIRECTORY_URI = `${Paths.cache.uri}downloads/media-1/`;

beforeEach(() => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => file);
});

it('shares a copy in the cache directory and accepts a dismissal', async () => {
  await shareSheet.shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith({
    url: `${DIRECTORY_URI}a.txt`,
    type: 'text/plain',
    failOnCancel: false,
  });
});

it.each([
  ['path separators', '../../a.txt', '.._.._a.txt'],
  ['URI delimiters', '#1 [50%].txt', '_1 _50__.txt'],
  ['more than 255 bytes', `${'鉢'.repeat(200)}.txt`, `${'鉢'.repeat(59)}.txt`],
])('stores a name with %s as a valid file name', async (_case, name, expectedName) => {
  await shareSheet.shareFile({ ...FILE, name });

  expect(decodeURI(Share.open.mock.calls[0][0].url)).toBe(DIRECTORY_URI + expectedName);
});

it('opens no share sheet when the download fails', async () => {
  File.downloadFileAsync.mockRejectedValue(new Error('status 404'));

  await expect(shareSheet.shareFile(FILE)).rejects.toThrow('status 404');

  expect(Share.open).not.toHaveBeenCalled();
});
