import { LIMITS } from '@fire/core';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { bytesOf, pickFiles, saveTextFile } from '../src/services/files';

const mockDisk = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...parts: string[]) {
    const uri = parts.join('/');
    return {
      uri,
      create: () => mockDisk.set(uri, ''),
      write: (text: string) => mockDisk.set(uri, text),
      bytes: async () => Uint8Array.from(mockDisk.get(uri)!, (letter) => letter.charCodeAt(0)),
    };
  },
}));

async function pick(asset: object) {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] } as any);
  return (await pickFiles(false))[0]!;
}

test('a picked file is read as bytes, and backing out picks none', async () => {
  mockDisk.set('file:///cache/a', 'ab');
  expect([...(await bytesOf(await pick({ name: 'a.csv', size: 2, uri: 'file:///cache/a' })))]).toEqual([97, 98]);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFiles(true)).toEqual([]);
});

test('a file that is too large or gone is refused with its cause', async () => {
  const gone = { name: 'a.csv', uri: 'file:///cache/gone' };
  await expect(bytesOf(await pick({ ...gone, size: LIMITS.uploadBytes + 1 }))).rejects.toThrow('20 MB');
  await expect(bytesOf(await pick(gone))).rejects.toThrow('cannot be opened');
});

test('an export is written and handed to the share sheet, whose failure is told', async () => {
  jest.mocked(shareAsync).mockResolvedValueOnce().mockRejectedValueOnce(new Error('No activity'));
  await saveTextFile('all.json', '{}');
  expect(mockDisk.get('file:///cache/all.json')).toBe('{}');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/all.json',
    expect.objectContaining({ mimeType: 'application/json' }),
  );
  await expect(saveTextFile('a.csv', '')).rejects.toThrow('cannot be saved or shared');
});
