// A phone keeps an app's files for as long as the app is installed.

export const isStorageKept = async () => true;

export const promptToInstall = async () => false;
