import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { describeApp } from './support/app.js';
import {
  button,
  chooseLanguage,
  eventually,
  field,
  modeButton,
  openTab,
  press,
} from './support/learner.js';
import { ANIMALS } from './support/player.js';
import { needsSpeechEngine, startSpeechEngine } from './support/speechEngine.js';

const GERMAN_TO_FRENCH = [
  ['das Fenster', 'la fenêtre'],
  ['die Schule', "l'école"],
  ['der Schlüssel', 'la clé'],
  ['sprechen', 'parler'],
  ['guten Morgen', 'bonjour'],
  ['das Frühstück', 'le petit déjeuner'],
  ['vielleicht', 'peut-être'],
  ['die Schwester', 'la sœur'],
  ['der Vogel', "l'oiseau"],
  ['immer', 'toujours'],
];

let engine;

/** Gives `hear(count)`, which waits for that many more `[voice, text]` from the engine's own log. */
async function listener() {
  let taken = (await engine.spoken()).length;
  return async function hear(count = 1) {
    taken += count;
    await eventually(async () => Math.min(taken, (await engine.spoken()).length), taken);
    return (await engine.spoken()).slice(taken - count, taken);
  };
}

function defineTests(app) {
  async function open(t, rows, options) {
    const page = await app.openCollection(t, rows, options);
    await page.waitForFunction(() => globalThis.speechSynthesis.getVoices().length > 0);
    return { page, hear: await listener() };
  }

  test('acceptance check 4: the Italian voice reads the prompt, and then the one picked', async (t) => {
    const { page, hear } = await open(t);
    await press(page, 'Add item');
    await field(page, 'Prompt').fill('la città [f.]');
    await field(page, 'Answer').fill('the city');
    await chooseLanguage(page, 'Prompt language', 'Italian');
    await press(page, 'Save');
    await modeButton(page, 'Flashcards').click();
    await press(page, 'Speak');
    assert.deepEqual(await hear(), [['Italian', 'la città']]);
    await press(page, 'Flip');
    await press(page, 'Speak');
    assert.deepEqual(await hear(), [['English (America)', 'the city']]);
    assert.equal(await page.getByRole('region', { name: 'Speech' }).count(), 0);

    const session = page.url();
    await press(page, 'Leave session');
    await press(page, 'Back');
    await openTab(page, 'Profile');
    await press(page, 'Italian voice');
    await field(page, 'Search voices').fill('annie');
    await page.getByRole('button', { name: /^Italian\+Annie/ }).click();
    await page.goto(session);
    await press(page, 'Speak');
    assert.deepEqual(await hear(), [['Italian+Annie', 'la città']]);
  });

  test('a pasted list with no header is read by the right two voices', async (t) => {
    const { page, hear } = await open(t, [], { settings: { autoRead: 'both' } });
    await press(page, 'Import');
    await field(page, 'Paste items').fill(GERMAN_TO_FRENCH.map((row) => row.join('\t')).join('\n'));
    await press(page, 'Add items');
    await modeButton(page, 'Flashcards').click();
    const [[promptVoice]] = await hear();
    await press(page, 'Flip');
    const [[answerVoice]] = await hear();
    assert.deepEqual([promptVoice, answerVoice], ['German', 'French (France)']);
  });

  test('a session is finished from sound alone', async (t) => {
    const { page, hear } = await open(t, ANIMALS, {
      settings: { readOptions: true },
      stock: (library, id) => library.collections.setChoices(id, { byEar: true }),
    });
    const words = async (count) => (await hear(count)).map(([, text]) => text);
    await modeButton(page, 'Multiple Choice').click();

    for (const rightly of [true, false, true, true]) {
      const [prompt, ...options] = await words(5);
      const answer = new Map(ANIMALS).get(prompt);
      const place = options.findIndex((option) => (option === answer) === rightly);
      await page.keyboard.press(String(place + 1));
      assert.deepEqual(await words(2), [rightly ? 'Right!' : 'Wrong. The answer is', answer]);
      if (rightly) continue;
      await page.keyboard.press('r');
      assert.deepEqual(await hear(), [['Italian', prompt]]);
      await page.keyboard.press('Enter');
    }
    assert.deepEqual(await words(1), ['The round is over. You got 3 of 4.']);
    await button(page, 'Play again').waitFor();
  });
}

describe('the real speech engine', needsSpeechEngine, () => {
  const options = {};
  before(async () => {
    engine = await startSpeechEngine();
    options.browser = engine.browserOptions;
  });
  after(() => engine?.stop());
  describeApp('in Chromium', defineTests, options);
});
