import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** A phone makes the PDF itself, and so must be told the paper. */
export const PRINTS_TO_FILE = true;

// Android's receiving app may read a file after the share sheet closes, so it stays until the next.
function outgoingFile(name) {
  const folder = new Directory(Paths.cache, 'outgoing');
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, name);
}

export async function handOverCsv(name, text) {
  const file = outgoingFile(name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: name,
  });
}

/** Hands over a file that `fill(write)` writes piece by piece, and gives what `fill` does. */
export async function handOverWritten(name, fill) {
  const file = outgoingFile(name);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    const result = await fill((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
    await shareAsync(file.uri, {
      mimeType: 'application/octet-stream',
      UTI: 'public.data',
      dialogTitle: name,
    });
    return result;
  } catch (error) {
    file.delete();
    throw error;
  }
}

export async function handOverPages(name, html, paper) {
  // Android would otherwise enlarge the text by the system's font scale, past the cards' edges.
  const { uri } = await printToFileAsync({ html, ...paper, textZoom: 100 });
  const file = outgoingFile(name);
  await new File(uri).move(file);
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: name,
  });
}
