/** The browser's own print dialog asks for the paper. */
export const PRINTS_TO_FILE = false;

// Safari starts a download only after asking the user.
const DOWNLOAD_GRACE_MS = 60_000;

function download(name, parts, type) {
  const href = URL.createObjectURL(new Blob(parts, { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

export const handOverCsv = async (name, text) => download(name, [text], 'text/csv;charset=utf-8');

export async function handOverWritten(name, fill) {
  // The browser can move a Blob to disk, which it cannot do with an array.
  const parts = [];
  const result = await fill((bytes) => void parts.push(new Blob([bytes])));
  download(name, parts, 'application/octet-stream');
  return result;
}

let frame = null;

/** expo-print would print the app's own page. The frame stays, as `print` may return early. */
export async function handOverPages(name, html) {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), {
    title: name,
    srcdoc: html,
    tabIndex: -1,
  });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText = 'position:fixed;top:0;width:0;height:0;border:0';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
