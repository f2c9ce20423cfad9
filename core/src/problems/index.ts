import { DEVICE_MESSAGES } from './device';
import { FIELD_MESSAGES } from './fields';
import { FILE_MESSAGES } from './files';
import { RECORD_MESSAGES } from './records';
import { SERVER_MESSAGES } from './server';
import { TOOL_MESSAGES } from './tools';

export { DEVICE_MESSAGES, FIELD_MESSAGES, FILE_MESSAGES, RECORD_MESSAGES, SERVER_MESSAGES, TOOL_MESSAGES };

/** The English text of every refusal. The server sends it; the app translates the code. */
export const PROBLEM_MESSAGES = {
  ...FIELD_MESSAGES,
  ...RECORD_MESSAGES,
  ...SERVER_MESSAGES,
  ...FILE_MESSAGES,
  ...TOOL_MESSAGES,
  ...DEVICE_MESSAGES,
} as const;

export type ProblemCode = keyof typeof PROBLEM_MESSAGES;
export type ProblemParams = Record<string, string | number>;

/** A refusal, in the shape of the API's error body. */
export interface Problem {
  code: ProblemCode;
  params?: ProblemParams;
  message: string;
  fields?: Record<string, Problem>;
}

export function problem(code: ProblemCode, params?: ProblemParams): Problem {
  const message = PROBLEM_MESSAGES[code].replace(/{{(\w+)}}/g, (_, name: string) => String(params?.[name]));
  return params ? { code, params, message } : { code, message };
}

/** A refusal that an editor shows beside one field. */
export function fieldProblem(field: string, code: ProblemCode, params?: ProblemParams): Problem {
  const cause = problem(code, params);
  return { ...cause, fields: { [field]: cause } };
}

export function invalidFields(fields: Record<string, Problem>): Problem {
  const message = Object.entries(fields)
    .map(([field, cause]) => `${field}: ${cause.message}`)
    .join(' ');
  return { code: 'invalid', message, fields };
}

export function isProblem(value: unknown): value is Problem {
  return (
    typeof value === 'object' && value !== null && 'code' in value && 'message' in value && !(value instanceof Error)
  );
}

export class ProblemError extends Error {
  constructor(readonly problem: Problem) {
    super(problem.message);
    this.name = 'ProblemError';
  }
}
