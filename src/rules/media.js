import { LIMITS } from './limits.js';
import { Refusal } from './Refusal.js';

const MB = 1024 * 1024;

/** How many files one request may ask about. */
export const MEDIA_LOOKUP_IDS = 500;

// SVG is left out because it can hold scripts, and HEIC because most browsers cannot show it.
const FORMATS = [
  ['image/jpeg', 'jpg', 'jpeg'],
  ['image/png', 'png'],
  ['image/apng', 'apng'],
  ['image/gif', 'gif'],
  ['image/webp', 'webp'],
  ['image/avif', 'avif'],
  ['image/bmp', 'bmp'],
  ['video/mp4', 'mp4'],
  ['video/x-m4v', 'm4v'],
  ['video/quicktime', 'mov'],
  ['video/3gpp', '3gp'],
  ['video/webm', 'webm'],
].map(([mimeType, ...extensions]) => ({ mimeType, type: mimeType.split('/')[0], extensions }));

const formatOf = (mimeType) => FORMATS.find((format) => format.mimeType === mimeType);

export const extensionOf = (mimeType) => formatOf(mimeType)?.extensions[0];

export function mimeTypeOfName(name) {
  const extension = name.split('.').pop().toLowerCase();
  return FORMATS.find((format) => format.extensions.includes(extension))?.mimeType;
}

/** Gives `image` or `video`, or throws the Refusal that says why the file cannot be used. */
export function checkMediaFile({ mimeType, bytes }) {
  const type = formatOf(mimeType)?.type;
  if (!type) throw new Refusal('mediaFormat');
  const limit = LIMITS[`${type}Bytes`];
  if (bytes > limit) throw new Refusal(`${type}TooLarge`, { megabytes: limit / MB });
  return type;
}

/** As above, for a file that the device has opened: `width` is 0 if it could not. */
export function checkPickedMedia({ width, seconds, ...file }) {
  const type = checkMediaFile(file);
  if (!(width > 0) || file.bytes === 0) throw new Refusal('mediaUnreadable');
  // A camera that is told to stop at the limit overshoots by a few frames.
  if (type === 'video' && Math.round(seconds) > LIMITS.videoSeconds) {
    throw new Refusal('videoTooLong', { seconds: LIMITS.videoSeconds });
  }
  return type;
}
