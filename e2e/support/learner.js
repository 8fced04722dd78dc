import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

// What a learner does, through the names that a screen reader would read.

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const press = (page, name) => button(page, name).click();
export const see = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();
export const modeButton = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) });
export const toggle = (page, name) => page.getByRole('switch', { name, exact: true }).click();
export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
export const masteryBar = (page) => page.getByRole('progressbar', { name: 'Mastery', exact: true });
export const mastery = async (page) => Number(await masteryBar(page).getAttribute('aria-valuenow'));
export const promptText = (page) => page.getByTestId('prompt').textContent();

/** Asserts that `read()` comes to equal `expected`. */
export async function eventually(read, expected, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  let actual = await read();
  while (!isDeepStrictEqual(actual, expected) && Date.now() < deadline) {
    await pause(50);
    actual = await read();
  }
  assert.deepEqual(actual, expected);
}

export const numberedPairs = (count) =>
  Array.from({ length: count }, (_, index) => [`parola ${index + 1}`, `word ${index + 1}`]);

export const enterAsGuest = (page) => press(page, 'Continue as guest');

export async function createCollection(page, title = 'Italian') {
  await press(page, 'Create collection');
  await field(page, 'Title').fill(title);
  await press(page, 'Save');
  await masteryBar(page).waitFor();
}

export async function chooseFile(page, name, buffer, label = 'Choose file') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, label)]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export async function chooseLanguage(page, label, language) {
  await press(page, label);
  await field(page, 'Search languages').fill(language);
  await page.getByRole('dialog').last().getByText(language, { exact: true }).click();
}

export async function addItem(page, prompt, answer) {
  await press(page, 'Add item');
  await field(page, 'Prompt').fill(prompt);
  await field(page, 'Answer').fill(answer);
  await press(page, 'Save');
  await masteryBar(page).waitFor();
}

/** Imports `[prompt, answer]` pairs as Italian to English into the open collection. */
export async function pasteItems(page, pairs) {
  await press(page, 'Import');
  const rows = [['Italian', 'English'], ...pairs].map((row) => row.join('\t'));
  await field(page, 'Paste items').fill(rows.join('\n'));
  await press(page, 'Add items');
  await masteryBar(page).waitFor();
}

/** From Welcome to a guest's open collection of these pairs. */
export async function startWith(page, pairs) {
  await enterAsGuest(page);
  await createCollection(page);
  await pasteItems(page, pairs);
}

export async function rateCard(page, rating = 'Knew it') {
  await press(page, 'Flip');
  await press(page, rating);
}

/** Answers the open Multiple Choice question from `pairs`, rightly or not. Gives its prompt. */
export async function chooseOption(page, pairs, { rightly }) {
  const options = page.getByTestId('option');
  await options.first().click({ trial: true });
  const prompt = await promptText(page);
  const answer = new Map(pairs).get(prompt);
  const texts = await options.allTextContents();
  await options.nth(texts.findIndex((text) => (text === answer) === rightly)).click();
  return prompt;
}

let accounts = 0;
export const newAccount = () => ({
  email: `learner-${process.pid}-${(accounts += 1)}@example.com`,
  password: 'correct horse battery',
  displayName: `Learner ${accounts}`,
});

/** From a screen with a "Sign up" button. */
export async function signUp(page, account) {
  await press(page, 'Sign up');
  return completeSignUp(page, account);
}

export async function completeSignUp(page, account = newAccount()) {
  await field(page, 'Display name').fill(account.displayName);
  await submitCredentials(page, account, 'Sign up');
  return account;
}

export async function signIn(page, account) {
  await press(page, 'Sign in');
  await submitCredentials(page, account, 'Sign in');
}

async function submitCredentials(page, { email, password }, submit) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await press(page, submit);
}

/** From Home, signed in, back to Home. `plan` is "Study" or "Premium". */
export async function subscribe(page, plan) {
  await openTab(page, 'Profile');
  await press(page, 'See plans');
  await modeButton(page, `Buy ${plan}`).click();
  await openTab(page, 'Home');
}

/** From any tab to the course's collection. */
export async function addCourse(page, title) {
  await openTab(page, 'Courses');
  await modeButton(page, title).click();
  await press(page, 'Add to my library');
  await masteryBar(page).waitFor();
}
