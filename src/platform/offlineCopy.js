// A phone app is on the device already, and its store updates it.

export const keepOfflineCopy = () => {};

export const adoptUpdate = async () => {};
