// A phone has no page: its navigator moves the focus, and an app gets no say in being closed.

export const setPageTitle = () => {};

export const focusHeading = () => {};

export const askBeforeClosing = () => () => {};

export const recoverFocus = () => {};
