import { saveTextFile } from '../services/files';
import { attempt, type Outcome } from '../services/outcome';

const saveFile = (name: string, text: string): Promise<Outcome> => attempt(() => saveTextFile(name, text));

/** Hands a .csv or .json file to the user: the share sheet on a phone, a download in a browser. */
export function useSaveFile() {
  return saveFile;
}
