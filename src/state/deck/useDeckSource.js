import { useEffect, useMemo, useState } from 'react';
import { catchLongPaste } from '../../platform/longPaste';
import { pickFile } from '../../platform/pickFile';
import { decodeDeck, requireImportSize } from '../../rules/deck/decodeDeck.js';
import { useAction } from '../ui/useAction.js';

const MAX_FIELD_LENGTH = 10_000;

const isLong = (text) => text.length > MAX_FIELD_LENGTH;

function decode({ bytes, encoding }) {
  try {
    return { text: decodeDeck(bytes, encoding) };
  } catch (error) {
    return { text: '', error };
  }
}

/**
 * The text to import. A file, or a paste too long for the field, is `attached` and stands in for
 * what was typed, which comes back when it is detached. `onReplace` hears of each such change.
 */
export function useDeckSource(onReplace) {
  const [typed, setTyped] = useState('');
  const [file, setFile] = useState(null);
  const [longText, setLongText] = useState(null);
  const decoded = useMemo(() => file && decode(file), [file]);

  const picker = useAction(async () => {
    const picked = await pickFile(requireImportSize);
    if (!picked) return;
    setFile({ ...picked, encoding: 'utf-8' });
    onReplace();
  });

  const [pasteArea, setPasteArea] = useState(null);
  useEffect(
    () => (pasteArea ? catchLongPaste(pasteArea, isLong, setLongText) : undefined),
    [pasteArea],
  );

  return {
    text: decoded?.text ?? longText ?? typed,
    decodeError: decoded?.error,
    typed,
    file,
    isAttached: file !== null || longText !== null,
    isLongPaste: file === null && longText !== null,
    hasText: typed.trim() !== '' || longText !== null,
    picker,
    pasteAreaRef: setPasteArea,
    type: (text) => (isLong(text) ? setLongText(text) : setTyped(text)),
    setEncoding: (encoding) => setFile({ ...file, encoding }),
    detach() {
      if (file) setFile(null);
      else setLongText(null);
      onReplace();
    },
  };
}
