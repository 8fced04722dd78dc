import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding-browser.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../Refusal.js';

/** Offered when a file is not UTF-8, the likeliest first. */
export const ENCODINGS = [
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'windows-1258',
  'macintosh',
  'shift_jis',
  'gb18030',
  'big5',
  'euc-kr',
  'utf-16le',
  'utf-8',
];

export function requireImportSize(byteCount) {
  if (byteCount > LIMITS.importBytes) {
    throw new Refusal('deckTooLarge', { megabytes: LIMITS.importBytes / 2 ** 20 });
  }
}

/** A byte-order mark overrules `label`. Bytes that do not fit are refused, never replaced. */
export function decodeDeck(bytes, label = 'utf-8') {
  requireImportSize(bytes.length);
  const encoding = getBOMEncoding(bytes) ?? label;
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    const code = normalizeEncoding(encoding) ? 'deckWrongEncoding' : 'deckUnknownEncoding';
    throw new Refusal(code, { encoding: encoding.toUpperCase() });
  }
}
