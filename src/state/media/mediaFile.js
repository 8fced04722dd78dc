import { useEffect, useState } from 'react';
import { mediaFiles } from '../../platform/mediaFiles';
import { useLibrary } from '../library/library.js';
import { mediaStoreOf } from './mediaStore.js';

const OPENING = { status: 'opening' };

/**
 * A file of the current library, which is not tidied away for as long as it is shown. `status` is
 * `opening`, `absent` until it has been fetched, `broken`, or `ready` with a `uri`.
 */
export function useMediaFile(id) {
  const library = useLibrary();
  const [state, setState] = useState(OPENING);

  useEffect(() => {
    if (!library) return undefined;
    const store = mediaStoreOf();
    let isCurrent = true;
    const opened = [];
    const show = (next) => isCurrent && setState({ ...next, id });

    async function open() {
      const [file] = await store.openFor(library.ownerId).find([id]);
      if (!file) return show({ status: 'absent' });
      const { uri, close } = await mediaFiles.open(file.name);
      if (!isCurrent) return close();
      opened.push(close);
      return show({ status: 'ready', uri });
    }
    const load = () => open().catch(() => show({ status: 'broken' }));

    const release = store.hold(id);
    const unsubscribe = store.subscribe(
      (event) => event.kind === 'added' && event.id === id && load(),
    );
    load();
    return () => {
      isCurrent = false;
      unsubscribe();
      release();
      opened.forEach((close) => close());
    };
  }, [library, id]);

  return state.id === id ? state : OPENING;
}
