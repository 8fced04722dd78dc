import { randomUUID } from 'node:crypto';
import { mkdir, open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { fileTypeFromFile } from 'file-type';
import { LIMITS } from '../../src/rules/limits.js';
import { checkMediaFile } from '../../src/rules/media.js';
import { Refusal } from '../../src/rules/Refusal.js';

const LARGEST_FILE = Math.max(LIMITS.imageBytes, LIMITS.videoBytes);

/** Unfinished uploads stay out of the media folder, and so out of backups. */
export const uploadsFolder = (dataDir) => join(dataDir, 'uploads');

export function refuseOversize(bytes) {
  if (bytes > LARGEST_FILE) throw new Refusal('tooLarge');
}

// V8 lets 32 MB of spent buffers gather before it collects them. Handing one to a closed port frees
// it at once.
const { port1: bin } = new MessageChannel();
bin.close();

function free({ buffer, length }) {
  if (buffer.byteLength === length) bin.postMessage(null, [buffer]);
}

async function saveStream(stream, path) {
  const file = await open(path, 'wx', 0o600);
  let bytes = 0;
  async function save(chunk) {
    refuseOversize((bytes += chunk.length));
    await file.appendFile(chunk);
    free(chunk);
  }
  const sink = new Writable({ write: (chunk, _, done) => save(chunk).then(done, done) });
  try {
    // Not a pipeline, which would destroy the connection before a refusal could be sent.
    const arrived = finished(stream).catch(() => Promise.reject(new Refusal('badRequest')));
    await Promise.all([arrived, finished(stream.pipe(sink))]);
    await file.datasync();
    return bytes;
  } finally {
    stream.unpipe(sink).resume();
    sink.destroy();
    await file.close();
  }
}

/** Streams a request to disk, checks it by content, and calls `keep(path, { mimeType, bytes })`. */
export async function receiveUpload(stream, dataDir, keep) {
  await mkdir(uploadsFolder(dataDir), { recursive: true });
  const path = join(uploadsFolder(dataDir), randomUUID());
  try {
    const bytes = await saveStream(stream, path);
    // The detector throws on some damaged files.
    const found = await fileTypeFromFile(path).catch(() => undefined);
    const file = { mimeType: found?.mime, bytes };
    checkMediaFile(file);
    await keep(path, file);
  } finally {
    await rm(path, { force: true });
  }
}
