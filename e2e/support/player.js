import { createCollection, pasteItems, promptText, signUp, subscribe } from './learner.js';

// What a player does in the games, going only by what is on the screen.

export const ANIMALS = [
  ['gatto', 'cat'],
  ['cane', 'dog'],
  ['volpe', 'fox'],
  ['gufo', 'owl'],
];

/** From Welcome to an open collection of ANIMALS, on the Study plan. */
export async function unlockGames(page) {
  await signUp(page);
  await subscribe(page, 'Study');
  await createCollection(page);
  await pasteItems(page, ANIMALS);
}

/** The place of the right answer among the options, or -1. */
export async function rightOption(page) {
  const answer = new Map(ANIMALS).get(await promptText(page));
  return (await page.getByTestId('option').allTextContents()).indexOf(answer);
}

/** Where the middle of a drawn shape is on the screen. */
export const placeOf = (page, testId, index = 0) =>
  page.evaluate(
    ([id, nth]) => {
      const { e, f } = globalThis.document
        .querySelectorAll(`[data-testid=${id}]`)
        [nth].getScreenCTM();
      return { x: e, y: f };
    },
    [testId, index],
  );

export async function isBelowGap(page, gap) {
  const [bird, target] = await Promise.all([placeOf(page, 'bird'), placeOf(page, 'target', gap)]);
  return bird.y > target.y;
}
