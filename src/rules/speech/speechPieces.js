// From the most natural place for a breath to the least.
const BREAKS = [/[.!?…]\s|[。！？]/g, /[,;:]\s|[、，；]/g, /\s/g];
const DENSE = /[\d\u3040-\u9fff\uac00-\ud7af]/g;
const MS_PER_LETTER = 75;
const DENSE_WEIGHT = 4;

/** A rough reading time. A digit or a Chinese character takes as long as several letters. */
export function readingMs(text, rate) {
  const dense = text.match(DENSE)?.length ?? 0;
  return ((text.length + dense * (DENSE_WEIGHT - 1)) * MS_PER_LETTER) / rate;
}

function breakIn(text) {
  for (const pattern of BREAKS) {
    const last = [...text.matchAll(pattern)].at(-1);
    if (last) return last.index + last[0].length;
  }
  const endsInHalfACharacter = /[\ud800-\udbff]$/.test(text);
  return text.length - (endsInHalfACharacter ? 1 : 0);
}

/** Cuts text into `{ text, offset }` pieces that each take at most about `limitMs` to read. */
export function speechPieces(text, { rate, limitMs }) {
  const pieces = [];
  for (let offset = 0; offset < text.length;) {
    let piece = text.slice(offset, offset + Math.ceil((limitMs * rate) / MS_PER_LETTER));
    while (readingMs(piece, rate) > limitMs) piece = piece.slice(0, Math.floor(piece.length * 0.9));
    if (offset + piece.length < text.length) piece = piece.slice(0, breakIn(piece));
    // An empty utterance blocks the next one in Chromium.
    if (piece.trim()) pieces.push({ text: piece, offset });
    offset += piece.length;
  }
  return pieces;
}
