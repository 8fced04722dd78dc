/** A picture's size, reduced if need be to fit `most`. */
export function fitWithin({ width, height }, most) {
  const scale = Math.min(1, most.width / width, most.height / height);
  const scaled = (length) => Math.max(1, Math.round(length * scale));
  return { width: scaled(width), height: scaled(height) };
}

export const PHOTO_QUALITY = 0.85;

/** The largest canvas that Safari draws on an iPhone. */
export const fitPhoto = (picture) => fitWithin(picture, { width: 4096, height: 4096 });

/** WebP stands in for the formats that no device writes, since it keeps a clear background. */
export const redrawnTypeOf = (mimeType) =>
  ['image/jpeg', 'image/png'].includes(mimeType) ? mimeType : 'image/webp';

// Exif in JPEG and AVIF, in PNG and in WebP; a position in XMP; and PNG's two ways to pack either.
const MARKERS = [
  'Exif\0',
  'eXIf',
  'EXIF',
  'GPSLatitude',
  'Raw profile type',
  'XML:com.adobe.xmp\0\x01',
];

function contains(content, text) {
  const codes = Array.from(text, (letter) => letter.charCodeAt(0));
  for (let at = content.indexOf(codes[0]); at >= 0; at = content.indexOf(codes[0], at + 1)) {
    if (codes.every((code, index) => content[at + index] === code)) return true;
  }
  return false;
}

/** Whether an image's bytes have a place for a GPS position. No camera writes a GIF. */
export const mayTellPosition = (content, mimeType) =>
  mimeType !== 'image/gif' && MARKERS.some((marker) => contains(content, marker));
