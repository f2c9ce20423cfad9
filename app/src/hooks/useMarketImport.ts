import { hintsInFileName, wellKnownInstrument, type Answers, type MarketReport, type Problem } from '@fire/core';
import { useState } from 'react';
import { uploadMarketFile } from '../services/api/files';
import { bytesOf, pickFiles, type PickedFile } from '../services/files';
import { symbolsOf } from '../services/market/figures';
import { attempt } from '../services/outcome';
import { useLedger } from './usePortfolio';
import { newId } from './useSave';
import { useServer } from './useServer';

export interface MarketUpload {
  id: string;
  file: PickedFile;
  answers: Answers;
  /** What stands in each question's field: at first from the file's name, or from the screen that led here. */
  drafts: Answers;
  /** While it waits or is under way: the part that has been sent. */
  sent?: number;
  report?: MarketReport;
  stored?: boolean;
  problem?: Problem;
}

/** The answer that a waiting file would be sent with, if its field is filled in. */
function draftedAnswer({ sent, stored, report, drafts }: MarketUpload): Answers | undefined {
  const question = sent === undefined && !stored ? report?.questions[0] : undefined;
  const text = question?.open && drafts[question.option]?.trim();
  return text ? { [question.option]: text } : undefined;
}

/** Any number of market files, each stored as soon as nothing about it is left to ask. */
export function useMarketImport(expected: Answers) {
  const { api, sync, refresh } = useServer();
  const held = symbolsOf(useLedger());
  const [uploads, setUploads] = useState<readonly MarketUpload[]>([]);
  const [problem, setProblem] = useState<Problem>();

  const update = (id: string, change: Partial<MarketUpload>) =>
    setUploads((all) => all.map((upload) => (upload.id === id ? { ...upload, ...change } : upload)));

  async function send({ id, file }: MarketUpload, answers: Answers) {
    update(id, { answers, sent: 0, problem: undefined });
    // The last progress event can come after the answer.
    const onUploadProgress = (sent: number) =>
      setUploads((all) =>
        all.map((upload) => (upload.id === id && upload.sent !== undefined ? { ...upload, sent } : upload)),
      );
    const outcome = await attempt(async () => {
      const bytes = await bytesOf(file);
      // The user's trades tell the server which currency a symbol is in.
      await sync();
      return uploadMarketFile(api, bytes, answers, { onUploadProgress });
    });
    if (!outcome.ok) return update(id, { sent: undefined, report: undefined, problem: outcome.problem });
    update(id, { sent: undefined, report: outcome.report, stored: outcome.stored });
    if (outcome.stored) void refresh();
  }

  function uploadOf(file: PickedFile): MarketUpload {
    const named = hintsInFileName(file.name, (symbol) => held.includes(symbol) || !!wellKnownInstrument(symbol));
    const drafts = { ...expected, date: named.date, symbol: named.symbol ?? expected.symbol };
    return { id: newId(), file, answers: {}, drafts, sent: 0 };
  }

  const answer = (upload: MarketUpload, changed?: Answers) => send(upload, { ...upload.answers, ...changed });
  const ready = uploads.filter(draftedAnswer);

  return {
    uploads,
    readyCount: ready.length,
    isUnfinished: uploads.some(
      ({ sent, stored, report }) => sent !== undefined || (!stored && !!report?.questions.length),
    ),
    held,
    problem,
    async pick() {
      const picked = await attempt(async () => ({ files: await pickFiles(true) }));
      setProblem(picked.ok ? undefined : picked.problem);
      const added = picked.ok ? picked.files.map(uploadOf) : [];
      setUploads((all) => [...added, ...all]);
      for (const upload of added) await send(upload, {});
    },
    answer,
    async answerAll() {
      for (const { id } of ready) update(id, { sent: 0 });
      for (const upload of ready) await answer(upload, draftedAnswer(upload));
    },
    redraft: ({ id, drafts }: MarketUpload, changed: Answers) => update(id, { drafts: { ...drafts, ...changed } }),
    startOver: (upload: MarketUpload) => send(upload, {}),
    dismiss: ({ id }: MarketUpload) => setUploads((all) => all.filter((upload) => upload.id !== id)),
  };
}
