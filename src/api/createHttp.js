import { create, isAxiosError } from 'axios';
import { gzipSync, strToU8 } from 'fflate';
import { COMPRESS_FROM_BYTES } from '../rules/limits.js';

// A page of items shrinks several times over. React Native gzips a text body that has this header,
// and mishandles one that is gzipped already: Android drops the header, and iOS gzips it again.
function encode(body, platformCompresses) {
  if (body === undefined) return {};
  const json = JSON.stringify(body);
  const bodyHeaders = { 'Content-Type': 'application/json' };
  if (json.length < COMPRESS_FROM_BYTES) return { data: json, bodyHeaders };
  const data = platformCompresses ? json : gzipSync(strToU8(json), { level: 1 }).buffer;
  return { data, bodyHeaders: { ...bodyHeaders, 'Content-Encoding': 'gzip' } };
}

/** `request` gives `{ status, data }`, with `hasFailed` for an error's reply or for none. */
export function createHttp({ baseURL, platformCompresses }) {
  // The server answers only in JSON, so axios's list of types would be bytes spent on nothing.
  const client = create({ baseURL, transformRequest: [], headers: { Accept: null } });
  const prepared = new WeakMap();
  return {
    prepare: (body) => void prepared.set(body, encode(body, platformCompresses)),

    async request({ body, headers, ...request }) {
      const { data, bodyHeaders } = prepared.get(body) ?? encode(body, platformCompresses);
      try {
        return await client.request({ ...request, data, headers: { ...bodyHeaders, ...headers } });
      } catch (error) {
        if (!isAxiosError(error)) throw error;
        return { ...error.response, hasFailed: true };
      }
    },
  };
}
