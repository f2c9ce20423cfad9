import type { Transaction } from '@fire/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useToast } from '../../contexts/ToastContext';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useProblemText } from '../../hooks/useProblemText';
import { useAppNavigation } from '../../navigation/hooks';

/** Deletes from a list. Where a later sell needs the shares, it offers to open that sell. */
export function useDeleteTransaction() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const textOf = useProblemText();
  const remove = useDeleteWithUndo('transactions', t('transactions.deleted'));
  return useCallback(
    async (transaction: Transaction) => {
      const result = await remove(transaction);
      if (result.ok) return;
      const { problem } = result;
      if (problem.code !== 'laterSellNeedsShares') return toast(textOf(problem));
      const opensSell = await confirm({
        title: t('transactions.cannotDelete'),
        message: textOf(problem),
        confirmLabel: t('transactions.openSell'),
        cancelLabel: t('common.close'),
      });
      if (opensSell) navigate('TransactionEditor', { id: String(problem.params?.id) });
    },
    [remove, confirm, navigate, t, textOf, toast],
  );
}
