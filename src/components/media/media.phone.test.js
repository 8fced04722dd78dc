import { act, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { printPicture } from '../../platform/printPicture';
import { fitForPrint } from '../../rules/deck/printSheets.js';
import { createMediaApi } from '../../api/createMediaApi.js';
import { mediaFiles } from '../../platform/mediaFiles';
import { currentLibrary } from '../../state/library/library.js';
import { speaker } from '../../state/speech/speech.js';
import { eventually, press, renderApp, see, type } from '../../testing/renderApp.js';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
// Its contexts and images hold a size, and saving writes that in place of pixels.
jest.mock('expo-image-manipulator', () => {
  const fileSystem = require('expo-file-system');
  const imageOf = ({ width, height }) => ({
    width,
    height,
    release() {},
    resize: imageOf,
    renderAsync: async () => imageOf({ width, height }),
    async saveAsync({ format, base64 }) {
      const file = new fileSystem.File(fileSystem.Paths.cache, 'redrawn');
      file.write(`${format} ${width}x${height}`);
      return { uri: file.uri, base64: base64 && btoa(file.textSync()) };
    },
  });
  return { ImageManipulator: { manipulate: () => imageOf({ width: 8192, height: 6144 }) } };
});
// A voice that never finishes.
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [{ identifier: 'alice', name: 'Alice', language: 'it-IT' }],
  speak: (text, { onStart }) => onStart?.(),
  stop: async () => {},
}));

/** What the picker gives: a copy in the cache. */
function picked(name, details, content = 'the bytes') {
  const file = new File(Paths.cache, name);
  file.write(content);
  return { canceled: false, assets: [{ uri: file.uri, width: 640, height: 480, ...details }] };
}

async function openEditor() {
  await renderApp();
  await press('Continue as guest');
  await press('Create collection');
  await type('Title', 'Animals');
  await press('Save');
  await press('Add item');
  await type('Prompt', 'What is this?');
  await type('Answer', 'gatto');
}

async function save() {
  await press('Save');
  await eventually(() => screen.getByRole('button', { name: 'Add item' }));
  const [collection] = await currentLibrary().collections.list();
  return (await currentLibrary().items.list(collection.id))[0];
}

afterEach(async () => mediaFiles.remove(await mediaFiles.list()));

test('a photo moves into app storage, stays there for its item, and shows on its side of the card', async () => {
  const [first, second] = ['first.jpeg', 'second.jpeg'].map((name) =>
    // Android reports the original's size and type, not those of the JPEG that it made.
    picked(name, { type: 'image', mimeType: 'image/heic', fileSize: 20_000_000 }),
  );
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(first).mockResolvedValueOnce(second);
  await openEditor();
  await press('Choose image or video');
  await press('Replace image or video');
  await press('With the answer', 'radio');
  expect(await save()).toMatchObject({ mediaType: 'image', mediaSide: 'answer' });

  await eventually(async () => expect(await mediaFiles.list()).toHaveLength(1));
  expect(new File(second.assets[0].uri).exists).toBe(false);
  await press(/^Flashcards/);
  await see('1 / 1');
  expect(screen.queryByTestId('media')).toBeNull();
  await press('Flip');
  const image = await eventually(() => screen.getByLabelText('Image for this item'));
  const [kept] = new Directory(Paths.document, 'media').list();
  expect(image.props.source).toEqual({ uri: kept.uri });
  expect(kept.name).toMatch(/\.jpg$/);
  await press('Enlarge image');
  await press('Close');
});

test('a photo with the camera’s details is stored as its pixels alone', async () => {
  const photo = picked('home.jpeg', { type: 'image' }, 'Exif\0\0 and a position');
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(photo);
  await openEditor();
  await press('Choose image or video');
  await eventually(async () => expect(await mediaFiles.list()).toHaveLength(1));
  const [kept] = new Directory(Paths.document, 'media').list();
  expect(await kept.text()).toBe('jpeg 4096x3072');
  await eventually(() => expect(new File(photo.assets[0].uri).exists).toBe(false));
});

test('a denied permission points to Settings, and the item is saved without media', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openEditor();
  await press('Take photo');
  await see('Allow photo access in Settings');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(await save()).toMatchObject({ answer: 'gatto', mediaType: 'none', mediaId: null });
});

test('a long video is refused, and a short one never plays over speech', async () => {
  const long = picked('long.mov', { type: 'video', duration: 61_000 });
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(long);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValueOnce(
    picked('short.mov', { type: 'video', duration: 60_040 }),
  );
  await openEditor();
  await press('Choose image or video');
  await see(/A video must be 60 seconds or less/);
  expect(new File(long.assets[0].uri).exists).toBe(false);

  await press('Record video');
  expect(ImagePicker.launchCameraAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mediaTypes: ['videos'], videoMaxDuration: 60 }),
  );
  const stopSpeech = jest.spyOn(speaker, 'stop');
  await press('Play video');
  const { player } = screen.getByTestId('video').props;
  expect(player.playing).toBe(true);
  expect(stopSpeech).toHaveBeenCalled();

  await act(async () => void speaker.speak({ key: 'test', text: 'gatto', lang: 'it' }));
  expect(player.playing).toBe(false);
  await press('Play video');
  expect(speaker.store.getState().speakingKey).toBe(null);
  act(() => player.emit('playToEnd'));
  expect(player).toMatchObject({ playing: false, currentTime: 0 });
});

test('the system sends and fetches a file by its path, with the token', async () => {
  await renderApp();
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 204, body: '' });
  const download = jest.spyOn(File, 'downloadFileAsync').mockResolvedValue({ size: 9 });
  const api = createMediaApi({
    baseUrl: 'https://api.test',
    getToken: () => 'secret',
    files: mediaFiles,
  });
  const file = { id: 'id', name: 'name.mp4', bytes: 9 };
  const { signal } = new AbortController();
  await api.upload(file, { signal });
  await api.download(file, { signal });

  const url = 'https://api.test/api/media/files/id';
  const headers = { Authorization: 'Bearer secret' };
  const path = new File(Paths.document, 'media', 'name.mp4').uri;
  expect(upload.mock.contexts[0].uri).toBe(path);
  expect(upload.mock.calls).toMatchObject([[url, { httpMethod: 'PUT', headers }]]);
  expect(download.mock.calls).toMatchObject([[url, { uri: path }, { headers }]]);
});

test('a picture is reduced for print, keeps a clear background, and leaves no file', async () => {
  for (const [extension, format] of Object.entries({ jpg: 'jpeg', webp: 'png' })) {
    const address = await printPicture(`file:///media/a.${extension}`, fitForPrint);
    expect(address).toBe(`data:image/${format};base64,${btoa(`${format} 560x420`)}`);
  }
  expect(new File(Paths.cache, 'redrawn').exists).toBe(false);
});
