import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { LIMITS } from '../rules/limits.js';
import { mimeTypeOfName } from '../rules/media.js';
import { Refusal } from '../rules/Refusal.js';

const optionsFor = (mediaTypes) => ({
  mediaTypes,
  // Under 1, Android turns HEIC into JPEG, and a camera's photo comes out well inside the limit.
  quality: 0.8,
  videoMaxDuration: LIMITS.videoSeconds,
  // For iOS: JPEG and H.264, which every device can show, at a size where a minute fits the limit.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  videoExportPreset: ImagePicker.VideoExportPreset.H264_960x540,
  videoQuality: ImagePicker.UIImagePickerControllerQualityType.VGA640x480,
});

async function launch(origin) {
  // The system's picker hands over only what is chosen, so it needs no permission.
  if (origin === 'library') {
    return ImagePicker.launchImageLibraryAsync(optionsFor(['images', 'videos']));
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Refusal('mediaPermission');
  // Android's camera opens for photos or for video, never for both.
  return ImagePicker.launchCameraAsync(optionsFor([origin === 'photo' ? 'images' : 'videos']));
}

export const hasCamera = () => true;

/**
 * `origin` is `library`, or `photo` or `video` for the camera. Gives null if nothing was chosen,
 * else `{ source, mimeType, bytes, width, seconds, discard }`, with `source` for `mediaFiles.keep`.
 */
export async function pickMedia(origin) {
  const { assets } = await launch(origin).catch((error) => {
    // Android 9 and older also ask for storage, once the camera is launched.
    throw /PERMISSION/.test(error.code) ? new Refusal('mediaPermission') : error;
  });
  if (!assets?.length) return null;
  const [{ uri, type, width, duration }] = assets;
  if (!type) throw new Refusal('mediaFormat');
  // On Android the asset's size and MIME type are the original's, not those of this copy.
  const copy = new File(uri);
  return {
    source: uri,
    mimeType: mimeTypeOfName(uri),
    bytes: copy.size,
    width,
    seconds: duration / 1000,
    discard: () => copy.exists && copy.delete(),
  };
}
