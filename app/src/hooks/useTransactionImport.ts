import type { Answers, Problem, Question, TransactionReport } from '@fire/core';
import { useEffect, useRef, useState } from 'react';
import { uploadTransactions } from '../services/api/files';
import { bytesOf, pastedFile, pickFiles, type PickedFile } from '../services/files';
import { attempt } from '../services/outcome';
import { newId } from './useSave';
import { useServer } from './useServer';

export interface ImportProgress {
  stage: 'sending' | 'checking' | 'saving' | 'syncing';
  fraction: number;
  /** Rows are being saved, which cannot be called off. */
  committed: boolean;
}

export interface TransactionImport {
  file?: PickedFile;
  answers: Answers;
  /** Every question that the file has raised, so that an answered one can be changed. */
  questions: readonly Question[];
  preview?: TransactionReport;
  saved?: TransactionReport;
  progress?: ImportProgress;
  problem?: Problem;
}

const START: TransactionImport = { answers: {}, questions: [] };
const SENT = 0.5;
const SAVED = 0.85;
/** Characters that the server keeps of a file's name. */
const NAME_LENGTH = 120;

function withQuestions(known: readonly Question[], asked: readonly Question[], answers: Answers): Question[] {
  const standing = known.filter(({ option }) => answers[option] || asked.some((again) => again.option === option));
  return [...new Map([...standing, ...asked].map((question) => [question.option, question])).values()];
}

/** From picking a file, through the server's previews, to saving exactly what the last one showed. */
export function useTransactionImport() {
  const { api, sync, refresh } = useServer();
  const [state, setState] = useState(START);
  const running = useRef<AbortController>(undefined);
  /** One id for each preview, so that saving again after a lost answer cannot import twice. */
  const importId = useRef('');
  useEffect(() => () => running.current?.abort(), []);

  const update = (change: Partial<TransactionImport>) => setState((current) => ({ ...current, ...change }));

  function send(file: PickedFile, query: Answers, then: ImportProgress['stage'], signal?: AbortSignal) {
    // The last progress event can come after the answer.
    let over = false;
    const onUploadProgress = (sent: number) => {
      const stage = sent < 1 ? 'sending' : then;
      if (!over && !signal?.aborted) update({ progress: { stage, fraction: sent * SENT, committed: !signal } });
    };
    onUploadProgress(0);
    return attempt(async () => {
      const bytes = await bytesOf(file);
      await sync();
      return { report: await uploadTransactions(api, bytes, query, { signal, onUploadProgress }) };
    }).finally(() => (over = true));
  }

  async function preview(file: PickedFile, answers: Answers, problem?: Problem) {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    importId.current = newId();
    update({ file, answers, problem });
    const outcome = await send(file, { ...answers, dryRun: 'true', skipErrors: 'true' }, 'checking', signal);
    if (signal.aborted) return;
    if (!outcome.ok) return update({ progress: undefined, preview: undefined, problem: outcome.problem });
    setState((current) => ({
      ...current,
      progress: undefined,
      preview: outcome.report,
      questions: withQuestions(current.questions, outcome.report.questions, answers),
    }));
  }

  function reset() {
    running.current?.abort();
    setState(START);
  }

  function start(file: PickedFile, answers: Answers = {}) {
    reset();
    return preview(file, answers);
  }

  const { file, answers } = state;
  return {
    ...state,
    reset,
    async pick() {
      const picked = await attempt(async () => ({ files: await pickFiles(false) }));
      if (!picked.ok) update({ problem: picked.problem });
      else if (picked.files[0]) await start(picked.files[0]);
    },
    paste: (name: string, text: string) => start(pastedFile(name, text), { encoding: 'utf-8' }),
    /** An undefined answer is taken back. With none, the same preview is asked for again. */
    answer: (changed: Answers = {}) => file && preview(file, { ...answers, ...changed }),
    async save() {
      if (!file || !state.preview) return;
      update({ problem: undefined });
      const settled = { importId: importId.current, fileName: file.name.slice(0, NAME_LENGTH) };
      const query = { ...answers, ...settled, skipErrors: 'true', expectAdded: String(state.preview.added) };
      const outcome = await send(file, query, 'saving');
      if (!outcome.ok) {
        if (outcome.problem.code === 'previewOutdated') return preview(file, answers, outcome.problem);
        return update({ progress: undefined, problem: outcome.problem });
      }
      update({ progress: { stage: 'syncing', fraction: SAVED, committed: true } });
      await refresh();
      update({ progress: undefined, saved: outcome.report });
    },
  };
}

export type TransactionImporter = ReturnType<typeof useTransactionImport>;
