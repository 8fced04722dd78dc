const MB = 1024 * 1024;

/** A shorter body crosses the network in one go, so compressing it would only take time. */
export const COMPRESS_FROM_BYTES = 8192;

export const LIMITS = {
  titleLength: 80,
  descriptionLength: 500,
  textLength: 300,
  distractors: 3,
  noteLength: 1000,
  tags: 20,
  tagLength: 80,
  sourceIdLength: 200,
  itemsPerCollection: 50_000,
  importBytes: 20 * MB,
  archiveBytes: 2048 * MB,
  unpackedBytes: 200 * MB,
  requestBytes: 4 * MB,
  syncPageRows: 500,
  imageBytes: 10 * MB,
  videoBytes: 50 * MB,
  videoSeconds: 60,
  speechRate: { min: 0.5, max: 2 },
};
