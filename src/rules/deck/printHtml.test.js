import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileNameFor, suggestedTitle } from './deckNames.js';
import { printHtml } from './printHtml.js';
import { fitForPrint, paperFor, printBatches } from './printSheets.js';

const item = (prompt, answer) => ({ prompt, answer, promptLang: 'it', answerLang: 'en' });
const caption = (side, sheet) => `${side} ${sheet}`;

test('each page of prompts is followed by its answers', () => {
  const items = Array.from({ length: 9 }, (_, n) => item(`p${n}`, `a${n}`));
  const pages = printHtml({ title: 'T', items, caption }).split('<section').slice(1);
  const texts = pages.map((page) => page.match(/(?<=>)[pa]\d(?=<)/g).join(''));
  assert.deepEqual(texts, ['p0p1p2p3p4p5p6p7', 'a0a1a2a3a4a5a6a7', 'p8', 'a8']);
});

test('markup in a title or an item stays text', () => {
  const html = printHtml({
    title: '</title><script>',
    items: [item('=1+1', '<b>two</b>')],
    caption,
  });
  assert.match(html, />&lt;b&gt;two&lt;\/b&gt;</);
  assert.doesNotMatch(html, /<script|<b>/);
});

test('a picture prints on its own side, reduced but never enlarged', () => {
  const items = ['prompt', 'answer'].map((side) => ({
    ...item('p', 'a'),
    mediaSide: side,
    mediaId: side,
  }));
  const pictures = new Map([
    ['prompt', 'data:front'],
    ['answer', 'data:back'],
  ]);
  const pages = printHtml({ title: 'T', items, pictures, caption }).split('<section').slice(1);
  assert.deepEqual(
    pages.map((page) => page.match(/data:\w+/g)),
    [['data:front'], ['data:back']],
  );
  assert.deepEqual(fitForPrint({ width: 4000, height: 3000 }), { width: 560, height: 420 });
  assert.deepEqual(fitForPrint({ width: 40, height: 30 }), { width: 40, height: 30 });
});

test('a large collection prints in parts that cover it once', () => {
  assert.deepEqual(printBatches(401), [
    { first: 1, last: 400 },
    { first: 401, last: 401 },
  ]);
});

test('the paper follows the region', () => {
  assert.deepEqual(['en-US', 'en-GB', 'it'].map(paperFor), ['letter', 'a4', 'a4']);
});

test('names pass between titles and files safely', () => {
  assert.equal(fileNameFor('../Città: 100% #1', 'csv'), 'Città 100 1.csv');
  assert.equal(fileNameFor('???', 'pdf'), 'collection.pdf');
  assert.ok(Buffer.byteLength(fileNameFor('😀'.repeat(80), 'csv')) <= 255);
  assert.equal(suggestedTitle('', 'irregular_verbs-1.csv'), 'irregular verbs 1');
  assert.equal(suggestedTitle('x'.repeat(90), 'a.csv').length, 80);
});
