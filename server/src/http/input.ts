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
