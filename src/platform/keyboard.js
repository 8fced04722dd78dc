// Phones have no shortcuts: a hardware keyboard presses controls through the system's own focus.

export const hasKeyboard = () => false;

export const spaceKeyProps = () => null;

export const listenToKeys = () => () => {};
