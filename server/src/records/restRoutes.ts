import { randomUUID } from 'node:crypto';
import { KIND_NAMES, KINDS, SINGLETON_ID, validate, type Kind, type StoredChange } from '@fire/core';
import type { FastifyInstance, FastifyPluginAsync, FastifyRequest } from 'fastify';
import { refuse } from '../http/errors';
import { objectIn, queryAndBody } from '../http/input';
import type { Services } from '../services';
import { applyEdit } from './edit';
import { editOptionsSchema, idSchema, pageQuerySchema, snapshotQuerySchema } from './inputs';
import { readPage, readRow } from './read';

const itemOf = (userId: string, { record, revision }: StoredChange) => ({ ...record, userId, revision });

function addRoutesOf(kind: Kind, app: FastifyInstance, services: Services) {
  const { singleton } = KINDS[kind];
  const rowPath = singleton ? `/${kind}` : `/${kind}/:id`;
  const idIn = ({ params }: FastifyRequest) => (singleton ? SINGLETON_ID : validate(idSchema, params).id);

  /** The edited row, or its tombstone. */
  async function edit(request: FastifyRequest, id: string, input: Record<string, unknown> | null) {
    const options = validate(editOptionsSchema, queryAndBody(request));
    const own = (await applyEdit(services, request.user, { ...options, kind, id, input })).changes.at(-1);
    if (!own) throw refuse('notFound');
    return itemOf(request.user.id, own);
  }

  app.get(rowPath, async (request) => {
    const row = await readRow(services.db, request.user.id, kind, idIn(request));
    if (!row?.record) throw refuse('notFound');
    return itemOf(request.user.id, row);
  });

  app.put(rowPath, (request) => edit(request, idIn(request), objectIn(request.body)));

  app.delete(rowPath, async (request, reply) => {
    await edit(request, idIn(request), null);
    return reply.code(204).send();
  });

  if (singleton) return;

  app.get(`/${kind}`, async ({ user, query }) => {
    const page = validate(kind === 'snapshots' ? snapshotQuerySchema : pageQuerySchema, query);
    const { changes, next } = await readPage(services.db, user.id, kind, page);
    return { items: changes.map((change) => itemOf(user.id, change)), next };
  });

  app.post(`/${kind}`, async (request, reply) => {
    const input = objectIn(request.body);
    const { id } = validate(idSchema, { id: input.id ?? randomUUID() });
    return reply.code(201).send(await edit(request, id, input));
  });
}

export const recordRoutes: FastifyPluginAsync<Services> = async (app, services) => {
  for (const kind of KIND_NAMES) addRoutesOf(kind, app, services);
};
