import { flagField, passwordChangeSchema, shape, signInSchema, signUpSchema, validate } from '@fire/core';
import type { FastifyPluginAsync } from 'fastify';
import { objectIn, queryAndBody } from '../http/input';
import type { Services } from '../services';
import { deleteUserData } from './deletion';
import { changePassword, signIn, signUp } from './logins';
import { endSession } from './sessions';

const deletionSchema = shape({ closeLogin: flagField().default(false) });

/** The only calls that need no token. */
export const signInRoutes: FastifyPluginAsync<Services> = async (app, services) => {
  app.post('/auth/sign-up', ({ body, ip }) => signUp(services, validate(signUpSchema, objectIn(body)), ip));
  app.post('/auth/sign-in', ({ body, ip }) => signIn(services, validate(signInSchema, objectIn(body)), ip));
};

export const loginRoutes: FastifyPluginAsync<Services> = async (app, services) => {
  app.post('/auth/sign-out', async ({ user }, reply) => {
    await endSession(services.db, user);
    return reply.code(204).send();
  });

  app.post('/auth/password', async ({ user, body, ip }, reply) => {
    await changePassword(services, user, validate(passwordChangeSchema, objectIn(body)), ip);
    return reply.code(204).send();
  });

  app.delete('/me', async (request, reply) => {
    await deleteUserData(services.db, request.user, validate(deletionSchema, queryAndBody(request)));
    return reply.code(204).send();
  });
};
