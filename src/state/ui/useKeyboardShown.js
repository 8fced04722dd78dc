import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

/** Whether the on-screen keyboard is up. In a browser it never says so. */
export const useKeyboardShown = create(() => false);

const when = Platform.OS === 'ios' ? 'Will' : 'Did';
Keyboard.addListener(`keyboard${when}Show`, () => useKeyboardShown.setState(true, true));
Keyboard.addListener(`keyboard${when}Hide`, () => useKeyboardShown.setState(false, true));
