export async function printPicture(uri, fit) {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const { width, height } = fit(image);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = Object.assign(canvas.getContext('2d'), {
    fillStyle: 'white',
    imageSmoothingQuality: 'high',
  });
  pen.fillRect(0, 0, width, height);
  pen.drawImage(image, 0, 0, width, height);
  return canvas.toDataURL('image/jpeg', 0.85);
}
