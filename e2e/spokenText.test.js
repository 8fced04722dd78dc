import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeApp } from './support/app.js';
import { queryDevice } from './support/deviceDatabase.js';
import { button, modeButton, press, see } from './support/learner.js';

const ITALIAN = {
  'il cane': 'the dog',
  dormire: 'to sleep',
  'la finestra': 'the window',
  grazie: 'thank you',
  'il formaggio': 'the cheese',
  lavorare: 'to work',
};

describeApp('spoken text', (app) => {
  test('one tap corrects the prompts that are set to English, and no others', async (t) => {
    const page = await app.openCollection(t, [
      ...Object.entries(ITALIAN).map((pair) => [...pair, { promptLang: 'en-GB' }]),
      ['merci', 'thanks', { promptLang: 'fr' }],
    ]);
    await see(page, 'The prompts look like Italian');
    await press(page, 'Read in Italian');
    await button(page, 'Keep English').waitFor({ state: 'detached' });
    const pairs = 'SELECT prompt_lang, answer_lang, count(*) FROM items GROUP BY 1, 2';
    assert.deepEqual((await queryDevice(page, pairs)).map(Object.values), [
      ['fr', 'en', 1],
      ['it', 'en', 6],
    ]);
  });

  test('a reading stands above its characters', async (t) => {
    const page = await app.openCollection(t, [['焼[や]き', 'grilled', { promptLang: 'ja' }]]);
    await modeButton(page, 'Flashcards').click();
    const prompt = page.getByTestId('prompt');
    assert.equal(await prompt.textContent(), '焼やき');
    const [word, reading] = await Promise.all(
      ['ruby', 'rt'].map((name) => prompt.locator(name).boundingBox()),
    );
    assert.ok(reading.y + reading.height / 2 < word.y + word.height / 4);
  });
});
