import { create, isAxiosError } from 'axios';
import { gzipSync, strToU8 } from 'fflate';
import { Refusal } from '../rules/Refusal.js';

const TIMEOUT_MS = 20_000;
const COMPRESS_FROM_LENGTH = 1024;

// A page of items shrinks several times over. React Native gzips a text body that has this header,
// and mishandles one that is gzipped already: Android drops the header, and iOS gzips it again.
function encode(body, platformCompresses) {
  if (body === undefined) return {};
  const json = JSON.stringify(body);
  const bodyHeaders = { 'Content-Type': 'application/json' };
  if (json.length < COMPRESS_FROM_LENGTH) return { data: json, bodyHeaders };
  const data = platformCompresses ? json : gzipSync(strToU8(json), { level: 1 }).buffer;
  return { data, bodyHeaders: { ...bodyHeaders, 'Content-Encoding': 'gzip' } };
}

const isObject = (data) => typeof data === 'object' && data !== null;

export function toRefusal(status, data) {
  const { code, details } = isObject(data) ? data : {};
  if (typeof code === 'string' && isObject(details)) return new Refusal(code, details);
  // No answer, or one from something in between, such as a proxy whose server is down.
  return new Refusal(status === 413 ? 'tooLarge' : 'offline');
}

/**
 * Gives `send(request, options)`, which resolves to the reply's JSON or rejects with a Refusal, and
 * `prepare(body)`, which encodes a body early. A prepared body must not change before it is sent.
 */
export function createTransport({ timeoutMs = TIMEOUT_MS, ...settings }) {
  const { baseUrl, getToken, onUnauthorized, platformCompresses } = settings;
  const http = create({
    baseURL: `${baseUrl.replace(/\/+$/, '')}/api`,
    transformRequest: [],
    // The server answers only in JSON, so axios's list of types would be bytes spent on nothing.
    headers: { Accept: null },
  });
  const prepared = new WeakMap();
  const prepare = (body) => void prepared.set(body, encode(body, platformCompresses));

  async function send({ method, path, body, anonymous, slow }, options = {}) {
    const token = anonymous ? null : await getToken?.();
    const { data, bodyHeaders } = prepared.get(body) ?? encode(body, platformCompresses);
    const headers = { ...bodyHeaders, ...(token && { Authorization: `Bearer ${token}` }) };
    const timeout = slow ? 3 * timeoutMs : timeoutMs;

    let response;
    try {
      const { signal } = options;
      response = await http.request({ method, url: path, data, headers, timeout, signal });
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const refusal = toRefusal(error.response?.status, error.response?.data);
      if (refusal.code === 'unauthorized' && token) onUnauthorized?.(token);
      throw refusal;
    }
    if (response.status === 204) return undefined;
    // A hotel's sign-in page answers 200 too.
    if (!isObject(response.data)) throw new Refusal('offline');
    return response.data;
  }

  return { send, prepare, root: http.defaults.baseURL };
}
