import type { Kind, Problem, RecordTypes } from '@fire/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../contexts/ToastContext';
import { useProblemText } from './useProblemText';
import { useSave } from './useSave';

/** Deletes a record and offers to bring it back. Gives the refusal, if there is one, for the caller to show. */
export function useDeleteWithUndo<K extends Kind>(kind: K, deletedMessage: string) {
  const { t } = useTranslation();
  const { put, remove } = useSave();
  const toast = useToast();
  const textOf = useProblemText();
  return useCallback(
    async (record: RecordTypes[K]) => {
      const undo = async () => {
        const restored = await put(kind, record);
        if (!restored.ok) toast(textOf(causeOf(restored.problem)));
      };
      const result = await remove(kind, record.id);
      if (result.ok) toast(deletedMessage, { label: t('common.undo'), onPress: undo });
      return result;
    },
    [kind, deletedMessage, put, remove, t, textOf, toast],
  );
}

const causeOf = (refusal: Problem) => Object.values(refusal.fields ?? {})[0] ?? refusal;
