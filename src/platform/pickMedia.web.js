import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Refusal } from '../rules/Refusal.js';
import { hasKeyboard } from './keyboard';

const LAUNCHERS = {
  library: () => launchImageLibraryAsync({ mediaTypes: ['images', 'videos'] }),
  photo: () => launchCameraAsync({ mediaTypes: ['images'] }),
  video: () => launchCameraAsync({ mediaTypes: ['videos'] }),
};

/** A browser's own recordings state no length, which seeking past their end reveals. */
const measureSeconds = (uri) =>
  new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.onloadedmetadata = () => (video.currentTime = Number.MAX_SAFE_INTEGER);
    video.onseeked = () => resolve(video.currentTime);
    video.onerror = () => reject(new Refusal('mediaUnreadable'));
    video.src = uri;
  });

/** A computer's browser opens its file dialog in place of the camera. */
export const hasCamera = () => !hasKeyboard();

export async function pickMedia(origin) {
  // The picker fails only on a file that is neither an image nor a video.
  const { assets } = await LAUNCHERS[origin]().catch(() => {
    throw new Refusal('mediaFormat');
  });
  if (!assets) return null;
  const [{ uri, file, width, duration }] = assets;
  return {
    source: file,
    mimeType: file.type,
    bytes: file.size,
    width,
    seconds: duration === Infinity ? await measureSeconds(uri) : duration,
    discard: () => URL.revokeObjectURL(uri),
  };
}
