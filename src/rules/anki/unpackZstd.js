import { Decompress } from 'fzstd';
import { orDamaged, requireUnpackedSize } from '../archive/archiveFaults.js';
import { Refusal } from '../Refusal.js';

// The most that the format asks a decoder to support. Anki uses 2 MB.
const MAX_WINDOW_BYTES = 8 * 2 ** 20;
const SINGLE_SEGMENT = 0x20;
const LONG_CONTENT_SIZE = 0x80;

/** The working memory that a frame's header asks for. fzstd would grant up to 2 GB. */
function windowBytes([, , , , flags, ...rest]) {
  if (!(flags & SINGLE_SEGMENT)) return 2 ** (10 + (rest[0] >> 3));
  return flags & LONG_CONTENT_SIZE ? rest.reduceRight((size, byte) => size * 256 + byte, 0) : 0;
}

/** The content of a zip entry that is itself a zstd file, refused as soon as it passes `limit`. */
export async function unpackZstd(zip, name, limit, onStep) {
  const blocks = [];
  let size = 0;
  const decoder = new Decompress((block) => {
    blocks.push({ block, offset: size });
    size += block.length;
    requireUnpackedSize(size, limit);
  });
  let isFirst = true;
  await zip.stream(name, async (chunk, share) => {
    if (isFirst && windowBytes(chunk.subarray(0, 9)) > MAX_WINDOW_BYTES) {
      throw new Refusal('fileDamaged');
    }
    isFirst = false;
    await orDamaged(() => decoder.push(chunk, share === 1));
    await onStep?.(share);
  });

  const bytes = new Uint8Array(size);
  for (const { block, offset } of blocks) bytes.set(block, offset);
  return bytes;
}
