import { parseJson } from '../rules/json.js';
import { Refusal } from '../rules/Refusal.js';
import { MINUTE } from '../rules/time.js';
import { createTransport, toRefusal } from './createTransport.js';

const LONGEST_TRANSFER = 15 * MINUTE;

/** The server's media calls. `files` moves the bytes, so that on a phone they never enter JavaScript. */
export function createMediaApi({ baseUrl, getToken, files }) {
  const { send, root } = createTransport({ baseUrl, getToken });

  /** Calls `work(url, { headers, signal })`, and gives up on a transfer that has stalled. */
  async function transfer(id, signal, work) {
    const url = `${root}/media/files/${encodeURIComponent(id)}`;
    const headers = { Authorization: `Bearer ${await getToken()}` };
    const ending = new AbortController();
    const end = () => ending.abort();
    const timer = setTimeout(end, LONGEST_TRANSFER);
    if (signal.aborted) end();
    signal.addEventListener('abort', end);
    try {
      return await work(url, { headers, signal: ending.signal });
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
    }
  }

  return {
    reconcile: (options) => send({ method: 'POST', path: '/media/reconcile', body: {} }, options),
    lookUp: (ids, options) =>
      send({ method: 'POST', path: '/media/lookup', body: { ids } }, options),

    upload: ({ id, name }, { signal }) =>
      transfer(id, signal, async (url, request) => {
        const headers = { ...request.headers, 'Content-Type': 'application/octet-stream' };
        const reply = await files.upload(name, url, { ...request, headers });
        if (reply.status !== 204) throw toRefusal(reply.status, parseJson(reply.body));
      }),

    download: ({ id, name, bytes }, { signal }) =>
      transfer(id, signal, async (url, request) => {
        // A hotel's sign-in page answers 200 too.
        if ((await files.download(name, url, request)) !== bytes) throw new Refusal('offline');
      }),
  };
}
