import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cardFontSize } from './cardFontSize.js';

const sizeOf = (text, room = 326) => cardFontSize({ text }, { scale: 1, room });

test('one long word shrinks, where as much text in short words does not', () => {
  assert.equal(sizeOf('die Grenze der Geschwindigkeit'), 28);
  assert.equal(sizeOf('die Geschwindigkeitsbegrenzung'), 22);
  assert.equal(sizeOf('die Geschwindigkeitsbegrenzung', 600), 28);
});

test('text that a line may end within is not one word', () => {
  assert.equal(sizeOf('arrière-arrière-grand-parents'), 28);
  assert.equal(sizeOf('明日の朝は早く起きて図書館へ本を返しに行かなければなりません'), 28);
});

test('a word too long for any card leaves the text readable', () => {
  assert.equal(sizeOf('a'.repeat(300)), 12);
});
