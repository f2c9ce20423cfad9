import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../../components/common';
import { useUndoImport } from '../../hooks/usePastImports';
import { useImportText } from './useImportText';

export function useConfirmedUndo() {
  const { t } = useTranslation();
  const text = useImportText();
  const [confirm, toast, undoImport] = [useConfirm(), useToast(), useUndoImport()];
  const [undoing, setUndoing] = useState<string>();
  const [refusal, setRefusal] = useState<string>();

  /** Whether the import was undone. */
  async function undo(id: string): Promise<boolean> {
    const question = { title: t('imports.undo.title'), message: t('imports.undo.message') };
    if (!(await confirm({ ...question, confirmLabel: t('common.undo'), destructive: true }))) return false;
    setUndoing(id);
    const outcome = await undoImport(id);
    setUndoing(undefined);
    setRefusal(outcome.ok ? undefined : text.cause(outcome.problem));
    if (outcome.ok) toast(t('imports.undo.done', text.counted(outcome.removed)));
    return outcome.ok;
  }
  return { undo, undoing, refusal };
}
