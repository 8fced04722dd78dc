let installOffer = null;
window.addEventListener('beforeinstallprompt', (event) => (installOffer = event));

/** Whether the browser has promised not to erase this site's storage by itself. */
export const isStorageKept = () => navigator.storage.persisted();

/** Shows the browser's own prompt, and tells whether it has one. Chromium's works once. */
export async function promptToInstall() {
  const offer = installOffer;
  if (!offer) return false;
  installOffer = null;
  await offer.prompt();
  // Chromium grants this to an installed site, but only when asked again.
  await navigator.storage.persist();
  return true;
}
