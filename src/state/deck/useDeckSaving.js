import { useRef, useState } from 'react';
import { currentLibrary } from '../library/library.js';
import { requireAccess, usePlanAction } from '../plans/access.js';
import { saveDeck } from './saveDeck.js';

/** Saving a deck as an action that has a `progress`, and that `cancel` ends with nothing saved. */
export function useDeckSaving({ into, deck, plan, awaitLanguages }, onSaved) {
  const [progress, setProgress] = useState(0);
  const controller = useRef(null);

  async function save() {
    setProgress(0);
    controller.current = new AbortController();
    const watch = { signal: controller.current.signal, onProgress: setProgress };
    const languages = await awaitLanguages(watch.signal);
    await requireAccess('Import', into);
    try {
      const work = { into, source: deck.source, plan, languages };
      return { languages, id: await saveDeck(currentLibrary(), work, watch) };
    } catch (error) {
      if (error.code === 'cancelled') return null;
      throw error;
    }
  }

  const action = usePlanAction(save, { onDone: (saved) => saved && onSaved(saved) });
  return { ...action, progress, cancel: () => controller.current?.abort() };
}
