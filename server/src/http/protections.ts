import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { isLoopback, type Settings } from '../settings';
import { refuse } from './errors';

const CONTENT_SECURITY_POLICY = {
  'default-src': ["'none'"],
  'script-src': ["'self'"],
  // react-native-web and expo-font write style elements as they run, and can take no nonce.
  'style-src': ["'self'", "'unsafe-inline'"],
  'style-src-attr': ["'none'"],
  'img-src': ["'self'", 'data:'],
  'font-src': ["'self'"],
  'manifest-src': ["'self'"],
  // The sign-in screen takes another server's address: any over TLS, or one on the same machine.
  'connect-src': ["'self'", 'https:', 'http://127.0.0.1:*', 'http://localhost:*'],
  'base-uri': ["'none'"],
  'form-action': ["'none'"],
  'frame-ancestors': ["'none'"],
};

const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export async function addProtections(app: FastifyInstance, settings: Settings): Promise<void> {
  const behindProxy = settings.tlsProxies.length > 0;
  // Fastify's plugin for helmet would parse these options again for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    strictTransportSecurity: (behindProxy || settings.tls !== undefined) && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
  await app.register(cors, {
    origin: [LOOPBACK_ORIGIN, ...settings.allowedOrigins],
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['content-disposition', 'retry-after'],
    maxAge: 7200,
  });
  if (!behindProxy) return;
  // A caller that goes round the proxy, or reaches it over plain http, is not served. A balancer's probe is.
  app.addHook('onRequest', async ({ protocol, ip, routeOptions }) => {
    if (protocol !== 'https' && !isLoopback(ip) && routeOptions.url !== '/health') throw refuse('tlsRequired');
  });
}
