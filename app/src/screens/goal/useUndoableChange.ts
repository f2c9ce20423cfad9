import type { GoalTerms } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/common';
import { useGoalChange, type LiveGoal } from '../../hooks/useGoalStanding';
import { useReportRefusal } from '../../hooks/useReportRefusal';

/** Saves a change made outside the editor, and says whether it went through. With a message, it offers Undo. */
export function useUndoableChange(live: LiveGoal) {
  const { t } = useTranslation();
  const toast = useToast();
  const reported = useReportRefusal();
  const { change, restore } = useGoalChange(live);
  return async (terms: Partial<GoalTerms>, message?: string): Promise<boolean> => {
    const saved = reported(await change(terms));
    if (saved && message) toast(message, { label: t('common.undo'), onPress: () => void restore().then(reported) });
    return saved;
  };
}
