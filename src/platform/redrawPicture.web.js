/** A canvas with a picture on it, upright and at the size that `fit(picture)` gives. */
export async function redrawPicture(uri, fit, { ground = 'transparent' } = {}) {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const { width, height } = fit(image);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = Object.assign(canvas.getContext('2d'), {
    fillStyle: ground,
    imageSmoothingQuality: 'high',
  });
  pen.fillRect(0, 0, width, height);
  pen.drawImage(image, 0, 0, width, height);
  return canvas;
}
