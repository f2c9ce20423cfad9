import type { Answers, MarketReport, PastImport, TransactionReport } from '@fire/core';
import { ApiError, type Api, type ApiRequest } from './client';

type Transfer = Pick<ApiRequest, 'signal' | 'onUploadProgress'>;

/** 20 MB over a slow mobile link. */
const FILE_TIMEOUT_MS = 300_000;

const hasReport = (body: unknown) => typeof body === 'object' && body !== null && 'questions' in body;

export function uploadTransactions(api: Api, body: Uint8Array, query: Answers, transfer?: Transfer) {
  const request = { method: 'POST', path: '/imports/transactions', query, body } as const;
  return api.call<TransactionReport>({ ...request, timeoutMs: FILE_TIMEOUT_MS, ...transfer });
}

/** A file refused for its rows or an open question still has a report, which says why. */
export async function uploadMarketFile(api: Api, body: Uint8Array, query: Answers, transfer?: Transfer) {
  const request = { method: 'POST', path: '/imports/market', query, body } as const;
  try {
    return {
      stored: true,
      report: await api.call<MarketReport>({ ...request, timeoutMs: FILE_TIMEOUT_MS, ...transfer }),
    };
  } catch (error) {
    if (error instanceof ApiError && hasReport(error.body))
      return { stored: false, report: error.body as MarketReport };
    throw error;
  }
}

export async function fetchPastImports(api: Api): Promise<PastImport[]> {
  return (await api.call<{ items: PastImport[] }>({ path: '/imports' })).items;
}

export function undoImport(api: Api, id: string) {
  const path = `/imports/${encodeURIComponent(id)}`;
  return api.call<{ removed: number }>({ method: 'DELETE', path, timeoutMs: FILE_TIMEOUT_MS });
}

export function fetchEverything(api: Api): Promise<string> {
  return api.call<string>({ path: '/exports/everything.json', responseType: 'text', timeoutMs: FILE_TIMEOUT_MS });
}
