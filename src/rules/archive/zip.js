// The build that zip.js gives React Native, which needs no WebAssembly. Being one file, it also stays
// one script on the web.
import {
  configure,
  Reader,
  Uint8ArrayReader,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/index-native.cjs';
import { Refusal } from '../Refusal.js';
import { orDamaged } from './archiveFaults.js';

// The list of entries is read at once. This is room for half a million.
const MAX_LIST_BYTES = 32 * 2 ** 20;
const ENTRIES_PER_STEP = 500;

configure({ useWebWorkers: false });

class RangeReader extends Reader {
  constructor(file) {
    super();
    this.file = file;
    this.size = file.size;
  }

  async readUint8Array(offset, length) {
    if (length > MAX_LIST_BYTES) throw new Refusal('fileDamaged');
    return this.file.read(offset, Math.max(0, Math.min(length, this.size - offset)));
  }
}

/**
 * Lists a zip `file`, which has `size` and `read(offset, length)`. Entries are unpacked one at a
 * time and checked against their size and checksum. Only those that it `keeps` can be, so that
 * thousands of others cost no memory. A name is only ever a key.
 */
export async function openZip(file, { keeps, onStep }) {
  const reader = new ZipReader(new RangeReader(file), { checkCrc32: true });
  const listing = reader.getEntriesGenerator();
  const sizes = new Map();
  const entries = new Map();
  for (let count = 1; ; count += 1) {
    const { value: entry, done } = await orDamaged(() => listing.next());
    if (done) break;
    sizes.set(entry.filename, entry.uncompressedSize);
    if (keeps(entry.filename)) entries.set(entry.filename, entry);
    if (count % ENTRIES_PER_STEP === 0) await onStep?.(0);
  }

  /** Awaits `onChunk(bytes, shareDone)` for each piece. */
  async function stream(name, onChunk) {
    const chunks = await orDamaged(() => entries.get(name).createReadable().getReader());
    try {
      for (let read = 0; ;) {
        const { value, done } = await orDamaged(() => chunks.read());
        if (done) return;
        read += value.length;
        await onChunk(value, read / sizes.get(name));
      }
    } finally {
      // A stream that failed refuses to be cancelled, with the error that is already thrown.
      await chunks.cancel().catch(() => {});
    }
  }

  const bytes = (name) =>
    orDamaged(async () => new Uint8Array(await entries.get(name).arrayBuffer()));

  return { sizes, stream, bytes };
}

/** Writes a zip file piece by piece, through `write(bytes)`. */
export function createZip(write) {
  const writer = new ZipWriter(new WritableStream({ write }));
  return {
    add: (name, bytes, { isPacked = false } = {}) =>
      writer.add(name, new Uint8ArrayReader(bytes), isPacked ? { level: 0 } : {}),
    finish: () => writer.close(),
  };
}
