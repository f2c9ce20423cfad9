import { problem, ProblemError, type Problem, type ProblemCode, type ProblemParams } from '@fire/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const BROKEN_RULE = 422;

const STATUS_OF: Partial<Record<ProblemCode, number>> = {
  invalid: 400,
  malformedJson: 400,
  badRequest: 400,
  notSignedIn: 401,
  wrongCredentials: 401,
  signUpClosed: 403,
  tlsRequired: 403,
  notFound: 404,
  noRate: 404,
  emailTaken: 409,
  dataDeleted: 409,
  staleCopy: 409,
  deletedElsewhere: 409,
  accountGainedTransactions: 409,
  bodyTooLarge: 413,
  tooManyAttempts: 429,
  tooManyUploads: 429,
  serverError: 500,
};

export const refuse = (code: ProblemCode, params?: ProblemParams) => new ProblemError(problem(code, params));

function problemOf(error: FastifyError, request: FastifyRequest): Problem {
  if (error instanceof ProblemError) return error.problem;
  switch (error.code) {
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
      return problem('malformedJson');
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return problem('bodyTooLarge', { megabytes: request.routeOptions.bodyLimit / 2 ** 20 });
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return problem('badRequest', { reason: 'send the body with Content-Type: application/json.' });
    default:
      return (error.statusCode ?? 500) < 500
        ? problem('badRequest', { reason: error.message })
        : problem('serverError');
  }
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const answer = problemOf(error, request);
  if (answer.code === 'serverError') request.log.error({ err: error, route: request.routeOptions.url }, 'failed');
  if (answer.code === 'tooManyAttempts') reply.header('retry-after', answer.params?.seconds);
  reply.code(STATUS_OF[answer.code] ?? BROKEN_RULE).send(answer);
}
