import { useEffect, useState } from 'react';
import { pickFile } from '../../platform/pickFile';
import { useLongAction } from './useLongAction.js';

/**
 * Running the `picker` lets the user choose a file. `opened` is then what `open(file, onStep)` made
 * of it, and the file can be read until `close`, the next one, or the end of the screen.
 */
export function useOpenedFile(open, onOpened) {
  const [{ file, opened }, setChosen] = useState({ opened: null });
  useEffect(() => () => file?.close(), [file]);

  const picker = useLongAction(async (onStep) => {
    const picked = await pickFile();
    if (!picked) return;
    try {
      const result = await open(picked, onStep);
      // A screen that has closed meanwhile could never close the file.
      await onStep(1);
      setChosen({ file: picked, opened: result });
    } catch (error) {
      picked.close();
      throw error;
    }
    onOpened?.();
  });
  return { opened, picker, close: () => setChosen({ opened: null }) };
}
