import { transactionsCsv } from '@fire/core';
import { fetchEverything } from '../services/api/files';
import { saveTextFile } from '../services/files';
import { attempt } from '../services/outcome';
import { useRecordSet } from './useRecords';
import { useServer } from './useServer';
import { useToday } from './useToday';

const letScreenDraw = () => new Promise<void>((resume) => setTimeout(resume));

export function useExports() {
  const { api, sync } = useServer();
  const records = useRecordSet();
  const today = useToday();
  return {
    /** Made on the device, so it works offline and includes unsent edits. */
    transactions: () =>
      attempt(async () => saveTextFile(`transactions-${today}.csv`, await transactionsCsv(records, letScreenDraw))),
    everything: () =>
      attempt(async () => {
        await sync();
        await saveTextFile(`fire-asset-tracker-${today}.json`, await fetchEverything(api));
      }),
  };
}
