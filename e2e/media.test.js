import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { httpClient } from '../server/testing/harness.js';
import { describeApp } from './support/app.js';
import { queryDevice } from './support/deviceDatabase.js';
import {
  button,
  eventually,
  field,
  masteryBar,
  modeButton,
  press,
  promptText,
  rateCard,
  see,
  signIn,
} from './support/learner.js';
import { drawImage, LATITUDE, recordVideo, slowedDown, takePhoto } from './support/sampleMedia.js';
import { installSteppedSpeech, utterance } from './support/steppedSpeech.js';

const MB = 1024 * 1024;

async function choose(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose|Replace) image or video$/ }).click();
  await (await chooser).setFiles(file);
}

async function beginItem(page, prompt) {
  await press(page, 'Add item');
  await field(page, 'Prompt').fill(prompt);
  await field(page, 'Answer').fill(`answer to ${prompt}`);
}

async function addItemWith(page, prompt, file) {
  await beginItem(page, prompt);
  await choose(page, file);
  await button(page, 'Remove image or video').waitFor();
  await press(page, 'Save');
  await masteryBar(page).waitFor();
}

async function storedFiles(page) {
  const files = await page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('media'));
    const blobs = await resultOf(database.transaction('files').objectStore('files').getAll());
    return Promise.all(blobs.map(async (blob) => (await blob.bytes()).toBase64()));
  });
  return files.map((base64) => Buffer.from(base64, 'base64'));
}

const countStoredFiles = async (page) => (await storedFiles(page)).length;

/** The width of the picture that the browser has really decoded. */
const decodedWidth = (page) =>
  page
    .getByTestId('media')
    .locator('img, video')
    .evaluate((element) => element.naturalWidth ?? element.videoWidth);

const videoState = (page, name) => page.locator('video').evaluate((video, key) => video[key], name);

/** From the open collection, through both cards, to Results. */
async function studyBoth(page) {
  await modeButton(page, 'Flashcards').click();
  const left = new Map([
    ['sun', 640],
    ['box', 320],
  ]);
  while (left.size > 0) {
    await eventually(async () => left.has(await promptText(page)), true);
    const prompt = await promptText(page);
    await eventually(() => decodedWidth(page), left.get(prompt));
    if (prompt === 'box') {
      await press(page, 'Play video');
      await eventually(() => videoState(page, 'ended'), true);
    }
    left.delete(prompt);
    await rateCard(page);
  }
  await button(page, 'Play again').waitFor();
}

describeApp('media', (app) => {
  test('survives a reload, works offline, and reaches its owner’s other device alone', async (t) => {
    const phone = await app.openCollection(t);
    const { account } = phone;
    await addItemWith(phone, 'sun', await drawImage(phone));
    await addItemWith(phone, 'box', await recordVideo(phone));
    await phone.reload();
    await masteryBar(phone).waitFor();

    const tablet = await app.visit(t);
    await signIn(tablet, account);
    await modeButton(tablet, 'Italian').click();
    await eventually(() => countStoredFiles(tablet), 2);
    for (const device of [phone, tablet]) await device.context().setOffline(true);
    await Promise.all([studyBoth(phone), studyBoth(tablet)]);

    const server = httpClient(app.server.url);
    const stranger = await server.signUp();
    const { token } = (await server.request('POST', '/api/auth/sign-in', { body: account })).body;
    const statuses = [];
    for (const { id } of await queryDevice(phone, 'SELECT id FROM media_files')) {
      for (const asker of [{ token }, stranger, {}]) {
        const path = `/api/media/files/${id}`;
        statuses.push((await server.request('GET', path, { token: asker.token })).status);
      }
    }
    assert.deepEqual(statuses, [200, 404, 401, 200, 404, 401]);
  });

  test('a file that arrives late moves nothing on the card, and a tap opens it large', async (t) => {
    const phone = await app.openCollection(t);
    const { account } = phone;
    await addItemWith(phone, 'tall', await drawImage(phone, { width: 300, height: 1200 }));

    let letThrough;
    const gate = new Promise((resolve) => (letThrough = resolve));
    const tablet = await app.visit(t, {
      beforeLoad: (page) =>
        page.route('**/media/files/*', (route) => gate.then(() => route.continue())),
    });
    await eventually(
      () => queryDevice(phone, 'SELECT sync_state FROM items'),
      [{ sync_state: 'synced' }],
    );
    await signIn(tablet, account);
    await modeButton(tablet, 'Italian').click();
    await modeButton(tablet, 'Flashcards').click();
    await see(tablet, 'Image not synced yet');
    const places = () =>
      Promise.all(['media', 'prompt'].map((id) => tablet.getByTestId(id).boundingBox()));
    const before = await places();
    letThrough();
    await eventually(() => decodedWidth(tablet), 300);
    assert.deepEqual(await places(), before);

    await tablet.getByTestId('media').click();
    const large = tablet.getByRole('dialog').getByLabel('Image for this item');
    assert.equal((await large.boundingBox()).height, tablet.viewportSize().height);
    await press(tablet, 'Close');
    assert.equal(await tablet.getByTestId('answer').count(), 0);
  });

  test('a photo is stored upright, and without its position', async (t) => {
    const page = await app.openCollection(t);
    await beginItem(page, 'home');
    await choose(page, await takePhoto(page));
    await eventually(() => decodedWidth(page), 480);
    const [stored] = await storedFiles(page);
    assert.deepEqual([stored.includes(LATITUDE), stored.includes('Exif')], [false, false]);
  });

  test('the editor refuses what is past a limit, and tidies only once it is left', async (t) => {
    const page = await app.openCollection(t);
    await beginItem(page, 'sun');
    const image = await drawImage(page);
    await choose(page, await drawImage(page, { width: 50, height: 50 }));
    await choose(page, image);

    const refusals = [
      [{ ...image, buffer: Buffer.concat([image.buffer], 10 * MB + 1) }, 'must be 10 MB or less'],
      [slowedDown(await recordVideo(page)), 'must be 60 seconds or less'],
      [{ ...image, buffer: Buffer.from('only named like an image') }, 'That file is damaged'],
      [{ name: 'notes.txt', mimeType: 'text/plain', buffer: image.buffer }, 'Choose a JPEG'],
    ];
    for (const [file, message] of refusals) {
      await choose(page, file);
      await see(page, message);
    }
    await pause(500);
    assert.deepEqual([await decodedWidth(page), await countStoredFiles(page)], [640, 2]);

    await press(page, 'Back');
    await press(page, 'Discard');
    await eventually(() => countStoredFiles(page), 0);
  });

  test('video and speech stop each other, and a turned card stops its video', async (t) => {
    const page = await app.openCollection(t, [], { beforeLoad: installSteppedSpeech });
    await addItemWith(page, 'box', await recordVideo(page));
    await modeButton(page, 'Flashcards').click();
    await page.locator('video').evaluate((video) => (video.loop = true));
    const heard = async () => ({
      speech: (await utterance(page)) !== null,
      video: !(await videoState(page, 'paused')),
    });

    await press(page, 'Play video');
    await eventually(heard, { speech: false, video: true });
    await press(page, 'Speak');
    await eventually(heard, { speech: true, video: false });
    await press(page, 'Play video');
    await eventually(heard, { speech: false, video: true });
    await press(page, 'Flip');
    await eventually(heard, { speech: false, video: false });
  });
});
