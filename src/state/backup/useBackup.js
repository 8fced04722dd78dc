import { useState } from 'react';
import { i18n } from '../../locales/i18n.js';
import { handOverWritten } from '../../platform/handOver';
import { useLibrary } from '../library/library.js';
import { deviceOf } from '../media/mediaStore.js';
import { useLongAction } from '../ui/useLongAction.js';
import { useOpenedFile } from '../ui/useOpenedFile.js';

// Safari would unpack a download that is named .zip.
const EXTENSION = 'flashcards';

const loadBackup = () => import('../../storage/libraryBackup.js');

function fileName(date) {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  const day = parts.map((part) => `${part}`.padStart(2, '0')).join('-');
  return `${i18n.t('backup.fileName', { day })}.${EXTENSION}`;
}

/**
 * The actions `backingUp`, `opening` a backup, which gives the `chosen` one, and `restoring` it.
 * `outcome` has what the last of them `made` or `restored`, or its `error`.
 */
export function useBackup() {
  const library = useLibrary();
  const [last, setLast] = useState({});

  const backingUp = useLongAction(
    async (onStep) => {
      const { backUpLibrary } = await loadBackup();
      const fill = (write) => backUpLibrary(deviceOf(library), write, onStep);
      return handOverWritten(fileName(new Date()), fill);
    },
    { onDone: (made) => setLast({ made }) },
  );

  const { opened, picker, close } = useOpenedFile(async (file, onStep) =>
    (await loadBackup()).prepareRestore(deviceOf(library), file, onStep),
  );

  const restoring = useLongAction(
    (onStep, wanted) => opened.restore(wanted, onStep).finally(close),
    {
      onDone: (restored) => setLast({ restored }),
    },
  );

  const actions = { backingUp, opening: picker, restoring };
  const start = (name, ...values) => {
    setLast({ name });
    return actions[name].run(...values);
  };
  return {
    ...actions,
    chosen: opened,
    outcome: { ...last, error: actions[last.name]?.error },
    backUp: () => start('backingUp'),
    choose: () => start('opening'),
    restore: (wanted) => start('restoring', wanted),
    dismiss: close,
  };
}
