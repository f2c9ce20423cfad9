import { csvText, GROWTH_COLUMNS, growthRows, type GrowthReport } from '@fire/core';
import { useToast } from '../contexts/ToastContext';
import { useProblemText } from './useProblemText';
import { useSaveFile } from './useSaveFile';

/** Hands the report's figures to the user as a CSV file. */
export function useGrowthExport() {
  const saveFile = useSaveFile();
  const toast = useToast();
  const textOf = useProblemText();
  return async (report: GrowthReport) => {
    const rows = growthRows(report).map((row) => GROWTH_COLUMNS.map((column) => row[column]));
    const { view, to } = report.period;
    const saved = await saveFile(`growth-${view}-${to}.csv`, csvText([GROWTH_COLUMNS, ...rows]));
    if (!saved.ok) toast(textOf(saved.problem));
  };
}
