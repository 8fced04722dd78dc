import { ImageManipulator } from 'expo-image-manipulator';

async function render(source, size) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/** Saves a picture's pixels alone in the cache, upright and at the size that `fit(picture)` gives. */
export async function redrawPicture(uri, fit, saveOptions) {
  const whole = await render(uri);
  const image = await render(whole, fit(whole)).finally(() => whole.release());
  return image.saveAsync(saveOptions).finally(() => image.release());
}
