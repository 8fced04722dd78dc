import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkPickedMedia, mimeTypeOfName } from './media.js';
import { fitPhoto, mayTellPosition } from './pictures.js';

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

test('each way to put a position in an image is noticed, and other images are left alone', () => {
  const mayTell = (type, text) => mayTellPosition(Buffer.from(text, 'latin1'), `image/${type}`);
  for (const [type, text] of [
    ['jpeg', '\xff\xd8\xff\xe1\0EExif\0\0MM'],
    ['jpeg', '\xff\xd8<exif:GPSLatitude>45,26N'],
    ['png', 'IDAT\0\0eXIf'],
    ['png', 'zTXtRaw profile type exif'],
    ['png', 'iTXtXML:com.adobe.xmp\0\x01\0'],
    ['webp', 'RIFF\0WEBPVP8X\0EXIF\0'],
    ['avif', 'ftypavif\0infe\0Exif\0'],
  ]) {
    assert.ok(mayTell(type, text), text);
  }
  assert.ok(!mayTell('png', 'IHDR\0acTL\0Exit\0iTXtXML:com.adobe.xmp\0\0'));
  assert.ok(!mayTell('gif', 'GIF89aEXIF'));
});

test('a photo is reduced only past 4,096 pixels a side', () => {
  assert.deepEqual(fitPhoto({ width: 6144, height: 8192 }), { width: 3072, height: 4096 });
  assert.deepEqual(fitPhoto({ width: 4032, height: 3024 }), { width: 4032, height: 3024 });
});
