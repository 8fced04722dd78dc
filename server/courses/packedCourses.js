import { promisify } from 'node:util';
import { createGunzip, gzip } from 'node:zlib';
import { requireCourse } from './catalog.js';

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

// The items were checked when they were published, and go out as they are stored.
async function pack(db, id) {
  const { items, published, ...course } = await requireCourse(db, id, ['items']);
  const body = await promisify(gzip)(`${JSON.stringify(course).slice(0, -1)},"items":${items}}`);
  return { course, body };
}

/**
 * Gives `read(course)`, for the latest `{ course, body }` with the gzipped reply. Each version is
 * read and compressed once, and a whole class that asks for it together shares that one buffer.
 */
export function packedCourses(db) {
  const latest = new Map();
  return function read({ id, version, digest }) {
    const edition = `${version} ${digest}`;
    if (latest.get(id)?.edition !== edition) {
      const packed = pack(db, id);
      packed.catch(() => latest.delete(id));
      latest.set(id, { edition, packed });
    }
    return latest.get(id).packed;
  };
}

export function sendPacked({ headers }, reply, body) {
  reply.type('application/json').header('vary', 'accept-encoding');
  if (!ACCEPTS_GZIP.test(headers['accept-encoding'])) return createGunzip().end(body);
  reply.header('content-encoding', 'gzip');
  return body;
}
