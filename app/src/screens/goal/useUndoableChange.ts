import type { GoalTerms } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/common';
import { useGoalChange, type LiveGoal } from '../../hooks/useGoalStanding';
import { useProblemText } from '../../hooks/useProblemText';
import type { SaveResult } from '../../hooks/useSave';

/** Saves a change made outside the editor, and says whether it went through. With a message, it offers Undo. */
export function useUndoableChange(live: LiveGoal) {
  const { t } = useTranslation();
  const toast = useToast();
  const textOf = useProblemText();
  const { change, restore } = useGoalChange(live);
  const reported = (result: SaveResult) => {
    if (!result.ok) toast(textOf(Object.values(result.problem.fields ?? {})[0] ?? result.problem));
    return result.ok;
  };
  return async (terms: Partial<GoalTerms>, message?: string): Promise<boolean> => {
    const saved = reported(await change(terms));
    if (saved && message) toast(message, { label: t('common.undo'), onPress: () => void restore().then(reported) });
    return saved;
  };
}
