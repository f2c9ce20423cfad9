import staticFiles from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { refuse } from './errors';

const FILE_ADDRESS = /^[^?]*\.(js|css|map|json|png|ico|svg|ttf|otf|woff2?)(\?|$)/;
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** The exported web app. An address that names no file is one of the app's own screens. */
export const webApp: FastifyPluginAsync<{ root: string }> = async (app, { root }) => {
  await app.register(staticFiles, {
    root,
    cacheControl: false,
    // Both come from a file's size and time, which a packaged index.html can keep from one version to the next.
    etag: false,
    lastModified: false,
    setHeaders: (response, path) =>
      response.setHeader('cache-control', NAMED_BY_CONTENT.test(path) ? 'max-age=31536000, immutable' : 'no-cache'),
  });
  app.setNotFoundHandler((request, reply) => {
    if (!['GET', 'HEAD'].includes(request.method) || FILE_ADDRESS.test(request.url)) throw refuse('notFound');
    return reply.sendFile('index.html');
  });
};
