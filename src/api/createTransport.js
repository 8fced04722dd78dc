import { Refusal } from '../rules/Refusal.js';

const TIMEOUT_MS = 20_000;

const isObject = (data) => typeof data === 'object' && data !== null;

export function toRefusal(status, data) {
  const { code, details } = isObject(data) ? data : {};
  if (typeof code === 'string' && isObject(details)) return new Refusal(code, details);
  // No answer, or one from something in between, such as a proxy whose server is down.
  return new Refusal(status === 413 ? 'tooLarge' : 'offline');
}

// The first screen needs no server, so a browser fetches the client's code after it.
const loadHttp = () =>
  import('./createHttp.js').catch(() => Promise.reject(new Refusal('offline')));

/**
 * Gives `send(request, options)`, which resolves to the reply's JSON or rejects with a Refusal, and
 * `prepare(body)`, which encodes a body early. A prepared body must not change before it is sent.
 */
export function createTransport({ timeoutMs = TIMEOUT_MS, ...settings }) {
  const { baseUrl, getToken, onUnauthorized, platformCompresses } = settings;
  const baseURL = `${baseUrl.replace(/\/+$/, '')}/api`;
  let http;

  async function send({ method, path, body, anonymous, slow }, { signal } = {}) {
    http ??= (await loadHttp()).createHttp({ baseURL, platformCompresses });
    const token = anonymous ? null : await getToken?.();
    const headers = token && { Authorization: `Bearer ${token}` };
    const timeout = slow ? 3 * timeoutMs : timeoutMs;

    const response = await http.request({ method, url: path, body, headers, timeout, signal });
    if (response.hasFailed) {
      const refusal = toRefusal(response.status, response.data);
      if (refusal.code === 'unauthorized' && token) onUnauthorized?.(token);
      throw refusal;
    }
    if (response.status === 204) return undefined;
    // A hotel's sign-in page answers 200 too.
    if (!isObject(response.data)) throw new Refusal('offline');
    return response.data;
  }

  return { send, prepare: (body) => http?.prepare(body), root: baseURL };
}
