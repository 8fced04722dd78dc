import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clozeCards } from './cloze.js';
import { readHtml } from './readHtml.js';

test('a field reads as it does on the card', () => {
  for (const [field, text] of [
    ['10<sup>3</sup>', '10³'],
    ['H<sub>2</sub>O and SO<sub>4</sub><sup>2&minus;</sup>', 'H₂O and SO₄²⁻'],
    ['x<sup><i>n</i>+1</sup>, 1<sup>st</sup>', 'xⁿ⁺¹, 1st'],
    ['8<sup>1/3</sup>, k<sub>B</sub>, Lego<sup>®</sup>', '8^(1/3), k_B, Lego®'],
    ['e<sup>st</sup>, XIX<sup>ème</sup>', 'eˢᵗ, XIXème'],
    ['10<span style="font-size: 6pt; vertical-align: super">3</span>', '10³'],
    ['H<span style="vertical-align:sub"><span>2</span></span>O', 'H₂O'],
    ['x<sup><span style="vertical-align: super">2</span></sup>', 'x²'],
    ['<td>a</td><td>b</td>', 'a · b'],
    ['<table><tr><th>a<th>b<tr><td>c<td>d</table>', 'a · b\nc · d'],
    ['<ul><li>a</li><li>b</li></ul>c<br/>d', 'a\nb\nc\nd'],
    ['<ruby>猫<rt>ねこ</rt></ruby>', '猫[ねこ]'],
    ['<ruby><rb>猫</rb><rp>(</rp><rt>ねこ</rt><rp>)</rp></ruby>だ', '猫[ねこ]だ'],
    ['<style>p > b { top: 0 }</style><!-- <b>x</b> --><b>a</b>&nbsp;&amp; b', 'a & b'],
    ['<pre>if a:\n    b</pre>', 'if a:\n    b'],
    ['List<String>, Map<K, V> and a<b', 'List<String>, Map<K, V> and a<b'],
    ['&lt;b&gt; is <b>bold', '<b> is bold'],
  ]) {
    assert.equal(readHtml(field).text, text);
  }
});

test('the files that a field names are listed, and leave no text', () => {
  assert.deepEqual(
    readHtml('re [sound:re.mp3]<img src="a&amp;b.png"><audio src=c.ogg>No</audio>'),
    {
      text: 're',
      pictures: ['a&b.png'],
      sounds: ['re.mp3', 'c.ogg'],
    },
  );
});

test('markup nested past all reason stays as it was written', () => {
  const field = `${'<b>'.repeat(100_000)}x`;
  assert.equal(readHtml(field).text, field);
});

test('a cloze text gives a card for each gap number', () => {
  const cardsOf = (text) => clozeCards(text).map(({ prompt, answer }) => `${prompt} → ${answer}`);
  for (const [text, ...cards] of [
    ['{{c2::Lima}} is in {{c1::Peru}}', 'Lima is in ___ → Peru', '___ is in Peru → Lima'],
    ['Io {{c1::parlo::parlare}} italiano', 'Io ___ (parlare) italiano → parlo'],
    ['{{c1::ne}} sais {{c1::pas}}', '___ sais ___ → ne, pas'],
    ['{{c1::New {{c2::York}}}}!', '___! → New York', 'New ___! → York'],
    ['{{c1,2::a}} {{c2::b}}', '___ b → a', '___ ___ → a, b'],
    ['area {{c1::r^{2}}}', 'area ___ → r^{2}'],
    ['{{c1::never closed'],
    ['no {{gap}}'],
  ]) {
    assert.deepEqual(cardsOf(text), cards);
  }
});
