import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

async function render(source, size) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/**
 * A picture as a `data:` address, at the size that `fit({ width, height })` gives. The view that
 * makes the PDF cannot read the app's files.
 */
export async function printPicture(uri, fit) {
  const whole = await render(uri);
  const image = await render(whole, fit(whole)).finally(() => whole.release());
  // JPEG would turn a clear background black.
  const format = uri.endsWith('.jpg') ? SaveFormat.JPEG : SaveFormat.PNG;
  const saved = await image
    .saveAsync({ format, compress: 0.8, base64: true })
    .finally(() => image.release());
  new File(saved.uri).delete();
  return `data:image/${format};base64,${saved.base64}`;
}
