import { LIMITS, problem, ProblemError, type ProblemCode } from '@fire/core';
import { deviceFiles } from './deviceFiles';
import type { PickedFile } from './types';

export type { PickedFile };

const failingWith = (code: ProblemCode) => () => Promise.reject(new ProblemError(problem(code)));

export const pickFiles = (multiple: boolean) => deviceFiles.pick(multiple).catch(failingWith('fileNotOpened'));

export const pastedFile = (name: string, text: string): PickedFile => ({
  name,
  read: async () => new TextEncoder().encode(text),
});

/** Refuses a file that the server would, before reading or sending it. */
export async function bytesOf(file: PickedFile): Promise<Uint8Array> {
  if ((file.size ?? 0) > LIMITS.uploadBytes) {
    throw new ProblemError(problem('fileTooLarge', { megabytes: LIMITS.uploadBytes / 2 ** 20 }));
  }
  return file.read().catch(failingWith('fileNotOpened'));
}

export function saveTextFile(name: string, text: string): Promise<void> {
  const mimeType = name.endsWith('.json') ? 'application/json' : 'text/csv';
  return deviceFiles.save(name, text, mimeType).catch(failingWith('fileNotSaved'));
}
