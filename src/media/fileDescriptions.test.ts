import { formatFileSize } from './fileDescriptions';
import { MEGABYTE } from './fileFormats';

it.each([
  [19, '1 KB'],
  [182 * 1024, '182 KB'],
  [MEGABYTE - 1, '1 MB'],
  [3.44 * MEGABYTE, '3.4 MB'],
  [25.6 * MEGABYTE, '26 MB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
