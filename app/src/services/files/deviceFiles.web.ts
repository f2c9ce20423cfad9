import { getDocumentAsync } from 'expo-document-picker';
import type { DeviceFiles } from './types';

/** The browser may start the download some time after the click. */
const LINK_LIFE_MS = 60_000;

export const deviceFiles: DeviceFiles = {
  async pick(multiple) {
    const { assets } = await getDocumentAsync({ multiple, base64: false });
    return (assets ?? []).map(({ name, size, file }) => ({
      name,
      size,
      read: async () => new Uint8Array(await file!.arrayBuffer()),
    }));
  },
  async save(name, text, mimeType) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS);
  },
};
