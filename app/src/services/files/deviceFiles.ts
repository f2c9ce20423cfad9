import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DeviceFiles } from './types';

export const deviceFiles: DeviceFiles = {
  async pick(multiple) {
    // Any type: Android's providers label CSV files in too many ways to list.
    const { assets } = await getDocumentAsync({ multiple });
    return (assets ?? []).map(({ name, size, uri }) => ({ name, size, read: () => new File(uri).bytes() }));
  },
  async save(name, text, mimeType) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
