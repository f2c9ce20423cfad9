import type { FastifyPluginAsync } from 'fastify';
import type { Services } from '../services';

export const importRoutes: FastifyPluginAsync<Services> = async () => {};
