import { statfs } from 'node:fs/promises';
import { z } from 'zod';
import { readEpoch } from '../database/epoch.js';
import { storageFaultOf } from './errors.js';

const LEAST_FREE_BYTES = 1024 * 1024;
export const FAULT_REMEMBERED_MS = 30_000;

const status = (...values) => z.object({ status: z.enum(values) });
const response = { 200: status('ok'), 503: status('diskFull', 'diskError', 'noDatabase') };

/** `GET /health`. A quota, or PostgreSQL's own disk, shows only in the writes that fail. */
export function addHealthCheck(app) {
  let lastFault = null;
  app.addHook('onError', async (request, reply, error) => {
    const fault = storageFaultOf(error);
    if (fault?.startsWith('disk')) lastFault = { fault, until: app.now() + FAULT_REMEMBERED_MS };
  });

  async function findFault(log) {
    const failWith = (fault) => (error) => {
      log.error({ err: error }, 'health check failed');
      return fault;
    };
    const checkRoom = ({ bavail, bsize }) => bavail * bsize < LEAST_FREE_BYTES && 'diskFull';
    const present =
      (await statfs(app.settings.dataDir).then(checkRoom, failWith('diskError'))) ||
      (await readEpoch(app.db).then(() => false, failWith('noDatabase')));
    // A fault that can be seen here is over as soon as it no longer is.
    if (present) lastFault = null;
    return present || (lastFault?.until > app.now() && lastFault.fault);
  }

  app.get('/health', { schema: { response } }, async ({ log }, reply) => {
    const fault = await findFault(log);
    return reply.code(fault ? 503 : 200).send({ status: fault || 'ok' });
  });
}
