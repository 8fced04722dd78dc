// Real files, drawn and recorded by the browser, in the form that a file chooser takes.

const asFile = (name, mimeType, base64) => ({
  name,
  mimeType,
  buffer: Buffer.from(base64, 'base64'),
});

function draw({ width, height, type }) {
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  pen.fillStyle = 'skyblue';
  pen.fillRect(0, 0, width, height);
  pen.fillStyle = 'seagreen';
  pen.fillRect(0, height * 0.7, width, height);
  pen.fillStyle = 'orange';
  pen.arc(width / 2, height * 0.4, Math.min(width, height) / 5, 0, 2 * Math.PI);
  pen.fill();
  return canvas.convertToBlob({ type }).then(async (blob) => (await blob.bytes()).toBase64());
}

export const drawImage = async (page, size = { width: 640, height: 480 }) =>
  asFile('sun.png', 'image/png', await page.evaluate(draw, size));

// Big-endian Exif: turn the picture a quarter, and a GPS block with the latitude 45° 26′ 7″.
export const LATITUDE = Buffer.from('0000002d000000010000001a000000010000000700000001', 'hex');
const EXIF = Buffer.from(
  'ffe100584578696600004d4d002a00000008' +
    '000201120003000000010006000088250004000000010000002600000000' +
    '000100020005000000030000003800000000',
  'hex',
);

/** A JPEG as a phone held upright saves it: stored 640 wide, shown 480 wide, and with its position. */
export async function takePhoto(page) {
  const drawn = await page.evaluate(draw, { width: 640, height: 480, type: 'image/jpeg' });
  const { buffer, ...file } = asFile('photo.jpg', 'image/jpeg', drawn);
  const parts = [buffer.subarray(0, 2), EXIF, LATITUDE, buffer.subarray(2)];
  return { ...file, buffer: Buffer.concat(parts) };
}

async function record() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 180 });
  const pen = canvas.getContext('2d');
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
  const parts = [];
  recorder.ondataavailable = ({ data }) => data.size > 0 && parts.push(data);
  recorder.start(100);
  for (let frame = 0; parts.length < 6; frame += 1) {
    pen.fillStyle = 'teal';
    pen.fillRect(0, 0, 320, 180);
    pen.fillStyle = 'gold';
    pen.fillRect(20 + ((frame * 8) % 240), 70, 40, 40);
    await new Promise((resolve) => setTimeout(resolve, 40));
  }
  await new Promise((resolve) => {
    recorder.onstop = resolve;
    recorder.stop();
  });
  return (await new Blob(parts).bytes()).toBase64();
}

/** About a second of WebM that, like any browser recording, states no length. */
export const recordVideo = async (page) =>
  asFile('box.webm', 'video/webm', await page.evaluate(record));

/** The same frames at 200 times the length, by raising WebM's unit of time from 1 ms. */
export function slowedDown({ buffer, ...video }) {
  const unit = Buffer.from('2ad7b1830f4240', 'hex');
  const longer = Buffer.from('2ad7b1840bebc200', 'hex');
  const at = buffer.indexOf(unit);
  const changed = Buffer.concat([
    buffer.subarray(0, at),
    longer,
    buffer.subarray(at + unit.length),
  ]);
  // The byte before is the size of the element that holds the unit.
  changed[at - 1] += 1;
  return { ...video, buffer: changed };
}
