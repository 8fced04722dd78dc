import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkPickedMedia, mimeTypeOfName } from './media.js';

const MB = 1024 * 1024;
const image = { mimeType: 'image/jpeg', bytes: 10 * MB, width: 4000 };
const video = { mimeType: 'video/quicktime', bytes: 50 * MB, width: 640, seconds: 60 };

test('files at the limits are taken, as is a camera’s overshoot of a few frames', () => {
  assert.equal(checkPickedMedia(image), 'image');
  assert.equal(checkPickedMedia(video), 'video');
  assert.equal(checkPickedMedia({ ...video, seconds: 60.2 }), 'video');
});

test('each refusal names its cause', () => {
  const cases = [
    [{ ...image, bytes: 10 * MB + 1 }, 'imageTooLarge'],
    [{ ...video, bytes: 50 * MB + 1 }, 'videoTooLarge'],
    [{ ...video, seconds: 60.5 }, 'videoTooLong'],
    [{ ...image, mimeType: 'image/svg+xml' }, 'mediaFormat'],
    [{ ...image, mimeType: undefined }, 'mediaFormat'],
    [{ ...image, width: 0 }, 'mediaUnreadable'],
    [{ ...image, bytes: 0 }, 'mediaUnreadable'],
  ];
  for (const [file, code] of cases) assert.throws(() => checkPickedMedia(file), { code });
});

test('a name gives its type in any letter case', () => {
  const names = ['file:///a.b/IMG.JPEG', 'clip.MOV', 'photo.heic', 'none'];
  assert.deepEqual(names.map(mimeTypeOfName), [
    'image/jpeg',
    'video/quicktime',
    undefined,
    undefined,
  ]);
});
