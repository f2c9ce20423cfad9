import { problem, ProblemError, type Problem } from '@fire/core';

export type Outcome<T = object> = ({ ok: true } & T) | { ok: false; problem: Problem };

export function problemOf(error: unknown): Problem {
  return error instanceof ProblemError ? error.problem : problem('unexpected');
}

/** Turns a refusal into a value. Any other error is a fault, and is thrown on. */
export async function attempt<T extends object | void>(task: () => Promise<T>) {
  try {
    return { ...(await task()), ok: true } as Outcome<T extends object ? T : object>;
  } catch (error) {
    if (error instanceof ProblemError) return { ok: false, problem: error.problem } as const;
    throw error;
  }
}
