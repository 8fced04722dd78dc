import { requireSameProtocol } from '../../src/rules/sync/protocol.js';
import { syncReply, syncRequest } from '../../src/rules/sync/syncSchemas.js';
import { SYNC_PROTOCOL } from '../../src/rules/sync/tables.js';
import { ACCOUNT_ROW_LIMITS } from './allowance.js';
import { answerSync } from './answerSync.js';
import { rowStore } from './rowStore.js';

export async function syncRoutes(app) {
  const limits = { ...ACCOUNT_ROW_LIMITS, ...app.settings.accountLimits };
  app.post(
    '/sync',
    {
      schema: {
        summary: 'Push and pull a page of a library’s rows',
        body: syncRequest,
        response: { 200: syncReply },
      },
      preValidation: async ({ body }) =>
        requireSameProtocol({ app: body?.protocol, server: SYNC_PROTOCOL }),
    },
    async ({ userId, body }, reply) => {
      const moment = { now: app.now(), limits };
      const text = await answerSync(rowStore(app.db, userId), body, moment);
      // Without a serializer of its own, the reply gets a charset, which JSON does not have.
      return reply.type('application/json').serializer(String).send(text);
    },
  );
}
