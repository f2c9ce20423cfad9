import compress from '@fastify/compress';
import { LIMITS } from '@fire/core';
import Fastify, { LogController, type FastifyInstance, type FastifyPluginAsync, type RouteOptions } from 'fastify';
import { loginRoutes, signInRoutes } from './auth/routes';
import { requireSignIn } from './auth/sessions';
import { exportRoutes } from './exports/routes';
import { answerError, refuse } from './http/errors';
import { requirePlainInput } from './http/input';
import { logAnswer, loggerOptions, type LogStream } from './http/logging';
import { addProtections } from './http/protections';
import { webApp } from './http/webApp';
import { importRoutes } from './imports/routes';
import { marketRoutes } from './market/routes';
import { recordRoutes } from './records/restRoutes';
import { syncRoutes } from './records/syncRoutes';
import type { Services } from './services';

export interface ServerOptions {
  /** The folder of the exported web app. */
  webRoot: string;
  tls?: { cert: Buffer; key: Buffer };
  logStream?: LogStream;
  /** Told of every route as it is added. */
  onRoute?: (route: RouteOptions) => void;
}

const PRIVATE_ROUTES = [loginRoutes, recordRoutes, syncRoutes, marketRoutes, importRoutes, exportRoutes];

/** Everything registered here has a `request.user`, checked before any body is read. */
const privateApi: FastifyPluginAsync<Services> = async (app, services) => {
  requireSignIn(app, services);
  for (const routes of PRIVATE_ROUTES) await app.register(routes, services);
};

/** Many clients send a JSON content type with every call, also with those that have no body. */
function acceptEmptyJson(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
}

export async function buildServer(services: Services, options: ServerOptions): Promise<FastifyInstance> {
  const { settings } = services;
  const app: FastifyInstance = Fastify({
    https: options.tls ? { ...options.tls, minVersion: 'TLSv1.2' } : null,
    trustProxy: settings.tlsProxies.length > 0 && settings.tlsProxies,
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: 300_000,
    routerOptions: { maxParamLength: 2000 },
    logger: loggerOptions(settings, options.logStream ?? process.stderr),
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: answerError,
  });
  if (options.onRoute) app.addHook('onRoute', options.onRoute);
  app.addHook('preValidation', requirePlainInput);
  if (settings.logLevel === 'info') app.addHook('onResponse', logAnswer);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(refuse('notFound')));
  acceptEmptyJson(app);
  await addProtections(app, settings);
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 8192,
    customTypes: /^font\/ttf/,
    globalDecompression: false,
  });

  app.get('/health', (_request, reply) => reply.code(204).send());
  for (const path of ['/', '/app']) app.get(path, (_request, reply) => reply.redirect('/app/'));
  await app.register(webApp, { prefix: '/app', root: options.webRoot });
  await app.register(signInRoutes, services);
  await app.register(privateApi, services);
  return app;
}
