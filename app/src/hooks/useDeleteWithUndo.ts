import type { Kind, RecordTypes } from '@fire/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../contexts/ToastContext';
import { useReportRefusal } from './useReportRefusal';
import { useSave } from './useSave';

/** Deletes a record and offers to bring it back. Gives the refusal, if there is one, for the caller to show. */
export function useDeleteWithUndo<K extends Kind>(kind: K, deletedMessage: string) {
  const { t } = useTranslation();
  const { put, remove } = useSave();
  const toast = useToast();
  const report = useReportRefusal();
  return useCallback(
    async (record: RecordTypes[K]) => {
      const result = await remove(kind, record.id);
      if (result.ok) toast(deletedMessage, { label: t('common.undo'), onPress: () => put(kind, record).then(report) });
      return result;
    },
    [kind, deletedMessage, put, remove, t, report, toast],
  );
}
