import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { buildPackage } from '../rules/anki/testing/buildPackage.js';
import { eventually, press, renderApp, see } from '../testing/renderApp.js';

// The files live in expo-file-system's own in-memory stand-in.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// A phone has no Buffer. Seeing one, the decoder would trust Expo's TextDecoder, which is UTF-8 only.
beforeAll(() => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  require('@exodus/bytes/encoding-browser.js');
  globalThis.Buffer = nodeBuffer;
});

// Nor has it these, so zip files are unpacked in JavaScript, through Expo's own streams.
beforeAll(() => {
  delete globalThis.CompressionStream;
  delete globalThis.DecompressionStream;
  require('expo/virtual/streams.js');
});

function cachedFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create();
  file.write(content);
  return file;
}

function willPick(name, content) {
  const copy = cachedFile('picked', content);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name, uri: copy.uri }] });
  return copy;
}

async function sharedFile(mimeType) {
  await eventually(() =>
    expect(shareAsync).toHaveBeenLastCalledWith(
      expect.any(String),
      expect.objectContaining({ mimeType }),
    ),
  );
  return new File(shareAsync.mock.lastCall[0]);
}

test('a picked file becomes a collection, which is shared as CSV and as a PDF', async () => {
  await renderApp();
  await press('Continue as guest');
  await press('Import');
  const copy = willPick('Places.csv', Uint8Array.from(Buffer.from('citt\xE0,city', 'latin1')));
  await press('Choose file');
  await press('Read as Windows-1252 (Western)');
  await press('Add items');
  await see('mastered');
  expect(copy.exists).toBe(false);

  await press('Export');
  const csv = await sharedFile('text/csv');
  expect(csv.name).toBe('Places.csv');
  expect(await csv.text()).toContain('città,city,,,,en,en,,');

  printToFileAsync.mockResolvedValue({ uri: cachedFile('printed.pdf', '%PDF-').uri });
  await press('More actions');
  await press('Print');
  await press('A4', 'radio');
  await press('Share PDF');
  const pdf = await sharedFile('application/pdf');
  expect([pdf.name, await pdf.text(), csv.exists]).toEqual(['Places.pdf', '%PDF-', false]);
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, html: expect.stringContaining('città') }),
  );
});

test('an Anki package brings its picture, and a backup brings it back', async () => {
  const pictures = () => new Directory(Paths.document, 'media').list();
  const deck = buildPackage([{ fields: ['sole<img src="a.png">', 'sun'] }], {
    media: { 'a.png': Uint8Array.of(1, 2, 3) },
  });
  await renderApp();
  await press('Continue as guest');
  await press('Import');
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Choose file');
  const refused = willPick('Sky.apkg', deck.slice(0, -100));
  await press('Choose file');
  await see(/damaged or cut short/);
  expect(refused.exists).toBe(false);
  willPick('Sky.apkg', deck);
  await press('Choose file');
  await press('Add items');
  await see('mastered');

  await press('Back');
  await press(/^Profile/, Platform.OS === 'ios' ? 'button' : 'tab');
  await press('Back up library');
  const backup = await (await sharedFile('application/octet-stream')).bytes();
  pictures().forEach((file) => file.delete());
  willPick('Library.flashcards', backup);
  await press('Restore library');
  await press('Restore');
  await see('Your library is restored.');
  expect(pictures().map((file) => [...file.bytesSync()])).toEqual([[1, 2, 3]]);
});
