import { useCallback, useEffect, useState } from 'react';
import { catchLongPaste } from '../../platform/longPaste';
import { isAnotherList } from '../../rules/deck/changeSettings.js';
import { useDeckFile } from './useDeckFile.js';

const MAX_FIELD_LENGTH = 10_000;

const isLong = (text) => text.length > MAX_FIELD_LENGTH;

/**
 * The `source` to import. A file, or a paste too long for the field, is attached and stands in for
 * what was typed, which comes back when it is detached. `onReplace` hears of each new list.
 */
export function useDeckSource(onReplace) {
  const [typed, setTyped] = useState('');
  const [longText, setLongText] = useState(null);
  const { file, removeFile, ...choosing } = useDeckFile(onReplace);

  const attachText = useCallback(
    (text) => {
      setLongText(text);
      onReplace();
    },
    [onReplace],
  );
  const [pasteArea, setPasteArea] = useState(null);
  useEffect(
    () => (pasteArea ? catchLongPaste(pasteArea, isLong, attachText) : undefined),
    [pasteArea, attachText],
  );

  const text = longText ?? typed;
  const hasText = /\S/.test(text);
  return {
    ...choosing,
    source: file?.source ?? (hasText ? text : null),
    typed,
    file,
    hasText,
    isAttached: file !== null || longText !== null,
    isLongPaste: file === null && longText !== null,
    pasteAreaRef: setPasteArea,
    type(next) {
      (isLong(next) ? setLongText : setTyped)(next);
      if (isAnotherList(typed, next)) onReplace();
    },
    detach() {
      if (file) removeFile();
      else setLongText(null);
      onReplace();
    },
  };
}
