import assert from 'node:assert/strict';
import { test } from 'node:test';
import { detectLanguage } from './detectLanguage.js';

const listOf = (texts) => texts.split(' | ');
const offline = () => Promise.reject(new TypeError('Failed to fetch'));

const LISTS = {
  en: 'the dog | to sleep | bread | always | window | thank you | cheese | to work',
  it: 'il cane | dormire | pane | sempre | finestra | grazie | formaggio | lavorare',
  es: 'el perro | dormir | pan | siempre | ventana | gracias | queso | cansado, -a',
  fr: 'chien (m.) | dormir | pain | toujours | fenêtre | merci | l’eau | travailler',
  de: 'der Hund, -e | schlafen | Brot | immer | Fenster | danke | Käse | arbeiten',
  pt: 'o cão | dormir | pão | sempre | janela | obrigado | queijo | trabalhar',
  la: 'canis, -is m. | dormire | panis | semper | fenestra | gratias | caseus | bellum | amicus | atque',
  nb: 'hunden | å sove | brød | alltid | vindu | takk | kjøkken | å kjøpe | noe | veldig',
  ru: 'собака (sobaka) | спать | хлеб | всегда | окно | спасибо | сыр | работать',
  uk: 'собака | спати | хліб | завжди | вікно | дякую | сир | працювати',
  ja: '犬 | 寝る | パン | 窓 | 仕事',
  'zh-CN': '狗 (gǒu) | 睡觉 (shuìjiào) | 面包 | 谢谢',
  ko: '개 | 자다 | 빵',
  el: 'ο σκύλος | κοιμάμαι | ψωμί',
};

for (const [tag, texts] of Object.entries(LISTS)) {
  test(`a short list in ${tag} is known for it`, async () =>
    assert.deepEqual(await detectLanguage(listOf(texts), 'hu'), { tag, isSure: true }));
}

for (const [what, texts] of Object.entries({
  'one word': 'casa',
  numbers: '56 | 7 × 8 | 1492',
  symbols: 'Na | Fe | Au | H₂O | α | β',
  names: 'Paris | Berlin | Rome | Madrid | Lisbon | Oslo | Vienna | Dublin',
  'two languages': 'the dog | 개 | bread | 빵',
})) {
  test(`${what}: unsure, and the usual language stands`, async () =>
    assert.deepEqual(await detectLanguage(listOf(texts), 'de'), { tag: 'de', isSure: false }));
}

test('no texts are no language', async () =>
  assert.deepEqual(await detectLanguage([]), { tag: 'en', isSure: false }));

test('the usual language keeps its region', async () => {
  assert.equal((await detectLanguage(listOf(LISTS.pt), 'pt-BR')).tag, 'pt-BR');
  assert.equal((await detectLanguage(['你好'], 'zh-HK')).tag, 'zh-HK');
});

test('characters that Chinese and Japanese share settle nothing, but a reading does', async () => {
  assert.deepEqual(await detectLanguage(['水', '山']), { tag: 'zh-CN', isSure: false });
  assert.deepEqual(await detectLanguage(['水', '山'], 'ja'), { tag: 'ja', isSure: false });
  assert.deepEqual(await detectLanguage(['水[みず]', '山[やま]']), { tag: 'ja', isSure: true });
});

test('without the detector it is unsure, unless the script tells', async () => {
  const detect = (tag) => detectLanguage(listOf(LISTS[tag]), 'en', offline);
  assert.deepEqual(await detect('it'), { tag: 'en', isSure: false });
  assert.deepEqual(await detect('uk'), { tag: 'ru', isSure: false });
  assert.deepEqual(await detect('ko'), { tag: 'ko', isSure: true });
});

test('a long list is judged by all of it, not by how it starts', async () => {
  const texts = [LISTS.en, LISTS.it].flatMap((list, index) =>
    Array(index ? 500 : 20)
      .fill(listOf(list))
      .flat(),
  );
  assert.deepEqual(await detectLanguage(texts), { tag: 'it', isSure: true });
});
