import type { FastifyReply, FastifyRequest } from 'fastify';
import { LruMap } from 'toad-cache';

const ANSWERS_KEPT = 4000;
/** Of an answer and its address together, so that the cache stays under about 64 MB. */
const LONGEST_KEPT = 16_000;

/**
 * For what every open app asks each minute and changes about once a day: answers that rest on files alone. The key
 * holds the files' editions, which come with each token check, so no answer is stale, whichever process imported.
 */
export function answerCache(latestDay: () => string) {
  const answers = new LruMap<string>(ANSWERS_KEPT);
  return (answerOf: (request: FastifyRequest) => Promise<unknown>) =>
    async (request: FastifyRequest<{ Querystring: { typed?: unknown } }>, reply: FastifyReply) => {
      const { user, query, url } = request;
      if (query.typed !== 'false') return answerOf(request);
      const key = [user.id, user.ownEdition, user.sharedEdition, latestDay(), url].join();
      let json = answers.get(key);
      if (json === undefined) {
        json = JSON.stringify(await answerOf(request));
        if (key.length + json.length <= LONGEST_KEPT) answers.set(key, json);
      }
      return reply.type('application/json; charset=utf-8').send(json);
    };
}
