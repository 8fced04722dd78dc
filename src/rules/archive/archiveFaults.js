import { LIMITS } from '../limits.js';
import { Refusal } from '../Refusal.js';

/** Runs a library over a file's content. However that fails, the user hears of a damaged file. */
export async function orDamaged(work) {
  try {
    return await work();
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw Object.assign(new Refusal('fileDamaged'), { cause: error });
  }
}

export function requireArchiveSize(byteCount) {
  if (byteCount > LIMITS.archiveBytes) {
    throw new Refusal('archiveTooLarge', { gigabytes: LIMITS.archiveBytes / 2 ** 30 });
  }
}

export function requireUnpackedSize(byteCount, limit = LIMITS.unpackedBytes) {
  if (byteCount > limit) throw new Refusal('unpackedTooLarge', { megabytes: limit / 2 ** 20 });
}
