// Writes assets/quiet.wav, which Listen plays in a loop so that a locked phone keeps the app running.
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE = 8000;
const SECONDS = 5;

const shorts = (...values) => Buffer.from(Uint16Array.from(values).buffer);
const longs = (...values) => Buffer.from(Uint32Array.from(values).buffer);

function chunk(name, ...parts) {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), longs(body.length), body]);
}

// A hum of the smallest step there is, 90 dB down: inaudible, yet not mere zeros.
const samples = Int16Array.from({ length: SAMPLE_RATE * SECONDS }, (_, at) => (at & 128 ? 1 : -1));
const monoPcm16 = [shorts(1, 1), longs(SAMPLE_RATE, 2 * SAMPLE_RATE), shorts(2, 16)];

writeFileSync(
  new URL('../assets/quiet.wav', import.meta.url),
  chunk(
    'RIFF',
    Buffer.from('WAVE'),
    chunk('fmt ', ...monoPcm16),
    chunk('data', Buffer.from(samples.buffer)),
  ),
);
