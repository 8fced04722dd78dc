import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useGuardedNavigate } from '../plans/access.js';
import { showError } from '../ui/toast.js';

/** The menu of card actions. The session waits behind it, so that it is about the card in view. */
export function useCardActions(session) {
  const [isOpen, setIsOpen] = useState(false);
  const navigate = useGuardedNavigate();
  const isEditing = useRef(false);

  function setOpen(value) {
    session.setPaused(value, 'menu');
    setIsOpen(value);
  }

  useFocusEffect(
    useCallback(() => {
      function carryOn() {
        isEditing.current = false;
        session.setPaused(false, 'edit');
      }
      if (isEditing.current) session.reread().catch(showError).then(carryOn);
      // Paused until the card is corrected, so that its old text is not read aloud.
      return () => session.setPaused(isEditing.current, 'edit');
    }, [session]),
  );

  async function edit() {
    isEditing.current = true;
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
