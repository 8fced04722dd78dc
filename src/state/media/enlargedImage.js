import { useEffect } from 'react';
import { createStore } from 'zustand/vanilla';

/** Whether a picture covers the screen, so that a session can wait behind it. */
export const enlargedImage = createStore(() => ({ isOpen: false }));

export function useEnlargedImage() {
  useEffect(() => {
    enlargedImage.setState({ isOpen: true });
    return () => enlargedImage.setState({ isOpen: false });
  }, []);
}
