import type { FastifyError, FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

export interface LogStream {
  write(line: string): void;
}

/** An error's message and properties can quote a user's values, as PostgreSQL's do. Its kind and place cannot. */
function errorWithoutValues({ name, code, message, stack = '' }: FastifyError) {
  const frames = stack.replace(message, '').split('\n');
  return { type: name, message: code ?? '', stack: frames.filter((line) => /^\s+at /.test(line)).join('\n') };
}

export function loggerOptions({ logLevel }: Settings, stream: LogStream): FastifyServerOptions['logger'] {
  return { level: logLevel, stream, serializers: { err: errorWithoutValues, req: ({ method }) => ({ method }) } };
}

/** The route's pattern stands in for the address, whose ids and symbols tell what a user holds. */
export async function logAnswer(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const { method, routeOptions } = request;
  request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) });
}
