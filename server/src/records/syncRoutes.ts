import { validate } from '@fire/core';
import type { FastifyPluginAsync } from 'fastify';
import { objectIn } from '../http/input';
import type { Services } from '../services';
import { applyEdit } from './edit';
import { changesQuerySchema, editSchema } from './inputs';
import { readChanges } from './read';

export const syncRoutes: FastifyPluginAsync<Services> = async (app, services) => {
  app.post('/edits', ({ user, body }) => {
    const { record, ...edit } = objectIn(body);
    const input = record === null ? null : objectIn(record, 'record');
    return applyEdit(services, user, { ...validate(editSchema, edit), input });
  });

  app.get('/changes', ({ user, query }) => {
    const { since, limit } = validate(changesQuerySchema, query);
    return readChanges(services.db, user, since, limit);
  });
};
