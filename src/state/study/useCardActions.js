import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useGuardedNavigate } from '../plans/access.js';
import { showError } from '../ui/toast.js';

/** The menu of card actions. The session waits behind it, so that it is about the card in view. */
export function useCardActions(session) {
  const [isOpen, setIsOpen] = useState(false);
  const navigate = useGuardedNavigate();
  const hasEdited = useRef(false);

  function setOpen(value) {
    session.setPaused(value, 'menu');
    setIsOpen(value);
  }

  useFocusEffect(
    useCallback(() => {
      if (hasEdited.current) session.reread().catch(showError);
    }, [session]),
  );

  async function edit() {
    hasEdited.current = true;
    const { itemId } = session.store.getState().question;
    await navigate('ItemEditor', { collectionId: session.request.collectionId, itemId });
    setOpen(false);
  }

  return {
    isOpen,
    open: () => setOpen(true),
    close: () => setOpen(false),
    edit: session.collection.source === 'own' ? edit : null,
    async dismiss(kind) {
      await session.dismiss(kind).catch(showError);
      setOpen(false);
    },
  };
}
