import { useState } from 'react';
import { pickFile } from '../../platform/pickFile';
import { requireImportSize } from '../../rules/deck/decodeDeck.js';
import { useAction } from '../ui/useAction.js';

/** The chosen `file`, as `{ name, source }`, where `source` is for `readDeck`. */
export function useDeckFile(onPicked) {
  const [file, setFile] = useState(null);
  const picker = useAction(async () => {
    const picked = await pickFile(requireImportSize);
    if (!picked) return;
    setFile({ name: picked.name, source: { kind: 'text', bytes: picked.bytes } });
    onPicked();
  });
  return { file, picker, removeFile: () => setFile(null) };
}
