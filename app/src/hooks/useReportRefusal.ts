import { useCallback } from 'react';
import { useToast } from '../contexts/ToastContext';
import { useProblemText } from './useProblemText';
import type { Outcome } from './useSave';

/** For a save with no form to show a refusal in: puts its cause in a toast, and says whether the save went through. */
export function useReportRefusal(): (outcome: Outcome) => boolean {
  const toast = useToast();
  const textOf = useProblemText();
  return useCallback(
    (outcome) => {
      if (!outcome.ok) toast(textOf(Object.values(outcome.problem.fields ?? {})[0] ?? outcome.problem));
      return outcome.ok;
    },
    [toast, textOf],
  );
}
