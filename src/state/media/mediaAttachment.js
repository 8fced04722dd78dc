import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '../../platform/announce';
import { mediaFiles } from '../../platform/mediaFiles';
import { newId } from '../../platform/newId.js';
import { pickMedia } from '../../platform/pickMedia';
import { withoutPosition } from '../../platform/withoutPosition';
import { checkMediaFile, checkPickedMedia } from '../../rules/media.js';
import { useLibrary } from '../library/library.js';
import { mediaStoreOf } from './mediaStore.js';
import { useAction } from '../ui/useAction.js';

/** Gives `hold(id)`, which keeps a file from being tidied away until the component is gone. */
function useHolds() {
  const releases = useRef(null);
  useEffect(() => {
    const own = (releases.current = []);
    return () => {
      releases.current = null;
      own.forEach((release) => release());
    };
  }, []);
  return (id) => releases.current?.push(mediaStoreOf().hold(id));
}

/** The image or video of an item form. A refused file leaves the form as it was. */
export function useMediaAttachment(form) {
  const { t } = useTranslation();
  const { ownerId } = useLibrary();
  const hold = useHolds();

  function setMedia(type, id) {
    form.set('mediaType', type);
    form.set('mediaId', id);
  }

  async function attach(origin) {
    const picked = await pickMedia(origin);
    if (!picked) return;
    try {
      const file = checkPickedMedia(picked) === 'image' ? await withoutPosition(picked) : picked;
      const type = checkMediaFile(file);
      const id = newId();
      hold(id);
      await mediaStoreOf()
        .openFor(ownerId)
        .add({ ...file, id }, (name) => mediaFiles.keep(name, file.source));
      setMedia(type, id);
      announce(t(`media.attached.${type}`));
    } finally {
      picked.discard();
    }
  }

  // Clearing goes through the same action, so that the last error goes too.
  const { run, busy, error } = useAction((origin) =>
    origin ? attach(origin) : setMedia('none', null),
  );
  return { busy, error, attach: run, clear: () => run(null) };
}
