import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { File, Paths } from 'expo-file-system';

import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));

beforeEach(() => {
  pick.mockResolvedValue([
    { uri: 'content://drive/1', name: 'Invoice.pdf', type: 'application/pdf', size: null },
  ]);
});

it('copies a content URI and measures the copy', async () => {
  const copy = new File(Paths.cache, 'copy');
  copy.write('12345');
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: copy.uri }]);

  await expect(documentPicker.pickFiles(10)).resolves.toMatchObject({
    status: 'picked',
    files: [{ uri: copy.uri, name: 'Invoice.pdf', mime: 'application/pdf', sizeBytes: 5 }],
  });
});

it('rejects when keepLocalCopy resolves with an error', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'offline' }]);

  await expect(documentPicker.pickFiles(10)).rejects.toThrow('copyError=offline');
});

it('reports a cancellation', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  await expect(documentPicker.pickFiles(10)).resolves.toEqual({ status: 'cancelled' });
});

it('rejects on any other picker error', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(documentPicker.pickFiles(10)).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
