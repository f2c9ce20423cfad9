import { isSet, latestDayOnEarth, LIMITS, parseAnswers, validate, type Answers, type FileReport } from '@fire/core';
import type { FastifyPluginAsync, FastifyRequest } from 'fastify';
import type { User } from '../auth/sessions';
import { objectIn } from '../http/input';
import { idSchema } from '../records/inputs';
import type { Services } from '../services';
import { importMarket } from './market';
import { recentImports, undoImport } from './pastImports';
import { isRefused, refusalIn, withAdvice } from './refusal';
import { importTransactions } from './transactions';
import { uploadLine } from './uploadLine';

const UNPROCESSABLE = 422;

export const importRoutes: FastifyPluginAsync<Services> = async (app, services) => {
  // The body is the file, whatever it is labelled: curl calls everything a form.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  const answersOf = (request: FastifyRequest) => {
    const query = objectIn(request.query);
    // A bare `?dryRun` must never save.
    const dryRun = query.dryRun === '' ? 'true' : query.dryRun;
    return parseAnswers({ ...query, dryRun }, { latestDay: latestDayOnEarth(services.now()) });
  };

  const inTurn = uploadLine();
  const upload = (path: string, run: (user: User, bytes: Buffer, answers: Answers) => Promise<FileReport>) =>
    app.post<{ Body?: Buffer }>(path, { bodyLimit: LIMITS.uploadBytes }, async (request, reply) => {
      const answers = answersOf(request);
      const { user, body = Buffer.alloc(0), socket } = request;
      // The app drops a preview as soon as it asks for the next.
      const read = await inTurn(user.id, body.length, async () => !socket.destroyed && run(user, body, answers));
      if (!read) return reply.code(204).send();
      const report = withAdvice(read, (option) => `${option}=`);
      const isPreview = isSet(answers.dryRun) && isSet(answers.skipErrors);
      if (isPreview || !isRefused(report, answers)) return report;
      return reply.code(UNPROCESSABLE).send({ ...refusalIn(report), ...report });
    });

  upload('/imports/transactions', (user, bytes, answers) => importTransactions(services, user, bytes, answers));
  upload('/imports/market', (user, bytes, answers) => importMarket(services, bytes, answers, user));

  app.get('/imports', async ({ user }) => ({ items: await recentImports(services.db, user.id) }));
  app.delete('/imports/:id', async ({ user, params }) => ({
    removed: await undoImport(services.db, user, validate(idSchema, params).id),
  }));
};
