import type { Kind } from '@fire/core';
import { useState } from 'react';
import { RecordEditor, type EditorParams } from '../services/sync/recordEditor';
import { useWorkspace } from './useWorkspace';

/** An editor's record as it was on opening, and the ways to save or delete it. */
export function useEditor<K extends Kind>(kind: K, { id, fixEditId }: EditorParams = {}): RecordEditor<K> {
  const workspace = useWorkspace();
  const subject = JSON.stringify([kind, id, fixEditId]);
  const open = () => ({ subject, editor: new RecordEditor(workspace, kind, { id, fixEditId }) });
  const [opened, setOpened] = useState(open);
  if (opened.subject === subject) return opened.editor;
  const reopened = open();
  setOpened(reopened);
  return reopened.editor;
}
