import type { FastifyPluginAsync } from 'fastify';
import type { Services } from '../services';

export const exportRoutes: FastifyPluginAsync<Services> = async () => {};
