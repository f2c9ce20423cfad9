import { isProblem, problem, ProblemError, type Problem } from '@fire/core';
import axios, { isAxiosError } from 'axios';

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: object;
  /** Sent as JSON, unless it is bytes. */
  body?: unknown;
  responseType?: 'json' | 'text' | 'arraybuffer';
  /** 0 waits without limit. */
  timeoutMs?: number;
  signal?: AbortSignal;
  onUploadProgress?(fraction: number): void;
}

export interface Api {
  /** Rejects with an ApiError. */
  call<T>(request: ApiRequest): Promise<T>;
}

function problemOfAnswer(status: number | undefined, body: unknown): Problem {
  if (isProblem(body)) return body;
  if (status === 401) return problem('notSignedIn');
  // A 5xx without our error body comes from a proxy that could not reach the server.
  return status === undefined || status >= 500 ? problem('unreachable') : problem('unknownAnswer', { status });
}

export class ApiError extends ProblemError {
  constructor(
    /** Undefined where no answer came. */
    readonly status?: number,
    readonly body?: unknown,
  ) {
    super(problemOfAnswer(status, body));
  }

  /** The server read the request and turned it down, so sending it again would not help. */
  get isRefusal(): boolean {
    const { status = 0 } = this;
    return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
  }
}

const TIMEOUT_MS = 15_000;

const isBytes = (body: unknown) => body instanceof ArrayBuffer || ArrayBuffer.isView(body) || body instanceof Blob;

/** axios sends the whole buffer behind a view, which may be more than the view's bytes. */
const sendable = (body: unknown) => (body instanceof Uint8Array ? new Uint8Array(body).buffer : body);

/** An error's body is JSON even where the call asked for text or bytes. */
function errorBody(data: unknown): unknown {
  const text = data instanceof ArrayBuffer || data instanceof Uint8Array ? new TextDecoder().decode(data) : data;
  if (typeof text !== 'string') return text;
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

export function connectOverHttp(address: string, token?: string): Api {
  const http = axios.create({ baseURL: address, headers: token ? { Authorization: `Bearer ${token}` } : {} });
  return {
    async call<T>({ method = 'GET', path, query, body, timeoutMs, onUploadProgress, ...options }: ApiRequest) {
      const contentType = isBytes(body) ? 'application/octet-stream' : 'application/json';
      try {
        const answer = await http.request<T>({
          ...options,
          method,
          url: path,
          params: query,
          data: sendable(body),
          headers: { 'Content-Type': body === undefined ? false : contentType },
          timeout: timeoutMs ?? TIMEOUT_MS,
          onUploadProgress: onUploadProgress && (({ progress = 0 }) => onUploadProgress(progress)),
        });
        return answer.data;
      } catch (error) {
        if (!isAxiosError(error)) throw error;
        throw new ApiError(error.response?.status || undefined, errorBody(error.response?.data));
      }
    },
  };
}
