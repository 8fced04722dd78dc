import {
  addCourse,
  button,
  chooseOption,
  createCollection,
  enterAsGuest,
  field,
  modeButton,
  numberedPairs,
  openTab,
  pasteItems,
  press,
  rateCard,
  see,
  signUp,
  subscribe,
} from './learner.js';

/** Walks a new device through every screen and dialog, and awaits `visit(name)` on each. */
export async function tour(page, visit, pairs = numberedPairs(4)) {
  const stop = async (name, landmark) => {
    await (typeof landmark === 'string' ? see(page, landmark) : landmark.waitFor());
    await visit(name);
  };
  await stop('welcome', 'Continue as guest');
  await press(page, 'Sign up');
  await press(page, 'Sign up');
  await stop('sign-up', 'This cannot be empty');
  await press(page, 'Back');
  await enterAsGuest(page);
  await stop('home-empty', 'No collections yet');
  await openTab(page, 'Leaderboards');
  await stop('leaderboards-guest', 'Sign in to see');
  await signUp(page);
  await openTab(page, 'Home');

  await createCollection(page, 'Italian_vocabulary_for_beginners_week_12');
  await press(page, 'Edit collection');
  await stop('collection-editor', 'Visibility');
  await press(page, 'Delete collection');
  await stop('confirmation', 'cannot be undone');
  await page.keyboard.press('Escape');
  await press(page, 'Back');
  await press(page, 'Import');
  await field(page, 'Paste items').fill('uno,one\ndue,two\n,three');
  await stop('import', 'due');
  await press(page, 'Back');
  await press(page, 'Discard');
  await pasteItems(page, pairs);
  await press(page, 'Add item');
  await stop('item-editor', 'Wrong answers');
  await press(page, 'Prompt language');
  await stop('languages', 'Italiano');
  await press(page, 'Close');
  await press(page, 'Back');

  await modeButton(page, 'Flashcards').click();
  await press(page, 'Flip');
  await stop('flashcards', page.getByTestId('answer'));
  await press(page, "Didn't");
  for (let card = 1; card < pairs.length; card += 1) await rateCard(page);
  await button(page, 'Play again').click({ trial: true });
  await stop('results', 'To look at again');
  await press(page, 'Back');
  await stop('collection', 'mastered');
  await field(page, 'Search items').fill(pairs[0][0]);
  await press(page, 'More actions');
  await stop('part-of-a-list', button(page, 'Study these'));
  await press(page, 'Clear the search');
  await modeButton(page, 'Study options').click();
  await stop('study-options', 'Session length');
  await press(page, 'Close');
  await modeButton(page, 'Multiple Choice').click();
  await chooseOption(page, pairs, { rightly: false });
  await stop('multiple-choice', button(page, 'Continue'));
  await press(page, 'Card actions');
  await stop('card-actions', 'I know this');
  await press(page, 'Close');
  await press(page, 'Leave session');
  await modeButton(page, 'Listen').click();
  await stop('listen', page.getByRole('heading', { name: 'Listen' }));
  await page.goBack();
  await modeButton(page, 'Flappy').click();
  await stop('paywall', 'Unlocks this');
  await press(page, 'Back');
  await press(page, 'Back');

  await subscribe(page, 'Study');
  await modeButton(page, 'Italian_').click();
  for (const mode of ['Quick Pick', 'Millionaire', 'Invaders', 'Flappy']) {
    await modeButton(page, mode).click();
    await stop(mode.toLowerCase().replace(' ', '-'), page.getByTestId('prompt'));
    await page.goBack();
  }
  await press(page, 'Back');

  await openTab(page, 'Courses');
  await stop('courses', 'World capitals');
  await modeButton(page, 'French for beginners').click();
  await stop('course', modeButton(page, 'Play ').first());
  await press(page, 'Back');
  await addCourse(page, 'Spanish for beginners');
  await modeButton(page, 'Flashcards').click();
  for (let card = 0; card < 10; card += 1) await rateCard(page);
  await see(page, 'Your rank this week');
  await press(page, 'Back');
  await press(page, 'Back');
  await openTab(page, 'Leaderboards');
  await stop('leaderboards', '(you)');
  await openTab(page, 'Profile');
  await stop('profile', 'Study plan');
  await openTab(page, 'Home');
  await stop('home', 'Continue studying');
  await press(page, 'Progress');
  await stop('progress', 'Most missed');
}
