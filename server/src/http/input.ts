import { dayField, flagField, choiceField, invalidFields, problem, ProblemError, shape } from '@fire/core';
import type { FastifyRequest } from 'fastify';

/** A JSON body that must be an object. */
export function objectIn(body: unknown, field = 'body'): Record<string, unknown> {
  if (typeof body === 'object' && body !== null && !Array.isArray(body)) return body as Record<string, unknown>;
  throw new ProblemError(invalidFields({ [field]: problem(body === undefined ? 'required' : 'wrongType') }));
}

export const dayRangeSchema = shape({ from: dayField({ allowFuture: true }), to: dayField({ allowFuture: true }) });

export const rangeQuerySchema = dayRangeSchema.shape({ lastOf: choiceField(['month']), lead: flagField() });

/** Options may come in either place, since not every client can send a body with DELETE. */
export function queryAndBody({ query, body }: FastifyRequest): Record<string, unknown> {
  return { ...objectIn(query), ...objectIn(body ?? {}) };
}

const DEEPEST_JSON = 32;

/** Validation turns values into text and looks fields up by name, which these two shapes would make throw. */
function oddityIn(value: unknown, depth = 0): string | undefined {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return undefined;
  if (depth === DEEPEST_JSON) return `it is nested more than ${DEEPEST_JSON} deep.`;
  for (const [name, inner] of Object.entries(value)) {
    const oddity = name in Object.prototype ? `"${name}" cannot name a field.` : oddityIn(inner, depth + 1);
    if (oddity) return oddity;
  }
  return undefined;
}

export async function requirePlainInput({ query, body }: FastifyRequest): Promise<void> {
  const reason = oddityIn(query) ?? oddityIn(body);
  if (reason) throw new ProblemError(problem('badRequest', { reason }));
}
